import { inspect } from 'node:util';
import type { FastifyRequest } from 'fastify';
import { isActive, type Entitlement, type Plan, type StoreName } from '../../src/lib/membership/entitlement';
import type { Membership, ServerContext } from '../contracts';
import { withinDeadline } from '../deadline';
import { timeNow } from '../time';
import { Refusal } from '../refusal';
import { savePurchase, storedEntitlement, takeDue } from './purchases';
import type { Store, Stores } from './stores/store';

export interface BillingContext extends ServerContext {
  membership: Memberships;
}

/** Keeps each user's entitlement in step with the stores. */
export class Memberships implements Membership {
  constructor(
    private readonly context: ServerContext,
    readonly stores: Stores,
  ) {}

  async isMember(request: FastifyRequest): Promise<boolean> {
    const user = await this.context.auth.userOf(request);
    return !!user && isActive(await this.entitlementOf(user.id), Date.now());
  }

  /** Asks the stores again where that is due. While one is down, its last word stands. */
  async entitlementOf(userId: string): Promise<Entitlement> {
    const { entitlement, isDue } = await storedEntitlement(this.context.db, userId, this.stores);
    if (!isDue) return entitlement;
    const due = await takeDue(this.context.db, userId);
    await Promise.allSettled(due.map(({ source, reference }) => this.update(source, reference)));
    return (await storedEntitlement(this.context.db, userId, this.stores)).entitlement;
  }

  async verify(userId: string, source: StoreName, plan: Plan, receipt: string): Promise<Entitlement> {
    const reference = await this.ask(source, (store) => store.readReceipt(receipt, plan));
    const { ownerId, purchase } = await this.update(source, reference, userId);
    if (!ownerId) throw this.context.users.accountGone();
    if (ownerId !== userId) throw new Refusal('purchase_in_use', 'This purchase belongs to another account.', 409);
    if (purchase.status === 'pending') throw new Refusal('purchase_pending', 'The store has not been paid yet.', 402);
    return this.entitlementOf(userId);
  }

  async notified(source: StoreName, request: FastifyRequest): Promise<void> {
    const reference = await this.ask(source, async (store) => store.readNotification?.(request));
    if (!reference) return;
    // The store sends a notification again until it succeeds, which would be for ever with one that is not for VIP.
    await this.update(source, reference).catch((error: Refusal) => {
      if (error.code !== 'bad_receipt') throw error;
    });
  }

  private async update(source: StoreName, reference: string, claimantId?: string) {
    const askedAt = timeNow();
    const purchase = await this.ask(source, (store) => store.lookUp(reference));
    return {
      purchase,
      ownerId: await savePurchase(this.context, { source, reference, purchase, askedAt, claimantId }),
    };
  }

  private async ask<Result>(source: StoreName, question: (store: Store) => Promise<Result>): Promise<Result> {
    const store = this.stores[source];
    if (!store) throw new Refusal('store_not_configured', `This server is not set up for the ${source} store.`, 503);
    return withinDeadline(question(store)).catch((error: Error) => {
      if (error instanceof Refusal) throw error;
      console.error(`The ${source} store failed: ${error.message || inspect(error, { depth: 0 })}`);
      throw new Refusal('store_unavailable', 'The store did not answer. Try again later.', 503);
    });
  }
}
