/** What a user keeps about a score made of pictures. */
import * as z from 'zod';
import { BEATS_IN_BAR, CLICK_BPM } from '../../constants/pictures';
import { idSchema, nameSchema, within } from '../library/fields';
import { ordinal } from '../score/summarySchema';

/** A point on a page of the user's file, in fractions. Reordering, rotating and dropping pages do not move it. */
const anchorSchema = z.object({ sourcePage: ordinal, x: z.number(), y: z.number() });

export const bookmarkSchema = z.object({ scoreId: idSchema, at: anchorSchema, name: nameSchema.optional() });

/** Leads from the end of one line to the start of another. */
export const jumpSchema = z.object({ scoreId: idSchema, from: anchorSchema, to: anchorSchema });

/** `pass` counts the earlier readings of the line, and `part` is the share of it that lies on earlier screens. */
export const placeSchema = z.object({ at: anchorSchema, pass: z.int().min(0), part: z.number() });

export const clickSchema = z.object({ bpm: within(CLICK_BPM), beats: within(BEATS_IN_BAR) });

export type Anchor = z.infer<typeof anchorSchema>;
export type SavedPlace = z.infer<typeof placeSchema>;
export type Click = z.infer<typeof clickSchema>;
