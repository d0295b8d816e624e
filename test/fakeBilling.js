import { randomUUID } from 'node:crypto';
import { PRO_PRODUCT_ID } from '@dawnstall/domain/plans';

export function createStoreError(code) {
  return Object.assign(new Error(`store answered ${code}`), { code });
}

/** A store account whose canned receipts the development server accepts. */
export function createFakeBilling() {
  const listeners = new Set();
  const unfinishedReceipts = new Set();
  let latestReceipt = null;

  function issueReceipt() {
    const storeTxId = randomUUID();
    latestReceipt = {
      productId: PRO_PRODUCT_ID,
      storeTxId,
      expiresAt: '2099-01-01T00:00:00.000Z',
      proof: `test:${storeTxId}`,
    };
    unfinishedReceipts.add(latestReceipt);
    return latestReceipt;
  }

  return {
    store: 'app_store',
    getProduct: jest.fn(async () => ({
      productId: PRO_PRODUCT_ID,
      displayPrice: '¥30.00',
      period: 'P1M',
    })),
    purchase: jest.fn(async () => issueReceipt()),
    restore: jest.fn(async () => latestReceipt),
    listUnfinishedReceipts: async () => [...unfinishedReceipts],
    finishTransaction: jest.fn(async receipt => {
      unfinishedReceipts.delete(receipt);
    }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    issueReceipt,
    notifyListeners: () => listeners.forEach(listener => listener()),
  };
}
