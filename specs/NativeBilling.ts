import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeProduct = {
  productId: string;
  displayPrice: string;
};

export type NativePurchase = {
  /** The StoreKit transaction id, or the Google Play purchase token. */
  id: string;
  productId: string;
  /** The signed StoreKit transaction, or the Google Play purchase token. */
  receipt: string;
};

export type NativePurchaseResult = {
  /** "purchased", "pending", "cancelled" or "refused". */
  status: string;
  purchase?: NativePurchase;
};

/** Every promise rejects when the store cannot be reached. */
export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  purchaseProduct(
    productId: string,
    accountId: string,
  ): Promise<NativePurchaseResult>;
  syncPurchases(): Promise<void>;
  getActivePurchases(): Promise<NativePurchase[]>;
  getUnfinishedPurchases(): Promise<NativePurchase[]>;
  finishPurchase(purchaseId: string): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  /** A renewal, or an approval of a pending purchase, has arrived. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
