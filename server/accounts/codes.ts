/** Sign-in codes. Each step is one statement, so that processes which race cannot share a try or a code. */
import { randomBytes, randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES, CODE_TRIES } from '../../src/constants/account';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { sha256, slowHash } from './secrets';
import { timeIn, timeNow } from '../time';

export const newCode = () => String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');

/** Replaces the address's earlier code. */
export async function storeCode(db: Database, email: string, code: string) {
  const salt = randomBytes(16).toString('hex');
  const row = { salt, code_hash: await slowHash(code, salt), tries: 0, expires_at: timeIn(CODE_MINUTES * 60_000) };
  await db.deleteFrom('sign_in_codes').where('expires_at', '<=', timeNow()).execute();
  await db
    .insertInto('sign_in_codes')
    .values({ email_hash: sha256(email), ...row })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(row))
    .execute();
}

/** Takes one try, and the code itself if it is right. */
export async function redeemCode(db: Database, email: string, code: string) {
  const stored = await db
    .updateTable('sign_in_codes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email_hash', '=', sha256(email))
    .where('tries', '<', CODE_TRIES)
    .where('expires_at', '>', timeNow())
    .returning(['salt', 'tries'])
    .executeTakeFirst();
  if (!stored) throw new Refusal('code_expired', 'This code has expired or is used up. Ask for a new one.', 401);

  const { numDeletedRows } = await db
    .deleteFrom('sign_in_codes')
    .where('email_hash', '=', sha256(email))
    .where('code_hash', '=', await slowHash(code, stored.salt))
    .executeTakeFirst();
  if (numDeletedRows > 0) return;
  throw stored.tries < CODE_TRIES
    ? new Refusal('wrong_code', 'The code is wrong. Use the one in the latest mail.', 401)
    : new Refusal('code_expired', 'The code is wrong, and that was its last try. Ask for a new one.', 401);
}
