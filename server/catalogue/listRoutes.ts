/** Lists of scores, composers and sets, all answered from memory. */
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { MAX_QUERY_LENGTH, PAGE_SIZE } from '../../src/constants/catalogue';
import { category, difficulty, flag, listOf, parseQuery, text, wholeNumber } from '../fields';
import { answerCache } from '../http/answerCache';
import { prepareJson, sendJson, sizeOfJson, type PreparedJson } from '../http/preparedJson';
import { MAX_NAME_LENGTH } from '../limits';
import type { Catalogue } from './catalogue';
import { MAX_TAG_LENGTH } from './publishing/details';
import { composersAmong, setsAmong } from './search/groups';

const MAX_PAGE_SIZE = 100;

const setsSchema = z.object({ composer: text(MAX_NAME_LENGTH).optional() });

const scoresSchema = setsSchema.extend({
  q: text(MAX_QUERY_LENGTH).optional(),
  category: category.optional(),
  difficulty: difficulty.optional(),
  vip: flag.optional(),
  set: text(MAX_NAME_LENGTH).optional(),
  tag: text(MAX_TAG_LENGTH).optional(),
  ids: listOf(z.string(), MAX_PAGE_SIZE).optional(),
  page: wholeNumber(1, 1_000_000).default(1),
  size: wholeNumber(1, MAX_PAGE_SIZE).optional(),
});

export function addListRoutes(app: FastifyInstance, catalogue: Catalogue) {
  const { index } = catalogue;
  const answers = answerCache<PreparedJson>(16, sizeOfJson);

  function list(path: string, answer: (query: unknown) => object) {
    app.get(path, { compress: false }, async ({ url, query }, reply) => {
      const json = await answers(`${catalogue.version()} ${url}`, async () =>
        prepareJson(JSON.stringify(answer(query))),
      );
      return sendJson(reply.header('cache-control', 'no-cache'), json as PreparedJson);
    });
  }

  list('/scores', (given) => {
    const query = parseQuery(scoresSchema, given);
    return index.find({ ...query, size: query.size ?? (query.ids ? MAX_PAGE_SIZE : PAGE_SIZE) });
  });
  list('/composers', () => ({ items: composersAmong(index.all({})) }));
  list('/sets', (given) => ({ items: setsAmong(index.all(parseQuery(setsSchema, given))) }));
}
