import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { noSuchScore } from './catalogue';
import type { ServerContext } from '../http/serverContext';
import { readSubmission } from './publishing/upload';

const percentEncoded = (text: string) => Buffer.from(text).toString('hex').replace(/../g, '%$&');

export async function adminRoutes(app: FastifyInstance, { catalogue, requireAdmin }: ServerContext) {
  // Any other body is left unread, so that the routes give their own answers to it.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  await app.register(multipart);

  app.addHook('onRequest', requireAdmin);

  app.post('/admin/scores', async (request, reply) => {
    const receipt = await catalogue.publish(await readSubmission(request));
    return reply.status(201).header('location', `/scores/${receipt.id}`).send(receipt);
  });

  app.delete<{ Params: { id: string } }>('/admin/scores/:id', async (request, reply) => {
    await catalogue.withdraw(request.params.id);
    return reply.status(204).send();
  });

  app.get<{ Params: { id: string } }>('/admin/scores/:id/original', async (request, reply) => {
    const upload = await catalogue.store.upload(request.params.id);
    const bytes = upload && (await catalogue.store.media.get(upload.original));
    if (!upload || !bytes) throw noSuchScore();
    return reply
      .type('application/octet-stream')
      .header('cache-control', 'no-store')
      .header('content-disposition', `attachment; filename*=UTF-8''${percentEncoded(upload.fileName)}`)
      .send(bytes);
  });
}
