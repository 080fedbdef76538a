import { relative } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ADDRESSES } from '../../src/constants/addresses';
import { CACHED_FOR_GOOD } from './answerCache';

const SCREENS = Object.values(ADDRESSES).map((address) => `/${address}`);
/** Addresses that are both a screen and a call. A browser's address bar asks for HTML, and the app never does. */
const SHARED_WITH_API = new Set(['/me']);
const HASHED_FOLDER = /^assets[/\\]/;

/** Serves the app's browser build. */
export async function addWebApp(app: FastifyInstance, webDir: string) {
  await app.register(fastifyStatic, {
    root: webDir,
    index: false,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header('cache-control', HASHED_FOLDER.test(relative(webDir, path)) ? CACHED_FOR_GOOD : 'no-cache');
    },
  });
  app.addHook('onRequest', async ({ method, url, headers }, reply) => {
    if (method !== 'GET' || !SHARED_WITH_API.has(url.split('?', 1)[0] ?? '')) return;
    reply.header('vary', 'accept');
    if (headers.accept?.includes('text/html')) return reply.sendFile('index.html');
  });
  for (const screen of SCREENS) {
    if (!SHARED_WITH_API.has(screen)) app.get(screen, (_request, reply) => reply.sendFile('index.html'));
  }
}
