/** Keeping records' dates out of the future. Shared by the app and the server. */
import type { Edit } from '../device/rowStorage';
import { rulesOf, type Fields } from './kinds';
import { serverTime } from './merge';
import type { Replica } from './replica';

/** Clocks that are right may still differ by this much. */
const CLOCK_TOLERANCE_MS = 60_000;

/**
 * A record's dates. One in the future is moved back by the device's error, and to no later than its change.
 * `now` and `madeAt` are by the server's clock, and `deviceNow` by the device's.
 */
export function pastDates(kind: string, value: Fields, now: number, madeAt = now, deviceNow = now): Fields {
  const dates = (rulesOf(kind)?.dates ?? []).flatMap((field) => {
    const time = Date.parse(String(value[field]));
    if (Number.isNaN(time)) return [];
    const corrected = Math.max(0, Math.min(time - (deviceNow - now), madeAt));
    return [[field, time > now + CLOCK_TOLERANCE_MS ? new Date(corrected).toISOString() : value[field]]];
  });
  return Object.fromEntries(dates);
}

/**
 * The changes that correct the future dates which a guest, or 0.2.0's server, has stored. `now` must be the server's
 * own word: by a clock that is behind, all of history lies in the future.
 */
export function dateCorrections(replica: Replica, now: number, deviceNow: number, newChain: () => string): Edit[] {
  const { kind, current, waiting, confirmed } = replica;
  if (!rulesOf(kind)?.dates) return [];

  function datesOf(id: string, value: Fields): Fields {
    const change = waiting.of(id).at(-1);
    const record = change ? change.restores : confirmed.of(id).at(-1);
    if (!record) return pastDates(kind, value, now, serverTime(change?.madeAt ?? deviceNow, deviceNow, now), deviceNow);
    // Revisions keep up with the server's clock.
    const changedAt = record.changedAt ?? record.revision;
    return pastDates(kind, value, Math.max(now, changedAt), changedAt);
  }

  return [...current].flatMap(([id, { stored }]) => {
    const dates = datesOf(id, stored);
    const isRight = Object.keys(dates).every((field) => dates[field] === stored[field]);
    // Sent as a move is, so that it undoes no removal.
    return isRight ? [] : replica.change(id, { ...stored, ...dates }, deviceNow, newChain, true);
  });
}
