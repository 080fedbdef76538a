/** The daily count of free play-along sessions. The server and the app share these rules. */
import * as z from 'zod';

/** The date on the wall at that time, as YYYY-MM-DD. */
export function localDay(time: number, timeZone?: string): string {
  // The first formatter takes 20 ms to make, which a device can spare itself.
  if (!timeZone) return new Date(time - new Date(time).getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
  const format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  const [month, day, year] = format.format(time).split('/');
  return `${year}-${month}-${day}`;
}

/** Null for a member, who has no limit. */
export const remainingSchema = z.object({ remaining: z.number().nullable() });
