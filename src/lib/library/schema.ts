/** What a user keeps, and how it travels. Shared by the app and the server. */
import * as z from 'zod';
import { DRILLS, QUESTIONS, WAIT_SEC } from '../../constants/learn';
import { LABEL_STYLES, MAX_NAME_LENGTH, SYNC_BATCH } from '../../constants/library';
import { METRONOME_SOUNDS } from '../../constants/piano';
import { TEMPO_PCT } from '../../constants/playback';
import { scoreSummarySchema } from '../score/summarySchema';
import { oneLine } from '../text';
import { validItems } from '../validItems';
import { nameFault } from './names';

const oneOf = <const T extends readonly string[]>(options: T) =>
  z.enum(options, `must be one of ${options.join(', ')}`);

function within({ min, max }: { min: number; max: number }, number: (rule: string) => z.ZodNumber = z.int) {
  const rule = `must be a ${number === z.int ? 'whole ' : ''}number from ${min} to ${max}`;
  return number(rule).min(min, rule).max(max, rule);
}

const tally = within({ min: 0, max: 1e9 });

const ID_RULE = 'must be 1 to 64 letters, digits or hyphens';
export const idSchema = z.string(ID_RULE).regex(/^[\w-]{1,64}$/, ID_RULE);

/** Always given back in UTC to the millisecond, so that times sort as text. */
export const timeSchema = z.iso
  .datetime({ offset: true, error: 'must be a time such as 2027-01-31T18:00:00Z' })
  .overwrite((time) => (/\.\d{3}Z$/.test(time) ? time : (new Date(time).toJSON() ?? time)));

const NAME_RULE = `must have 1 to ${MAX_NAME_LENGTH} characters`;
export const nameSchema = z
  .string(NAME_RULE)
  .overwrite(oneLine)
  .refine((name) => !nameFault(name), NAME_RULE);

export const settingsSchema = z.object({ labelStyle: oneOf(LABEL_STYLES), metronomeSound: oneOf(METRONOME_SOUNDS) });

/** The value of each kind of record. A record is replaced whole, so parts that change apart are records apart. */
export const VALUES = {
  collection: z.object({
    name: nameSchema,
    createdAt: timeSchema,
    /** The name that it lost to another collection, until the user has been told. */
    renamedFrom: nameSchema.optional(),
  }),
  item: z.object({ collectionId: idSchema, scoreId: idSchema, position: z.number() }),
  favourite: z.object({ scoreId: idSchema, addedAt: timeSchema }),
  /** One setting, under its own name. */
  setting: settingsSchema.partial(),
  quiz: z
    .object({
      drill: oneOf(DRILLS),
      questions: within(QUESTIONS),
      correct: tally,
      waitSec: within(WAIT_SEC, z.number),
      finishedAt: timeSchema,
    })
    .refine(({ correct, questions }) => correct <= questions, {
      path: ['correct'],
      error: 'must not exceed questions',
    }),
  session: z.object({
    scoreId: idSchema,
    mode: oneOf(['listen', 'playAlong']),
    track: oneOf(['both', 'right', 'left']),
    tempoPct: within(TEMPO_PCT),
    startedAt: timeSchema,
    durationSec: tally,
    notesHit: tally,
    notesMissed: tally,
  }),
};

export type Kind = keyof typeof VALUES;
export type Value<K extends Kind> = z.infer<(typeof VALUES)[K]>;
export type Entry<K extends Kind> = Value<K> & { id: string };
export type Settings = z.infer<typeof settingsSchema>;
export const KINDS = Object.keys(VALUES) as Kind[];

export const itemId = (collectionId: string, scoreId: string) => `${collectionId}.${scoreId}`;

/** One state of one record. A null value says that it was removed. */
export type Version<K extends Kind = Kind> = { [Each in K]: { kind: Each; id: string; value: Value<Each> | null } }[K];

function versionWith<Shape extends z.ZodRawShape>(shape: Shape) {
  const id = z.string().regex(/^[\w.-]{1,129}$/);
  const options = KINDS.map((kind) =>
    z.object({ kind: z.literal(kind), id, value: VALUES[kind].nullable(), ...shape }),
  );
  const union: z.ZodType = z.discriminatedUnion('kind', options as [never]);
  return union as z.ZodType<Version & z.infer<z.ZodObject<Shape>>>;
}

const revision = z.int().min(0);

/** A version that the server holds. Each write to an account takes a higher revision. */
export const recordSchema = versionWith({ revision });

/** A version that waits on a device. See `merge.ts` for what its fields decide. */
export const changeSchema = versionWith({ chain: idSchema, step: z.int().min(1), base: revision, madeAt: z.int() });

export type LibraryRecord = z.infer<typeof recordSchema>;
export type Change = z.infer<typeof changeSchema>;

export const syncRequestSchema = z.object({
  since: revision,
  /** The device's clock, which need not be right. */
  sentAt: z.int(),
  changes: z.array(changeSchema).max(SYNC_BATCH, `must be at most ${SYNC_BATCH}`),
});

export const syncReplySchema = z.object({
  records: validItems(recordSchema),
  cursor: revision,
  more: z.boolean(),
  /** The `version` that a look-up would give. */
  catalogue: z.string(),
});

export const lookUpRequestSchema = z.object({
  ids: z.array(idSchema).max(SYNC_BATCH, `must be at most ${SYNC_BATCH}`),
});

export const lookUpReplySchema = z.object({
  /** Changes whenever the catalogue does. */
  version: z.string(),
  items: validItems(z.object({ summary: scoreSummarySchema, withdrawn: z.boolean() })),
});

export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncReply = z.infer<typeof syncReplySchema>;
export type LookUpReply = z.infer<typeof lookUpReplySchema>;
