/** The date on the wall in that zone at that time, as YYYY-MM-DD. */
export function dayIn(timeZone: string, time = Date.now()): string {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  const [month, day, year] = format.format(time).split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(name: string): boolean {
  try {
    return !!dayIn(name);
  } catch {
    return false;
  }
}
