/** The queries on the table of purchases. */
import { DAY_MS } from '../../src/constants/membership';
import { bestEntitlement, type Entitlement, type StoreName } from '../../src/lib/membership/entitlement';
import { timeIn, timeNow } from '../time';
import type { ServerContext, Users } from '../contracts';
import type { Database, Tables } from '../storage/database';
import type { Purchase, Stores } from './stores/store';

type Row = Tables['purchases'];

const END_OF_TIME = '9999-12-31T00:00:00.000Z';
const RETRY_MS = 5 * 60_000;
/** Both stores stop trying to collect a failed payment by then. */
const RECOVERY_MS = 60 * DAY_MS;

/** Daily, and when the paid time ends, in case a notification was lost. */
function nextAsking(source: Row['source'], { status, expiresAt }: Purchase): string | null {
  if (source === 'gift' || source === 'test') return null;
  if (!expiresAt || expiresAt > timeIn(DAY_MS)) return timeIn(DAY_MS);
  if (status === 'expired') return expiresAt < timeIn(-RECOVERY_MS) ? null : timeIn(DAY_MS);
  return expiresAt > timeNow() ? expiresAt : timeIn(RETRY_MS);
}

async function holderOf(db: Database, source: Row['source'], references: string[]) {
  const holder = db.selectFrom('purchases').select('user_id').where('source', '=', source);
  return (await holder.where('reference', 'in', references).executeTakeFirst())?.user_id;
}

/** A subscription that was replaced is over, whatever its store says of it later. */
const retire = (db: Database, source: Row['source'], reference: string) =>
  db
    .updateTable('purchases')
    .set({ status: 'expired', asked_at: END_OF_TIME, ask_again_at: null })
    .where('source', '=', source)
    .where('reference', '=', reference)
    .execute();

interface Answer {
  source: Row['source'];
  reference: string;
  purchase: Purchase;
  askedAt: string;
  /** Gets the purchase if nobody else has it. */
  claimantId?: string;
}

/**
 * Stores what a store said, unless it has since said something newer. Resolves to the purchase's owner. It has none
 * only if there is no claimant, or the claimant's account has been deleted.
 */
export const savePurchase = ({ db, users }: ServerContext, answer: Answer) =>
  db.transaction().execute((trx) => save(trx, users, answer));

async function save(db: Database, users: Users, { source, reference, purchase, askedAt, claimantId }: Answer) {
  const { plan, status, expiresAt, renews, buyerId, replaces } = purchase;
  const lock = (id?: string) => (id === undefined ? undefined : users.lock(db, id));
  // A purchase is its buyer's while that account exists. After that, the first to show it keeps it.
  const owner = (await lock(buyerId)) ?? (await lock(await holderOf(db, source, [reference, replaces ?? reference])));
  const userId = owner ?? (await lock(claimantId));
  if (!userId || status === 'pending') return userId;

  const state = { plan, status, expires_at: expiresAt ?? null, renews: Number(renews) };
  const asking = { asked_at: askedAt, ask_again_at: nextAsking(source, purchase) };
  await db
    .insertInto('purchases')
    .values({ source, reference, user_id: userId, ...state, ...asking })
    .onConflict((conflict) =>
      conflict
        .columns(['source', 'reference'])
        // A claimant never takes the purchase from one who got in first.
        .doUpdateSet({ ...state, ...asking, user_id: owner })
        .where('purchases.asked_at', '<=', askedAt),
    )
    .execute();
  if (replaces) await retire(db, source, replaces);
  return holderOf(db, source, [reference]);
}

/** Takes the user's purchases that are due for asking about, and puts off the next try so that only one caller asks. */
export const takeDue = (db: Database, userId: string) =>
  db
    .updateTable('purchases')
    .where('user_id', '=', userId)
    .where('ask_again_at', '<=', timeNow())
    .set({ ask_again_at: timeIn(RETRY_MS) })
    .returning(['source', 'reference'])
    .$narrowType<{ source: StoreName }>()
    .execute();

/** What the test store sold counts only while it is on. */
export async function storedEntitlement(db: Database, userId: string, { test }: Stores) {
  const all = await db.selectFrom('purchases').selectAll().where('user_id', '=', userId).execute();
  const rows = all.filter(({ source }) => source !== 'test' || test);
  const held = rows.map(({ source, plan, status, expires_at, renews }): Entitlement => ({
    userId,
    plan,
    status,
    expiresAt: expires_at ?? undefined,
    renews: renews === 1,
    source,
  }));
  const isDue = rows.some((row) => row.ask_again_at !== null && row.ask_again_at <= timeNow());
  return { entitlement: bestEntitlement(userId, held, Date.now()), isDue };
}

export const deleteGift = (db: Database, userId: string) =>
  db.deleteFrom('purchases').where('source', '=', 'gift').where('user_id', '=', userId).execute();
