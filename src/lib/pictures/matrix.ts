/** A projective map of the plane, as a 3 × 3 matrix row by row. */
export type Matrix = [number, number, number, number, number, number, number, number, number];

interface Point {
  x: number;
  y: number;
}

export function inverse([a, b, c, d, e, f, g, h, i]: Matrix): Matrix {
  const adjugate = [
    ...[e * i - f * h, c * h - b * i, b * f - c * e],
    ...[f * g - d * i, a * i - c * g, c * d - a * f],
    ...[d * h - e * g, b * g - a * h, a * e - b * d],
  ] as Matrix;
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant) as Matrix;
}

export function project(m: Matrix, { x, y }: Point): Point {
  const depth = m[6] * x + m[7] * y + m[8];
  return { x: (m[0] * x + m[1] * y + m[2]) / depth, y: (m[3] * x + m[4] * y + m[5]) / depth };
}
