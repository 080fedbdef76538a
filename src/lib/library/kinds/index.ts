/** Every kind of record that a user owns. The app and the server both read this list. */
import * as z from 'zod';
import { LABEL_STYLES } from '../../../constants/library';
import { METRONOME_SOUNDS } from '../../../constants/piano';
import { oneOf } from '../fields';
import { INPUT_KINDS } from './input';
import { kind, type Rules } from './kind';
import { LEARNING_KINDS } from './learning';
import { LIST_KINDS } from './lists';
import { PICTURE_KINDS } from './pictures';
import { PLAYER_KINDS } from './player';

export const settingsSchema = z.object({ labelStyle: oneOf(LABEL_STYLES), metronomeSound: oneOf(METRONOME_SOUNDS) });

export const KINDS = {
  ...LIST_KINDS,
  ...LEARNING_KINDS,
  ...PLAYER_KINDS,
  ...PICTURE_KINDS,
  ...INPUT_KINDS,
  /** One setting, under its own name. */
  setting: kind(settingsSchema.partial(), { isSetting: true }),
};

export type Kind = keyof typeof KINDS;
export type Value<K extends Kind> = z.output<(typeof KINDS)[K]['schema']>;
export type Entry<K extends Kind> = Value<K> & { id: string };
/** What reading a record gives. Only a kind with no initial value can give nothing. */
export type Found<K extends Kind> = (typeof KINDS)[K] extends { initial: object } ? Value<K> : Value<K> | undefined;
export type Settings = z.infer<typeof settingsSchema>;

/** A record's value as it is stored and sent, with any fields of a later release. */
export type Fields = Record<string, unknown>;

const BY_NAME = new Map<string, unknown>(Object.entries(KINDS));

/** Undefined for a kind of a later release. */
export const rulesOf = (name: string) =>
  BY_NAME.get(name) as (Rules<Fields> & { schema: z.ZodType<Fields> }) | undefined;
