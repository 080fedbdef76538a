/** Lays the tempo marks over the bars, and turns places in the score into milliseconds. */
import type { Mark, Measure, Tempo } from '../../../src/lib/score/schema';
import { msAtBeat } from '../../../src/lib/score/tempo';
import type { Bar } from './bars';
import type { Direction } from './directions';
import { lastAtOrBefore } from './lists';
import { SAME_MOMENT } from './placement';
import { readSwing } from './swing';
import { DEFAULT_BPM, isInOpening, readTempoChanges } from './tempoChanges';

export type TimedBar = Bar & Pick<Measure, 'startMs' | 'durMs' | 'tempos'>;

export interface Clock {
  bars: TimedBar[];
  /** The tempo that the piece opens with. */
  bpm: number;
  /** Whole milliseconds at a number of quarter notes from the score's start, with any swing. */
  msAt: (position: number) => number;
}

interface Source {
  bars: Bar[];
  directions: Direction[];
  /** By measure index. */
  marks: Mark[][];
  /** Replaces the opening tempo. */
  bpm?: number;
}

export function readClock({ bars, directions, marks, bpm }: Source, warnings: string[]): Clock {
  const movements = bars.filter(({ index }) => index === 0 || marks[index]?.some(({ kind }) => kind === 'movement'));
  const changes = readTempoChanges(bars, directions, movements);
  const [first] = changes;
  const opening = first && isInOpening(first.bar, bars[0] as Bar) ? first : undefined;
  const written = opening?.bpm ?? DEFAULT_BPM;
  if (bpm === undefined && (!opening || opening.guessedFrom)) {
    const source = opening ? `, from "${opening.guessedFrom}"` : '';
    warnings.push(
      `The file gives no opening tempo as a number, so it is ${written} bpm${source}. Set bpm to change it.`,
    );
  }

  const scale = (bpm ?? written) / written;
  let current = written * scale;
  let next = 0;
  let elapsed = 0;
  const timed = bars.map((bar): TimedBar => {
    const tempos: [Tempo, ...Tempo[]] = [{ beat: 0, bpm: current }];
    for (let change; (change = changes[next]) && change.position < bar.start + bar.quarters - SAME_MOMENT; next++) {
      const beat = change.position - bar.start;
      if (beat < SAME_MOMENT) tempos[0].bpm = change.bpm * scale;
      else if (change.bpm * scale !== current) tempos.push({ beat, bpm: change.bpm * scale });
      current = change.bpm * scale;
    }
    const startMs = Math.round(elapsed);
    elapsed += msAtBeat(tempos, bar.quarters);
    return { ...bar, tempos, startMs, durMs: Math.round(elapsed) - startMs };
  });

  const swung = readSwing(directions);
  const msAt = (position: number) => {
    const bar = timed[lastAtOrBefore(timed, position + 1e-6, ({ start }) => start)];
    if (!bar) return 0;
    const beat = position - bar.start;
    // The small addend keeps floating-point error from rounding one moment two ways at half a millisecond.
    return (
      bar.startMs +
      (beat > bar.quarters - 1e-6
        ? bar.durMs
        : Math.round(msAtBeat(bar.tempos, beat > 1e-6 ? swung(bar, beat) : 0) + 1e-4))
    );
  };
  return { bars: timed, bpm: written * scale, msAt };
}
