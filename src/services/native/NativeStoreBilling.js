/**
 * React Native's codegen reads these annotations to generate both native interfaces.
 *
 * @flow
 */
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** `period` is an ISO 8601 duration, such as `P1M`. */
type StoreProduct = { productId: string, displayPrice: string, period: string };

/** `proof` is a signed transaction or a purchase token. Play tells the phone no expiry. */
type StoreReceipt = {
  productId: string,
  storeTxId: string,
  expiresAt: ?string,
  proof: string,
};

export interface Spec extends TurboModule {
  getProduct(productId: string): Promise<StoreProduct>;
  purchase(productId: string, accountId: string): Promise<StoreReceipt>;
  restore(productId: string): Promise<?StoreReceipt>;
  listUnfinishedReceipts(productId: string): Promise<Array<StoreReceipt>>;
  finishTransaction(storeTxId: string): Promise<void>;
  +onTransactionUpdate: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
