import type { FastifyInstance } from 'fastify';
import { serverTime } from '../../src/lib/library/merge';
import { lookUpRequestSchema, syncRequestSchema, type LookUpReply, type SyncReply } from '../../src/lib/library/schema';
import { usersOnly } from '../accounts/auth';
import type { ServerContext } from '../http/serverContext';
import { bodyOf, recordsOf } from './calls';
import { addCollectionRoutes } from './collectionRoutes';
import { addFavouriteRoutes } from './favouriteRoutes';
import { addHistoryRoutes } from './historyRoutes';

export async function libraryRoutes(app: FastifyInstance, context: ServerContext) {
  // Open to guests, whose lists are on their devices only.
  app.post('/score-lookup', async (request): Promise<LookUpReply> => {
    const { ids } = bodyOf(request, lookUpRequestSchema);
    const items = ids
      .flatMap((id) => context.catalogue.index.get(id) ?? [])
      .map((summary) => ({ summary, withdrawn: false }));
    return { version: String(Date.now()), items };
  });

  await app.register(async (own) => {
    own.addHook('onRequest', usersOnly);
    addSyncRoute(own, context);
    addFavouriteRoutes(own, context);
    addCollectionRoutes(own, context);
    addHistoryRoutes(own, context);
  });
}

function addSyncRoute(app: FastifyInstance, context: ServerContext) {
  app.post('/sync', async (request): Promise<SyncReply> => {
    const { since, sentAt, changes } = bodyOf(request, syncRequestSchema);
    const records = recordsOf(context, request);
    const now = Date.now();
    const writes = changes.map((change) => ({ ...change, madeAt: serverTime(change.madeAt, sentAt, now) }));
    const outcomes = writes.length > 0 ? await records.edit((locked) => locked.write(writes)) : [];
    const page = await records.since(since);
    // The device drops the changes that it sent, so it needs what stands in their place now, not pages later.
    const beyond = outcomes.filter(({ revision }) => revision <= since || revision > page.cursor);
    return { ...page, records: [...page.records, ...beyond] };
  });
}
