/** The wire format of the calls under `/my-scores`, shared by the server and the app. */
import * as z from 'zod';
import type { PageChoice } from '../score/pictureSchema';
import { ordinal, scoreSummarySchema } from '../score/summarySchema';
import { validItems } from '../validItems';

const amountSchema = z.object({ scores: z.int(), bytes: z.int() });

/** The answer of `PATCH /my-scores/{id}`, and an item of the list. */
export const userScoreSchema = scoreSummarySchema.extend({
  own: z.enum(['notes', 'pictures']),
  status: z.enum(['working', 'ready', 'failed']),
  /** Why it failed, in words for the user. */
  failure: z.object({ code: z.string(), message: z.string() }).optional(),
  /** Whether `GET /scores/{id}` answers. Pictures can be read while they are still `working`. */
  isReadable: z.boolean(),
  /** Of pictures, in pages of the file. */
  progress: z.object({ done: z.int(), total: ordinal }).optional(),
  /** The files that were sent, in order. `url` gives each one's bytes. */
  originals: z.array(z.object({ name: z.string(), type: z.string(), bytes: z.int(), url: z.string() })),
  /** As it was sent with the form. */
  uploadId: z.string().optional(),
});

/** `GET /my-scores`: all of them, newest first. */
export const userScoreListSchema = z.object({
  items: validItems(userScoreSchema),
  /** The ids of those that the user has deleted. A score that is in neither was lost, as by a restore. */
  deleted: z.array(z.string()),
  used: amountSchema,
  limit: amountSchema,
});

/** The answer of `POST /my-scores` and `POST /my-scores/{id}/pieces`. */
export const addedScoreSchema = z.object({ id: z.string() });

/** The form's fields beside `file`. */
export interface UserScoreFields {
  title?: string;
  composer?: string;
  /** The sender's own id for this upload. Sent again, it answers with the same score. */
  uploadId?: string;
}

/** The body of `PATCH /my-scores/{id}`. */
export interface UserScoreChange extends Omit<UserScoreFields, 'uploadId'> {
  /** The whole new order. A page that is left out is kept, and can be listed again. Null is the file's own order. */
  pages?: PageChoice[] | null;
}

/** The body of `POST /my-scores/{id}/pieces`. `from` and `to` count the document's `pages`. */
export interface NewPiece extends UserScoreFields {
  from: number;
  to: number;
}

export type UserScore = z.infer<typeof userScoreSchema>;
export type UserScoreList = z.infer<typeof userScoreListSchema>;
