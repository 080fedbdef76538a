/** Cuts a system that is too wide for its column into lines, each with its clefs and key. */
import type { StaffPlace } from '../score/schema';
import { headerWidth, SIGNATURE } from './signature';
import { MARGIN, rightOf, type Fragment, type SystemSlice } from './systems';

/** Each line costs 1, and these are added to it. */
const COST = { slack: 1, brokenMeasure: 0.1, offBeat: 0.3, brokenBeam: 0.5, overfull: 1000 };
/** In staff spaces. A barline stays whole on the line that it ends. */
const HALF_BARLINE = 0.2;
/** Tolerance for shares of the page. */
const NEARLY = 1e-6;

/** What no line break divides. Its `staves` are those in force at its start. */
type Piece = Fragment & { staves: StaffPlace[]; breakCost: number };

function piecesOf(fragment: Fragment, before: StaffPlace[]): Piece[] {
  const { beat, box, breaks = [], endBeat } = fragment;
  let staves = before;
  return [{ beat, x: box.x, staves: fragment.staves, inBeam: false }, ...breaks].map((start, index) => {
    const next = breaks[index];
    staves = start.staves ?? staves;
    const part = { ...box, x: start.x, w: (next?.x ?? rightOf(box)) - start.x };
    const cost = COST.brokenMeasure + (start.inBeam ? COST.brokenBeam : 0) + (start.beat % 1 ? COST.offBeat : 0);
    const breakCost = index === 0 ? 0 : cost;
    return { ...fragment, beat: start.beat, endBeat: next?.beat ?? endBeat, box: part, staves, breakCost };
  });
}

/** Makes one fragment of the pieces of each measure. */
function joined(pieces: Piece[]): Piece[] {
  const fragments: Piece[] = [];
  for (const piece of pieces) {
    const last = fragments.at(-1);
    if (last?.measure !== piece.measure) fragments.push({ ...piece });
    else Object.assign(last, { endBeat: piece.endBeat, box: { ...last.box, w: rightOf(piece.box) - last.box.x } });
  }
  return fragments;
}

/**
 * Few lines of even length, no wider than `widest`. A measure is broken only if it fits on no line whole.
 * `widest` and the staff's `space` are shares of the page's width.
 */
export function linesOf(system: SystemSlice, widest: number, space: number): SystemSlice[] {
  const startOf = ({ box, staves }: Piece, index: number) =>
    index === 0 ? Math.max(system.box.x, box.x - SIGNATURE.staffStart * space) : box.x - headerWidth(staves) * space;
  const fits = (width: number) => width <= widest + NEARLY;
  const endOf = ({ box }: Piece) => Math.min(rightOf(system.box), rightOf(box) + MARGIN.right);

  const pieces: Piece[] = [];
  let staves: StaffPlace[] = [];
  for (const fragment of system.fragments) {
    const parts = piecesOf(fragment, staves);
    const [whole] = joined(parts) as [Piece];
    staves = (parts.at(-1) as Piece).staves;
    pieces.push(...(fits(endOf(whole) - startOf(whole, pieces.length)) ? [whole] : parts));
  }

  const best = [{ cost: 0, from: 0 }];
  pieces.forEach((last, end) => {
    for (let from = end; from >= 0; from--) {
      const first = pieces[from] as Piece;
      const width = endOf(last) - startOf(first, from);
      if (!fits(width) && from < end) continue;
      const cost =
        (best[from]?.cost ?? 0) +
        1 +
        (fits(width) ? COST.slack * (1 - width / widest) ** 2 : COST.overfull) +
        first.breakCost;
      if (cost < (best[end + 1]?.cost ?? Infinity)) best[end + 1] = { cost, from };
    }
  });

  const lines: SystemSlice[] = [];
  for (let to = pieces.length; to > 0;) {
    const from = best[to]?.from ?? 0;
    const [first, last] = [pieces[from], pieces[to - 1]] as [Piece, Piece];
    const overhang = (next?: Piece) => (next?.breakCost === 0 ? HALF_BARLINE * space : 0);
    const x = startOf(first, from);
    const right = to === pieces.length ? endOf(last) : rightOf(last.box) + overhang(pieces[to]);
    lines.unshift({
      page: system.page,
      box: { ...system.box, x, w: right - x },
      fragments: joined(pieces.slice(from, to)),
      header: from > 0 ? { w: first.box.x + overhang(first) - x, space, staves: first.staves } : undefined,
    });
    to = from;
  }
  return lines;
}
