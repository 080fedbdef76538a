/** Limits on signing in. They are counted in the database, so they hold across processes and restarts. */
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { count } from '../../src/constants/strings/common';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { sha256 } from './secrets';
import { timeIn, timeNow } from '../time';

/** A client's limits leave room for a classroom behind one address. */
const LIMITS = {
  codesForAddressAndClient: { max: 5, minutes: 15 },
  dailyCodesForAddressAndClient: { max: 20, minutes: 24 * 60 },
  dailyCodesForAddress: { max: 30, minutes: 24 * 60 },
  codesForClient: { max: 50, minutes: 15 },
  triesForClient: { max: 150, minutes: 15 },
};

let hasWarned = false;

/** One client holds a whole IPv6 subnet. */
export function clientOf({ ip, headers, socket }: FastifyRequest): string {
  if (!hasWarned && headers['x-forwarded-for'] && ip === socket.remoteAddress) {
    console.warn(`If ${ip} is your proxy, name it in TRUST_PROXY. Until then its clients share one sign-in limit.`);
    hasWarned = true;
  }
  return normalizeIP(ip);
}

/** Counts a request. If it is over the limit, resolves to the seconds until that resets. */
export async function countRequest(db: Database, limit: keyof typeof LIMITS, subject: string) {
  const { max, minutes } = LIMITS[limit];
  await db.deleteFrom('request_counts').where('resets_at', '<=', timeNow()).execute();
  const counted = await db
    .insertInto('request_counts')
    .values({ key_hash: sha256(`${limit} ${subject}`), count: 1, resets_at: timeIn(minutes * 60_000) })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet((row) => ({ count: row('request_counts.count', '+', 1) })),
    )
    .returning(['count', 'resets_at'])
    .executeTakeFirstOrThrow();
  return counted.count > max ? Math.max(1, Math.ceil((Date.parse(counted.resets_at) - Date.now()) / 1000)) : undefined;
}

/** Counts a request, and refuses it when it is over the limit. */
export async function enforceLimit(db: Database, reply: FastifyReply, limit: keyof typeof LIMITS, subject: string) {
  const seconds = await countRequest(db, limit, subject);
  if (!seconds) return;
  const wait = count(Math.ceil(seconds / 60), 'minute');
  reply.header('retry-after', seconds);
  throw new Refusal('too_many_requests', `Too many tries. Try again in ${wait}.`, 429);
}
