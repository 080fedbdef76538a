import { randomBytes } from 'node:crypto';
import { TOKEN_IDLE_DAYS } from '../../src/constants/account';
import { DAY_MS } from '../../src/constants/membership';
import type { SignedInUser } from '../contracts';
import type { Database } from '../storage/database';
import { timeIn, timeNow } from '../time';
import { sha256 } from './secrets';

/** A token's use is written at most this often. It gets as much extra life, so that it never expires early. */
const USE_PRECISION_MS = DAY_MS / 2;

export async function newToken(db: Database, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = timeNow();
  await db
    .insertInto('tokens')
    .values({ token_hash: sha256(token), user_id: userId, created_at: now, used_at: now })
    .execute();
  return token;
}

/** An expired token keeps its row, so that its device still hears if the account is deleted. */
export async function userByToken(db: Database, token: string): Promise<SignedInUser | undefined> {
  const hash = sha256(token);
  const found = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['id', 'email', 'users.created_at as createdAt', 'used_at as usedAt'])
    .where('token_hash', '=', hash)
    .where('used_at', '>', timeIn(-TOKEN_IDLE_DAYS * DAY_MS - USE_PRECISION_MS))
    .executeTakeFirst();
  if (!found) return undefined;
  const { usedAt, ...user } = found;
  if (usedAt < timeIn(-USE_PRECISION_MS)) {
    const recordUse = db.updateTable('tokens').set({ used_at: timeNow() }).where('token_hash', '=', hash);
    // A full disk must not refuse the request. The next one writes it.
    await recordUse.execute().catch(() => undefined);
  }
  return user;
}

/** Ends the token with this hash, or all of the user's. Call it in a transaction. */
export async function endTokens(trx: Database, userId: string, tokenHash?: string): Promise<void> {
  const ended = await trx
    .deleteFrom('tokens')
    .where((row) => row.and({ user_id: userId, token_hash: tokenHash }))
    .returning('token_hash')
    .execute();
  for (const { token_hash } of ended) {
    await trx
      .insertInto('ended_tokens')
      .values({ token_hash, user_hash: sha256(userId), ended_at: timeNow() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function isTokenOfDeletedAccount(db: Database, token: string): Promise<boolean> {
  const found = await db
    .selectFrom('ended_tokens')
    .innerJoin('deleted_accounts', 'deleted_accounts.user_hash', 'ended_tokens.user_hash')
    .select('token_hash')
    .where('token_hash', '=', sha256(token))
    .executeTakeFirst();
  return found !== undefined;
}
