/** How records travel. Shared by the app and the server. Kinds and fields of later releases pass through unchanged. */
import * as z from 'zod';
import { SYNC_BATCH } from '../../constants/library';
import { scoreSummarySchema } from '../score/summarySchema';
import { validItems } from '../validItems';
import { idSchema } from './fields';
import type { Fields } from './kinds';
import { isFields } from './values';

const KIND_RULE = 'must be a name of 1 to 32 letters and digits';
const ID_RULE = 'must be 1 to 129 letters, digits, dots or hyphens';
const revision = z.int().min(0);

/** One state of one record. A null value says that it was removed. */
export const versionSchema = z.object({
  kind: z.string(KIND_RULE).regex(/^[a-z][a-zA-Z\d]{0,31}$/, KIND_RULE),
  id: z.string(ID_RULE).regex(/^[\w.-]{1,129}$/, ID_RULE),
  value: z.custom<Fields | null>((value) => value === null || isFields(value), 'must be an object or null'),
});

/** Each write to an account takes a higher revision. `changedAt` is by the server's clock; 0.2.0 did not send it. */
const historySchema = z.object({ revision, changedAt: z.int().optional() });

/** A version that the server holds. */
export const recordSchema = versionSchema.extend(historySchema.shape);

/** A version that waits on a device. See `merge.ts` for what its fields decide. */
export const changeSchema = versionSchema.extend({
  chain: idSchema,
  step: z.int().min(1),
  base: revision,
  madeAt: z.int(),
  /** `present`: an edit that must not bring a removed record back. `absent`: a guest's setting. */
  onlyIf: z.enum(['present', 'absent']).optional(),
  /** Set on a copy of a record that the server once confirmed, and may have lost. */
  restores: historySchema.optional(),
});

export const syncRequestSchema = z.object({
  since: revision,
  /** The last answer's, or empty at first. 0.2.0 sends none. */
  checkpoint: z.string().max(100).optional(),
  /** The device's clock, which need not be right. */
  sentAt: z.int(),
  /** Each is checked by itself, so that a bad one holds up no other. */
  changes: z.array(z.unknown()).max(SYNC_BATCH, `must be at most ${SYNC_BATCH}`),
});

/** `index` is the change's place in the request. */
const refusedSchema = z.object({
  index: z.int(),
  kind: z.string().optional(),
  id: z.string().optional(),
  code: z.string(),
  reason: z.string(),
});

export const syncReplySchema = z.object({
  records: validItems(recordSchema),
  cursor: revision,
  more: z.boolean(),
  refused: z.array(refusedSchema).default([]),
  checkpoint: z.string().optional(),
  /** The server does not know the checkpoint, as after a restore. It has taken none of the changes. */
  restart: z.boolean().optional(),
});

export const lookUpRequestSchema = z.object({
  ids: z.array(idSchema).max(SYNC_BATCH, `must be at most ${SYNC_BATCH}`),
});

export const lookUpReplySchema = z.object({
  /** Changes whenever the catalogue does. */
  version: z.string(),
  items: validItems(z.object({ summary: scoreSummarySchema, withdrawn: z.boolean() })),
});

export type Version = z.infer<typeof versionSchema>;
export type LibraryRecord = z.infer<typeof recordSchema>;
export type Change = z.infer<typeof changeSchema>;
export type Refused = z.infer<typeof refusedSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncReply = z.infer<typeof syncReplySchema>;
export type LookUpReply = z.infer<typeof lookUpReplySchema>;
