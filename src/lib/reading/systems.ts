/** Finds the systems of an engraving, and cuts them at barlines. */
import type { Box, Measure } from '../score/schema';

/** A measure, or one part of a measure that is broken over systems. */
export interface Fragment {
  measure: Measure;
  /** Quarter notes into the measure. */
  beat: number;
  page: number;
  box: Box;
}

/** Fragments that stand side by side, and the part of their page that shows them. */
export interface SystemSlice {
  page: number;
  box: Box;
  fragments: Fragment[];
}

/** Of the page's width: room for the brace before a system, and air after it. */
const MARGIN = { left: 0.035, right: 0.02 };

const rightOf = ({ x, w }: Box) => x + w;

function fragmentsOf(measure: Measure): Fragment[] {
  const { page, box, continuations = [] } = measure;
  return [{ beat: 0, page, box }, ...continuations].map((place) => ({ ...place, measure }));
}

/** In written order, all as wide as the widest, without the page's margins. */
export function systemsOf(measures: readonly Measure[]): SystemSlice[] {
  const fragments = measures.flatMap(fragmentsOf);
  const x = Math.max(0, fragments.reduce((left, { box }) => Math.min(left, box.x), 1) - MARGIN.left);
  const w = Math.min(1, fragments.reduce((right, { box }) => Math.max(right, rightOf(box)), 0) + MARGIN.right) - x;

  const systems: SystemSlice[] = [];
  for (const fragment of fragments) {
    const { page, box } = fragment;
    const last = systems.at(-1);
    if (last?.page === page && last.box.y === box.y) last.fragments.push(fragment);
    else systems.push({ page, box: { ...box, x, w }, fragments: [fragment] });
  }
  return systems;
}

/** Cuts a system into runs no wider than `widest`, a share of the page, and of one fragment at least. */
export function cutSystem(system: SystemSlice, widest: number): SystemSlice[] {
  const runs: SystemSlice[] = [];
  for (const fragment of system.fragments) {
    const isLast = fragment === system.fragments.at(-1);
    const right = Math.min(rightOf(system.box), rightOf(fragment.box) + (isLast ? MARGIN.right : 0));
    const run = runs.at(-1);
    if (run && right - run.box.x <= widest) {
      run.fragments.push(fragment);
      run.box.w = right - run.box.x;
    } else {
      const x = run ? rightOf(run.box) : system.box.x;
      runs.push({ page: system.page, box: { ...system.box, x, w: right - x }, fragments: [fragment] });
    }
  }
  return runs;
}
