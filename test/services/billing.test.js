import { readFileSync } from 'node:fs';
import { createBilling } from '../../src/services/billing.js';

const NATIVE_FUNCTION_BY_METHOD = {
  getPrice: 'getPrice',
  buyPro: 'purchaseProduct',
  restorePurchases: 'restorePurchase',
  getEntitlement: 'queryPurchase',
};

function createFakeNativeModule(purchase = { status: 'purchased', transactionId: '2000001' }) {
  const listeners = new Set();
  return {
    getPrice: jest.fn(async () => '4,99 €'),
    purchaseProduct: jest.fn(async () => purchase),
    restorePurchase: jest.fn(async () => purchase),
    queryPurchase: jest.fn(async () => purchase),
    addListener: jest.fn((eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    }),
    emitEvent: () => listeners.forEach((listener) => listener({})),
  };
}

describe.each(Object.entries(NATIVE_FUNCTION_BY_METHOD))('%s', (method, nativeFunction) => {
  test(`passes the Pro product id to ${nativeFunction}`, async () => {
    const nativeModule = createFakeNativeModule();

    await createBilling(nativeModule)[method]();

    expect(nativeModule[nativeFunction]).toHaveBeenCalledWith('kilospot_pro');
  });

  test('rejects when the store request fails', async () => {
    const nativeModule = createFakeNativeModule();
    nativeModule[nativeFunction].mockRejectedValue(new Error('Network error'));

    await expect(createBilling(nativeModule)[method]()).rejects.toThrow('Network error');
  });

  test('rejects without the native module', async () => {
    await expect(createBilling(null)[method]()).rejects.toThrow('no StoreBilling native module');
  });
});

test("getPrice returns the store's localised price unchanged", async () => {
  const billing = createBilling(createFakeNativeModule());

  expect(await billing.getPrice()).toBe('4,99 €');
});

describe('buyPro result', () => {
  test('has the transaction id of a completed purchase', async () => {
    const billing = createBilling(
      createFakeNativeModule({ status: 'purchased', transactionId: '7' }),
    );

    expect(await billing.buyPro()).toEqual({ status: 'purchased', transactionId: '7' });
  });

  test.each(['pending', 'cancelled', 'refused'])(
    'has a null transaction id when %s',
    async (status) => {
      const billing = createBilling(createFakeNativeModule({ status }));

      expect(await billing.buyPro()).toEqual({ status, transactionId: null });
    },
  );

  test('is a rejection when the purchase state is unknown', async () => {
    const billing = createBilling(createFakeNativeModule({ status: 'unknown' }));

    await expect(billing.buyPro()).rejects.toThrow('Inconclusive status "unknown"');
  });
});

describe.each(['getEntitlement', 'restorePurchases'])('%s result', (method) => {
  test('grants Pro for a completed purchase', async () => {
    const billing = createBilling(
      createFakeNativeModule({ status: 'purchased', transactionId: '7' }),
    );

    expect(await billing[method]()).toEqual({ isPro: true, transactionId: '7' });
  });

  test('grants Pro for a completed purchase that has no order id', async () => {
    const billing = createBilling(
      createFakeNativeModule({ status: 'purchased', transactionId: null }),
    );

    expect(await billing[method]()).toEqual({ isPro: true, transactionId: null });
  });

  test.each(['pending', 'notOwned'])('denies Pro for status %s', async (status) => {
    const billing = createBilling(createFakeNativeModule({ status }));

    expect(await billing[method]()).toEqual({ isPro: false, transactionId: null });
  });

  test('is a rejection, not a denial, when ownership is unknown', async () => {
    const billing = createBilling(createFakeNativeModule({ status: 'unknown' }));

    await expect(billing[method]()).rejects.toThrow('Inconclusive status "unknown"');
  });
});

test('getEntitlement does not start a restore, which prompts for a sign-in', async () => {
  const nativeModule = createFakeNativeModule({ status: 'notOwned' });

  await createBilling(nativeModule).getEntitlement();

  expect(nativeModule.restorePurchase).not.toHaveBeenCalled();
});

describe('addEntitlementListener', () => {
  test('calls the listener with no arguments on a native event', () => {
    const nativeModule = createFakeNativeModule();
    const listener = jest.fn();
    createBilling(nativeModule).addEntitlementListener(listener);

    nativeModule.emitEvent();

    expect(listener.mock.calls).toEqual([[]]);
  });

  test('stops calling the listener after unsubscribing', () => {
    const nativeModule = createFakeNativeModule();
    const listener = jest.fn();
    const unsubscribe = createBilling(nativeModule).addEntitlementListener(listener);

    unsubscribe();
    nativeModule.emitEvent();

    expect(listener).not.toHaveBeenCalled();
  });

  test('returns a callable unsubscribe function without the native module', () => {
    const unsubscribe = createBilling(null).addEntitlementListener(jest.fn());

    expect(unsubscribe).not.toThrow();
  });
});

describe.each([
  ['Swift', 'ios/StoreBillingModule.swift'],
  ['Kotlin', 'android/src/main/java/app/kilospot/storebilling/StoreBillingModule.kt'],
])('the %s module', (language, sourcePath) => {
  const source = readFileSync(`modules/store-billing/${sourcePath}`, 'utf8');

  test('is named StoreBilling', () => {
    expect(source).toContain('Name("StoreBilling")');
  });

  test('declares exactly the functions that the adapter calls', () => {
    const declarations = source.matchAll(/AsyncFunction\("(\w+)"\).*productId: String/g);

    const declaredNames = Array.from(declarations, ([, functionName]) => functionName);

    expect(declaredNames.sort()).toEqual(Object.values(NATIVE_FUNCTION_BY_METHOD).sort());
  });

  test('declares the event that the adapter subscribes to', () => {
    const nativeModule = createFakeNativeModule();
    const [, eventConstant] = source.match(/Events\((\w+)\)/);

    createBilling(nativeModule).addEntitlementListener(jest.fn());

    const [eventName] = nativeModule.addListener.mock.lastCall;
    expect(source).toContain(`${eventConstant} = "${eventName}"`);
  });
});
