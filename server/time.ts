/** The time that many milliseconds from now, as the tables hold it. */
export const timeIn = (ms: number) => new Date(Date.now() + ms).toISOString();

export const timeNow = () => timeIn(0);
