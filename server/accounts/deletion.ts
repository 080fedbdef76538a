/** An account is deleted in two steps, as erasing a large one needs more room than a full disk's reserve holds. */
import type { SignedInUser } from '../contracts';
import type { Database } from '../storage/database';
import { timeNow } from '../time';
import { sha256 } from './secrets';
import { endTokens } from './tokens';

/** Puts the account out of anyone's reach, and frees its address. Its id then stands in place of the address. */
export async function closeAccount(trx: Database, { id, email }: Pick<SignedInUser, 'id' | 'email'>): Promise<void> {
  await trx.updateTable('users').set({ email: id }).where('id', '=', id).execute();
  await trx
    .insertInto('deleted_accounts')
    .values({ user_hash: sha256(id), deleted_at: timeNow() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await endTokens(trx, id);
  await trx.deleteFrom('sign_in_codes').where('email_hash', '=', sha256(email)).execute();
}

/** Erases that closed account, or all of them. Every table that refers to the user goes with it. */
export async function eraseClosedAccounts(db: Database, id?: string): Promise<void> {
  await db
    .deleteFrom('users')
    .whereRef('email', '=', 'id')
    .where((row) => row.and({ id }))
    .execute();
}

export async function deletedAmong(db: Database, userIds: string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  const rows = await db
    .selectFrom('deleted_accounts')
    .select('user_hash')
    .where('user_hash', 'in', userIds.map(sha256))
    .execute();
  const hashes = new Set(rows.map(({ user_hash }) => user_hash));
  return userIds.filter((id) => hashes.has(sha256(id)));
}
