/** What the library's routes share. */
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Claim } from '../../src/lib/library/merge';
import { idSchema, timeSchema } from '../../src/lib/library/fields';
import type { Listing, OwnScores, ScoreLookup, ServerContext } from '../contracts';
import { parseFields } from '../fields';
import { noSuchScore } from '../http/errors';
import { UserRecords } from './lockedRecords';

export interface LibraryContext extends ServerContext {
  catalogue: ScoreLookup;
  ownScores: OwnScores;
}

export const bodyOf = <Schema extends z.ZodType>(request: FastifyRequest, schema: Schema) =>
  parseFields(schema, request.body ?? {}, 'bad_field');

/** A change dated by its caller. One from the future counts as made now, so it cannot win for ever. */
export const claimAt = (time: string): Claim => ({ madeAt: Math.min(Date.parse(time), Date.now()) });

// An offset's plus sign arrives as a space unless it was escaped.
const changedAt = z.preprocess((time) => String(time).replace(/ (?=\d\d:\d\d$)/, '+'), timeSchema);
const querySchema = z.object({ changedAt: changedAt.optional() });

/** Without `?changedAt=` the change is being made this moment, and wins. */
export function claimOf(request: FastifyRequest): Claim {
  const { changedAt } = parseFields(querySchema, request.query, 'bad_parameter');
  return changedAt ? claimAt(changedAt) : { madeAt: Date.now(), base: Infinity };
}

export const recordsOf = (context: LibraryContext, request: FastifyRequest) =>
  new UserRecords(context, context.auth.requireUser(request).id);

/** The catalogue's scores and the caller's own, in the order of the ids. Leaves out the ids that neither has. */
export async function lookUpScores(
  context: LibraryContext,
  request: FastifyRequest,
  ids: string[],
): Promise<Listing[]> {
  const { catalogue, ownScores } = context;
  const unknown = ids.filter((id) => !catalogue.lookUp([id])[0]);
  const own = new Map((await ownScores.lookUp(request, unknown)).map((listing) => [listing.summary.id, listing]));
  return ids.flatMap((id) => own.get(id) ?? catalogue.lookUp([id]));
}

/** A withdrawn score still counts: it stays in its lists, and may come back. */
export async function requireScore(context: LibraryContext, request: FastifyRequest, id: string): Promise<void> {
  if ((await lookUpScores(context, request, [id]))[0]) return;
  // Another process may have published it a moment ago.
  await context.catalogue.catchUp();
  if (!context.catalogue.lookUp([id])[0]) throw noSuchScore();
}

/** Whether part of an address could name anything. */
export const isId = (text: string) => idSchema.safeParse(text).success;
