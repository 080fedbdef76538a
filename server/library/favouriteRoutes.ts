import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { SYNC_BATCH } from '../../src/constants/library';
import { newestFirst } from '../../src/lib/library/collections';
import { idSchema, timeSchema } from '../../src/lib/library/fields';
import type { Value } from '../../src/lib/library/kinds';
import type { Claim, Write } from '../../src/lib/library/merge';
import { Refusal } from '../refusal';
import { bodyOf, claimAt, claimOf, isId, lookUpScores, recordsOf, requireScore, type LibraryContext } from './calls';
import type { UserRecords } from './lockedRecords';
import type { Records } from './records';

type OfScore = { Params: { scoreId: string } };

const mergeSchema = z.object({
  items: z.array(z.object({ scoreId: idSchema, addedAt: timeSchema.optional() }), 'must be a list'),
});

const shown = ({ scoreId, addedAt }: Value<'favourite'>) => ({ scoreId, addedAt });

const listOf = async (records: Records) => ({
  items: newestFirst(await records.list('favourite'), 'addedAt').map(shown),
});

/** A score that is a favourite already keeps its place in the list. */
function add(records: UserRecords, claims: [scoreId: string, claim: Claim][]) {
  return records.edit(async (locked) => {
    for (let from = 0; from < claims.length; from += SYNC_BATCH) {
      const batch = claims.slice(from, from + SYNC_BATCH);
      const held = await locked.list('favourite', ...batch.map(([scoreId]) => scoreId));
      const writes = batch.map(([scoreId, claim]): Write => {
        const addedAt = held.find(({ id }) => id === scoreId)?.addedAt ?? new Date(claim.madeAt).toISOString();
        return { kind: 'favourite', id: scoreId, value: { scoreId, addedAt }, ...claim };
      });
      await locked.write(writes);
    }
  });
}

export function addFavouriteRoutes(app: FastifyInstance, context: LibraryContext) {
  app.get('/favorites', (request) => listOf(recordsOf(context, request)));

  app.post('/favorites', async (request) => {
    const records = recordsOf(context, request);
    await context.catalogue.catchUp();
    const { items } = bodyOf(request, mergeSchema);
    const listings = await lookUpScores(
      context,
      request,
      items.map(({ scoreId }) => scoreId),
    );
    const ids = new Set(listings.map(({ summary }) => summary.id));
    const known = items.filter(({ scoreId }) => ids.has(scoreId));
    const now = new Date().toISOString();
    await add(
      records,
      known.map(({ scoreId, addedAt = now }) => [scoreId, claimAt(addedAt)]),
    );
    return listOf(records);
  });

  app.get<OfScore>('/favorites/:scoreId', async (request) => {
    const { scoreId } = request.params;
    const [favourite] = isId(scoreId) ? await recordsOf(context, request).list('favourite', scoreId) : [];
    if (!favourite) throw new Refusal('favorite_not_found', 'This score is not one of your favourites.', 404);
    return shown(favourite);
  });

  app.put<OfScore>('/favorites/:scoreId', async (request, reply) => {
    await requireScore(context, request, request.params.scoreId);
    await add(recordsOf(context, request), [[request.params.scoreId, claimOf(request)]]);
    return reply.status(204).send();
  });

  app.delete<OfScore>('/favorites/:scoreId', async (request, reply) => {
    const removal: Write = { kind: 'favourite', id: request.params.scoreId, value: null, ...claimOf(request) };
    if (isId(removal.id)) await recordsOf(context, request).edit((locked) => locked.write([removal]));
    return reply.status(204).send();
  });
}
