import compress from '@fastify/compress';
import Fastify from 'fastify';
import { addAccounts } from '../accounts/plugin';
import { libraryRoutes } from '../library/routes';
import { Refusal } from '../refusal';
import { adminGuard } from './adminGuard';
import { adminRoutes } from '../catalogue/adminRoutes';
import type { ServerContext } from './serverContext';
import { noSuchAddress, sendConnectionError, sendError } from './errors';
import { addReaderRoutes } from '../catalogue/readerRoutes';
import { addWebApp } from './webApp';

interface AppOptions extends Omit<ServerContext, 'requireAdmin'> {
  adminToken: string;
  webDir: string;
  trustProxy?: string;
  /** Resolves once the starter scores are in. */
  ready: Promise<void>;
}

export async function buildApp({ adminToken, webDir, trustProxy, ready, ...parts }: AppOptions) {
  const context: ServerContext = { ...parts, requireAdmin: adminGuard(adminToken, ready) };
  const app = Fastify({
    trustProxy,
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
    requestTimeout: 300_000,
    return503OnClosing: false,
    forceCloseConnections: true,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(noSuchAddress(), request, reply));
  app.addHook('onRequest', async (_request, reply) => void reply.header('x-content-type-options', 'nosniff'));
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });

  let isReady = false;
  void ready.then(() => (isReady = true));
  app.get('/health', async (_request, reply) => {
    if (!isReady) throw new Refusal('starting', 'The starter scores are still being published.', 503);
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });

  await addWebApp(app, webDir);
  await addAccounts(app, context);
  await app.register(libraryRoutes, context);
  addReaderRoutes(app, context.catalogue);
  await app.register(adminRoutes, context);
  return app;
}
