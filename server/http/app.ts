import compress from '@fastify/compress';
import Fastify from 'fastify';
import { Refusal } from '../refusal';
import { adminRoutes, type AdminOptions } from './adminRoutes';
import { noSuchAddress, sendConnectionError, sendError } from './errors';
import { addReaderRoutes } from './readerRoutes';
import { webApp } from './webApp';

export async function buildApp({ webDir, ...options }: AdminOptions & { webDir: string }) {
  const app = Fastify({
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
  void options.ready.then(() => (isReady = true));
  app.get('/health', async (_request, reply) => {
    if (!isReady) throw new Refusal('starting', 'The starter scores are still being published.', 503);
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });

  addReaderRoutes(app, options.catalogue);
  await app.register(adminRoutes, options);
  await app.register(webApp, { webDir });
  return app;
}
