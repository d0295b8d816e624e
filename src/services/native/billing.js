import { PRO_PRODUCT_ID } from '@dawnstall/domain/plans';
import { Platform } from 'react-native';
import NativeStoreBilling from './NativeStoreBilling';

/**
 * A product's `period` is an ISO 8601 duration. A receipt's `proof` is what the server verifies.
 * A failure's `code` is `purchase_cancelled`, `purchase_pending`, `purchase_failed`,
 * `already_subscribed` or `store_unavailable`.
 */
export const billing = {
  store: Platform.select({ ios: 'app_store', android: 'google_play' }),
  getProduct: () => NativeStoreBilling.getProduct(PRO_PRODUCT_ID),
  purchase: businessId =>
    NativeStoreBilling.purchase(PRO_PRODUCT_ID, businessId),
  restore: () => NativeStoreBilling.restore(PRO_PRODUCT_ID),
  listUnfinishedReceipts: () =>
    NativeStoreBilling.listUnfinishedReceipts(PRO_PRODUCT_ID),
  finishTransaction: ({ storeTxId }) =>
    NativeStoreBilling.finishTransaction(storeTxId),

  /** Calls `listener` when a transaction completes outside `purchase`. */
  subscribe(listener) {
    const subscription = NativeStoreBilling.onTransactionUpdate(listener);
    return () => subscription.remove();
  },
};
