/** Reads repeat signs, endings and jumps into marks on each measure. */
import type { Bar } from './bars';
import type { Direction } from './directions';
import { readJumps } from './jumps';
import type { Ending, RoadMarks } from './unfold';
import { child, select, toNumber } from './xml';

const MAX_PASS = 99;

/** The passes in "1, 2", "1.-3." and the like. */
function passesIn(text: string): number[] {
  return [...text.slice(0, 100).matchAll(/(\d+)(?:\.?\s*[-–]\s*(\d+))?/g)].flatMap(([, from, to = from]) => {
    const first = Math.max(1, Number(from));
    return Array.from({ length: Math.min(MAX_PASS, Number(to)) - first + 1 }, (_, index) => first + index);
  });
}

/**
 * Brackets are often left open or drawn short. An ending runs to the repeat sign that sends it back;
 * with no such sign it is as long as its bracket, or one measure if that never closes.
 */
function readEndings(bars: Bar[], marks: RoadMarks[]): Ending[] {
  const brackets = bars.map((bar) => bar.elements.flatMap((measure) => select(measure, 'barline', 'ending')));
  const opening = (index: number) => brackets[index]?.find(({ attributes }) => attributes.type === 'start');
  const endings: Ending[] = [];
  for (let from = 0; from < bars.length; from++) {
    const bracket = opening(from);
    if (!bracket) continue;
    let closed: number | undefined;
    let last = from;
    for (; ; last++) {
      if (brackets[last]?.some(({ attributes }) => attributes.type !== 'start')) closed ??= last;
      if (marks[last]?.repeatEnd || opening(last + 1) || marks[last + 1]?.repeatStart !== false) break;
    }
    const previous = endings.at(-1);
    const before = previous?.to === from - 1 ? previous.passes : [];
    // The printed text wins when it lists more: some programs export only a bracket's first number.
    const [numbered = [], printed = []] = [bracket.attributes.number ?? '', bracket.text].map(passesIn);
    const stated = printed.length > numbered.length ? printed : numbered;
    const passes = stated.length > 0 ? stated : [Math.max(0, ...before) + 1];
    const next = passesIn(opening(last + 1)?.attributes.number ?? '1');
    const leadsBack = marks[last]?.repeatEnd && (passes.includes(1) || !next.includes(1));
    const to = leadsBack ? last : (closed ?? from);
    // A bracket that continues on a new system may be exported as two.
    if (previous && String(before) === String(passes) && !marks[from - 1]?.repeatEnd) previous.to = to;
    else endings.push({ from, to, passes });
  }
  return endings;
}

function readRepeatSigns(bar: Bar, marks: RoadMarks[]): void {
  for (const barline of bar.elements.flatMap((measure) => select(measure, 'barline'))) {
    const { location } = barline.attributes;
    const { direction, times } = child(barline, 'repeat')?.attributes ?? {};
    const starting = marks[location === 'right' ? bar.index + 1 : bar.index];
    const ending = marks[location === 'left' ? bar.index - 1 : bar.index];
    if (starting && direction === 'forward') starting.repeatStart = true;
    if (ending && direction === 'backward') {
      ending.repeatEnd = true;
      ending.repeatTimes = Math.max(2, Math.floor(toNumber(times) ?? 2));
    }
    for (const sign of ['segno', 'coda'] as const) {
      const target = marks[location === 'left' ? bar.index : bar.index + 1];
      if (target && child(barline, sign)) target.jumps[sign] = { name: barline.attributes[sign] };
    }
  }
}

export function readRoadMap(
  bars: Bar[],
  directions: Direction[],
  warnings: string[],
): { marks: RoadMarks[]; endings: Ending[] } {
  const marks = bars.map(({ index, movement }): RoadMarks => ({
    opensMovement: movement > (bars[index - 1]?.movement ?? 0),
    repeatStart: false,
    repeatEnd: false,
    repeatTimes: 2,
    jumps: {},
  }));
  for (const bar of bars) readRepeatSigns(bar, marks);
  readJumps(bars, directions, marks, warnings);
  return { marks, endings: readEndings(bars, marks) };
}
