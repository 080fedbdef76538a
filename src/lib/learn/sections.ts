/** Cuts a piece into sections to learn, where the music itself breathes. */
import { SECTION } from '../../constants/learn';
import type { Loop } from '../timeline/passes';
import type { Measure } from '../score/schema';

/** What makes a way of cutting worse. */
const COST = {
  /** For a cut after a measure, by how surely a phrase ends there. */
  cut: [3.5, 2, 0.5, 0],
  /** More for a doubtful cut after an odd number of bars, as phrases tend to come in pairs of them. */
  oddBars: 2,
  cutThroughTie: 4,
  /** For each measure's length by which a section differs from the best. */
  shorter: 0.9,
  longer: 1.2,
  /** For running on past a sure phrase end, past the start of a repeat, and past a sign that sends the player away. */
  pastSection: 6,
  pastRepeatStart: 10,
  pastJump: 40,
};

const turnsAway = ({ repeatEnd, jumps }: Measure) =>
  repeatEnd || jumps?.some((jump) => !['segno', 'coda'].includes(jump));
const opens = ({ repeatStart, jumps, marks }: Measure) =>
  repeatStart || jumps?.some((jump) => ['segno', 'coda'].includes(jump)) || marks?.length;

function costOfCut(last: Measure, next: Measure | undefined, bars: number): number {
  if (!next || turnsAway(last) || opens(next)) return 0;
  const sureness = last.phraseEnd ?? 0;
  const odd = sureness < 2 && Math.floor(bars) % 2 === 1;
  return (COST.cut[sureness] ?? 0) + (odd ? COST.oddBars : 0) + (next.tiedOver?.length ? COST.cutThroughTie : 0);
}

function costOfRunningOn(last: Measure, next: Measure): number {
  if (turnsAway(last)) return COST.pastJump;
  if (opens(next)) return COST.pastRepeatStart;
  return last.phraseEnd === 3 ? COST.pastSection : 0;
}

/** A pickup or half of a split bar is less than one. */
function barsIn({ quarters, metres: [{ beats, beatType }] }: Measure): number {
  return Math.min(1, quarters / ((4 * beats) / beatType));
}

/** The cheapest way to cover the measures, in written order. Only a piece of one measure has a shorter section. */
export function cutSections(measures: readonly Measure[]): Loop[] {
  const best: { cost: number; from: number }[] = [{ cost: 0, from: 0 }];
  for (let to = 1; to <= measures.length; to++) {
    let cheapest = { cost: Infinity, from: 1 };
    for (let from = to, bars = 0, within = 0; from > Math.max(0, to - SECTION.longest); from--) {
      const measure = measures[from - 1] as Measure;
      bars += barsIn(measure);
      if (from < to) within += costOfRunningOn(measure, measures[from] as Measure);
      const length = Math.max(COST.shorter * (SECTION.best - bars), COST.longer * (bars - SECTION.best));
      const cost =
        (best[from - 1]?.cost ?? 0) + within + length + costOfCut(measures[to - 1] as Measure, measures[to], bars);
      // Of equal ways, the one with its odd section last, as phrases are counted from the start.
      if (to - from + 1 >= SECTION.shortest && cost < cheapest.cost + 1e-9) cheapest = { cost, from };
    }
    best.push(cheapest);
  }

  const sections: Loop[] = [];
  for (let to = measures.length; to > 0; to = (sections[0]?.from ?? 0) - 1) {
    sections.unshift({ from: best[to]?.from ?? 1, to });
  }
  return sections;
}
