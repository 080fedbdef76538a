import { ACCOUNT_LIMITS } from '../../../src/constants/userScoreLimits';
import type { UserScoreList } from '../../../src/lib/userScores/schema';
import { Refusal } from '../../refusal';
import type { Database } from '../../storage/database';
import { usageOf } from './queries';

type Limit = UserScoreList['limit'];

const sizeOf = (bytes: number) => (bytes < 2 ** 30 ? `${bytes / 2 ** 20} MB` : `${bytes / 2 ** 30} GB`);

/** Only adding is ever refused, so an account that a lapse has left over its limit keeps all that it has. */
export async function requireRoom(db: Database, userId: string, bytes: number, limit: Limit): Promise<void> {
  const used = await usageOf(db, userId);
  const { member } = ACCOUNT_LIMITS;
  const advice = (more: string) => `Delete a score${limit === member ? '' : `, or become a VIP member for ${more}`}.`;
  if (used.scores >= limit.scores) {
    const [most, more] = [limit, member].map(({ scores }) => scores.toLocaleString('en'));
    throw new Refusal('too_many_scores', `Your account holds at most ${most} scores. ${advice(`${more}`)}`, 409);
  }
  if (used.bytes + bytes > limit.bytes) {
    const message = `This would take your scores past the limit of ${sizeOf(limit.bytes)}.`;
    throw new Refusal('storage_full', `${message} ${advice(sizeOf(member.bytes))}`, 409);
  }
}
