/** Cuts a score into measures: at its bars, and wherever else it draws a barline or an ending. */
import { clamp } from '../../../src/lib/numbers';
import { groupBy, lastAtOrBefore } from '../../scores/musicxml/lists';
import type { Dump, RowTypes } from '../lilypond/rows';
import type { Chord, Measure } from './model';

/** A cadenza with more moments than this is cut up, so that it can be set over several lines. */
const MOMENTS_ON_A_LINE = 16;

/** The index of the measure that holds a time. With `closes`, a barline belongs to the measure before it. */
export function measureAt(measures: Measure[], time: number, closes = false): number {
  const index = lastAtOrBefore(measures, time, ({ at }) => at);
  return clamp(closes && measures[index]?.at === time ? index - 1 : index, 0, measures.length - 1);
}

const quartersOf = ({ metre: [beats, beatType] }: RowTypes['metre']) => (4 * beats) / beatType;

/** Where each staff keeps its own time, one is scaled to fit the other, so the shortest signature stands for both. */
export function metresOf({ bar, metre, time }: Dump): RowTypes['metre'][] {
  const [shortest] = time.toSorted((a, b) => quartersOf(a) - quartersOf(b));
  return shortest && bar[0]?.number === undefined ? [{ ...shortest, at: 0 }] : metre;
}

/** Places inside an overlong bar where no beam is cut, and no note if that can be helped. */
function cadenzaCuts(chords: Chord[], from: number, to: number): number[] {
  const inside = chords.filter(({ at }) => at >= from && at < to);
  const spans = groupBy(inside, (chord) => chord.beam ?? chord).map((group) => ({
    at: group[0]?.at ?? 0,
    end: group.at(-1)?.end ?? 0,
    isBeam: group.length > 1,
  }));
  const moments = [...new Set(inside.map(({ at }) => at))];
  const cuts: number[] = [];
  let last = 0;
  moments.forEach((moment, index) => {
    const [behind, ahead] = [index - last, moments.length - index];
    if (behind < MOMENTS_ON_A_LINE / 2 || ahead < MOMENTS_ON_A_LINE / 2) return;
    const crossing = spans.filter(({ at, end }) => at < moment && moment < end);
    if (crossing.some(({ isBeam }) => isBeam || behind < MOMENTS_ON_A_LINE)) return;
    cuts.push(moment);
    last = index;
  });
  return cuts;
}

export function readMeasures(dump: Dump, chords: Chord[]): Measure[] {
  const lastNote = chords.reduce((latest, { end }) => Math.max(latest, end), 0);
  const lastBarRest = dump.barRest.findLast(({ hidden }) => !hidden)?.at ?? 0;
  const barStarts = dump.bar.flatMap(({ at, number, origin }, index) => [
    ...(number !== dump.bar[index - 1]?.number ? [at] : []),
    ...(origin !== undefined && origin >= at ? [origin] : []),
  ]);
  const drawn = dump.barline.filter(({ glyph, hidden }) => !hidden && /^[^-]/.test(glyph ?? '')).map(({ at }) => at);
  // A last bar may close with unprinted rests.
  const end = drawn.find((at) => at >= lastNote && at > lastBarRest) ?? lastNote;
  const endings = dump.ending.map(({ at }) => at);
  const times = [...new Set([0, ...barStarts, ...drawn, ...endings])].filter((at) => at < end).sort((a, b) => a - b);
  const metres = metresOf(dump);
  const starts = times.flatMap((at, index) => {
    const next = times[index + 1] ?? end;
    const metre = metres.findLast((row) => row.at <= at);
    return metre && next - at > 1.5 * quartersOf(metre) ? [at, ...cadenzaCuts(chords, at, next)] : [at];
  });

  const numberAt = (time: number) => dump.bar[lastAtOrBefore(dump.bar, time, ({ at }) => at)]?.number ?? 1;
  const hasPickup = (dump.bar[0]?.origin ?? 0) > 0;
  // Where LilyPond never counts, in music with no metre, the drawn bars are counted.
  const isCounted = numberAt(end) > starts.length / 2;
  let previous = -1;
  return starts.map((at, index) => {
    const counted = isCounted ? numberAt(at) : index + Number(!hasPickup);
    const number = index === 0 && hasPickup ? 0 : counted;
    const isNew = number > previous;
    previous = Math.max(previous, number);
    return { at, end: starts[index + 1] ?? end, number: isNew ? number : undefined };
  });
}
