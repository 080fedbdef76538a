/** Fermatas and breaths. */
import { clamp, firstIndex } from '../../../src/lib/numbers';
import type { TimedBar } from '../musicxml/clock';
import { notationsOf } from '../musicxml/notes';
import { child, select } from '../musicxml/xml';
import type { Pause, Span } from './curve';
import type { Music } from './music';
import { slowsWithin } from './gradual';

/** A fermata doubles a short note. It adds less to a long one, and never more than this share of the shortest. */
const FERMATA = { doublesUpToMs: 1500, least: 0.6, most: 1.4 };
/** A tempo that drops below this share is how the file plays the fermata, so no more time is added. */
const SPELLED_OUT = 0.7;
const SILENCE_MS = new Map([
  ['breath-mark', 250],
  ['caesura', 500],
  ['fermata', 900],
]);
/** In strict time, the hands let go this long before a silence ends. */
export const LIFT_MS = 30;

const lengthOf = ({ fromMs, toMs }: Span) => toMs - fromMs;

/** The place and length of each breath: after a marked note, or at a barline with a fermata. */
export function readBreaths({ clock: { bars, msAt }, measures }: Music): Map<number, number> {
  const breaths = new Map<number, number>();
  const breathe = (position: number, name: string) => {
    const silenceMs = SILENCE_MS.get(name);
    if (silenceMs) breaths.set(msAt(position), Math.max(silenceMs, breaths.get(msAt(position)) ?? 0));
  };
  for (const { items, start, quarters, index } of bars) {
    for (const item of items) {
      const { element, beat, length } = item;
      for (const { name } of notationsOf(item, 'articulations')) breathe(start + beat + length, name);
      // A fermata over a Fine only shows where the piece ends.
      if (element.name !== 'barline' || !child(element, 'fermata') || measures[index]?.jumps?.includes('fine'))
        continue;
      const { location } = element.attributes;
      breathe(start + (location === 'left' ? 0 : location === 'middle' ? beat : quarters), 'fermata');
    }
  }
  return breaths;
}

interface Fermata extends Span {
  isRest: boolean;
}

/** Fermatas that are in force at one time, as when the hands reach theirs one after the other. */
function readFermatas(bars: TimedBar[], msAt: Music['clock']['msAt']): Fermata[][] {
  const isSlowed = slowsWithin(bars);
  const fermatas = bars.flatMap(({ items, start, quarters }) =>
    items
      .filter(({ element, length }) => length > 0 && select(element, 'notations', 'fermata').length > 0)
      .map(({ element, beat, length }) => ({
        element,
        from: start + beat,
        to: start + Math.min(quarters, beat + length),
      }))
      .filter(({ from, to }) => !isSlowed(from, to, SPELLED_OUT))
      .map(({ element, from, to }) => ({ fromMs: msAt(from), toMs: msAt(to), isRest: !child(element, 'pitch') })),
  );
  const groups: Fermata[][] = [];
  for (const fermata of fermatas.sort((a, b) => a.fromMs - b.fromMs)) {
    const group = groups.at(-1);
    if (group?.every(({ toMs }) => toMs > fermata.fromMs)) group.push(fermata);
    else groups.push([fermata]);
  }
  return groups;
}

export function readPauses(music: Music): Pause[] {
  const { clock, strikes } = music;
  const onsets = strikes
    .flatMap(({ event, ornaments, isTrill }) => (isTrill ? [event] : [event, ...ornaments]))
    .sort((a, b) => a.startMs - b.startMs);
  /** The end of a span, after its last note has begun and before any grace notes that lead on. */
  const stillPart = ({ fromMs, toMs }: Span): Span => {
    const inside = onsets.slice(...[fromMs, toMs].map((ms) => firstIndex(onsets, ({ startMs }) => startMs >= ms)));
    const last = inside.findLastIndex(({ kind }) => kind !== 'grace');
    return { fromMs: inside[last]?.startMs ?? fromMs, toMs: inside[last + 1]?.startMs ?? toMs };
  };

  const holds = readFermatas(clock.bars, clock.msAt).map((group) => {
    const fromMs = Math.max(...group.map((fermata) => fermata.fromMs));
    const endMs = Math.min(...group.map(({ toMs }) => toMs));
    const still = stillPart({ fromMs, toMs: endMs });
    // A hand that rests under a fermata only waits for the other's last note.
    const spans = group.map(({ isRest, ...span }) => (isRest ? still : span)).sort((a, b) => lengthOf(a) - lengthOf(b));
    const [shortest = 0, longest = 0] = [spans[0], spans.at(-1)].map((span) => span && lengthOf(span));
    const wanted = Math.max(Math.min(shortest, FERMATA.doublesUpToMs), FERMATA.least * longest);
    return { endMs, pause: { ...still, held: spans[0], addMs: clamp(wanted, 0, FERMATA.most * shortest) } };
  });
  const heldUntil = new Set(holds.map(({ endMs }) => endMs));
  const silences = [...readBreaths(music)].map(([atMs, silenceMs]): Pause => {
    const bar = clock.bars[firstIndex(clock.bars, ({ startMs, durMs }) => startMs + durMs >= atMs)];
    const { fromMs, toMs } = stillPart({ fromMs: bar?.startMs ?? atMs, toMs: atMs });
    // After a fermata, any further mark is just a breath.
    const addMs = Math.min(silenceMs, heldUntil.has(atMs) ? (SILENCE_MS.get('breath-mark') ?? 0) : Infinity);
    return { fromMs: Math.max(fromMs, toMs - LIFT_MS), toMs, addMs };
  });
  return [...holds.map(({ pause }) => pause), ...silences].filter((pause) => lengthOf(pause) > 0);
}
