/** The geometry of SVG paths and transforms. */
import svgpath from 'svgpath';
import { union, type Extent, type Matrix } from '../drawing';

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

/** `inner` applied first. */
export function multiply([a, b, c, d, x, y]: Matrix, inner: Matrix): Matrix {
  const [e, f, g, h, u, v] = inner;
  return [a * e + c * f, b * e + d * f, a * g + c * h, b * g + d * h, a * u + c * v + x, b * u + d * v + y];
}

function matrixOf(name: string, [first = 0, second, third = 0]: number[]): Matrix {
  if (name === 'translate') return [1, 0, 0, 1, first, second ?? 0];
  if (name === 'scale') return [first, 0, 0, second ?? first, 0, 0];
  const [cos, sin] = [Math.cos((first * Math.PI) / 180), Math.sin((first * Math.PI) / 180)];
  return multiply([cos, sin, -sin, cos, second ?? 0, third], [1, 0, 0, 1, -(second ?? 0), -third]);
}

export const numbersIn = (text = '') => (text.match(/-?[\d.]+/g) ?? []).map(Number);

/** Adds a `transform` attribute of the kinds that Verovio writes. */
export function transformed(matrix: Matrix, transform: string | undefined): Matrix {
  for (const [, name = '', values] of transform?.matchAll(/(translate|scale|rotate)\((.*?)\)/g) ?? []) {
    matrix = multiply(matrix, matrixOf(name, numbersIn(values)));
  }
  return matrix;
}

export const movePath = (path: string, matrix: Matrix) => svgpath(path).matrix(matrix).round(1).toString();

/** Calls `visit` with each step of a path: a move, a line, a cubic curve or a close, and its absolute points. */
export function tracePath(path: string, visit: (command: 'M' | 'L' | 'C' | 'Z', points: number[]) => void): void {
  const third = (end: number, control: number) => (end + 2 * control) / 3;
  const plain = svgpath(path).abs().unarc().unshort();
  plain.iterate(([command, ...points], _, fromX, fromY) => {
    const [a = 0, b = 0, c = 0, d = 0] = points;
    if (command === 'H') visit('L', [a, fromY]);
    else if (command === 'V') visit('L', [fromX, a]);
    else if (command === 'Q') visit('C', [third(fromX, a), third(fromY, b), third(c, a), third(d, b), c, d]);
    else visit(command.toUpperCase() as 'M' | 'L' | 'C' | 'Z', points);
  });
}

const CURVE_STEPS = 12;

/** Points along a path, which are close enough together on its curves to stand for it. */
export function pointsOf(path: string): [number, number][] {
  const points: [number, number][] = [];
  tracePath(path, (command, [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0]) => {
    if (command === 'M' || command === 'L') points.push([a, b]);
    if (command !== 'C') return;
    const [x, y] = points.at(-1) ?? [a, b];
    for (let step = 1; step <= CURVE_STEPS; step++) {
      const [t, s] = [step / CURVE_STEPS, 1 - step / CURVE_STEPS];
      const blend = (p: number, q: number, r: number, u: number) =>
        s ** 3 * p + 3 * s * t * (s * q + t * r) + t ** 3 * u;
      points.push([blend(x, a, c, e), blend(y, b, d, f)]);
    }
  });
  return points;
}

export const extentOfPoints = (points: [number, number][], reach = 0): Extent =>
  union(points.map(([x, y]) => ({ left: x - reach, right: x + reach, top: y - reach, bottom: y + reach })));

export function moveExtent({ left, right, top, bottom }: Extent, [a, b, c, d, x, y]: Matrix): Extent {
  const corner = (u: number, v: number): [number, number] => [a * u + c * v + x, b * u + d * v + y];
  return extentOfPoints([corner(left, top), corner(right, bottom)]);
}
