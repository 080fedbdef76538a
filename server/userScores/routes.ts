/** Adding, listing, changing and deleting a user's own scores. */
import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ACCOUNT_LIMITS } from '../../src/constants/userScoreLimits';
import type { UserScoreList } from '../../src/lib/userScores/schema';
import { parseFields } from '../fields';
import { acceptOnlyForms } from '../http/form';
import { prepareJson, sendJson } from '../http/preparedJson';
import { Refusal } from '../refusal';
import { addScore, type Arrival } from './adding/addScore';
import { cutPiece } from './adding/piece';
import { takeTurns } from './adding/turns';
import { readUpload } from './adding/upload';
import { requireScore, type ById, type UserScoreContext } from './calls';
import { changeSchema, pieceSchema } from './fields';
import { addFileRoutes } from './reading/fileRoutes';
import { WORK } from './store/listing';
import { deletedIds, listScores, usageOf } from './store/queries';
import { sourcePagesOf, type UserScoreRecord } from './store/record';

/** A change is answered once its pages are drawn, or after this long, which is well within the app's patience. */
const REDRAW_WAIT_MS = 5_000;
const REDRAW_POLL_MS = 100;

function requirePictures({ kind }: UserScoreRecord) {
  if (kind === 'musicxml') throw new Refusal('not_pictures', 'Only a PDF or photos have pages to arrange.');
}

function readChange(request: FastifyRequest, record: UserScoreRecord): Partial<UserScoreRecord> {
  const { pages, ...names } = parseFields(changeSchema, request.body, 'bad_field');
  if (pages === undefined) return names;
  requirePictures(record);
  const { length } = sourcePagesOf(record);
  if (pages?.some(({ sourcePage }) => sourcePage > length)) {
    throw new Refusal('bad_field', `pages must each have a sourcePage from 1 to ${length}.`, 400);
  }
  return { ...names, order: pages ?? undefined };
}

export async function userScoreRoutes(app: FastifyInstance, context: UserScoreContext) {
  const { db, auth, membership, store, runner } = context;
  const inTurn = takeTurns();
  const limitOf = async (request: FastifyRequest) =>
    ACCOUNT_LIMITS[(await membership.isMember(request)) ? 'member' : 'free'];

  async function add(reply: FastifyReply, receive: (folder: string) => Promise<Arrival>) {
    const sender = { userId: auth.requireUser(reply.request).id, limit: await limitOf(reply.request) };
    const { id, isNew } = await inTurn(sender.userId, () => addScore(context, sender, receive));
    void runner.wake();
    return reply
      .status(isNew ? 201 : 200)
      .header('location', `/scores/${id}`)
      .send({ id });
  }

  app.addHook('onRequest', auth.usersOnly);
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'private, no-store'));
  addFileRoutes(app, context);

  await app.register(async (forms) => {
    await acceptOnlyForms(forms);
    forms.post('/my-scores', (request, reply) => add(reply, (folder) => readUpload(request, folder)));
  });

  app.post<ById>('/my-scores/:id/pieces', async (request, reply) => {
    const { record } = await requireScore(context, request);
    const piece = parseFields(pieceSchema, request.body, 'bad_field');
    requirePictures(record);
    return add(reply, (folder) => cutPiece(context, record, piece, folder));
  });

  app.get('/my-scores', { compress: false }, async (request, reply) => {
    const { id } = auth.requireUser(request);
    const list: UserScoreList = {
      items: await listScores(db, id),
      // Read second, so that a score deleted meanwhile is not missing from both.
      deleted: await deletedIds(db, id),
      used: await usageOf(db, id),
      limit: await limitOf(request),
    };
    return sendJson(reply, await prepareJson(JSON.stringify(list)));
  });

  app.patch<ById>('/my-scores/:id', async (request) => {
    const { record } = await requireScore(context, request);
    const change = readChange(request, record);
    // An engraved score whose last reprint failed gets another try.
    await store.change(record, ({ rendition }) => ({
      record: { ...change, ...(rendition && { failure: undefined }) },
    }));
    void runner.wake();
    for (const deadline = Date.now() + REDRAW_WAIT_MS; ; await setTimeout(REDRAW_POLL_MS)) {
      const { listing, workLeft } = await requireScore(context, request);
      if (workLeft !== WORK.edit || Date.now() > deadline) return listing;
    }
  });

  app.delete<ById>('/my-scores/:id', async (request, reply) => {
    await store.remove((await requireScore(context, request)).record);
    await context.erase();
    return reply.status(204).send();
  });
}
