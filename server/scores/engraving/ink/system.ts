/** One engraved system: its ink, and where its measures and notes lie. */
import { union, type Extent } from '../drawing';
import { readInk, within, type Ink } from './ink';

export interface System extends Extent {
  ink: Ink[];
  /** The length of its staves. */
  width: number;
  measures: { id: string; left: number; right: number }[];
  /** By the id of their note. */
  heads: Map<string, Ink>;
}

export function readSystem(svg: string, mend?: (ink: Ink[], width: number) => Ink[]): System {
  const drawn = readInk(svg);
  const staffLines = drawn.filter(({ group }) => group.kind === 'staff');
  const measures = [...Map.groupBy(staffLines, ({ group }) => within(group, 'measure'))].map(([measure, lines]) => {
    const { left, right } = union(lines);
    return { id: measure?.id ?? '', left, right };
  });
  const width = measures.at(-1)?.right;
  if (!width) throw new Error('a system came out empty');
  if (new Set(staffLines.map(({ group }) => within(group, 'system'))).size > 1)
    throw new Error('a system came out as two');
  const ink = mend?.(drawn, width) ?? drawn;
  const heads = ink.filter(({ group }) => group.kind === 'notehead');
  return {
    ...union(ink),
    ink,
    width,
    measures,
    heads: new Map(heads.map((head) => [head.group.parent?.id ?? '', head])),
  };
}
