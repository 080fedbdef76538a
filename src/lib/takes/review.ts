/** A try's verdicts, as a take keeps them and the page shows them. */
import { firstIndex } from '../numbers';
import type { Result } from '../practice/scorecard';
import type { Counts, Review, ReviewedMeasure, ReviewedNote } from './take';

/** `timeOf` gives a moment's time in the review, or undefined to leave out what happened then. */
export function reviewOf(
  result: Pick<Result, 'notes' | 'measures'>,
  timeOf: (clockMs: number) => number | undefined = (clockMs) => clockMs,
): Review {
  const notes = result.notes.flatMap(({ verdict, step, measure, beat, midi, written, ...note }): ReviewedNote | [] => {
    const atMs = timeOf(note.atMs);
    if (atMs === undefined || verdict === 'unheard') return [];
    const place = { verdict, atMs, step, measure, beat: written?.beat ?? beat };
    return verdict === 'wrong'
      ? { ...place, midi, insteadOf: written?.midi }
      : { ...place, midi: written?.midi ?? midi };
  });
  const measures = result.measures.flatMap(({ step, measure, tempo, stops, ...playing }): ReviewedMeasure | [] => {
    const atMs = timeOf(playing.atMs);
    return atMs === undefined ? [] : { atMs, step, measure, tempo, stops };
  });
  return { notes, measures };
}

export function countsOf(notes: readonly Pick<ReviewedNote, 'verdict'>[]): Counts {
  const counts = { right: 0, wrong: 0, missed: 0 };
  for (const { verdict } of notes) counts[verdict]++;
  return counts;
}

/** One playing of a measure, with its notes. */
export interface Visit extends ReviewedMeasure {
  notes: ReviewedNote[];
}

export const isFaulty = ({ notes }: Visit) => notes.some(({ verdict }) => verdict !== 'right');

function groupBy<T>(items: readonly T[], keyOf: (item: T) => number): Map<number, T[]> {
  const groups = new Map<number, T[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/** Gives each note to the playing of its measure that is nearest in time. A playing begins with its earliest note. */
export function visitsOf({ notes, measures }: Review): Visit[] {
  const spans = measures.map((measure, at) => ({
    visit: { ...measure, notes: [] as ReviewedNote[] },
    fromMs: measure.atMs,
    toMs: measures[at + 1]?.atMs ?? Infinity,
  }));
  const byStep = groupBy(spans, ({ visit }) => visit.step);
  for (const note of notes) {
    const own = byStep.get(note.step) ?? [];
    const next = firstIndex(own, ({ fromMs }) => fromMs > note.atMs);
    const [before, after] = [own[next - 1], own[next]];
    const nearest = before && (!after || note.atMs - before.toMs < after.fromMs - note.atMs) ? before : after;
    if (!nearest) continue;
    nearest.visit.notes.push(note);
    nearest.visit.atMs = Math.min(nearest.visit.atMs, note.atMs);
  }
  return spans.map(({ visit }) => visit);
}

/** The verdicts to show on a written measure. */
export type VerdictsOf = (measure: number) => readonly ReviewedNote[];

/** For a whole try at once: every pass of a repeat, but only the latest lap of a loop. */
export function latestVerdicts(visits: readonly Visit[]): VerdictsOf {
  const latest = new Map(visits.map((visit) => [visit.step, visit]));
  const byMeasure = groupBy([...latest.values()], ({ measure }) => measure);
  return (measure) => byMeasure.get(measure)?.flatMap(({ notes }) => notes) ?? [];
}

/** For a moment of a replay: the measures behind as they were last played, and those ahead as they will be next. */
export function verdictsAround(visits: readonly Visit[], now: { atMs: number; measure: number }): VerdictsOf {
  const byMeasure = groupBy(visits, ({ measure }) => measure);
  return (measure) => {
    const own = byMeasure.get(measure) ?? [];
    const next = firstIndex(own, ({ atMs }) => atMs > now.atMs);
    const shown = measure > now.measure ? (own[next] ?? own[next - 1]) : (own[next - 1] ?? own[next]);
    return shown?.notes ?? [];
  };
}
