/** The rules for what users send about their scores. */
import { z } from 'zod';
import { MAX_SCORE_PAGES, MAX_TITLE_LENGTH } from '../../src/constants/userScoreLimits';
import { pageChoiceSchema } from '../../src/lib/score/pictureSchema';
import { text, wholeNumber } from '../fields';

/** Every sheet may hold two. */
const MAX_SHOWN_PAGES = MAX_SCORE_PAGES * 2;
const OBJECT_RULE = 'must be a JSON object';
const PAGES_RULE =
  'must list at least one page, none twice, each with its sourcePage, and optionally half (1 or 2) and rotate (0, 90, 180 or 270)';

/** An empty one counts as not given. */
const optionalText = (max: number) =>
  text(max)
    .transform((given) => given || undefined)
    .optional();

export const newScoreSchema = z.strictObject(
  { title: optionalText(MAX_TITLE_LENGTH), composer: optionalText(MAX_TITLE_LENGTH), uploadId: optionalText(100) },
  OBJECT_RULE,
);

export const pieceSchema = newScoreSchema.extend({
  from: wholeNumber(1, MAX_SHOWN_PAGES),
  to: wholeNumber(1, MAX_SHOWN_PAGES),
});

const orderSchema = z
  .array(pageChoiceSchema.strict())
  .min(1)
  .max(MAX_SHOWN_PAGES)
  .refine((pages) => new Set(pages.map(({ sourcePage, half }) => `${sourcePage} ${half}`)).size === pages.length);

export const changeSchema = z.strictObject(
  {
    title: text(MAX_TITLE_LENGTH).optional(),
    composer: text(MAX_TITLE_LENGTH).optional(),
    // One message for the whole list, where each faulty item would add its own.
    pages: z.custom<z.infer<typeof orderSchema>>((given) => orderSchema.safeParse(given).success, PAGES_RULE).nullish(),
  },
  OBJECT_RULE,
);
