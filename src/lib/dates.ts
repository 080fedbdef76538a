import { HISTORY } from '../constants/strings/history';

/** The date on this device's wall at that time, as YYYY-MM-DD. A formatter would take 20 ms to make. */
export const localDay = (time: number) =>
  new Date(time - new Date(time).getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

export const isSameDay = (a: string | Date, b: string | Date) =>
  new Date(a).toDateString() === new Date(b).toDateString();

/** "18:05" or "6:05 PM", as the device's language has it. */
export const formatTimeOfDay = (time: string) =>
  new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

/** "Today", "Yesterday" or the date, in the device's time zone. The year is left out while it is this one. */
export function formatDay(time: string, now = new Date()): string {
  const date = new Date(time);
  if (isSameDay(date, now)) return HISTORY.today;
  if (isSameDay(date, new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1))) return HISTORY.yesterday;
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, { weekday: 'short', day: 'numeric', month: 'short', year });
}
