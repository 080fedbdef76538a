import compress from '@fastify/compress';
import Fastify from 'fastify';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import { noSuchAddress, sendConnectionError, sendError } from './errors';
import { addWebApp } from './webApp';

/** A composer's or a set's name is part of a screen's address, with up to 12 characters for each of its 200. */
const MAX_PARAM_LENGTH = 2400;

interface ServerOptions extends Pick<Settings, 'webDir' | 'trustProxy'> {
  /** `/health` fails until this resolves. */
  ready: Promise<void>;
}

/** A server with the error format, compression, `/health` and the browser build, and no subject's routes. */
export async function createServer({ webDir, trustProxy, ready }: ServerOptions) {
  const app = Fastify({
    trustProxy,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
    // Enough for 100 MB at 1 Mbit/s.
    requestTimeout: 900_000,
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
  return app;
}
