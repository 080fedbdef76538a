import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { joinCollections, type Collection } from '../../src/lib/library/collections';
import { nameSchema } from '../../src/lib/library/fields';
import { itemId } from '../../src/lib/library/ids';
import type { Write } from '../../src/lib/library/merge';
import { nameFault } from '../../src/lib/library/names';
import { moveItem, positionAfter } from '../../src/lib/library/order';
import { Refusal } from '../refusal';
import { bodyOf, claimOf, isId, recordsOf, requireScore, type LibraryContext } from './calls';
import type { LockedRecords } from './lockedRecords';
import type { Records } from './records';

type OfCollection = { Params: { id: string } };
type OfItem = { Params: { id: string; scoreId: string } };

const namedSchema = z.object({ name: nameSchema });
const POSITION_RULE = 'must be a whole number from 0';
const placedSchema = z.object({ position: z.int(POSITION_RULE).min(0, POSITION_RULE).optional() });

const collectionsOf = async (records: Records) =>
  joinCollections(await records.list('collection'), await records.list('item'));

async function collectionOf(records: Records, id: string): Promise<Collection> {
  const collection = (await collectionsOf(records)).find((each) => each.id === id);
  if (!collection) throw new Refusal('collection_not_found', 'You have no collection with this id.', 404);
  return collection;
}

const shown = ({ id, name, createdAt, items }: Collection) => ({
  id,
  name,
  createdAt,
  items: items.map(({ scoreId }, position) => ({ scoreId, position })),
});

async function saveNamed(records: LockedRecords, request: FastifyRequest, id: string, createdAt: string) {
  const { name } = bodyOf(request, namedSchema);
  const others = (await records.list('collection')).flatMap((other) => (other.id === id ? [] : [other.name]));
  if (nameFault(name, others)) throw new Refusal('name_exists', 'A collection with this name already exists.', 409);
  await records.write([{ kind: 'collection', id, value: { name, createdAt }, ...claimOf(request) }]);
  return shown(await collectionOf(records, id));
}

export function addCollectionRoutes(app: FastifyInstance, context: LibraryContext) {
  const edit = <Result>(
    request: FastifyRequest<OfCollection>,
    change: (records: LockedRecords, collection: Collection) => Promise<Result>,
  ) =>
    recordsOf(context, request).edit(async (locked) => change(locked, await collectionOf(locked, request.params.id)));

  app.get('/collections', async (request) => ({
    items: (await collectionsOf(recordsOf(context, request))).map(shown),
  }));

  app.post('/collections', async (request, reply) => {
    const createdAt = new Date().toISOString();
    const collection = await recordsOf(context, request).edit((locked) =>
      saveNamed(locked, request, randomUUID(), createdAt),
    );
    return reply.status(201).send(collection);
  });

  app.get<OfCollection>('/collections/:id', async (request) =>
    shown(await collectionOf(recordsOf(context, request), request.params.id)),
  );

  app.patch<OfCollection>('/collections/:id', (request) =>
    edit(request, (locked, { id, createdAt }) => saveNamed(locked, request, id, createdAt)),
  );

  app.delete<OfCollection>('/collections/:id', async (request, reply) => {
    await edit(request, (locked, { id }) =>
      locked.write([{ kind: 'collection', id, value: null, ...claimOf(request) }]),
    );
    return reply.status(204).send();
  });

  app.put<OfItem>('/collections/:id/items/:scoreId', async (request, reply) => {
    const { scoreId } = request.params;
    const { position } = bodyOf(request, placedSchema);
    const claim = claimOf(request);
    await requireScore(context, request, scoreId);
    await edit(request, async (locked, { id: collectionId, items }) => {
      const held = items.find((item) => item.scoreId === scoreId);
      const item = held ?? { collectionId, scoreId, position: positionAfter(items) };
      const all = held ? items : [...items, item];
      const moved = position === undefined ? [] : moveItem(all, scoreId, Math.min(position, all.length - 1));
      const writes = (moved.length > 0 ? moved : [item]).map((each): Write => {
        return {
          kind: 'item',
          id: itemId(collectionId, each.scoreId),
          value: { collectionId, scoreId: each.scoreId, position: each.position },
          onlyIf: each.scoreId === scoreId ? undefined : 'present',
          ...claim,
        };
      });
      await locked.write(writes);
    });
    return reply.status(204).send();
  });

  app.delete<OfItem>('/collections/:id/items/:scoreId', async (request, reply) => {
    const { id, scoreId } = request.params;
    const removal: Write = { kind: 'item', id: itemId(id, scoreId), value: null, ...claimOf(request) };
    await edit(request, (locked) => locked.write(isId(scoreId) ? [removal] : []));
    return reply.status(204).send();
  });
}
