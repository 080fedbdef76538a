/** What the keyboard needs to know of the music. */
import type { KeyLight, KeyLights } from '../keyboard/lights';
import type { ChordKey, KeyChord } from '../keyboard/stretches';
import type { Upcoming } from '../keyboard/strip';
import { firstIndex } from '../numbers';
import type { ScoreDocument } from '../score/schema';
import type { Chord } from '../timeline/chords';
import type { PlayerState } from './playerState';
import { inLap, type Hands } from '../timeline/timeline';

/** The chords of the chosen hands in written order, which no loop or setting changes. */
export function writtenChords({ events, tracks }: ScoreDocument, hands: Hands): KeyChord[] {
  const handOf = new Map(tracks.map(({ id, hand }) => [id, hand]));
  const chords = new Map<number, Map<number, ChordKey>>();
  for (const { trackId, startMs, durMs, midi, kind, hidden } of events) {
    const hand = handOf.get(trackId);
    if (!hand || kind !== 'note' || hidden || (hands !== 'both' && hands !== hand)) continue;
    const key = { hand, atMs: startMs, endMs: startMs + durMs };
    chords.set(startMs, (chords.get(startMs) ?? new Map<number, ChordKey>()).set(midi, key));
  }
  return [...chords].sort(([a], [b]) => a - b).map(([, keys]) => keys);
}

const keyChords = new WeakMap<readonly Chord[], KeyChord[]>();

/** The chord that is awaited or was struck last, or in a rest the next one. */
export function upcomingChords({ chords, dueNotes, timeline }: PlayerState, positionMs: number): Upcoming {
  const keys = keyChords.get(chords) ?? chords.map((chord) => chord.keys);
  keyChords.set(chords, keys);
  const dueMs = dueNotes.at(-1)?.atMs;
  const ms = inLap(timeline, positionMs);
  const index =
    dueMs === undefined
      ? firstIndex(chords, ({ atMs }) => atMs >= ms)
      : firstIndex(chords, ({ atMs }) => atMs > dueMs) - 1;
  return { chords: keys, index: Math.max(0, index), cyclic: timeline.cyclic };
}

export function keyLights(
  state: Pick<PlayerState, 'due' | 'dueNotes' | 'takenKeys' | 'wrongKeys' | 'waitsForKeys'>,
): KeyLights {
  const lights: Record<number, KeyLight> = {};
  for (const { midi, hand, flat, finger } of state.dueNotes) {
    const tone = state.takenKeys.includes(midi) ? 'correct' : (state.due[midi] ?? hand);
    lights[midi] = { tone, flat, finger, target: state.waitsForKeys };
  }
  for (const midi of state.wrongKeys) lights[midi] ??= { tone: 'wrong' };
  return lights;
}
