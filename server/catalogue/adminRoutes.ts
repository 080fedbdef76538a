import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { flag, parseFields } from '../fields';
import { asAttachment } from '../http/attachment';
import { acceptOnlyForms } from '../http/form';
import type { CatalogueContext } from './catalogueContext';
import { readCorrection, readSubmission } from './publishing/upload';
import { allRefs, allScores } from './store/scoreQueries';
import { toSummary } from './store/scoreRows';

interface ById {
  Params: { id: string };
}

const withdrawalSchema = z.object({ purge: flag.optional() });

export async function adminRoutes(app: FastifyInstance, { db, publisher, requireAdmin }: CatalogueContext) {
  await acceptOnlyForms(app);
  app.addHook('onRequest', requireAdmin);

  app.get('/admin/scores', async (_request, reply) => {
    const refs = new Map((await allRefs(db)).map(({ id, ref }) => [id, ref]));
    const rows = await allScores(db);
    const items = rows.map((row) => ({
      ...toSummary(row),
      ref: refs.get(row.id),
      withdrawnAt: row.withdrawn_at ?? undefined,
    }));
    return reply.header('cache-control', 'no-store').send({ items });
  });

  app.post('/admin/scores', async (request, reply) => {
    const receipt = await publisher.publish(await readSubmission(request));
    if (receipt.withdrawn) return receipt;
    return reply.status(201).header('location', `/scores/${receipt.id}`).send(receipt);
  });

  app.put<ById>('/admin/scores/:id', async (request) =>
    publisher.correct(request.params.id, await readCorrection(request)),
  );

  app.delete<ById>('/admin/scores/:id', async ({ params: { id }, query }, reply) => {
    const { purge } = parseFields(withdrawalSchema, query, 'bad_parameter');
    await (purge ? publisher.purge(id) : publisher.withdraw(id));
    return reply.status(204).send();
  });

  app.post<ById>('/admin/scores/:id/restore', async (request, reply) => {
    await publisher.restore(request.params.id);
    return reply.status(204).send();
  });

  app.get<ById>('/admin/scores/:id/original', async (request, reply) => {
    const { bytes, fileName } = await publisher.original(request.params.id);
    return asAttachment(reply, 'application/octet-stream', fileName).header('cache-control', 'no-store').send(bytes);
  });
}
