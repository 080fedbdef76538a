import type { Visit } from './review';
import type { Position, Take } from './take';

/** The way that a take went through the score. */
export interface ReplayPath {
  /** Its measures in the order of playing, with when each began. One at least. */
  visits: { measure: number; atMs: number }[];
  /** In order of time, the first at 0. */
  places: { atMs: number; visit: number; beat: number }[];
}

/** Each playing of a measure from its start, and each chord from its first note. */
function judgedPositions(visits: readonly Visit[]): Position[] {
  return visits.flatMap(({ atMs, measure, notes }) => {
    const byBeat = new Map<number, number>();
    for (const note of notes) {
      if (note.verdict === 'wrong' && note.insteadOf === undefined) continue;
      byBeat.set(note.beat, Math.min(note.atMs, byBeat.get(note.beat) ?? Infinity));
    }
    const chords = [...byBeat].sort(([a], [b]) => a - b);
    if (chords.length === 0) return [[atMs, measure, 0]];
    return chords.map(([beat, chordMs], at): Position => [at === 0 ? atMs : chordMs, measure, beat]);
  });
}

/**
 * The judge places notes with hindsight, which is better than where the Player stood. A microphone leaves it too many
 * notes unheard for that. Measures that the score lacks, as in a preview, are left out.
 */
export function replayPath(take: Take, live: Position[], visits: readonly Visit[], measureCount: number): ReplayPath {
  const positions = take.source === 'microphone' || visits.length === 0 ? live : judgedPositions(visits);
  const path: ReplayPath = { visits: [], places: [] };
  for (const [playedMs, measure, beat] of positions) {
    if (measure < 1 || measure > measureCount) continue;
    const last = path.places.at(-1);
    const atMs = last ? Math.max(last.atMs, playedMs) : 0;
    if (!last || path.visits.at(-1)?.measure !== measure || beat < last.beat) path.visits.push({ measure, atMs });
    path.places.push({ atMs, visit: path.visits.length - 1, beat });
  }
  if (path.places.length > 0) return path;
  return { visits: [{ measure: 1, atMs: 0 }], places: [{ atMs: 0, visit: 0, beat: 0 }] };
}
