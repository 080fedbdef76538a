export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Box = Point & Size;

/** One byte a pixel, row by row. In a picture of ink, 0 is paper and 255 is black. */
export interface Plane extends Size {
  data: Uint8Array;
}

export const blankPlane = (width: number, height: number): Plane => ({
  width,
  height,
  data: new Uint8Array(width * height),
});

/** 0 outside the picture. */
export function valueAt({ data, width, height }: Plane, x: number, y: number): number {
  return x < 0 || y < 0 || x >= width || y >= height ? 0 : (data[(y | 0) * width + (x | 0)] as number);
}

/** The side, in pixels, of the cells that `shrink` averages. */
export const CELL = 4;
type Quad = [number, number, number, number];

/** The mean of each cell. Those that the picture's edge cuts short take their last pixels again. */
export function shrink({ data, width, height }: Plane): Plane {
  const cells = blankPlane(Math.ceil(width / CELL), Math.ceil(height / CELL));
  for (let row = 0, cell = 0; row < cells.height; row++) {
    const [a, b, c, d] = [0, 1, 2, 3].map((y) => Math.min(height - 1, row * CELL + y) * width) as Quad;
    for (let left = 0; left < width; left += CELL) {
      let sum = 0;
      for (let step = 0; step < CELL; step++) {
        const x = left + step < width ? left + step : width - 1;
        sum += (data[a + x] as number) + (data[b + x] as number) + (data[c + x] as number) + (data[d + x] as number);
      }
      cells.data[cell++] = (sum + 8) >> 4;
    }
  }
  return cells;
}

export function crop(plane: Plane, { x, y, width, height }: Box): Plane {
  const part = blankPlane(width, height);
  for (let row = 0; row < height; row++) {
    const start = (y + row) * plane.width + x;
    part.data.set(plane.data.subarray(start, start + width), row * width);
  }
  return part;
}

/** Changes the plane itself. */
export function applyCurve(plane: Plane, curve: Uint8Array): Plane {
  const { data } = plane;
  for (let index = 0; index < data.length; index++) data[index] = curve[data[index] as number] as number;
  return plane;
}

/** Of every seventh value, which is plenty. */
export function histogramOf({ data }: Plane): Uint32Array {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < data.length; index += 7) (histogram[data[index] as number] as number)++;
  return histogram;
}

/** The value below which `share` of a histogram lies. */
export function quantile(histogram: Uint32Array, share: number): number {
  let left = histogram.reduce((sum, count) => sum + count, 0) * share;
  return Math.max(
    0,
    histogram.findIndex((count) => (left -= count) < 0),
  );
}

export interface Region {
  /** Indexes into the plane. */
  cells: number[];
  left: number;
  top: number;
  /** One past the last column and row. */
  right: number;
  bottom: number;
}

/** The connected regions, diagonals included, of the values that pass `isInside`. */
export function regionsOf({ data, width, height }: Plane, isInside: (value: number) => boolean): Region[] {
  const passes = Uint8Array.from({ length: 256 }, (_, value) => Number(isInside(value)));
  const open = new Uint8Array(data.length);
  for (let index = 0; index < data.length; index++) open[index] = passes[data[index] as number] as number;
  const regions: Region[] = [];
  for (let start = open.indexOf(1); start >= 0; start = open.indexOf(1, start)) {
    const region = { cells: [start], left: width, top: height, right: 0, bottom: 0 };
    open[start] = 0;
    for (const cell of region.cells) {
      const x = cell % width;
      const y = (cell - x) / width;
      if (x < region.left) region.left = x;
      if (y < region.top) region.top = y;
      if (x >= region.right) region.right = x + 1;
      if (y >= region.bottom) region.bottom = y + 1;
      for (let row = y > 0 ? y - 1 : 0; row <= y + 1 && row < height; row++) {
        for (let column = x > 0 ? x - 1 : 0; column <= x + 1 && column < width; column++) {
          if (!open[row * width + column]) continue;
          open[row * width + column] = 0;
          region.cells.push(row * width + column);
        }
      }
    }
    regions.push(region);
  }
  return regions;
}
