/** What the Player remembers. A damaged field falls back to its default and leaves the others whole. */
import * as z from 'zod';
import { NOTE_SIZES, USUAL_NOTE_SIZE } from '../../constants/reading';
import { DEFAULT_SETTINGS as DEFAULTS } from '../playback/settings';
import { ordinal } from '../score/schema';

const handsSchema = z.enum(['left', 'both', 'right']);

const orEmpty = <T extends z.ZodObject>(schema: T) => schema.catch(() => schema.parse({}));

/** How the user likes to read, in every piece. */
export const displaySchema = orEmpty(
  z.object({
    noteSize: z.literal(NOTE_SIZES).catch(USUAL_NOTE_SIZE),
    keyboard: z.boolean().catch(true),
    /** Unset, it goes by the piece's difficulty. */
    fallingNotes: z.boolean().optional().catch(undefined),
    turnsAsPlayed: z.boolean().catch(false),
    /** Whether Follow me highlights the place. */
    showsPlace: z.boolean().catch(true),
    /** In scores made of pictures. */
    halfTurns: z.boolean().catch(false),
    /** Whether Follow me turns the pages of a programme. */
    followsProgramme: z.boolean().catch(false),
    knowsFullScreen: z.boolean().catch(false),
  }),
);

/** The player's settings that hold for every piece. */
export const playerSettingsSchema = orEmpty(
  z.object({
    metronomeVolume: z.number().catch(DEFAULTS.metronomeVolume),
    countIn: z.boolean().catch(DEFAULTS.countIn),
    otherHandVolume: z
      .object({ listen: z.number(), playAlong: z.number(), follow: z.number().catch(DEFAULTS.otherHandVolume.follow) })
      .catch(DEFAULTS.otherHandVolume),
    soundDelayMs: z.number().catch(DEFAULTS.soundDelayMs),
    expression: z.boolean().catch(DEFAULTS.expression),
  }),
);

const pageTurnedToSchema = z.object({ step: z.int().min(0), beat: z.number() });

/** Where and how one piece was left. */
export const pieceSchema = orEmpty(
  z.object({
    progress: z.int().min(0).catch(0),
    /** A page turned to by hand that `progress` cannot tell: outside a loop, or well into a long measure. */
    turnedTo: pageTurnedToSchema.optional().catch(undefined),
    tempoPct: z.number().catch(DEFAULTS.tempoPct),
    hands: handsSchema.catch(DEFAULTS.hands),
    metronome: z.boolean().catch(DEFAULTS.metronome),
    loop: z
      .object({ from: ordinal, to: ordinal, step: z.int().min(0).optional() })
      .optional()
      .catch(undefined),
    loopRest: z.boolean().catch(DEFAULTS.loopRest),
    ramp: z.object({ fromPct: z.number(), toPct: z.number() }).optional().catch(undefined),
  }),
);

/** A measure whose latest playing went badly with these hands. */
export const weakMeasureSchema = z.object({ hands: handsSchema });

export type PageTurnedTo = z.infer<typeof pageTurnedToSchema>;
export type Display = z.infer<typeof displaySchema>;

/** The fields of `after` that differ from those of `before`, if any do. A field that has gone is undefined. */
export function changedFields<T extends object>(before: T, after: T): Partial<T> | undefined {
  const names = Object.keys({ ...before, ...after }) as (keyof T)[];
  const changed = names.filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]));
  return changed.length > 0
    ? (Object.fromEntries(changed.map((name) => [name, after[name]])) as Partial<T>)
    : undefined;
}
