import { randomBytes, randomUUID } from 'node:crypto';
import type { SignedInUser, Users } from '../contracts';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { sha256 } from './secrets';
import { timeNow } from '../time';

const COLUMNS = ['id', 'email', 'created_at as createdAt'] as const;

/** Makes the account on its first sign-in, and gives this device a token of its own. */
export function signIn(db: Database, email: string): Promise<{ token: string; user: SignedInUser }> {
  const token = randomBytes(32).toString('base64url');
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .insertInto('users')
      .values({ id: randomUUID(), email, created_at: timeNow() })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('tokens')
      .values({ token_hash: sha256(token), user_id: user.id, created_at: timeNow() })
      .execute();
    return { token, user };
  });
}

export const userByToken = (db: Database, token: string): Promise<SignedInUser | undefined> =>
  db
    .selectFrom('users')
    .select(COLUMNS)
    .where('id', '=', db.selectFrom('tokens').select('user_id').where('token_hash', '=', sha256(token)))
    .executeTakeFirst();

export const signOut = (db: Database, token: string) =>
  db.deleteFrom('tokens').where('token_hash', '=', sha256(token)).execute();

/** Every table that refers to the user goes with it. */
export const deleteUser = (db: Database, { id, email }: SignedInUser) =>
  db.transaction().execute(async (trx) => {
    await trx.deleteFrom('users').where('id', '=', id).execute();
    await trx.deleteFrom('sign_in_codes').where('email_hash', '=', sha256(email)).execute();
  });

/** Makes others that change this user's data, or delete the account, wait for the end of the transaction. */
async function lockUser(trx: Database, id: string): Promise<string | undefined> {
  const { numUpdatedRows } = await trx
    .updateTable('users')
    .set((row) => ({ created_at: row.ref('created_at') }))
    .where('id', '=', id)
    .executeTakeFirst();
  return numUpdatedRows > 0 ? id : undefined;
}

const accountGone = () => new Refusal('unauthorized', 'This account has been deleted.', 401);

export const usersIn = (db: Database): Users => ({
  idByEmail: async (email) =>
    (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())?.id,
  writeAs: (id, write) =>
    db.transaction().execute(async (trx) => {
      if (!(await lockUser(trx, id))) throw accountGone();
      return write(trx);
    }),
  lock: lockUser,
  accountGone,
});
