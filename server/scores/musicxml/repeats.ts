/** Reads repeat signs, endings and jumps into marks on each measure. */
import type { Bar } from './bars';
import type { Direction } from './directions';
import type { Ending, Jump, RoadMarks } from './unfold';
import { child, select, toNumber } from './xml';

const JUMP_WORDS: [Jump, RegExp][] = [
  ['daCapo', /(^|[\s(])D\.? ?C\b|\b[Dd]a [Cc]apo\b|\bDA CAPO\b|^d\. ?c\./],
  ['dalSegno', /(^|[\s(])D\.? ?S\b|\b[Dd]al [Ss]egno\b|\bDAL SEGNO\b|^d\. ?s\./],
  ['toCoda', /^\(?(to|al|alla|zur|à la) (coda|\ue048|\u{1d10c})/iu],
  ['fine', /^[([]?(fine|fin|ende)[.)\]]*$/i],
  ['coda', /^(coda\.?|\ue048|\u{1d10c})( coda)?$/iu],
  ['segno', /^(\ue047|\u{1d10b})$/u],
];
const JUMP_SOUNDS: [Jump, string][] = [
  ['daCapo', 'dacapo'],
  ['dalSegno', 'dalsegno'],
  ['toCoda', 'tocoda'],
  ['fine', 'fine'],
  ['coda', 'coda'],
  ['segno', 'segno'],
];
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
      if (target && child(barline, sign)) target.jumps[sign] = barline.attributes[sign] ?? '';
    }
  }
}

/** Playback attributes are surest. Words come next, as "D.S. al Coda" may be drawn with the very signs that it names. */
function jumpOf({ sound, words, marks }: Direction): [Jump, string] | undefined {
  const played = JUMP_SOUNDS.find(([, attribute]) => (sound[attribute] ?? 'no') !== 'no');
  const written = JUMP_WORDS.find(([, pattern]) => pattern.test(words));
  if (played && !(written && isTarget(played[0]))) return [played[0], sound[played[1]] ?? ''];
  if (written) return [written[0], played?.[0] === written[0] ? (sound[played[1]] ?? '') : ''];
  const sign = marks.find(({ name }) => isTarget(name));
  return sign && [sign.name as Jump, ''];
}

const isTarget = (name: string) => name === 'segno' || name === 'coda';

function readJumps(directions: Direction[], marks: RoadMarks[]): void {
  for (const direction of directions) {
    const [jump, name = ''] = jumpOf(direction) ?? [];
    const { bar, beat } = direction;
    // A segno on the closing barline belongs to the next measure.
    const jumps = marks[jump === 'segno' && beat >= bar.quarters ? bar.index + 1 : bar.index]?.jumps;
    if (jump && jumps) jumps[jump] ||= name;
  }
  for (const { jumps } of marks) if ('toCoda' in jumps) delete jumps.coda;
  // Older editions print the same coda sign where the music leaves and where it arrives.
  const [leave, arrive] = marks.filter(({ jumps }) => 'coda' in jumps);
  if (leave && arrive && !marks.some(({ jumps }) => 'toCoda' in jumps)) {
    delete leave.jumps.coda;
    leave.jumps.toCoda = '';
  }
}

export function readRoadMap(bars: Bar[], directions: Direction[]): { marks: RoadMarks[]; endings: Ending[] } {
  const marks = bars.map(({ index, label }): RoadMarks => ({
    opensMovement: Number(label) <= 1 && Number(bars[index - 1]?.label) > 1,
    repeatStart: false,
    repeatEnd: false,
    repeatTimes: 2,
    jumps: {},
  }));
  for (const bar of bars) readRepeatSigns(bar, marks);
  readJumps(directions, marks);
  return { marks, endings: readEndings(bars, marks) };
}
