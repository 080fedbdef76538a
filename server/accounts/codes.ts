/**
 * Sign-in codes. Each client has its own for an address, so a stranger can neither replace the owner's nor use up its
 * tries. Each step is one statement, so that processes which race cannot share a try or a code.
 */
import { randomBytes, randomInt } from 'node:crypto';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  CODE_TRIES,
  LONG_CODE_DIGITS,
  LONG_CODE_MINUTES,
} from '../../src/constants/account';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { timeIn, timeNow } from '../time';
import type { Mailer } from './mail';
import { sha256, slowHash } from './secrets';

/** Stands in `client_hash` for an address's one long code, which belongs to no client. */
const LONG = 'long';

const newCode = (digits: number) => String(randomInt(10 ** digits)).padStart(digits, '0');

async function newRow(db: Database, code: string, minutes: number) {
  await db.deleteFrom('sign_in_codes').where('expires_at', '<=', timeNow()).execute();
  const salt = randomBytes(16).toString('hex');
  const code_hash = await slowHash(code, salt);
  return { salt, code_hash, tries: 0, others_tries: 0, expires_at: timeIn(minutes * 60_000) };
}

async function deleteCode(db: Database, email: string, codeHash: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('sign_in_codes')
    .where('email_hash', '=', sha256(email))
    .where('code_hash', '=', codeHash)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Replaces this client's earlier code for the address. */
export async function sendCode(db: Database, mailer: Mailer, email: string, client: string) {
  const code = newCode(CODE_DIGITS);
  // Sent before it is stored, so that a mail which fails leaves the last code working.
  await mailer.sendCode(email, code, CODE_MINUTES);
  const row = await newRow(db, code, CODE_MINUTES);
  await db
    .insertInto('sign_in_codes')
    .values({ email_hash: sha256(email), client_hash: sha256(client), ...row })
    .onConflict((conflict) => conflict.columns(['email_hash', 'client_hash']).doUpdateSet(row))
    .execute();
}

/** Sends none while the last one holds, so nobody can replace it or flood the mailbox. */
export async function sendLongCode(db: Database, mailer: Mailer, email: string) {
  const code = newCode(LONG_CODE_DIGITS);
  const row = await newRow(db, code, LONG_CODE_MINUTES);
  const stored = await db
    .insertInto('sign_in_codes')
    .values({ email_hash: sha256(email), client_hash: LONG, ...row })
    .onConflict((conflict) => conflict.doNothing())
    .returning('salt')
    .executeTakeFirst();
  if (!stored) return;
  await mailer.sendCode(email, code.replace(/\d{4}(?!$)/g, '$& '), LONG_CODE_MINUTES).catch(async (error: unknown) => {
    await deleteCode(db, email, row.code_hash);
    throw error;
  });
}

/** Takes a try from each code that the client may mean, and resolves to those that had one. */
async function takeTries(db: Database, email: string, client: string, isLong: boolean) {
  const live = db
    .selectFrom('sign_in_codes')
    .where('email_hash', '=', sha256(email))
    .where('expires_at', '>', timeNow());
  if (isLong) {
    const codes = await live.select('salt').where('client_hash', '=', LONG).execute();
    return codes.map(({ salt }) => ({ salt, tries: 0 }));
  }
  const take = (column: 'tries' | 'others_tries', holder: typeof live) =>
    db
      .updateTable('sign_in_codes')
      .set((row) => ({ [column]: row(column, '+', 1) }))
      .where('email_hash', '=', sha256(email))
      .where('client_hash', '=', holder.select('client_hash'))
      .where(column, '<', CODE_TRIES)
      .returning((row) => ['salt', row.ref(column).as('tries')])
      .execute();
  const own = live.where('client_hash', '=', sha256(client));
  // A phone may change networks between asking and entering.
  const latestOfOthers = live
    .where('client_hash', 'not in', [sha256(client), LONG])
    .orderBy('expires_at', 'desc')
    .limit(1);
  return [...(await take('tries', own)), ...(await take('others_tries', latestOfOthers))];
}

/** Takes one try, and the code itself if it is right. */
export async function redeemCode(db: Database, email: string, client: string, code: string) {
  const candidates = await takeTries(db, email, client, code.length === LONG_CODE_DIGITS);
  if (candidates.length === 0) {
    throw new Refusal('code_expired', 'This code has expired or is used up. Ask for a new one.', 401);
  }
  for (const { salt } of candidates) if (await deleteCode(db, email, await slowHash(code, salt))) return;
  throw candidates.some(({ tries }) => tries < CODE_TRIES)
    ? new Refusal('wrong_code', 'The code is wrong. Use the one in the latest mail.', 401)
    : new Refusal('code_expired', 'The code is wrong, and that was its last try. Ask for a new one.', 401);
}
