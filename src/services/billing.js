const PRO_PRODUCT_ID = 'kilospot_pro';

const PURCHASE_FLOW_STATUSES = ['purchased', 'pending', 'cancelled', 'refused'];
const OWNERSHIP_STATUSES = ['purchased', 'pending', 'notOwned'];

/**
 * The native module in modules/store-billing.
 *
 * @typedef {object} StoreBillingModule
 * @property {(productId: string) => Promise<string>} getPrice
 * @property {(productId: string) => Promise<NativePurchase>} purchaseProduct
 *   Resolves with one of PURCHASE_FLOW_STATUSES.
 * @property {(productId: string) => Promise<NativePurchase>} queryPurchase
 *   Never prompts. Resolves with one of OWNERSHIP_STATUSES, or with "unknown" when the store's
 *   on-device cache has no record and may be stale. On Android that means offline; on iOS it
 *   includes every user who has never bought the product.
 * @property {(productId: string) => Promise<NativePurchase>} restorePurchase
 *   As queryPurchase, but iOS first prompts for a sign-in and synchronises its cache.
 * @property {(eventName: string, listener: Function) => { remove: Function }} addListener
 *   "onPurchasesInvalidated" fires when the result of queryPurchase may have changed.
 *
 * @typedef {{ status: string, transactionId?: string | null }} NativePurchase
 */

/**
 * Creates the production Billing service. `getEntitlement` and `restorePurchases` reject unless
 * the store's answer is conclusive, so the caller keeps the stored entitlement on a rejection.
 *
 * @param {StoreBillingModule | null} nativeModule null in Expo Go, which has no local modules.
 */
export function createBilling(nativeModule) {
  if (!nativeModule) {
    return createUnavailableBilling();
  }

  return {
    getPrice() {
      return nativeModule.getPrice(PRO_PRODUCT_ID);
    },

    async buyPro() {
      const { status, transactionId = null } = await nativeModule.purchaseProduct(PRO_PRODUCT_ID);
      assertStatus(status, PURCHASE_FLOW_STATUSES);
      return { status, transactionId };
    },

    async restorePurchases() {
      return parseEntitlement(await nativeModule.restorePurchase(PRO_PRODUCT_ID));
    },

    async getEntitlement() {
      return parseEntitlement(await nativeModule.queryPurchase(PRO_PRODUCT_ID));
    },

    addEntitlementListener(listener) {
      const subscription = nativeModule.addListener('onPurchasesInvalidated', () => listener());
      return () => subscription.remove();
    },
  };
}

function createUnavailableBilling() {
  async function rejectRequest() {
    throw new Error('The store is unavailable: this build has no StoreBilling native module');
  }

  return {
    getPrice: rejectRequest,
    buyPro: rejectRequest,
    restorePurchases: rejectRequest,
    getEntitlement: rejectRequest,
    addEntitlementListener: () => () => {},
  };
}

function parseEntitlement({ status, transactionId = null }) {
  assertStatus(status, OWNERSHIP_STATUSES);
  return { isPro: status === 'purchased', transactionId };
}

function assertStatus(status, expectedStatuses) {
  if (!expectedStatuses.includes(status)) {
    throw new Error(
      `Inconclusive status "${status}" for ${PRO_PRODUCT_ID}: expected one of ${expectedStatuses.join(', ')}`,
    );
  }
}
