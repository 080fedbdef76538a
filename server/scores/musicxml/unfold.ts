/** From repeat signs, endings and jumps to the order in which measures are played. */
import type { Measure } from '../../../src/lib/score/schema';
import { MAX_PLAYED_MEASURES } from '../../limits';
import { Refusal } from '../../refusal';

export type Jump = NonNullable<Measure['jumps']>[number];

/** What pairs a jump with its sign. */
export interface Sign {
  /** From its playback attribute. */
  name?: string;
  /** As printed. The first often has none. */
  number?: number;
  /** The number of the coda that a D.S. or D.C. leads to. */
  coda?: number;
}

export interface RoadMarks extends Pick<Measure, 'repeatStart' | 'repeatEnd' | 'repeatTimes'> {
  jumps: Partial<Record<Jump, Sign>>;
  /** Measure numbers start again here, so neither a repeat nor a D.C. goes further back. */
  opensMovement: boolean;
}

/** Measures `from` to `to`, by index. Endings come in order and do not overlap. */
export interface Ending {
  from: number;
  to: number;
  passes: number[];
}

interface Alternative extends Ending {
  /** How often its section is played. */
  sectionPasses: number;
  /** No other ending of its section follows. */
  isLast: boolean;
}

/** The ending over each measure that has one. Endings with no first, or with no way back, are plain music. */
function alternativesByMeasure(marks: RoadMarks[], endings: Ending[]): Map<number, Alternative> {
  const groups: Ending[][] = [];
  for (const ending of endings) {
    const group = groups.at(-1);
    const continues = group?.at(-1)?.to === ending.from - 1 && !ending.passes.includes(1);
    if (group && continues) group.push(ending);
    else groups.push([ending]);
  }
  const alternatives = new Map<number, Alternative>();
  for (const group of groups) {
    const repeats = group.some(({ to }) => marks[to]?.repeatEnd);
    const needed = group.map(({ to, passes }) => Math.max(...passes) + (marks[to]?.repeatEnd ? 1 : 0));
    const jumps = group.some(({ to }) => marks[to] && jumpsBack(marks[to]));
    if (!group[0]?.passes.includes(1) || !(repeats || jumps)) continue;
    for (const ending of group) {
      const alternative = { ...ending, sectionPasses: Math.max(...needed), isLast: ending === group.at(-1) };
      for (let index = ending.from; index <= ending.to; index++) alternatives.set(index, alternative);
    }
  }
  return alternatives;
}

const jumpsBack = ({ jumps }: RoadMarks) => 'daCapo' in jumps || 'dalSegno' in jumps;

/** The first of `candidates` with the sign of that name, or else of that number. */
function findPaired(marks: RoadMarks[], candidates: number[], kind: Jump, { name, number = 1 }: Sign) {
  const signs = candidates.flatMap((index) =>
    marks[index]?.jumps[kind] ? { ...marks[index].jumps[kind], index } : [],
  );
  return (signs.find((sign) => name && sign.name === name) ?? signs.find((sign) => (sign.number ?? 1) === number))
    ?.index;
}

function findSign(marks: RoadMarks[], candidates: number[], kind: Jump, sign: Sign): number | undefined {
  return findPaired(marks, candidates, kind, sign) ?? candidates.find((index) => marks[index]?.jumps[kind]);
}

/** Measure numbers from 1. It ends because each jump back is taken once and each repeat counts its passes. */
export function unfold(marks: RoadMarks[], endings: Ending[]): number[] {
  const alternatives = alternativesByMeasure(marks, endings);
  const indices = marks.map((_, index) => index);
  const order: number[] = [];
  const jumpsTaken = new Set<number>();
  /** The furthest D.C. or D.S. taken. Music up to it is being replayed, without repeats. */
  let replayUntil = -1;

  /** The number of the coda that the D.C. or D.S. names, if any. */
  let goal: number | undefined;
  const codasTaken = new Set<number>();
  /** Of several "To Coda" signs, a replay leaves at the one for its coda, or else at the first not yet used. */
  const leavesAt = (at: number, way: Sign) => {
    if (goal !== undefined && findPaired(marks, indices, 'toCoda', { number: goal }) !== undefined)
      return (way.number ?? 1) === goal;
    return !codasTaken.has(at) || !marks.slice(at + 1, replayUntil + 1).some(({ jumps }) => jumps.toCoda ?? jumps.fine);
  };

  let movementStart = 0;
  let sectionStart = 0;
  let pass = 1;
  let index = 0;
  const openSection = (at: number) => {
    index = sectionStart = at;
    pass = 1;
  };

  for (let mark = marks[0]; mark; mark = marks[index]) {
    const replaying = index <= replayUntil;
    const ending = alternatives.get(index);
    if (ending?.from === index) {
      const isWayOn = ending.isLast && !marks[ending.to]?.repeatEnd;
      if (!isWayOn && (replaying || !ending.passes.includes(pass))) {
        if (ending.isLast) openSection(ending.to + 1);
        else index = ending.to + 1;
        continue;
      }
    }
    if (mark.opensMovement) movementStart = index;
    if ((mark.repeatStart || mark.opensMovement) && index !== sectionStart) openSection(index);
    if (order.push(index + 1) > MAX_PLAYED_MEASURES) {
      const limit = MAX_PLAYED_MEASURES.toLocaleString('en');
      throw new Refusal('too_many_played_measures', `With its repeats, the score plays more than ${limit} measures.`);
    }

    const { jumps } = mark;
    if (replaying && jumps.toCoda && leavesAt(index, jumps.toCoda)) {
      codasTaken.add(index);
      const coda = findSign(marks, indices.slice(replayUntil + 1), 'coda', jumps.toCoda);
      openSection(coda ?? replayUntil + 1);
    } else if (replaying && 'fine' in jumps) {
      // Whatever is written after the D.C. is the next movement.
      movementStart = replayUntil + 1;
      openSection(movementStart);
    } else if (mark.repeatEnd && !replaying && pass < (ending?.sectionPasses ?? mark.repeatTimes)) {
      pass++;
      index = sectionStart;
    } else if (jumpsBack(mark) && !jumpsTaken.has(index)) {
      jumpsTaken.add(index);
      replayUntil = Math.max(replayUntil, index);
      goal = (jumps.dalSegno ?? jumps.daCapo)?.coda;
      const behind = indices.slice(0, index + 1).reverse();
      const segno = jumps.dalSegno && findSign(marks, behind, 'segno', jumps.dalSegno);
      openSection(segno ?? movementStart);
    } else if (ending ? ending.isLast && ending.to === index && sectionStart < ending.from : mark.repeatEnd) {
      openSection(index + 1);
    } else {
      index++;
    }
  }
  return order;
}
