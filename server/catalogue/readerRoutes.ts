/** A score's documents, pictures and PDF. */
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { LAYOUTS } from '../../src/lib/score/schema';
import { parseQuery } from '../fields';
import { answerCache, CACHED_FOR_GOOD } from '../http/answerCache';
import { asPdf } from '../http/attachment';
import { noSuchAddress } from '../http/errors';
import { sendJson, sendTagged, sizeOfJson } from '../http/preparedJson';
import { Refusal } from '../refusal';
import type { View } from '../scores/rendition/rendition';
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

export function addReaderRoutes(app: FastifyInstance, context: CatalogueContext) {
  const { db, media, catalogue, membership, ownScores } = context;
  const documents = answerCache<PreparedDocument>(48, ({ json }) => sizeOfJson(json));
  const pictures = answerCache<Picture>(32, ({ bytes }) => bytes.length);
  const get = (path: string, handler: (request: Request, reply: FastifyReply) => Promise<unknown>) =>
    app.get(path, { compress: false }, handler);
  const sentOwn = async ({ params: { id } }: Request, reply: FastifyReply, part: View | 'pdf') =>
    !catalogue.index.get(id) && ownScores.send(reply, id, part);

  const sendDocument = (extent: 'whole' | 'preview') => async (request: Request, reply: FastifyReply) => {
    const view = `${extent}-${parseQuery(querySchema, request.query).layout}` as const;
    if (await sentOwn(request, reply, view)) return reply;
    const { id, revision } = await catalogue.published(request.params.id);
    const document = await documents(`${id} ${revision} ${view}`, () => loadDocument(db, id, view));
    if (!document) throw notEngravedYet();
    await authorise(membership, reply, document.score, partOf(view));
    return sendJson(reply, document.json);
  };
  get('/scores/:id', sendDocument('whole'));
  get('/scores/:id/preview', sendDocument('preview'));

  get('/scores/:id/pdf', async (request, reply) => {
    if (await sentOwn(request, reply, 'pdf')) return reply;
    const score = await catalogue.published(request.params.id);
    await authorise(membership, reply, score, 'pdf');
    const name = (await findScore(db, score.id))?.rendition.pdf;
    if (!name) throw notEngravedYet();
    const pdf = await readStored(media, name);
    return sendTagged(asPdf(reply, score.title), name, pdf);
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
