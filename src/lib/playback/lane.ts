/** Which notes the lane of falling notes holds, and how fast they fall. */
import { LANE } from '../../constants/playback';
import { clamp, firstIndex } from '../numbers';
import type { ScoreDocument } from '../score/schema';
import type { PlayedNote } from '../timeline/playedNotes';
import { inLap, notesAt, plays, type Hands, type Timeline } from '../timeline/timeline';

/** The lane is drawn in sheets of this much music, so that a frame only has to move them. */
const SHEET_MS = 2000;

/**
 * Points for each millisecond of score time: as many as give the piece's usual note a readable length,
 * and fewer in a low lane, which would otherwise show nothing of what comes next.
 */
export function laneScale({ events }: ScoreDocument, height: number): number {
  const lengths = events.map((event) => event.durMs).sort((a, b) => a - b);
  const usualMs = lengths[Math.floor(lengths.length / 4)] ?? 0;
  return (
    clamp(LANE.usualNote / usualMs, LANE.scale.min, LANE.scale.max) *
    clamp(height / LANE.fullHeight, LANE.leastShrink, 1)
  );
}

const sheetsPerLap = ({ durationMs }: Timeline) => Math.max(1, Math.ceil(durationMs / SHEET_MS));

function sheetAt(timeline: Timeline, positionMs: number): number {
  const laps = timeline.cyclic ? Math.floor(positionMs / timeline.durationMs) : 0;
  return laps * sheetsPerLap(timeline) + Math.floor(inLap(timeline, positionMs) / SHEET_MS);
}

/** A note as it lies on the lane. Its times are positions, laps included. */
export interface LaneNote {
  note: PlayedNote;
  atMs: number;
  endMs: number;
}

/** The printed notes of the chosen hands that start on a sheet. */
export function notesOnSheet(timeline: Timeline, hands: Hands, index: number): LaneNote[] {
  const perLap = timeline.cyclic ? sheetsPerLap(timeline) : Infinity;
  const lapMs = Math.floor(index / perLap) * timeline.durationMs;
  const fromMs = (index % perLap) * SHEET_MS;
  const firstAt = (ms: number) => firstIndex(timeline.notes, (note) => note.atMs >= ms);
  return timeline.notes
    .slice(firstAt(fromMs), firstAt(fromMs + SHEET_MS))
    .filter((note) => note.awaited && plays(hands, note))
    .map((note) => ({ note, atMs: lapMs + note.atMs, endMs: lapMs + note.endMs }));
}

/** The first and the last sheet with a note in view, when the lane shows `aheadMs` of music. */
export function sheetsInView(timeline: Timeline, positionMs: number, aheadMs: number) {
  const ms = inLap(timeline, positionMs);
  const heldForMs = ms - (notesAt(timeline, positionMs)[0]?.atMs ?? ms);
  return {
    first: Math.max(0, sheetAt(timeline, positionMs - heldForMs)),
    last: sheetAt(timeline, positionMs + aheadMs),
  };
}
