import type { Measure } from './schema';

/** As a musician counts them: a pickup and the second part of a split bar are no measures of their own. */
export const measureCount = (measures: Pick<Measure, 'barOffset'>[]) =>
  Math.max(1, measures.filter(({ barOffset }) => barOffset === 0).length);
