/**
 * The phone's store, after react-native-iap's types and native source. A test sets `store.products`, and
 * `store.onRequest` to say how a purchase ends: with `store.deliver(purchase)` or `store.fail(code)`.
 */
jest.mock('react-native-iap', () => {
  const { ErrorCode } = jest.requireActual('../../../node_modules/react-native-iap/src/types');
  const updates = new Set();
  const errors = new Set();
  const listenerOf = (listeners) => (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  const store = {
    products: [],
    purchases: [],
    onRequest: () => store.fail(ErrorCode.UserCancelled),
    deliver(purchase) {
      store.purchases.push(purchase);
      for (const listener of updates) listener(purchase);
    },
    fail: (code) => errors.forEach((listener) => listener({ code, message: code })),
  };
  return {
    store,
    ErrorCode,
    initConnection: jest.fn(async () => true),
    purchaseUpdatedListener: listenerOf(updates),
    purchaseErrorListener: listenerOf(errors),
    fetchProducts: async ({ skus, type = 'in-app' }) =>
      store.products.filter((product) => skus.includes(product.id) && [product.type, 'all'].includes(type)),
    // It resolves however the purchase ends.
    requestPurchase: jest.fn(async (request) => void (await store.onRequest(request))),
    finishTransaction: jest.fn(async ({ purchase }) => {
      Object.assign(purchase, { finished: true, isAcknowledgedAndroid: true });
    }),
    getAvailablePurchases: async () => store.purchases,
    getPendingTransactionsIOS: async () => store.purchases.filter((purchase) => !purchase.finished),
  };
});
