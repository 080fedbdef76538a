import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { MAX_QUERY_LENGTH, PAGE_SIZE } from '../../src/constants/catalogue';
import { noSuchScore, type Catalogue } from './catalogue';
import { category, difficulty, parseFields, text, wholeNumber } from '../fields';
import { noSuchAddress } from '../http/errors';

export const CACHED_FOR_GOOD = 'public, max-age=31536000, immutable';

/** Originals lie in the same store, and this keeps them private. */
const IMAGE_NAME = /^[0-9a-f]{64}\.webp$/;

const querySchema = z.object({
  q: text(MAX_QUERY_LENGTH).optional(),
  category: category.optional(),
  difficulty: difficulty.optional(),
  page: wholeNumber(1, 1_000_000).default(1),
  size: wholeNumber(1, 100).default(PAGE_SIZE),
});

export function addReaderRoutes(app: FastifyInstance, { index, store }: Catalogue) {
  app.get<{ Querystring: Record<string, string | string[]> }>('/scores', async (request, reply) => {
    const given = Object.entries(request.query).filter(([, value]) => String(value).trim() !== '');
    reply.header('cache-control', 'no-cache');
    return index.find(parseFields(querySchema, Object.fromEntries(given), 'bad_parameter'));
  });

  // The stored document is already gzipped. It passes through as it is, or is unpacked for a client without gzip.
  const compress = { encodings: ['gzip' as const], inflateIfDeflated: true, threshold: 0 };
  app.get<{ Params: { id: string } }>('/scores/:id', { compress }, async (request, reply) => {
    const document = await store.document(request.params.id);
    if (!document) throw noSuchScore();
    const tag = `"${document.hash}"`;
    reply.headers({ etag: `W/${tag}`, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (request.headers['if-none-match']?.includes(tag)) return reply.status(304).send();
    return reply.type('application/json; charset=utf-8').send(document.gzipped);
  });

  app.get<{ Params: { name: string } }>('/media/:name', async ({ params: { name } }, reply) => {
    const image = IMAGE_NAME.test(name) && (await store.media.get(name));
    if (!image) throw noSuchAddress();
    return reply.type('image/webp').header('cache-control', CACHED_FOR_GOOD).send(image);
  });
}
