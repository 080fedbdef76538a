import { z } from 'zod';
import { oneLine } from '../../../src/lib/text';
import { category, decimal, difficulty, flag, listOf, text, wholeNumber } from '../../fields';
import { MAX_NAME_LENGTH } from '../../limits';

const MAX_NOTICE_LENGTH = 500;
export const MAX_TAG_LENGTH = 40;
const MAX_TAGS = 20;

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

const blank = (value: unknown) => (typeof value === 'string' && oneLine(value) === '' ? null : value);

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
  sourceUrl: optional(text(MAX_NOTICE_LENGTH).pipe(webAddress)),
  typesetter: optional(text(MAX_NAME_LENGTH)),
  opus: optional(text(MAX_NAME_LENGTH)),
  key: optional(text(MAX_NAME_LENGTH)),
  tags: optional(listOf(text(MAX_TAG_LENGTH), MAX_TAGS)),
  set: optional(text(MAX_NAME_LENGTH)),
  setPosition: optional(wholeNumber(1, 10_000)),
  note: optional(text(MAX_NAME_LENGTH)),
  popularity: optional(wholeNumber(0, 100)),
  vip: optional(flag),
  bpm: optional(decimal(10, 400)),
});

export type Details = z.output<typeof detailsSchema>;

/** What can be chosen for a score: its details and its file. */
export const FIELDS = ['file', ...detailsSchema.keyof().options] as const;
export type Field = (typeof FIELDS)[number];

export const REQUIRED_FIELDS = ['category', 'difficulty', 'licence'] as const;
export type RequiredField = (typeof REQUIRED_FIELDS)[number];

/** For a file that nobody has described. */
export const DEFAULT_DETAILS = { category: 'classical', difficulty: 3, licence: 'Not stated' } satisfies Details;
