import { Platform } from 'react-native';

export const MONTHLY_ID = 'monthly';
export const YEARLY_ID = 'yearly';

const listeners = new Set();

/** Replaces the native module only, so expo-iap's own validation and error mapping still run. */
export const nativeIap = {
  acknowledgePurchaseAndroid: jest.fn(),
  deepLinkToSubscriptionsAndroid: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getActiveSubscriptions: jest.fn(),
  getAvailableItems: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  requestPurchase: jest.fn(),
  syncIOS: jest.fn(),
};

globalThis.expo.modules.ExpoIap = {
  ...nativeIap,
  addListener(_eventName, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

/** Resets the module to a reachable store that sells `products` to a user with no purchases. */
export function resetNativeIap(platform, products) {
  jest.replaceProperty(Platform, 'OS', platform);
  listeners.clear();
  for (const mockFunction of Object.values(nativeIap)) mockFunction.mockReset();
  nativeIap.initConnection.mockResolvedValue(true);
  nativeIap.fetchProducts.mockResolvedValue(products);
  nativeIap.getActiveSubscriptions.mockResolvedValue([]);
  nativeIap.getAvailableItems.mockResolvedValue([]);
}

export function emitPurchaseUpdate(purchase) {
  for (const listener of listeners) listener(purchase);
}

/** The native side rejects with a JSON envelope in the message. */
export function buildNativeError(code) {
  return new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: 'Store error' })}`);
}

export function buildStorePurchase(overrides) {
  return {
    id: 'transaction-1',
    transactionId: 'transaction-1',
    productId: MONTHLY_ID,
    purchaseState: 'purchased',
    purchaseToken: 'purchase-token',
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    transactionDate: Date.parse('2027-01-14T10:00:00Z'),
    quantity: 1,
    isAutoRenewing: true,
    ...overrides,
  };
}

export function buildAppStoreProduct(overrides) {
  return {
    id: MONTHLY_ID,
    platform: 'ios',
    type: 'subs',
    displayPrice: '$4.99',
    price: 4.99,
    currency: 'USD',
    subscriptionGroupIdIOS: 'group-1',
    subscriptionPeriodNumberIOS: '1',
    subscriptionPeriodUnitIOS: 'month',
    ...overrides,
  };
}
