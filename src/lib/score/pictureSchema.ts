/** The wire format of a user's own score that was made from a PDF or photos. It has no measures or events. */
import * as z from 'zod';
import { measurePlaceSchema } from './layoutSchema';
import { ordinal, scoreSummarySchema } from './summarySchema';

const cell = z.number();

const pixels = { width: ordinal, height: ordinal };

/** One place in the user's order of pages. */
export const pageChoiceSchema = z.object({
  /** Counts the pages of the file, or the photos as they were sent. No edit changes it. */
  sourcePage: ordinal,
  /** Which page of a sheet that holds two. Left out, both. */
  half: z.literal([1, 2]).optional(),
  /** Degrees clockwise, on top of the turn that the server found to be upright. */
  rotate: z.literal([0, 90, 180, 270]).optional(),
});

/** A page as it is read: straightened, evened out and trimmed. */
export const picturePageSchema = pageChoiceSchema.extend({
  ...pixels,
  /** A 3 × 3 projective matrix, row by row, from fractions of this page to fractions of its source page. */
  toSource: z.tuple([cell, cell, cell, cell, cell, cell, cell, cell, cell]),
  /** Small, and on white. */
  thumbnailUrl: z.string(),
  /** Set when no systems could be made out. Its one system is then the whole page. */
  isWhole: z.boolean().optional(),
});

/** A page of the file, untouched. */
export const sourcePageSchema = z.object({
  sourcePage: ordinal,
  url: z.string(),
  ...pixels,
  /** Of the pages that were made from it: one, or one for each half. */
  thumbnailUrls: z.array(z.string()),
});

/** `page` counts `pages`, and `box` is in fractions of that page. */
export const pictureSystemSchema = measurePlaceSchema.pick({ page: true, box: true, space: true }).extend({
  sourcePage: ordinal,
  /** As fractions of the page's width. */
  barlines: z.array(z.number()).optional(),
  /** The same ink from top to bottom, with text cut apart from the music and large blanks left out. */
  parts: z.array(measurePlaceSchema.shape.box).optional(),
});

/** The same for every layout. */
export const pictureDocumentSchema = scoreSummarySchema.extend({
  own: z.literal('pictures'),
  /** While `working`, the lists below hold the first pages, and grow at their ends. */
  status: z.enum(['working', 'ready']),
  /** In the user's order, without the dropped pages. Each has its picture at the same index of `pageImageUrls`. */
  pages: z.array(picturePageSchema).min(1),
  pageImageUrls: z.array(z.string()),
  /** In reading order. Every page has at least one. */
  systems: z.array(pictureSystemSchema),
  /** In the file's order, with the dropped pages. */
  sourcePages: z.array(sourcePageSchema),
  sourcePageCount: ordinal,
});

export type PageChoice = z.infer<typeof pageChoiceSchema>;
export type PicturePage = z.infer<typeof picturePageSchema>;
export type SourcePage = z.infer<typeof sourcePageSchema>;
export type PictureSystem = z.infer<typeof pictureSystemSchema>;
export type PictureDocument = z.infer<typeof pictureDocumentSchema>;
