import type { Tempo } from './schema';

/** Milliseconds from a measure's start to `beat`, at 100% tempo. */
export function msAtBeat(tempos: readonly Tempo[], beat: number): number {
  return tempos.reduce((ms, tempo, index) => {
    const until = Math.min(beat, tempos[index + 1]?.beat ?? Infinity);
    return ms + (Math.max(0, until - tempo.beat) * 60_000) / tempo.bpm;
  }, 0);
}
