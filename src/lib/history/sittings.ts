import { isSameDay } from '../dates';
import type { Entry } from '../library/kinds';

/** A longer break than this begins a new sitting. */
const BREAK_MS = 10 * 60_000;

type Stretch = Entry<'session'>;

/** The stretches of one sitting that had the same mode and hands. Its id and start are those of the first. */
export type HistoryEntry = Omit<Stretch, 'tempoPct'> & { slowestPct: number; fastestPct: number };

function isSameSitting(earlier: Stretch, later: Stretch): boolean {
  const breakMs = Date.parse(later.startedAt) - Date.parse(earlier.startedAt) - earlier.durationSec * 1000;
  return earlier.scoreId === later.scoreId && breakMs <= BREAK_MS && isSameDay(earlier.startedAt, later.startedAt);
}

/** Each pause ends a stretch, so one sitting at a piece is stored as many. Both lists are newest first. */
export function joinSittings(stretches: readonly Stretch[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let sitting: HistoryEntry[] = [];
  let previous: Stretch | undefined;

  for (const stretch of [...stretches].reverse()) {
    if (previous && !isSameSitting(previous, stretch)) sitting = [];
    previous = stretch;
    const { tempoPct, ...fields } = stretch;
    const entry = sitting.find(
      ({ mode, followed, track }) => mode === stretch.mode && followed === stretch.followed && track === stretch.track,
    );
    if (entry) {
      entry.durationSec += stretch.durationSec;
      entry.notesHit += stretch.notesHit;
      entry.notesMissed += stretch.notesMissed;
      entry.slowestPct = Math.min(entry.slowestPct, tempoPct);
      entry.fastestPct = Math.max(entry.fastestPct, tempoPct);
    } else {
      const first = { ...fields, slowestPct: tempoPct, fastestPct: tempoPct };
      sitting.push(first);
      entries.push(first);
    }
  }
  return entries.reverse();
}
