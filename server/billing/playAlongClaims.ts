import { DAY_MS, FREE_SESSIONS_PER_DAY } from '../../src/constants/membership';
import { timeIn, timeNow } from '../time';
import type { Users } from '../contracts';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { dayIn } from './timeZones';

/** A date lasts 50 hours from its start in the first time zone to its end in the last. */
const KEPT_MS = 3 * DAY_MS;

/** A day that has begun runs to its end in its own time zone, so naming another zone brings no new sessions. */
async function countToday(db: Database, userId: string, givenZone: string) {
  const claims = await db
    .selectFrom('play_along_claims')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('claimed_at', 'desc')
    .execute();
  const [last] = claims;
  const zone = last && last.day === dayIn(last.time_zone) ? last.time_zone : givenZone;
  const day = dayIn(zone);
  const todays = claims.filter((claim) => claim.day === day);
  const scoreIds = todays.flatMap(({ id }) => id.split(' ')[1] ?? []);
  const remaining = FREE_SESSIONS_PER_DAY - todays.length;
  return { claims, day, zone, count: { remaining, ...(scoreIds.length > 0 && { scoreIds }) } };
}

export const sessionsLeft = async (db: Database, userId: string, timeZone: string) =>
  (await countToday(db, userId, timeZone)).count;

/** A piece is counted once a day, and an `id` of the caller's own once. */
type Claim = { timeZone: string } & ({ scoreId: string } | { id: string });

/** Uses one of the day's sessions, and resolves to the day's count. */
export const claimSession = (users: Users, userId: string, claim: Claim) =>
  users.writeAs(userId, async (trx) => {
    await trx
      .deleteFrom('play_along_claims')
      .where('user_id', '=', userId)
      .where('claimed_at', '<', timeIn(-KEPT_MS))
      .execute();
    const { claims, day, zone, count } = await countToday(trx, userId, claim.timeZone);
    const id = 'scoreId' in claim ? `${day} ${claim.scoreId}` : claim.id;
    if (claims.some((earlier) => earlier.id === id)) return count;
    if (count.remaining <= 0) {
      throw new Refusal('play_along_limit', `Today's ${FREE_SESSIONS_PER_DAY} free play-along sessions are used.`, 403);
    }
    await trx
      .insertInto('play_along_claims')
      .values({ user_id: userId, id, day, time_zone: zone, claimed_at: timeNow() })
      .execute();
    return sessionsLeft(trx, userId, zone);
  });
