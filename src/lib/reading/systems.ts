/** Finds the systems of an engraving. */
import type { Box, Measure, Place, StaffPlace } from '../score/schema';

/** A measure, or one part of a measure that is broken over lines. */
export interface Fragment extends Place {
  measure: Measure;
  /** Quarter notes into the measure. */
  beat: number;
  /** Where the measure's next part begins, if it has one. */
  endBeat?: number;
}

/** What the app draws before a line that starts in the middle of a system. */
export interface Header {
  /** As a share of the page's width. It takes up the left of the slice's box. */
  w: number;
  /** A staff space, in the same unit. */
  space: number;
  /** Empty for an older engraving, where a clef taken from the system's start could be the wrong one. */
  staves: StaffPlace[];
}

/** Fragments that stand side by side, and the part of their page that shows them. */
export interface SystemSlice {
  page: number;
  box: Box;
  fragments: Fragment[];
  header?: Header;
}

/** Of the page's width: room for the brace before a system, and air after it. */
export const MARGIN = { left: 0.035, right: 0.02 };

export const rightOf = ({ x, w }: Box) => x + w;

function fragmentsOf(measure: Measure): Fragment[] {
  const { page, box, space, staves, breaks, continuations = [] } = measure;
  return [{ beat: 0, page, box, space, staves, breaks }, ...continuations].map((place, index) => ({
    ...place,
    measure,
    endBeat: continuations[index]?.beat,
  }));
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

/** A slice for each fragment. The first and the last have the system's margins. */
export function measuresOf({ page, box, fragments }: SystemSlice): SystemSlice[] {
  return fragments.map((fragment, index) => {
    const x = index === 0 ? box.x : fragment.box.x;
    const right = Math.min(rightOf(box), rightOf(fragment.box) + (index === fragments.length - 1 ? MARGIN.right : 0));
    return { page, box: { ...box, x, w: right - x }, fragments: [fragment] };
  });
}
