import compress from '@fastify/compress';
import Fastify from 'fastify';
import { addAccounts } from '../accounts/plugin';
import { adminRoutes } from '../catalogue/adminRoutes';
import type { Catalogue } from '../catalogue/catalogue';
import { addListRoutes } from '../catalogue/listRoutes';
import type { Publisher } from '../catalogue/publishing/publisher';
import { addReaderRoutes } from '../catalogue/readerRoutes';
import { libraryRoutes } from '../library/routes';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import type { Storage } from '../storage/storage';
import { adminGuard } from './adminGuard';
import { noSuchAddress, sendConnectionError, sendError } from './errors';
import type { ServerContext } from './serverContext';
import { addWebApp } from './webApp';

/** A composer's or a set's name is part of a screen's address, with up to 12 characters for each of its 200. */
const MAX_PARAM_LENGTH = 2400;

interface AppOptions extends Settings {
  adminToken: string;
  storage: Storage;
  catalogue: Catalogue;
  publisher: Publisher;
  /** Resolves once the starter scores are in. */
  ready: Promise<void>;
}

export async function buildApp(options: AppOptions) {
  const { adminToken, dataDir, webDir, trustProxy, storage, catalogue, publisher, ready } = options;
  const context: ServerContext = { db: storage.db, dataDir, catalogue, requireAdmin: adminGuard(adminToken, ready) };
  const app = Fastify({
    trustProxy,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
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
  addListRoutes(app, catalogue);
  addReaderRoutes(app, catalogue, storage);
  await app.register(adminRoutes, { ...context, publisher });
  return app;
}
