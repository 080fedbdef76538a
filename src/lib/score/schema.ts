/** The catalogue's wire format, shared by the server and the app. */
import * as z from 'zod';
import { layoutSchema, measurePlaceSchema, notePlaceSchema } from './layoutSchema';
import { trackSchema, writtenMeasureSchema, writtenNoteSchema } from './musicSchema';
import { ordinal, scoreSummarySchema } from './summarySchema';

export * from './layoutSchema';
export * from './musicSchema';
export * from './summarySchema';

const measureSchema = writtenMeasureSchema.extend(measurePlaceSchema.shape);
const noteEventSchema = writtenNoteSchema.extend(notePlaceSchema.shape);

/** What it takes to show a score. */
export const sheetSchema = scoreSummarySchema.extend({
  layout: layoutSchema.default('phone'),
  /** Set when this is only the opening of a VIP score. */
  isPreview: z.boolean().optional(),
  pageImageUrls: z.array(z.string()),
  /** In pixels, the same for every page. Pages are black ink on a transparent ground. */
  pageSize: z.object({ width: ordinal, height: ordinal }),
  tracks: z.array(trackSchema),
  measures: z.array(measureSchema).min(1),
});

/** What it takes to play one. Apart from the sheet, so that damaged events still leave a score to read. */
export const performanceSchema = z.object({
  playOrder: z.array(ordinal).min(1),
  events: z.array(noteEventSchema),
});

export type Measure = z.infer<typeof measureSchema>;
export type NoteEvent = z.infer<typeof noteEventSchema>;
export type Sheet = z.infer<typeof sheetSchema>;
export type Performance = z.infer<typeof performanceSchema>;
export type ScoreDocument = Sheet & Performance;
