import type { Tempo } from './schema';

/** Milliseconds from a measure's start to `beat`, at 100% tempo. */
export function msAtBeat(tempos: readonly Tempo[], beat: number): number {
  return tempos.reduce((ms, tempo, index) => {
    const until = Math.min(beat, tempos[index + 1]?.beat ?? Infinity);
    return ms + (Math.max(0, until - tempo.beat) * 60_000) / tempo.bpm;
  }, 0);
}

/** The tempo in force `ms` after a measure's start, and the beat reached by then. */
export function beatAtMs(tempos: readonly [Tempo, ...Tempo[]], ms: number): Tempo {
  // Times are rounded to the millisecond.
  const { beat, bpm } = tempos.filter((tempo) => msAtBeat(tempos, tempo.beat) <= ms + 1).at(-1) ?? tempos[0];
  return { beat: beat + ((ms - msAtBeat(tempos, beat)) * bpm) / 60_000, bpm };
}
