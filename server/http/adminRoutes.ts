import { createHash, timingSafeEqual } from 'node:crypto';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { noSuchScore, type Catalogue } from '../catalogue';
import { Refusal } from '../refusal';
import { readSubmission } from './upload';

export interface AdminOptions {
  catalogue: Catalogue;
  adminToken: string;
  /** Resolves once the starter scores are in. */
  ready: Promise<void>;
}

/** Digests are of one length, so comparing them tells nothing about the token. */
const digestOf = (token: string) => createHash('sha256').update(token).digest();

const percentEncoded = (text: string) => Buffer.from(text).toString('hex').replace(/../g, '%$&');

export async function adminRoutes(app: FastifyInstance, { catalogue, adminToken, ready }: AdminOptions) {
  // Any other body is left unread, so that the routes give their own answers to it.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  await app.register(multipart);

  app.addHook('onRequest', async (request, reply) => {
    const [, token = ''] = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '') ?? [];
    if (!timingSafeEqual(digestOf(token), digestOf(adminToken))) {
      reply.header('www-authenticate', 'Bearer');
      const message = token ? 'The admin token is wrong.' : 'Send the admin token as "Authorization: Bearer TOKEN".';
      throw new Refusal('unauthorized', message, 401);
    }
    await ready;
  });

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
