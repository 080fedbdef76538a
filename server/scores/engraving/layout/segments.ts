/** What Verovio draws as one measure: a whole one, or the part of a broken one that lies on one system. */
import type { Bar } from '../../musicxml/bars';
import { SAME_MOMENT } from '../../musicxml/placement';

export interface Segment {
  id: string;
  bar: Bar;
  /** Quarter notes from the measure's start. The last segment runs to infinity, and takes what is on the barline. */
  from: number;
  to: number;
  /** The index of its system. */
  line: number;
  opensLine: boolean;
}

export function segmentsOf(bars: Bar[], lines: { measure: number; beat: number }[]): Segment[] {
  const starts = Map.groupBy(lines, ({ measure }) => measure);
  let line = -1;
  return bars.flatMap((bar) => {
    const breaks = starts.get(bar.index)?.map(({ beat }) => beat) ?? [];
    const cuts = breaks[0] === 0 ? breaks : [0, ...breaks];
    return cuts.map((from, index) => {
      const opensLine = breaks.includes(from);
      if (opensLine) line++;
      return { id: `measure-${bar.index}-${index}`, bar, from, to: cuts[index + 1] ?? Infinity, line, opensLine };
    });
  });
}

/** Whether something that starts at a beat of the segment's measure is in the segment. */
export const holds = ({ from, to }: Segment, beat: number) => beat > from - SAME_MOMENT && beat <= to - SAME_MOMENT;

/** In quarter notes from the score's start. */
export const spanOf = ({ bar, from, to }: Segment) => ({
  start: bar.start + from,
  end: bar.start + Math.min(to, bar.quarters),
});
