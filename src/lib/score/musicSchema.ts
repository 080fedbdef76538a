/** A score's music, which is the same in every layout. */
import * as z from 'zod';
import { HIGHEST_KEY, LOWEST_KEY } from '../../constants/piano';
import { ordinal } from './summarySchema';

export const trackSchema = z.object({ id: z.string(), hand: z.enum(['right', 'left']), name: z.string() });

/** From `beat` on, `bpm` quarter notes pass in a minute. */
const tempoSchema = z.object({ beat: z.number(), bpm: z.number().positive() });

/** From `beat` on, bars are `beats` over `beatType`. */
const metreSchema = z.object({ beat: z.number(), beats: ordinal, beatType: ordinal });

/** A place that a reader may go to. */
const markSchema = z.object({ kind: z.enum(['movement', 'section', 'rehearsal']), text: z.string() });

/**
 * `[strictMs, freeMs]` from a measure's start at 100% tempo, joined by straight lines from `[0, 0]`.
 * Both rise from point to point, and the last point is the measure's end.
 */
const rubatoSchema = z.array(z.tuple([z.number(), z.number()]));

const midiSchema = z.int().min(LOWEST_KEY).max(HIGHEST_KEY);
const velocitySchema = z.int().min(1).max(127);

const soundFields = {
  trackId: z.string(),
  midi: midiSchema,
  velocity: velocitySchema,
  /** Replaces `velocity` when playing with expression. */
  touch: velocitySchema.optional(),
  /** The written length, through any ties into the measures written next. The key is lit this long. */
  durMs: z.int().min(0),
  /** How long it sounds, where pedal or staccato makes that differ from `durMs`. */
  soundMs: z.int().min(0).optional(),
};

/** A note that opens a measure as the far end of a tie. Its lengths count from that measure's start. */
const tiedOverSchema = z.object(soundFields);

export const writtenMeasureSchema = z.object({
  /** Position in written order, from 1. */
  number: ordinal,
  /** The printed number; a pickup's is "0". */
  label: z.string(),
  /** In written order at 100% tempo. Each measure starts where the one before ends. */
  startMs: z.int(),
  durMs: z.int().min(0),
  /** Length in quarter notes. */
  quarters: z.number().min(0),
  /** Quarter notes of the bar gone by at this measure's start: above 0 for a pickup or a split bar's second part. */
  barOffset: z.number().min(0),
  /** In order, the first at beat 0. */
  tempos: z.tuple([tempoSchema], tempoSchema),
  metres: z.tuple([metreSchema], metreSchema),
  repeatStart: z.boolean(),
  repeatEnd: z.boolean(),
  repeatTimes: z.int(),
  /** The first of `voltaPasses`. */
  voltaEnding: z.int().optional(),
  /** The passes that play this measure, when it lies under an ending. */
  voltaPasses: z.array(z.int()).optional(),
  jumps: z.array(z.enum(['segno', 'coda', 'toCoda', 'fine', 'daCapo', 'dalSegno'])).optional(),
  /** Lets playback join or strike a tie correctly when it arrives here by a jump. */
  tiedOver: z.array(tiedOverSchema).optional(),
  /** What begins here. */
  marks: z.array(markSchema).optional(),
  /** How surely a phrase ends with this measure: 1 perhaps, 2 likely, 3 at the end of a section. */
  phraseEnd: z.int().min(1).max(3).optional(),
  /** Where free time differs from strict time. */
  rubato: rubatoSchema.optional(),
  /** Replaces `rubato` on the last pass, in a repeated measure that closes the piece. */
  closingRubato: rubatoSchema.optional(),
});

export const writtenNoteSchema = z.object({
  ...soundFields,
  measure: ordinal,
  /** Quarter notes from the measure's start. */
  beat: z.number(),
  /** In written order at 100% tempo. A grace note may start before its measure, even before 0. */
  startMs: z.int(),
  kind: z.enum(['note', 'grace', 'ornament']),
  /** Written with a flat, so its key is named B♭ and not A♯. */
  flat: z.boolean().optional(),
  /** Sounds but is not printed. */
  hidden: z.boolean().optional(),
  /** The printed finger, from the thumb. */
  finger: z.int().min(1).max(5).optional(),
  /** Replaces `soundMs` when playing with expression. */
  touchMs: z.int().min(0).optional(),
  /** Free time only: it starts this much later, in a rolled chord. Like `run`, it counts strict milliseconds. */
  rollMs: z.number().min(0).optional(),
  /** Free time only: `[midi, afterMs, durMs]` of the trill or glissando that takes over from this note. */
  run: z.array(z.tuple([midiSchema, z.number(), z.number()])).optional(),
  /** Left out in free time, where a `run` replaces it. */
  strictOnly: z.boolean().optional(),
});

export type Track = z.infer<typeof trackSchema>;
export type Hand = Track['hand'];
export type Tempo = z.infer<typeof tempoSchema>;
export type Metre = z.infer<typeof metreSchema>;
export type TiedOver = z.infer<typeof tiedOverSchema>;
export type Mark = z.infer<typeof markSchema>;
export type Rubato = z.infer<typeof rubatoSchema>;
