/** Keeps a restored backup from reviving the accounts that were deleted since, and the tokens that were ended. */
import type { Database, Tables } from '../storage/database';
import { closeAccount, deletedAmong, eraseClosedAccounts } from './deletion';
import { endTokens } from './tokens';

const PAGE_ROWS = 1000;

type AccountTable = 'users' | 'tokens' | 'ended_tokens' | 'deleted_accounts';

async function* pagesOf<Name extends AccountTable>(db: Database, table: Name, key: keyof Tables[Name] & string) {
  const column = db.dynamic.ref(key);
  for (let last: unknown = ''; ;) {
    const query = db
      .selectFrom<AccountTable>(table)
      .selectAll()
      .where(column, '>', last)
      .orderBy(column)
      .limit(PAGE_ROWS);
    const rows = (await query.execute()) as unknown as Tables[Name][];
    if (rows.length === 0) return;
    yield rows;
    last = rows.at(-1)?.[key];
  }
}

const later = (a: string, b: string) => (a > b ? a : b);

/** `restored` must be inside a transaction. Resolves to how many of its accounts and tokens had ended since. */
export async function carryOverEndings(newer: Database, restored: Database) {
  const ended = { accounts: 0, tokens: 0 };
  /** The newer data is known to descend from the backup as it was at this time. */
  let sharedUntil = '';

  for await (const rows of pagesOf(newer, 'deleted_accounts', 'user_hash')) {
    await restored
      .insertInto('deleted_accounts')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  for await (const rows of pagesOf(newer, 'ended_tokens', 'token_hash')) {
    await restored
      .insertInto('ended_tokens')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  for await (const tokens of pagesOf(restored, 'tokens', 'token_hash')) {
    const hashes = tokens.map(({ token_hash }) => token_hash);
    const kept = await newer.selectFrom('tokens').selectAll().where('token_hash', 'in', hashes).execute();
    const lastUses = new Map(kept.map(({ token_hash, used_at }) => [token_hash, used_at]));
    for (const { token_hash, user_id, created_at, used_at } of tokens) {
      const usedAt = lastUses.get(token_hash);
      if (usedAt === undefined) {
        await endTokens(restored, user_id, token_hash);
        ended.tokens++;
        continue;
      }
      sharedUntil = later(sharedUntil, created_at);
      if (usedAt > used_at) {
        await restored.updateTable('tokens').set({ used_at: usedAt }).where('token_hash', '=', token_hash).execute();
      }
    }
  }

  const missing: (Tables['users'] & { isDeleted: boolean })[] = [];
  for await (const users of pagesOf(restored, 'users', 'id')) {
    const ids = users.map(({ id }) => id);
    const kept = new Set(
      (await newer.selectFrom('users').select('id').where('id', 'in', ids).execute()).map(({ id }) => id),
    );
    const deleted = new Set(await deletedAmong(restored, ids));
    for (const user of users) {
      if (kept.has(user.id)) sharedUntil = later(sharedUntil, user.created_at);
      if (deleted.has(user.id) || !kept.has(user.id)) missing.push({ ...user, isDeleted: deleted.has(user.id) });
    }
  }
  // 0.2.0 left no record of a deletion. An account made after the shared past may be missing through an earlier restore.
  for (const user of missing.filter(({ isDeleted, created_at }) => isDeleted || created_at < sharedUntil)) {
    await closeAccount(restored, user);
    ended.accounts++;
  }
  await eraseClosedAccounts(restored);
  await restored.deleteFrom('sign_in_codes').execute();
  return ended;
}
