/** Where a score's music lies on the pages of one layout. */
import * as z from 'zod';
import { ordinal } from './summarySchema';

/** `phone` is cut for a narrow screen. `page` is the printed page, which tablets and the PDF share. */
export const LAYOUTS = ['phone', 'page'] as const;
export const layoutSchema = z.enum(LAYOUTS);

/** Fractions of the page. A measure is as tall as its system, so one system's measures share `y` and `h`. */
const boxSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });

const placeSchema = z.object({
  page: ordinal,
  box: boxSchema,
  /** Between two lines of its staves, as a fraction of the page's height. Older engravings lack it. */
  space: z.number().optional(),
});

export const measurePlaceSchema = placeSchema.extend({
  /** The later pieces of a measure that is broken over systems, each from `beat` quarter notes into it. */
  continuations: z.array(placeSchema.extend({ beat: z.number() })).optional(),
});

export const notePlaceSchema = z.object({
  /** The note head's centre, as a fraction of the page's width. */
  x: z.number().optional(),
  /** The same, of the page's height. Older engravings lack it. */
  y: z.number().optional(),
  /** The printed sharps, or flats below 0, where its key does not tell: on E♯, C♭ and double accidentals. */
  alter: z.int().optional(),
});

export type Layout = z.infer<typeof layoutSchema>;
export type Box = z.infer<typeof boxSchema>;
export type MeasurePlace = z.infer<typeof measurePlaceSchema>;
