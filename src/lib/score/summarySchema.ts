/** A score's details, as lists give them. */
import * as z from 'zod';
import { CATEGORIES } from '../../constants/catalogue';

export const ordinal = z.int().min(1);

export const categorySchema = z.enum(CATEGORIES);

export const scoreSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  composer: z.string(),
  arranger: z.string().optional(),
  category: categorySchema,
  difficulty: z.int().min(1).max(5),
  isVip: z.boolean(),
  pageCount: ordinal,
  /** Pages of the `page` layout. Missing while an edition from before that layout waits to be engraved again. */
  printPageCount: ordinal.optional(),
  /** As played, with repeats, at 100% tempo. */
  durationSec: z.int(),
  /** Quarter notes a minute at the start. */
  baseBpm: z.int(),
  timeSignature: z.string(),
  coverUrl: z.string(),
  publishedAt: z.string(),
  licence: z.string(),
  source: z.string().optional(),
  sourceUrl: z.string().optional(),
  typesetter: z.string().optional(),
  opus: z.string().optional(),
  key: z.string().optional(),
  tags: z.array(z.string()).optional(),
  /** The work or book that the piece belongs to, such as "Preludes, Op. 28", and its place there. */
  set: z.string().optional(),
  setPosition: ordinal.optional(),
  /** A sentence from the editor, such as what the piece teaches. */
  note: z.string().optional(),
  /** Changes whenever the score's details, documents, pages or PDF do. */
  revision: z.string().optional(),
  /** From 0 to 100. The higher, the better known. */
  popularity: z.int().optional(),
  /** Set on a user's own score, made from MusicXML or from pictures. Its category and difficulty mean nothing. */
  own: z.enum(['notes', 'pictures']).optional(),
});

export const scoreListSchema = z.object({
  items: z.array(scoreSummarySchema),
  total: z.int(),
  page: ordinal,
  size: ordinal,
  /** Nothing matched as typed, and these are the nearest. */
  guess: z.boolean().optional(),
});

/** A composer with their number of scores, and the cover of the best known. */
export const composerSchema = z.object({ name: z.string(), count: ordinal, coverUrl: z.string() });
export const scoreSetSchema = composerSchema.extend({ composer: z.string() });

export type Category = z.infer<typeof categorySchema>;
export type ScoreSummary = z.infer<typeof scoreSummarySchema>;
export type ScoreList = z.infer<typeof scoreListSchema>;
export type Composer = z.infer<typeof composerSchema>;
export type ScoreSet = z.infer<typeof scoreSetSchema>;
