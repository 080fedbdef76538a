import { randomUUID } from 'node:crypto';
import type { SignedInUser, Users } from '../contracts';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { timeNow } from '../time';
import { storedAddress } from './address';
import { newToken } from './tokens';

/** Makes the account on its first sign-in, and gives this device a token of its own. */
export function signIn(db: Database, email: string): Promise<{ token: string; user: SignedInUser }> {
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .insertInto('users')
      .values({ id: randomUUID(), email, created_at: timeNow() })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning(['id', 'email', 'created_at as createdAt'])
      .executeTakeFirstOrThrow();
    return { token: await newToken(trx, user.id), user };
  });
}

/** Makes others that change this user's data, or delete the account, wait for the end of the transaction. */
async function lockUser(trx: Database, id: string): Promise<string | undefined> {
  const { numUpdatedRows } = await trx
    .updateTable('users')
    .set((row) => ({ created_at: row.ref('created_at') }))
    .where('id', '=', id)
    .executeTakeFirst();
  return numUpdatedRows > 0 ? id : undefined;
}

/** A device erases the user's data on this answer, and on no other. */
export const accountGone = () => new Refusal('account_deleted', 'This account has been deleted.', 401);

export const usersIn = (db: Database): Users => ({
  idByEmail: async (email) =>
    (await db.selectFrom('users').select('id').where('email', '=', storedAddress(email)).executeTakeFirst())?.id,
  writeAs: (id, write) =>
    db.transaction().execute(async (trx) => {
      if (!(await lockUser(trx, id))) throw accountGone();
      return write(trx);
    }),
  lock: lockUser,
  accountGone,
});
