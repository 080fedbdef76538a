import type { FastifyRequest } from 'fastify';
import type { Entitlement, Plan, StoreName } from '../../../src/lib/membership/entitlement';
import { OUTSIDE_TIMEOUT_MS } from '../../deadline';
import { Refusal } from '../../refusal';

/** A purchase as its store describes it at this moment. */
export interface Purchase {
  plan: Plan;
  status: Entitlement['status'] | 'pending';
  expiresAt?: string;
  renews: boolean;
  /** The user whom the app named when it was bought. */
  buyerId?: string;
  /** The reference of the subscription that this one took the place of. */
  replaces?: string;
}

/**
 * Receipts and notifications only point to a purchase, and its state always comes from asking the store. So one that
 * is old, replayed or out of order can do no harm.
 */
export interface Store {
  /** The reference of the purchase behind a receipt from the app. */
  readReceipt(receipt: string, plan: Plan): Promise<string>;
  /** The reference of the purchase that a notification is about, if it is about one of ours. */
  readNotification?(request: FastifyRequest): Promise<string | undefined>;
  lookUp(reference: string): Promise<Purchase>;
}

export type Stores = Partial<Record<StoreName, Store>>;

/** Every request to a store goes through here. */
export const fetchFromStore: typeof fetch = (url, init) =>
  fetch(url, { ...init, signal: AbortSignal.timeout(OUTSIDE_TIMEOUT_MS) });

/** A store is asked about subscriptions and about single purchases in different ways, so a reference says which. */
export const kindOf = (plan: Plan) => (plan === 'lifetime' ? 'product' : 'subscription');

export const badReceipt = (cause: string) => new Refusal('bad_receipt', `The purchase was not accepted: ${cause}.`);
export const notOurProduct = () => badReceipt('its product is not one of the VIP plans');

export const badNotification = () =>
  new Refusal('bad_notification', 'The notification was not signed by the store for this app.', 401);
