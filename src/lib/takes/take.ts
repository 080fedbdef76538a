/** A take as it is stored. Its times are milliseconds from its own start. */
import * as z from 'zod';
import { INPUT_SOURCES } from '../../constants/input';

/** What a list shows. The notes and the sound are read only for a replay or a file. */
export const takeSchema = z.object({
  id: z.string(),
  scoreId: z.string(),
  startedAt: z.iso.datetime(),
  durationMs: z.number(),
  source: z.enum(INPUT_SOURCES),
  hands: z.enum(['both', 'right', 'left']),
  /** How many keys went down. */
  keys: z.int(),
  /** Absent while some keys have not been judged, as when a kill cut the take short. */
  counts: z.object({ right: z.int(), wrong: z.int(), missed: z.int() }).optional(),
  /** Mono, 16 bits. `peak` is the loudest sample, where 1 is full scale. */
  sound: z.object({ sampleRate: z.int().positive(), frames: z.int(), peak: z.number() }).optional(),
  starred: z.boolean().optional(),
  /** Hidden while it can be undone. */
  deleted: z.boolean().optional(),
});

/** What was played in a second or two. */
export const partSchema = z.object({
  /** `[atMs, midi, velocity]`. A velocity of 0 is a release, and the key `PEDAL` the sustain pedal. */
  events: z.array(z.tuple([z.number(), z.int(), z.int()])),
  /** `[atMs, measure, beat]`: where the Player stood from then on. */
  positions: z.array(z.tuple([z.number(), z.int(), z.number()])),
});

const VERDICTS = ['right', 'wrong', 'missed'] as const;

/** How a take was judged. Both lists are in the order of playing. */
export const reviewSchema = z.object({
  notes: z.array(
    z.object({
      verdict: z.enum(VERDICTS),
      atMs: z.number(),
      /** Of the whole piece's played order. */
      step: z.int(),
      measure: z.int(),
      beat: z.number(),
      midi: z.int(),
      /** The written note that a wrong one took the place of. */
      insteadOf: z.int().optional(),
    }),
  ),
  /** Each playing of a measure. A `tempo` of 1 is the written one. */
  measures: z.array(
    z.object({ atMs: z.number(), step: z.int(), measure: z.int(), tempo: z.number().optional(), stops: z.int() }),
  ),
});

export type Take = z.infer<typeof takeSchema>;
export type Part = z.infer<typeof partSchema>;
export type KeyEvent = Part['events'][number];
export type Position = Part['positions'][number];
export type Review = z.infer<typeof reviewSchema>;
export type ReviewedNote = Review['notes'][number];
export type ReviewedMeasure = Review['measures'][number];
export type Counts = NonNullable<Take['counts']>;
export type Recording = NonNullable<Take['sound']>;

export interface TakeContent extends Part {
  review: Review | undefined;
}

export type FileFormat = 'sound' | 'midi';

export const formatsOf = ({ sound, keys }: Take): FileFormat[] => [
  ...(sound ? (['sound'] as const) : []),
  ...(keys > 0 ? (['midi'] as const) : []),
];
