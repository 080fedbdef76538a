import type { FastifyInstance } from 'fastify';
import { addBilling } from '../billing/plugin';
import type { ServerContext } from '../http/serverContext';
import { accountRoutes } from './routes';

/** Called on the root, before the routes that ask who is calling or whether they are a member. */
export async function addAccounts(app: FastifyInstance, context: ServerContext) {
  app.decorate('db', context.db);
  await addBilling(app, context);
  await app.register(accountRoutes, context);
}
