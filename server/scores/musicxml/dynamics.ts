/** How hard each note is struck, from dynamic marks, hairpins and accents. */
import { clamp } from '../../../src/lib/numbers';
import { SAME_MOMENT } from './placement';
import type { Direction } from './directions';
import { groupBy, lastAtOrBefore } from './lists';
import { notationsOf, type Note } from './notes';
import { toNumber } from './xml';

interface Level {
  position: number;
  velocity: number;
  /** Reached gradually from the level before. */
  isRamp?: boolean;
}

interface Swell {
  position: number;
  /** Unknown for words such as "cresc.". */
  end?: number;
  sign: number;
}

const MARKS: Record<string, number> = { ppp: 32, pp: 42, p: 54, mp: 65, mf: 76, f: 90, ff: 103, fff: 113 };
const DEFAULT_VELOCITY = 72;
const SOFTEST = 26;
const LOUDEST = 120;
const MEAN_RANGE = { low: 54, high: 92 };
/** MusicXML states dynamics as a percentage of this. */
const FORTE = 90;
const ACCENT = 14;
/** What a hairpin adds when no mark says where it leads. */
const SWELL = 12;
/** Quarter notes within which a dynamic mark is the target of a hairpin, and of words such as "cresc.". */
const HAIRPIN_REACH = 4;
const WORDS_REACH = 32;

const playable = (velocity: number) => Math.round(clamp(velocity, SOFTEST, LOUDEST));
const fromPercent = (percent: number | undefined) =>
  percent && percent > 0 ? playable((percent * FORTE) / 100) : undefined;

function signOf({ marks, words }: Direction): string {
  const signs = marks.filter(({ name }) => name === 'dynamics').flatMap(({ children }) => children);
  const sign = signs.map(({ name, text }) => (name === 'other-dynamics' ? text : name)).join(' ') || words;
  return /(?:^|\s)(m[pf]|p+|[sr]?f+z?p*)(?:\s|$)/.exec(sign)?.[1] ?? '';
}

const isAccent = (sign: string) => /^[sr]|z|fp/.test(sign);

/** The level that holds after a sign: p after "fp", and none after "sfz". */
function levelOf(sign: string): number | undefined {
  return MARKS[(isAccent(sign) ? sign.replace(/[^p]/g, '') : sign).slice(0, 3)];
}

function readSwells(directions: Direction[]): Swell[] {
  const swells: Swell[] = [];
  const open = new Map<string, Swell>();
  for (const { position, marks, words, part } of directions) {
    if (/\b(cresc|decresc|dim\b|dimin)/i.test(words)) swells.push({ position, sign: /\bcresc/i.test(words) ? 1 : -1 });
    for (const { attributes } of marks.filter(({ name }) => name === 'wedge')) {
      const key = `${part} ${attributes.number ?? 1}`;
      const swell = open.get(key);
      if (attributes.type === 'stop' && swell) swell.end ??= position;
      if (attributes.type !== 'crescendo' && attributes.type !== 'diminuendo') continue;
      const opened = { position, sign: attributes.type === 'crescendo' ? 1 : -1 };
      swells.push(opened);
      open.set(key, opened);
    }
  }
  return swells;
}

/** The marked levels, with the ramps of the swells between them. */
function shape(marked: Level[], swells: Swell[]): Level[] {
  const levels: Level[] = [];
  let pending = 0;
  marked.forEach((mark, index) => {
    const goal = marked[index + 1];
    const until = goal?.position ?? Infinity;
    let last = mark;
    levels.push(mark);
    for (let swell; (swell = swells[pending]) && swell.position < until - SAME_MOMENT; pending++) {
      if (swell.position < last.position - SAME_MOMENT) continue;
      const reach = swell.end === undefined ? swell.position + WORDS_REACH : swell.end + HAIRPIN_REACH;
      const leadsToGoal = goal && until <= reach && Math.sign(goal.velocity - last.velocity) === swell.sign;
      if (!leadsToGoal && swell.end === undefined) continue;
      // Hairpins with no mark between them stay near the last mark, rather than add up.
      const free = Math.min(
        mark.velocity + 1.5 * SWELL,
        Math.max(mark.velocity - SWELL, last.velocity + swell.sign * SWELL),
      );
      levels.push({ position: Math.max(swell.position, last.position), velocity: last.velocity });
      const position = Math.max(last.position, Math.min(swell.end ?? until, until));
      last = { position, velocity: leadsToGoal ? goal.velocity : free, isRamp: true };
      levels.push(last);
    }
  });
  return levels;
}

function levelAt(levels: Level[], position: number): number {
  const index = lastAtOrBefore(levels, position + 1e-6, (level) => level.position);
  const [from, to] = [levels[index], levels[index + 1]];
  if (!from || !to?.isRamp) return from?.velocity ?? DEFAULT_VELOCITY;
  return from.velocity + ((to.velocity - from.velocity) * (position - from.position)) / (to.position - from.position);
}

/** A mark holds for both hands, unless the other staff has its own at the same moment. */
export function readDynamics(directions: Direction[], notes: Note[]): (note: Note) => number {
  const onNotes = notes.flatMap((note): Direction[] => {
    const children = notationsOf(note, 'dynamics');
    return children.length > 0
      ? [{ ...note, marks: [{ ...note.element, name: 'dynamics', children }], words: '', sound: {} }]
      : [];
  });
  const accents = new Set<number>();
  const marks = [...directions, ...onNotes].flatMap((direction) => {
    const sign = signOf(direction);
    if (isAccent(sign)) accents.add(direction.position);
    const velocity = sign ? levelOf(sign) : fromPercent(toNumber(direction.sound.dynamics));
    return velocity ? [{ position: direction.position, velocity, place: direction.part * 4 + direction.staff }] : [];
  });
  const moments = groupBy(
    marks.sort((a, b) => a.position - b.position || a.place - b.place),
    ({ position }) => position,
  );
  const swells = readSwells(directions);
  const levelsFrom = (end: 0 | -1) =>
    shape([{ position: -1, velocity: DEFAULT_VELOCITY }, ...moments.flatMap((moment) => moment.at(end) ?? [])], swells);
  const levels = { right: levelsFrom(0), left: levelsFrom(-1) };

  const written = (note: Note) => {
    const own = fromPercent(toNumber(note.element.attributes.dynamics));
    if (own) return own;
    const level = levelAt(levels[note.hand], note.position);
    if (accents.has(note.position)) return playable(Math.max(level + ACCENT, FORTE));
    return playable(level + (note.chordMarks.some(({ name }) => name.endsWith('accent')) ? ACCENT : 0));
  };

  // A piece that is very soft or very loud throughout is moved, as a whole, to where a phone plays it well.
  const mean = notes.reduce((sum, note) => sum + written(note), 0) / notes.length;
  const shift = clamp(mean, MEAN_RANGE.low, MEAN_RANGE.high) - mean;
  return (note) => playable(written(note) + shift);
}
