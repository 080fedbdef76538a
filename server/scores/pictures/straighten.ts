/** Finds the map that makes a page's staves level and its stems upright, as if it were seen square on. */
import { inverse, project, type Matrix } from '../../../src/lib/pictures/matrix';
import { clamp } from '../../../src/lib/numbers';
import { moveCrossings, type Crossing } from './crossings';
import { valueAt, type Plane, type Size } from './image';
import { chain, translation, turning } from './projection';
import { bestOf, fitLine, mean, median, steps } from './statistics';
import { findStaffLines, findTilt, middleAt, type StaffLine } from './staves';

/** Resampling softens a page, so one whose corners would move less than this many pixels is left as it is. */
const LEAST_SHIFT = 1.5;
/** Stems that lean less than this are the engraver's or the measurement's, and not the camera's. */
const LEAST_LEAN = 0.012;
/** Where the best lean lines strokes up no better than this many times the usual, there are none to go by. */
const CLEAR_PEAK = 1.3;
/** One edge of the picture is shrunk and the other enlarged by at most this share. */
const MOST_PERSPECTIVE = 0.3;

const startOf = ({ crossings }: StaffLine) => crossings[0]?.x ?? 0;
const endOf = ({ crossings }: StaffLine) => crossings.at(-1)?.x ?? 0;
const lengthOf = (line: StaffLine) => endOf(line) - startOf(line);

function limitPerspective(perPixel: number, { width, height }: Size): number {
  const most = MOST_PERSPECTIVE / (Math.hypot(width, height) / 2);
  return clamp(perPixel, -most, most);
}

/** Seen from one side, staves meet in a point: their slope changes steadily down the page. */
function levelling(lines: StaffLine[], size: Size): Matrix {
  const longest = Math.max(...lines.map(lengthOf));
  const slopes = lines.filter((line) => lengthOf(line) > longest / 2).map(({ y, slope }) => ({ x: y, y: slope }));
  const fan = slopes.length >= 3 ? fitLine(slopes) : { y: mean(slopes.map(({ y }) => y)), slope: 0 };
  return chain(turning(-Math.atan(fan.y)), [1, 0, 0, 0, 1, 0, limitPerspective(fan.slope, size), 0, 1]);
}

/** How far stems and barlines lean between `left` and `right`, in pixels to the right for each pixel down. NaN if unclear. */
function leanBetween(ink: Plane, toSource: Matrix, lines: StaffLine[], left: number, right: number): number {
  const leans = steps(-0.2, 0.2, 0.005);
  const sharpness = new Float64Array(leans.length);
  for (const line of lines) {
    const reach = Math.round(3 * line.space);
    const middle = middleAt(line, (left + right) / 2);
    const edges: { x: number; y: number; strength: number }[] = [];
    for (let y = -reach; y <= reach; y += 2) {
      let before = 255;
      for (let x = 0; x < right - left; x++) {
        const source = project(toSource, { x: left + x, y: middle + y });
        const value = valueAt(ink, source.x, source.y);
        if (value - before > 30) edges.push({ x: x + reach, y, strength: value - before });
        before = value;
      }
    }
    const columns = new Float32Array(Math.ceil(right - left) + 2 * reach + 1);
    leans.forEach((lean, index) => {
      columns.fill(0);
      for (const { x, y, strength } of edges) (columns[(x - lean * y + 0.5) | 0] as number) += strength;
      let total = 0;
      for (let x = 1; x < columns.length; x++) total += ((columns[x] as number) + (columns[x - 1] as number)) ** 2;
      (sharpness[index] as number) += total;
    });
  }
  // Neighbouring leans round to the same pixels, so the middle of the peak is taken.
  const peak = bestOf([...sharpness], (value) => value);
  if (peak <= CLEAR_PEAK * median([...sharpness])) return NaN;
  return median(leans.filter((_, index) => (sharpness[index] as number) >= 0.99 * peak));
}

/** Seen from below, stems meet in a point too: their lean changes steadily across the page. */
function uprighting(ink: Plane, level: Matrix, lines: StaffLine[]): Matrix {
  const left = Math.min(...lines.map(startOf));
  const half = (Math.max(...lines.map(endOf)) - left) / 2;
  const leans = [left, left + half].map((start) => ({
    x: start + half / 2,
    y: leanBetween(ink, inverse(level), lines.slice(0, 5), start, start + half),
  }));
  const isUnclear = leans.some(({ y }) => Number.isNaN(y));
  if (isUnclear || leans.every(({ y }) => Math.abs(y) < LEAST_LEAN)) return translation(0, 0);
  const fan = fitLine(leans);
  return [1, -fan.y, 0, 0, 1, 0, 0, limitPerspective(fan.slope, ink), 1];
}

/** `turn` brings the staves within 45° of level, and is all that is done to a page without any. */
export function straightening(ink: Plane, crossings: Crossing[], turn: Matrix): Matrix {
  const turned = chain(translation(-ink.width / 2, -ink.height / 2), turn);
  if (crossings.length === 0) return turned;
  const rough = chain(turned, turning(-findTilt(moveCrossings(crossings, turned))));
  const lines = findStaffLines(moveCrossings(crossings, rough));
  if (lines.length === 0) return turned;

  const correction = levelling(lines, ink);
  const level = chain(rough, correction);
  const levelLines = lines.map((line) => ({ ...line, crossings: moveCrossings(line.crossings, correction) }));
  const straight = chain(level, uprighting(ink, level, levelLines));
  const shifts = [0, ink.width].map((x) => {
    const [from, to] = [project(turned, { x, y: 0 }), project(straight, { x, y: 0 })];
    return Math.hypot(to.x - from.x, to.y - from.y);
  });
  return Math.max(...shifts) < LEAST_SHIFT ? turned : straight;
}
