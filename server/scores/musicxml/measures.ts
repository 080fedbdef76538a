/** The measures of the score's document. */
import type { Mark, Measure, TiedOver } from '../../../src/lib/score/schema';
import type { TimedBar } from './clock';
import { roundBeat } from './events';
import type { Ending, Jump, RoadMarks } from './unfold';

export type WrittenMeasure = Omit<Measure, 'page' | 'box'>;

/** All but `endings` go by measure index. */
interface Source {
  road: RoadMarks[];
  endings: Ending[];
  tiedOver: Map<number, TiedOver[]>;
  marks: Mark[][];
  phraseEnds: number[];
}

export function describeMeasures(bars: TimedBar[], { road, endings, tiedOver, marks, phraseEnds }: Source) {
  return bars.map(({ index, label, startMs, durMs, quarters, barOffset, tempos, metres }): WrittenMeasure => {
    const { jumps, repeatStart, repeatEnd, repeatTimes } = road[index] as RoadMarks;
    const passes = endings.find(({ from, to }) => from <= index && index <= to)?.passes;
    const jumpNames = Object.keys(jumps) as Jump[];
    return {
      number: index + 1,
      label,
      startMs,
      durMs,
      quarters: roundBeat(quarters),
      barOffset: roundBeat(barOffset),
      tempos,
      metres,
      repeatStart,
      repeatEnd,
      repeatTimes,
      ...(passes && { voltaEnding: passes[0], voltaPasses: passes }),
      ...(jumpNames.length > 0 && { jumps: jumpNames }),
      ...(tiedOver.has(index) && { tiedOver: tiedOver.get(index) }),
      ...(marks[index]?.[0] && { marks: marks[index] }),
      ...(phraseEnds[index] ? { phraseEnd: phraseEnds[index] } : {}),
    };
  });
}
