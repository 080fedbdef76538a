/** The one place that decides who may read what of a published score. */
import type { FastifyReply } from 'fastify';
import type { ScoreSummary } from '../../src/lib/score/schema';
import type { Membership } from '../contracts';
import { Refusal } from '../refusal';

/** A `sample` is the cover or the preview. The `music` is the whole score's documents and pages. */
export type Part = 'sample' | 'music' | 'pdf';

export const isForAnyone = ({ isVip }: ScoreSummary, part: Part) => part === 'sample' || (part === 'music' && !isVip);

/** Pictures for members have addresses of their own, so all under `/media` may go in any cache. */
export const pictureUrl = (score: ScoreSummary, part: Part, name: string) =>
  `${isForAnyone(score, part) ? '/media' : '/vip-media'}/${name}`;

/** Refuses a caller who may not read the part, and keeps what is for members out of shared caches. */
export async function authorise(membership: Membership, reply: FastifyReply, score: ScoreSummary, part: Part) {
  if (isForAnyone(score, part)) return void reply.header('cache-control', 'no-cache');
  if (!(await membership.isMember(reply.request))) {
    const message =
      part === 'pdf' ? 'PDFs are for VIP members.' : 'This score is for VIP members. Anyone may read its preview.';
    throw new Refusal('vip_required', message, 403);
  }
  reply.header('cache-control', 'private, no-cache');
}
