import { inspect } from 'node:util';
import type { FastifyRequest } from 'fastify';
import { isActive, type Entitlement, type Plan, type StoreName } from '../../src/lib/membership/entitlement';
import { userOf } from '../accounts/auth';
import { withinDeadline } from '../deadline';
import { timeNow } from '../time';
import { accountGone } from '../accounts/users';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { savePurchase, storedEntitlement, takeDue } from './purchases';
import type { Store, Stores } from './stores/store';

declare module 'fastify' {
  interface FastifyInstance {
    memberships: Memberships;
  }
}

export async function isMember(request: FastifyRequest): Promise<boolean> {
  const user = await userOf(request);
  return !!user && isActive(await request.server.memberships.entitlementOf(user.id), Date.now());
}

/** Keeps each user's entitlement in step with the stores. */
export class Memberships {
  constructor(
    private readonly db: Database,
    private readonly stores: Stores,
  ) {}

  /** Asks the stores again where that is due. While one is down, its last word stands. */
  async entitlementOf(userId: string): Promise<Entitlement> {
    const { entitlement, isDue } = await storedEntitlement(this.db, userId, this.stores);
    if (!isDue) return entitlement;
    const due = await takeDue(this.db, userId);
    await Promise.allSettled(due.map(({ source, reference }) => this.update(source, reference)));
    return (await storedEntitlement(this.db, userId, this.stores)).entitlement;
  }

  async verify(userId: string, source: StoreName, plan: Plan, receipt: string): Promise<Entitlement> {
    const reference = await this.ask(source, (store) => store.readReceipt(receipt, plan));
    const { ownerId, purchase } = await this.update(source, reference, userId);
    if (!ownerId) throw accountGone();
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
    return { purchase, ownerId: await savePurchase(this.db, { source, reference, purchase, askedAt, claimantId }) };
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
