/** A score's documents, pictures and PDF. */
import { create as contentDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { LAYOUTS } from '../../src/lib/score/schema';
import { parseQuery } from '../fields';
import { answerCache, CACHED_FOR_GOOD } from '../http/answerCache';
import { noSuchAddress } from '../http/errors';
import { sendJson, sendTagged, sizeOfJson } from '../http/preparedJson';
import { Refusal } from '../refusal';
import { readStored } from '../storage/mediaStore';
import { authorise, isForAnyone, type Part } from './access';
import type { CatalogueContext } from './catalogueContext';
import { loadDocument, partOf, type PreparedDocument } from './documents';
import { ownersOf, findScore } from './store/scoreQueries';

type Request = FastifyRequest<{ Params: { id: string; name: string } }>;

interface Picture {
  owners: { id: string; isSample: number }[];
  bytes: Buffer;
}

/** Originals and PDFs lie in the same store, and this keeps them private. */
const PICTURE_NAME = /^[0-9a-f]{64}\.webp$/;

const querySchema = z.object({ layout: z.enum(LAYOUTS, `must be ${LAYOUTS.join(' or ')}`).default('phone') });

const notEngravedYet = () => new Refusal('edition_pending', 'This score is being engraved again. Try later.', 503);

export function addReaderRoutes(app: FastifyInstance, { db, media, catalogue, membership }: CatalogueContext) {
  const documents = answerCache<PreparedDocument>(48, ({ json }) => sizeOfJson(json));
  const pictures = answerCache<Picture>(32, ({ bytes }) => bytes.length);
  const get = (path: string, handler: (request: Request, reply: FastifyReply) => Promise<unknown>) =>
    app.get(path, { compress: false }, handler);

  const sendDocument = (extent: 'whole' | 'preview') => async (request: Request, reply: FastifyReply) => {
    const view = `${extent}-${parseQuery(querySchema, request.query).layout}` as const;
    const { id, revision } = await catalogue.published(request.params.id);
    const document = await documents(`${id} ${revision} ${view}`, () => loadDocument(db, id, view));
    if (!document) throw notEngravedYet();
    await authorise(membership, reply, document.score, partOf(view));
    return sendJson(reply, document.json);
  };
  get('/scores/:id', sendDocument('whole'));
  get('/scores/:id/preview', sendDocument('preview'));

  get('/scores/:id/pdf', async (request, reply) => {
    const score = await catalogue.published(request.params.id);
    await authorise(membership, reply, score, 'pdf');
    const name = (await findScore(db, score.id))?.rendition.pdf;
    if (!name) throw notEngravedYet();
    reply
      .type('application/pdf')
      .header('content-disposition', contentDisposition(`${score.title.replace(/[/\\]/g, '-')}.pdf`));
    return sendTagged(reply, name, await readStored(media, name));
  });

  async function loadPicture(name: string): Promise<Picture | undefined> {
    const owners = await ownersOf(db, name);
    const bytes = owners.length > 0 ? await media.get(name) : undefined;
    // Another server may have made this picture, and made its score VIP, a moment ago.
    await catalogue.catchUp();
    return bytes && { owners, bytes };
  }

  /** With what it is to each published score that has it. */
  async function findPicture(name: string) {
    const picture = PICTURE_NAME.test(name) ? await pictures(name, () => loadPicture(name)) : undefined;
    if (!picture) throw noSuchAddress();
    const uses = picture.owners.flatMap(({ id, isSample }) => {
      const score = catalogue.index.get(id);
      return score ? { score, part: (isSample ? 'sample' : 'music') as Part } : [];
    });
    return { bytes: picture.bytes, uses };
  }

  get('/media/:name', async (request, reply) => {
    const { bytes, uses } = await findPicture(request.params.name);
    if (!uses.some(({ score, part }) => isForAnyone(score, part))) throw noSuchAddress();
    return reply.type('image/webp').header('cache-control', CACHED_FOR_GOOD).send(bytes);
  });

  get('/vip-media/:name', async (request, reply) => {
    const {
      bytes,
      uses: [use],
    } = await findPicture(request.params.name);
    if (!use) throw noSuchAddress();
    await authorise(membership, reply, use.score, use.part);
    return sendTagged(reply.type('image/webp'), request.params.name, bytes);
  });
}
