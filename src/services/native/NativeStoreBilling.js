// @flow
// React Native's codegen generates both native interfaces from these annotations. No type checker runs.
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

type StoreProduct = { productId: string, displayPrice: string, period: string };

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
  listUnfinishedReceipts(productId: string): Promise<StoreReceipt[]>;
  finishTransaction(storeTxId: string): Promise<void>;
  +onTransactionUpdate: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
