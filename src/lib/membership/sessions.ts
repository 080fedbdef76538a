/** The device's record of free play-along sessions, each one piece for one local day. */
import * as z from 'zod';
import { DAY_MS } from '../../constants/membership';
import { localDay } from '../dates';

/** Stands in `unsentFor` for whoever signs in next. */
export const GUEST = 'guest';

/** A day that lies further ahead was begun under a wrong clock, and must not hold up the days before it. */
const MAX_LEAD_MS = 2 * DAY_MS;

export interface Day {
  /** YYYY-MM-DD */
  day: string;
  /** Its midnight, in the time zone in which it began. */
  endsAt: number;
}

export interface Session extends Day {
  scoreId: string;
  /** The user whose count on the server lacks it. */
  unsentFor?: string;
}

const endOfDay = (time: number) => new Date(time).setHours(24, 0, 0, 0);

const sessionSchema = z.object({
  scoreId: z.string(),
  day: z.string(),
  endsAt: z.number(),
  unsentFor: z.string().optional(),
});

/** 0.2.0 saved a visit, whose id ends in its score's. */
const visitSchema = z
  .object({ id: z.string(), day: z.iso.date() })
  .transform(({ id, day }) => ({ scoreId: id.slice(-36), day, endsAt: endOfDay(Date.parse(`${day}T12:00`)) }));

export const sessionsSchema: z.ZodType<Session[]> = z.array(z.union([sessionSchema, visitSchema]));

/**
 * A day that has begun runs to its end, so neither a clock set back nor another time zone starts a new one. Only the
 * server can tell a clock that was put right from one that was set back.
 */
export function dayAt(now: number, sessions: Session[], isClockConfirmed: boolean): Day {
  const [begun] = sessions
    .filter(({ endsAt }) => now < endsAt && (!isClockConfirmed || endsAt <= now + MAX_LEAD_MS))
    .sort((a, b) => a.endsAt - b.endsAt);
  return begun ? { day: begun.day, endsAt: begun.endsAt } : { day: localDay(now), endsAt: endOfDay(now) };
}

/** Each piece and day once. The later entry wins. */
export const uniqueSessions = (sessions: Session[]): Session[] => [
  ...new Map(sessions.map((session) => [`${session.day} ${session.scoreId}`, session])).values(),
];
