const TRANSACTION_ID = 'fake-transaction';

/**
 * A `Billing` whose behavior follows its mutable properties.
 * `mode`: `online`, `offline` or `stalled`.
 * `purchaseOutcome`: `purchased`, `pending`, `cancelled`, `refused`, `failed` or `stalled`.
 */
export function createFakeBilling({ isOwned, onOwnershipChange }) {
  const listeners = new Set();

  async function simulateRequest(condition) {
    if (condition === 'offline' || condition === 'failed')
      throw new Error(`Store request ${condition}`);
    if (condition === 'stalled') await new Promise(() => {});
  }

  function setOwned(value) {
    billing.isOwned = value;
    onOwnershipChange?.(value);
  }

  async function announceOwnership(value) {
    setOwned(value);
    await Promise.all([...listeners].map((listener) => listener()));
  }

  async function getEntitlement() {
    await simulateRequest(billing.mode);
    return { isPro: billing.isOwned, transactionId: billing.isOwned ? TRANSACTION_ID : null };
  }

  const billing = {
    isOwned,
    mode: 'online',
    purchaseOutcome: 'purchased',
    purchaseCount: 0,
    getEntitlement,
    restorePurchases: getEntitlement,
    approvePendingPurchase: () => announceOwnership(true),
    refundPurchase: () => announceOwnership(false),

    async getPrice() {
      await simulateRequest(billing.mode);
      return '€9.99';
    },

    async buyPro() {
      billing.purchaseCount += 1;
      await simulateRequest(billing.purchaseOutcome);
      if (billing.purchaseOutcome !== 'purchased')
        return { status: billing.purchaseOutcome, transactionId: null };
      setOwned(true);
      return { status: 'purchased', transactionId: TRANSACTION_ID };
    },

    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return billing;
}
