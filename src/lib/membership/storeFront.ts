import type { Plan, StoreName } from './entitlement';

/** Proof of a purchase that has been paid for. */
export interface Receipt {
  plan: Plan;
  token: string;
  /** Tells the store that the purchase was delivered. Until then the store offers it again. */
  finish(): Promise<void>;
}

/** A purchase that waits for its payment, or for a parent's approval, is `pending`. */
export type StorePurchase = Receipt | 'pending';
export type StoreEvent = StorePurchase | 'alreadyOwned' | 'failed';

/** In the user's currency, as the store writes them. */
export type Prices = Partial<Record<Plan, string>>;

/** The device's store. A cancelled purchase gives no event. */
export interface StoreFront {
  name: StoreName;
  listen(listener: (event: StoreEvent) => void): () => void;
  prices(): Promise<Prices>;
  /** Opens the store's own dialog. The outcome comes as an event. */
  buy(plan: Plan, userId: string): Promise<void>;
  unfinished(): Promise<StorePurchase[]>;
  owned(): Promise<StorePurchase[]>;
}
