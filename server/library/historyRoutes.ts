import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { newestFirst } from '../../src/lib/library/collections';
import { pastDates } from '../../src/lib/library/dates';
import { idSchema } from '../../src/lib/library/fields';
import { KINDS } from '../../src/lib/library/kinds';
import { bodyOf, recordsOf, requireScore, type LibraryContext } from './calls';
import type { Records } from './records';

const identifiedSchema = z.object({ id: idSchema });

const LOGS = [
  {
    path: '/sessions',
    kind: 'session',
    list: async (from: Records) => newestFirst(await from.list('session'), 'startedAt'),
  },
  {
    path: '/quiz-results',
    kind: 'quiz',
    list: async (from: Records) => newestFirst(await from.list('quiz'), 'finishedAt'),
  },
] as const;

export function addHistoryRoutes(app: FastifyInstance, context: LibraryContext) {
  for (const { path, kind, list } of LOGS) {
    app.get(path, async (request) => {
      const userId = context.auth.requireUser(request).id;
      return { items: (await list(recordsOf(context, request))).map((entry) => ({ ...entry, userId })) };
    });

    app.post(path, async (request, reply) => {
      const { id } = bodyOf(request, identifiedSchema);
      const given = bodyOf(request, KINDS[kind].schema);
      const value = { ...given, ...pastDates(kind, given, Date.now()) };
      if ('scoreId' in value) await requireScore(context, request, value.scoreId);
      const earlier = await recordsOf(context, request).edit(async (locked) => {
        const [held] = await locked.list(kind, id);
        if (!held) await locked.write([{ kind, id, value, madeAt: Date.now() }]);
        return held;
      });
      return reply
        .status(earlier ? 200 : 201)
        .send({ id, ...(earlier ?? value), userId: context.auth.requireUser(request).id });
    });
  }
}
