import { MIN_HISTORY_MS } from '../../constants/library';
import type { PlayStats } from '../playback/playStats';
import type { ScoreSummary } from '../score/summarySchema';
import type { Library } from '../library/library';

/** Starts a stretch of playing. Each call of what it returns saves the figures so far in that same record. */
export function recordStretch(library: Library, score: ScoreSummary) {
  const id = library.newId();
  const startedAt = new Date(library.now()).toISOString();
  library.addRecent(score);
  return ({ mode, hands, tempoPct, durationMs, hits, misses }: PlayStats, over: boolean) => {
    if (durationMs < MIN_HISTORY_MS && hits + misses === 0) return;
    const figures = { tempoPct, durationSec: Math.round(durationMs / 1000), notesHit: hits, notesMissed: misses };
    const how = mode === 'follow' ? ({ mode: 'playAlong', followed: true } as const) : { mode };
    library.saveHistoryEntry(id, score, { ...how, track: hands, startedAt, ...figures }, over);
  };
}
