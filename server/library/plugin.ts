import type { FastifyInstance } from 'fastify';
import { lookUpRequestSchema, syncRequestSchema, type LookUpReply } from '../../src/lib/library/schema';
import { bodyOf, lookUpScores, recordsOf, type LibraryContext } from './calls';
import { addCollectionRoutes } from './collectionRoutes';
import { addFavouriteRoutes } from './favouriteRoutes';
import { addHistoryRoutes } from './historyRoutes';
import { sync } from './sync';

export async function libraryPlugin(app: FastifyInstance, context: LibraryContext) {
  // Open to guests, whose lists are on their devices only.
  app.post('/score-lookup', async (request, reply): Promise<LookUpReply> => {
    const { ids } = bodyOf(request, lookUpRequestSchema);
    reply.header('cache-control', 'no-store');
    return { version: context.catalogue.version(), items: await lookUpScores(context, request, ids) };
  });

  await app.register(async (own) => {
    own.addHook('onRequest', context.auth.usersOnly);
    own.post('/sync', async (request) => {
      const body = bodyOf(request, syncRequestSchema);
      const reply = await sync(recordsOf(context, request), body);
      // 0.2.0 looks its scores up again when `catalogue` changes. It ignores `refused` and would drop a change that
      // found no room, but it takes an answer with no `catalogue` for a failure, and keeps its changes.
      const mustKeep = body.checkpoint === undefined && reply.refused.some(({ code }) => code === 'library_full');
      return mustKeep ? reply : { ...reply, catalogue: context.catalogue.version() };
    });
    addFavouriteRoutes(own, context);
    addCollectionRoutes(own, context);
    addHistoryRoutes(own, context);
  });
}
