/** Where a score's music lies on the pages of one layout. */
import * as z from 'zod';
import { ordinal } from './summarySchema';

/** `phone` is cut for a narrow screen. `page` is the printed page, which tablets and the PDF share. */
export const LAYOUTS = ['phone', 'page'] as const;
export const layoutSchema = z.enum(LAYOUTS);

/** Fractions of the page. A measure is as tall as its system, so one system's measures share `y` and `h`. */
const boxSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });

/** A staff, with the clef and key in force on it. */
const staffSchema = z.object({
  /** Its top and bottom lines, as fractions of the page's height. */
  top: z.number(),
  bottom: z.number(),
  clef: z.enum(['G', 'F', 'C']),
  /** The line that the clef names, from 1 at the bottom. */
  line: z.int(),
  /** How many octaves higher the clef sounds. */
  octaves: z.int().optional(),
  /** Sharps, or flats below 0. */
  fifths: z.int(),
});

/** Given where a system starts, and again wherever a clef or key has changed. Older engravings lack it. */
const stavesSchema = z.array(staffSchema).optional();

/** A gap in a wide measure where a line may break: before the notes at `beat`, at `x` of the page's width. */
const breakSchema = z.object({ beat: z.number(), x: z.number(), inBeam: z.boolean().optional(), staves: stavesSchema });

const placeSchema = z.object({
  page: ordinal,
  box: boxSchema,
  /** Between two lines of its staves, as a fraction of the page's height. Older engravings lack it. */
  space: z.number().optional(),
  staves: stavesSchema,
  breaks: z.array(breakSchema).optional(),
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
export type StaffPlace = z.infer<typeof staffSchema>;
export type Place = z.infer<typeof placeSchema>;
export type MeasurePlace = z.infer<typeof measurePlaceSchema>;
