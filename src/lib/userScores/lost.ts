/** A lost score is one that the server neither lists nor knows to be deleted, as after a restore from a backup. */
import { OWN_SCORE } from '../../constants/strings/userScores';
import type { CachedScore } from '../cache/state';
import type { UserScore } from './schema';

const LOST = { code: 'lost', message: OWN_SCORE.lostButDownloaded };

export const isLost = ({ failure }: UserScore) => failure?.code === LOST.code;

/** Its entry in the device's list, until the user deletes it or the server has it again. */
export function asLost({ summary }: CachedScore = {}): UserScore | undefined {
  if (!summary?.own) return undefined;
  return { ...summary, own: summary.own, status: 'failed', failure: LOST, isReadable: true, originals: [] };
}
