/** Checks engraved pages for what a pianist could not read. */
import type { Layout } from '../../../src/lib/score/schema';
import { overlapX, overlapY } from './drawing';
import { SMALLEST_SIZE, SPACE } from './formats';
import { within, type Ink } from './ink/ink';
import type { PlacedSystem } from './layout/pageBreaks';

export interface Finding {
  kind: 'overlapping_heads' | 'small_system';
  layout: Layout;
  /** Its label. */
  measure: string;
  message: string;
}

/** Heads may touch, as those of a second do. Past these shares of the smaller one's size, they overprint. */
const MOST_OVERLAP = { x: 0.27, y: 0.3 };

const codeOf = ({ mark }: Ink) => (mark.kind === 'sign' ? mark.code : '');

/** Two voices in unison share one head, if theirs look the same. */
const isShared = (a: Ink, b: Ink) =>
  codeOf(a) === codeOf(b) && Math.abs(a.top - b.top) < SPACE / 6 && Math.abs(a.left - b.left) < SPACE / 6;

export function overprints(a: Ink, b: Ink): boolean {
  const width = Math.min(a.right - a.left, b.right - b.left);
  const height = Math.min(a.bottom - a.top, b.bottom - b.top);
  return overlapX(a, b) > width * MOST_OVERLAP.x && overlapY(a, b) > height * MOST_OVERLAP.y && !isShared(a, b);
}

export function overprintedHeads(heads: Ink[]): [Ink, Ink][] {
  const row = heads.toSorted((a, b) => a.left - b.left);
  const pairs: [Ink, Ink][] = [];
  row.forEach((head, index) => {
    for (let next = index + 1, other; (other = row[next]) && other.left < head.right; next++) {
      if (overprints(head, other)) pairs.push([head, other]);
    }
  });
  return pairs;
}

/** `labelOf` takes the id of a measure, or of a segment of one. */
export function checkGeometry(systems: PlacedSystem[], layout: Layout, labelOf: (id?: string) => string): Finding[] {
  return systems.flatMap(({ system, scale }) => {
    const found = (kind: Finding['kind'], measure: string, fault: string): Finding => ({
      kind,
      layout,
      measure,
      message: `In the ${layout} layout, ${fault} in measure ${measure}.`,
    });
    const crowded = overprintedHeads([...system.heads.values()]).map(([{ group }]) =>
      labelOf(within(group, 'measure')?.id),
    );
    const findings = [...new Set(crowded)].map((label) => found('overlapping_heads', label, 'note heads overprint'));
    if (scale >= SMALLEST_SIZE) return findings;
    const fault = `the staff is ${Math.floor(scale * 100)}% of its normal size`;
    return [...findings, found('small_system', labelOf(system.measures[0]?.id), fault)];
  });
}
