import type { FastifyRequest } from 'fastify';
import type { Auth, Membership } from '../contracts';
import { noSuchScore } from '../http/errors';
import { findScore, type FoundScore } from './store/queries';
import type { Runner } from './work/runner';
import type { Tools } from './work/tools';

export interface UserScoreContext extends Tools {
  auth: Auth;
  membership: Membership;
  runner: Runner;
  /** Erases the files of deleted scores. */
  erase(): Promise<void>;
}

export interface ById {
  Params: { id: string };
}

/** Another user's score is refused just as one that does not exist. */
export async function requireScore({ db, auth }: UserScoreContext, request: FastifyRequest<ById>): Promise<FoundScore> {
  const score = await findScore(db, auth.requireUser(request).id, request.params.id);
  if (!score) throw noSuchScore();
  return score;
}
