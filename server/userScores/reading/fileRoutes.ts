/** A score's pictures and originals. */
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { parseQuery, wholeNumber } from '../../fields';
import { asAttachment } from '../../http/attachment';
import { noSuchAddress } from '../../http/errors';
import { requireScore, type ById, type UserScoreContext } from '../calls';
import { ownsFile } from '../store/queries';

const PICTURE_NAME = /^[0-9a-f]+\.(webp|png|jpeg)$/;

export function addFileRoutes(app: FastifyInstance, context: UserScoreContext) {
  const { db, media, auth } = context;

  app.get<{ Params: { id: string; name: string } }>('/my-scores/:id/media/:name', async (request, reply) => {
    const { id, name } = request.params;
    const isOwn = PICTURE_NAME.test(name) && (await ownsFile(db, auth.requireUser(request).id, id, name));
    const bytes = isOwn && (await media.get(name));
    if (!bytes) throw noSuchAddress();
    return reply.type(`image/${name.split('.')[1]}`).send(bytes);
  });

  app.get<ById>('/my-scores/:id/original', { compress: false }, async (request, reply) => {
    const { originals } = (await requireScore(context, request)).record;
    const query = parseQuery(z.object({ file: wholeNumber(1, originals.length).default(1) }), request.query);
    const { file, name, type, bytes } = originals[query.file - 1] ?? originals[0];
    const stream = await media.stream(file);
    if (!stream) throw new Error(`${file} is missing from the media store.`);
    return asAttachment(reply, type, name).header('content-length', bytes).send(stream);
  });
}
