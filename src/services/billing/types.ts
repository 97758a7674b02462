export type PlanId = 'plus' | 'pro';

export interface Plan {
  id: PlanId;
  /** The monthly price as the store formats it, in the student's currency. */
  displayPrice: string;
}

export interface Purchase {
  id: string;
  planId: PlanId;
  store: 'app_store' | 'google_play';
  /** Proof of the purchase, which the server verifies with the store's data. */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'pending' | 'cancelled' | 'refused' };

/** The phone's store. Every promise rejects when the store cannot be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** `accountId` binds the purchase to one Earmark account. */
  purchase(planId: PlanId, accountId: string): Promise<PurchaseResult>;
  /** Fetches the store account's purchases again and returns the active ones. */
  restore(): Promise<Purchase[]>;
  /** The highest active plan that the store knows on this phone. */
  currentEntitlement(): Promise<Purchase | null>;
  getUnfinishedPurchases(): Promise<Purchase[]>;
  /** Call only after the server has recorded `purchase`. */
  finishPurchase(purchase: Purchase): Promise<void>;
  /** Returns a function that removes the listener. */
  addPurchaseListener(listener: () => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}
