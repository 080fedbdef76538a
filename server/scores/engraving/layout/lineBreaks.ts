/** Chooses a score's staff size and where its systems begin, for few systems that are evenly full. */
import { lineWidth, type Format } from '../formats';
import type { MeasureSpacing } from './spacing';

export interface Line {
  /** It begins this many quarter notes into the measure with this index. */
  measure: number;
  beat: number;
  /** The length to engrave its staves at, before they are scaled to the page. */
  width: number;
}

export interface Plan {
  /** Of the staff, as a share of the normal one. */
  size: number;
  lines: Line[];
}

interface Breakpoint {
  measure: number;
  beat: number;
  /** The natural width of all the music before it. */
  x: number;
  header: number;
  penalty: number;
}

/** Each system costs 1, and these are added to it. */
const COST = { loose: 2, tight: 25, squeezed: 4, overfull: 100, brokenMeasure: 0.3, loneEnding: 0.6 };
/** The exponent of the penalty for a smaller staff size. It is high for roomy music, which is seldom made smaller. */
const KEEP_SIZE = { roomy: 4, dense: 0.6 };
/** A last system that is emptier than this is left short. */
const LEAST_LAST_FILL = 0.45;
const SHORT_LINE_STRETCH = 1.45;

/** Every barline, and the places inside those measures that are too long for one system. */
function breakpoints(spacing: MeasureSpacing[], longest: number): Breakpoint[] {
  const points: Breakpoint[] = [];
  let x = 0;
  spacing.forEach(({ width, header, cuts }, measure) => {
    points.push({ measure, beat: 0, x, header, penalty: 0 });
    for (const cut of header + width > longest ? cuts() : []) {
      points.push({ measure, beat: cut.beat, x: x + cut.x, header, penalty: COST.brokenMeasure + cut.penalty });
    }
    x += width;
  });
  return [...points, { measure: spacing.length, beat: 0, x, header: 0, penalty: 0 }];
}

function breakLines(spacing: MeasureSpacing[], room: number, { squeeze, looseness }: Format): Line[] {
  const longest = room / squeeze;
  const points = breakpoints(spacing, longest);
  const best: { cost: number; from: number; width: number }[] = [{ cost: 0, from: 0, width: 0 }];
  points.forEach((end, to) => {
    for (let from = to - 1; from >= 0; from--) {
      const start = points[from] as Breakpoint;
      const natural = start.header + end.x - start.x;
      if (natural > longest && from < to - 1) break;
      const fill = natural / room;
      const slack = 1 / looseness - fill;
      const isLast = to === points.length - 1;
      const cost =
        (best[from]?.cost ?? 0) +
        1 +
        end.penalty +
        (slack > 0 ? COST.loose : COST.tight) * slack ** 2 +
        (fill > 1 ? (natural > longest ? COST.overfull : COST.squeezed) * (fill - 1) : 0) +
        (isLast && from > 0 && end.measure - start.measure === 1 ? COST.loneEnding : 0);
      const width = isLast && fill < LEAST_LAST_FILL ? natural * SHORT_LINE_STRETCH : Math.max(room, natural);
      if (cost < (best[to]?.cost ?? Infinity)) best[to] = { cost, from, width };
    }
  });

  const lines: Line[] = [];
  for (let to = points.length - 1; to > 0;) {
    const { from, width } = best[to] as (typeof best)[number];
    const { measure, beat } = points[from] as Breakpoint;
    lines.push({ measure, beat, width });
    to = from;
  }
  return lines.reverse();
}

/** Dense music is set smaller, as engravers do, where that saves a fair share of systems or a page. */
export function planLines(spacing: MeasureSpacing[], format: Format): Plan {
  const plans = format.sizes.map((size) => ({ size, lines: breakLines(spacing, lineWidth(format) / size, format) }));
  const isRoomy = spacing.length / (plans[0]?.lines.length ?? 1) >= format.measuresPerSystem;
  const cost = ({ size, lines }: Plan) =>
    (Math.ceil(lines.length / format.systemsPerPage.most) || lines.length) /
    size ** (isRoomy ? KEEP_SIZE.roomy : KEEP_SIZE.dense);
  return plans.reduce((chosen, plan) => (cost(plan) < cost(chosen) ? plan : chosen));
}
