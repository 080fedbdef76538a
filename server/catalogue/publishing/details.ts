import { z } from 'zod';
import type { ScoreSummary } from '../../../src/lib/score/schema';
import { category, decimal, difficulty, text } from '../../fields';

export const MAX_NAME_LENGTH = 200;
const MAX_NOTICE_LENGTH = 500;

const blank = (value: unknown) => (typeof value === 'string' && value.trim() === '' ? null : value);

/** Left out, a field keeps what is published. Empty, it goes back to what the file says, and is null here. */
const optional = <Schema extends z.ZodType>(schema: Schema) => z.preprocess(blank, schema.nullable()).optional();

/** What an editor says about a score. */
export const detailsSchema = z.strictObject({
  title: optional(text(MAX_NAME_LENGTH)),
  composer: optional(text(MAX_NAME_LENGTH)),
  arranger: optional(text(MAX_NAME_LENGTH)),
  category,
  difficulty,
  licence: text(MAX_NOTICE_LENGTH).refine(Boolean, 'must not be empty'),
  source: optional(text(MAX_NOTICE_LENGTH)),
  bpm: optional(decimal(10, 400)),
});

export type Details = z.output<typeof detailsSchema>;

export const REQUIRED_FIELDS = ['category', 'difficulty', 'licence'] as const;
export type RequiredField = (typeof REQUIRED_FIELDS)[number];

/** For a file that nobody has described. */
export const DEFAULT_DETAILS = { category: 'classical', difficulty: 3, licence: 'Not stated' } satisfies Details;

/** The details of a score that is sent again. Fields in `onlyIfNew` were guesses, and give way to what is published. */
export function mergeDetails(
  published: ScoreSummary & { bpm?: number | null },
  given: Details,
  onlyIfNew: RequiredField[],
): Details {
  const { title, composer, arranger, source, bpm } = published;
  const kept = Object.fromEntries(onlyIfNew.map((field) => [field, published[field]]));
  return { title, composer, arranger, source, bpm, ...given, ...kept };
}
