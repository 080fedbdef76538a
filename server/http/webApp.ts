import { relative } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { CACHED_FOR_GOOD } from './readerRoutes';

const SCREENS = ['/', '/search', '/score/:id', '/play/:id'];
const HASHED_FOLDER = /^(_expo|assets)[/\\]/;

/** Serves the app's browser build. */
export async function webApp(app: FastifyInstance, { webDir }: { webDir: string }) {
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
  for (const screen of SCREENS) app.get(screen, (_request, reply) => reply.sendFile('index.html'));
}
