/** Builds projective maps, and applies them to pictures. */
import { inverse, project, type Matrix } from '../../../src/lib/pictures/matrix';
import type { Plane, Size } from './image';

export const translation = (x: number, y: number): Matrix => [1, 0, x, 0, 1, y, 0, 0, 1];
export const scaling = (x: number, y: number): Matrix => [x, 0, 0, 0, y, 0, 0, 0, 1];

/** Clockwise on a page, whose y runs down. */
export function turning(radians: number): Matrix {
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return [cos, -sin, 0, sin, cos, 0, 0, 0, 1];
}

/** The map that applies each of `steps` in turn. */
export const chain = (...steps: Matrix[]): Matrix =>
  steps.reduce(([a, b, c, d, e, f, g, h, i], [j, k, l, m, n, o, p, q, r]) => {
    const row = (x: number, y: number, z: number) => [
      x * a + y * d + z * g,
      x * b + y * e + z * h,
      x * c + y * f + z * i,
    ];
    return [...row(j, k, l), ...row(m, n, o), ...row(p, q, r)] as Matrix;
  });

/** `matrix` moved so that the whole of a picture lands at positive coordinates, and the size that it then takes. */
export function framed(matrix: Matrix, { width, height }: Size): { matrix: Matrix; size: Size } {
  const corners = [0, width].flatMap((x) => [0, height].map((y) => project(matrix, { x, y })));
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return {
    matrix: chain(matrix, translation(-left, -top)),
    size: { width: Math.round(Math.max(...xs) - left), height: Math.round(Math.max(...ys) - top) },
  };
}

/** Over this many pixels of a row, a projection is as good as linear. */
const SPAN = 32;
const ONE = 2 ** 16;

/** With a blank border, so that a pixel's neighbours can be read unchecked. */
function bordered({ data, width, height }: Plane): Uint8Array {
  const result = new Uint8Array((width + 2) * (height + 2));
  for (let y = 0; y < height; y++) result.set(data.subarray(y * width, (y + 1) * width), (y + 1) * (width + 2) + 1);
  return result;
}

/** Bilinear, in 16-bit fixed point. Whole quarter turns copy pixels exactly. */
export function warp(plane: Plane, matrix: Matrix, { width, height }: Size): Plane {
  const back = chain(translation(0.5, 0.5), inverse(matrix), translation(0.5, 0.5), scaling(ONE, ONE));
  const source = bordered(plane);
  const [stride, lastX, lastY] = [plane.width + 2, plane.width, plane.height];
  const data = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    let to = project(back, { x: 0, y: row });
    for (let column = 0; column < width; column += SPAN) {
      const from = to;
      to = project(back, { x: column + SPAN, y: row });
      const stepX = Math.round((to.x - from.x) / SPAN) | 0;
      const stepY = Math.round((to.y - from.y) / SPAN) | 0;
      let x = Math.round(from.x) | 0;
      let y = Math.round(from.y) | 0;
      const end = row * width + Math.min(width, column + SPAN);
      for (let index = row * width + column; index < end; index++, x = (x + stepX) | 0, y = (y + stepY) | 0) {
        if ((x | y) < 0 || x >> 16 > lastX || y >> 16 > lastY) continue;
        const at = (y >> 16) * stride + (x >> 16);
        const p = source[at] as number;
        const q = source[at + 1] as number;
        const r = source[at + stride] as number;
        const s = source[at + stride + 1] as number;
        if ((p | q | r | s) === 0) continue;
        const across = (x >> 8) & 255;
        const upper = (p << 8) + (q - p) * across;
        data[index] = ((upper << 8) + ((r << 8) + (s - r) * across - upper) * ((y >> 8) & 255) + 32_768) >> 16;
      }
    }
  }
  return { data, width, height };
}
