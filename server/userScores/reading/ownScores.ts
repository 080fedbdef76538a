/** Answers the catalogue's addresses, and the library's look-ups, for the owner of a score. */
import type { FastifyReply, FastifyRequest } from 'fastify';
import { scoreSummarySchema } from '../../../src/lib/score/schema';
import type { Auth, Membership, OwnScores } from '../../contracts';
import { noSuchScore } from '../../http/errors';
import { asPdf } from '../../http/attachment';
import { prepareJson, sendJson } from '../../http/preparedJson';
import { Refusal } from '../../refusal';
import { joinDocument, type View } from '../../scores/rendition/rendition';
import { readStored } from '../../storage/mediaStore';
import { arrange } from '../store/arrangement';
import { contentOf, findScore, listScores, pagesOf, type FoundScore } from '../store/queries';
import { mediaUrl } from '../store/record';
import type { Tools } from '../work/tools';
import { pictureDocument } from './pictureDocument';
import { picturePdf } from './picturePdf';

const stillWorking = () => new Refusal('score_working', 'This score is still being prepared. Try again shortly.', 503);

function requireReadable({ listing: { isReadable, failure } }: FoundScore) {
  if (!isReadable) throw failure ? new Refusal(failure.code, failure.message) : stillWorking();
}

async function documentOf({ db }: Tools, score: FoundScore, view: View) {
  const { record, listing } = score;
  if (record.kind !== 'musicxml') return JSON.stringify(pictureDocument(score, await pagesOf(db, record)));
  const stored = await contentOf(db, record, view);
  if (!stored) throw noSuchScore();
  const urls = (stored.record.rendition?.pages[view] ?? []).map((name) => mediaUrl(record.id, name));
  return joinDocument(scoreSummarySchema.parse(listing), urls, stored.content);
}

async function pdfOf(tools: Tools, { record }: FoundScore) {
  if (record.rendition?.pdf) return readStored(tools.media, record.rendition.pdf);
  const { shown, due } = arrange(record, await pagesOf(tools.db, record));
  if (due.length > 0) throw stillWorking();
  return picturePdf(tools, record, shown);
}

export const ownScores = (tools: Tools, auth: Auth, membership: Membership): OwnScores => ({
  async lookUp(request: FastifyRequest, ids: string[]) {
    const user = ids.length > 0 && (await auth.userOf(request));
    const listings = user ? await listScores(tools.db, user.id, ids) : [];
    return listings.map((listing) => ({ summary: scoreSummarySchema.parse(listing), withdrawn: false }));
  },

  async send(reply: FastifyReply, id: string, part: View | 'pdf') {
    const user = await auth.userOf(reply.request);
    const score = user && (await findScore(tools.db, user.id, id));
    if (!score) return false;
    requireReadable(score);
    if (part === 'pdf' && !(await membership.isMember(reply.request))) {
      throw new Refusal('vip_required', 'PDFs are for VIP members. The original file is free to take out.', 403);
    }
    reply.header('cache-control', 'private, no-store');
    if (part !== 'pdf') await sendJson(reply, await prepareJson(await documentOf(tools, score, part)));
    else {
      const pdf = await pdfOf(tools, score);
      await asPdf(reply, score.listing.title).send(pdf);
    }
    return true;
  },
});
