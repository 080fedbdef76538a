import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../http/serverContext';
import { entitlementRoutes } from './entitlementRoutes';
import { Memberships } from './membership';
import { playAlongRoutes } from './playAlongRoutes';
import { openStores } from './stores/openStores';

export async function addBilling(app: FastifyInstance, context: ServerContext) {
  const stores = await openStores();
  app.decorate('memberships', new Memberships(context.db, stores));
  await app.register(entitlementRoutes, { ...context, stores });
  await app.register(playAlongRoutes, context);
}
