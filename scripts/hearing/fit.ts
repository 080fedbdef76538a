import { ONE, probabilityOf, WEIGHT_BITS } from '../../src/lib/hearing/network';
import type { Random } from '../../tests/support/hearing/random';

const BATCH = 256;
const LEARNING_RATE = 0.005;
const WEIGHT_DECAY = 0.02;
/** An example with a smaller error is learnt from only now and then, and then counts for as much more. */
const SMALL_ERROR = 0.1;

/** Inputs with their answers, packed, as there are millions. */
export class Examples {
  readonly struck: boolean[] = [];
  readonly weights: number[] = [];
  inputs = new Int8Array(1 << 20);
  size = 0;

  add(inputs: readonly number[], struck: boolean, weight: number): void {
    this.size = inputs.length;
    const start = this.struck.length * this.size;
    if (start + this.size > this.inputs.length) {
      const full = this.inputs;
      (this.inputs = new Int8Array(2 * full.length)).set(full);
    }
    this.inputs.set(inputs, start);
    this.struck.push(struck);
    this.weights.push(weight);
  }
}

function makeLayer(inputs: number, units: number, random: Random) {
  const matrix = () => new Float64Array(units * (inputs + 1));
  const weights = matrix().map(() => random.normal() / Math.sqrt(inputs));
  const [values, errors] = [new Float64Array(units + 1).fill(1), new Float64Array(units + 1)];
  return { width: inputs + 1, units, weights, slopes: matrix(), speeds: matrix(), spreads: matrix(), values, errors };
}

type Layer = ReturnType<typeof makeLayer>;

/** Inputs end in a 1, which the bias multiplies. Four units go at a time, which keeps a processor busy. */
function forward({ width, units, weights, values }: Layer, input: Float64Array): void {
  if (units === 1)
    return void (values[0] = weights.reduce((sum, weight, at) => sum + weight * (input[at] as number), 0));
  for (let unit = 0; unit < units; unit += 4) {
    let [a, b, c, d] = [0, 0, 0, 0];
    for (let at = 0, place = unit * width; at < width; at++, place++) {
      const value = input[at] as number;
      a += (weights[place] as number) * value;
      b += (weights[place + width] as number) * value;
      c += (weights[place + 2 * width] as number) * value;
      d += (weights[place + 3 * width] as number) * value;
    }
    values[unit] = Math.max(0, a);
    values[unit + 1] = Math.max(0, b);
    values[unit + 2] = Math.max(0, c);
    values[unit + 3] = Math.max(0, d);
  }
}

function backward(
  { width, units, weights, slopes, values, errors }: Layer,
  input: Float64Array,
  below?: Float64Array,
): void {
  below?.fill(0);
  for (let unit = 0; unit < units; unit++) {
    if (values[unit] === 0) continue;
    const [error, row] = [errors[unit] as number, unit * width];
    for (let at = 0; at < width; at++) slopes[row + at] = (slopes[row + at] as number) + error * (input[at] as number);
    if (below)
      for (let at = 0; at < width; at++) below[at] = (below[at] as number) + error * (weights[row + at] as number);
  }
}

/** One step of AdamW. */
function descend({ weights, slopes, speeds, spreads }: Layer, rate: number): void {
  for (let at = 0; at < weights.length; at++) {
    const slope = slopes[at] as number;
    const speed = (speeds[at] = 0.9 * (speeds[at] as number) + 0.1 * slope + 1e-20);
    const spread = (spreads[at] = 0.995 * (spreads[at] as number) + 0.005 * slope * slope + 1e-12);
    weights[at] = (weights[at] as number) * (1 - rate * WEIGHT_DECAY) - (rate * speed) / Math.sqrt(spread);
  }
  slopes.fill(0);
}

/** Each input's mean, and the factor that gives all a like spread. A network learns faster from inputs made so. */
function standardise({ size, inputs, struck }: Examples) {
  const sample = Array.from({ length: Math.ceil(struck.length / 50) }, (_, at) => 50 * at * size);
  const meanOf = (value: (start: number) => number) =>
    sample.reduce((sum, start) => sum + value(start), 0) / sample.length;
  const means = Float64Array.from({ length: size }, (_, at) => meanOf((start) => inputs[start + at] as number));
  const factors = means.map(
    (mean, at) => 0.6 / (ONE / 8 + Math.sqrt(meanOf((start) => ((inputs[start + at] as number) - mean) ** 2))),
  );
  return { means, factors };
}

/** Fits a network with hidden layers of these sizes, in the form that `Network` takes. */
export function fit(examples: Examples, hidden: number[], steps: number, random: Random): number[][][] {
  const { size, inputs, struck, weights } = examples;
  const { means, factors } = standardise(examples);
  const layers = [...hidden, 1].map((units, at) => makeLayer(hidden[at - 1] ?? size, units, random));
  const top = layers.at(-1) as Layer;
  const input = new Float64Array(size + 1).fill(1);
  const inputOf = (layer: number) => (layer > 0 ? (layers[layer - 1] as Layer).values : input);
  for (let step = 0; step < steps; step++) {
    for (let count = 0; count < BATCH; count++) {
      const example = random.integer(0, struck.length - 1);
      for (let at = 0; at < size; at++) {
        input[at] = ((inputs[example * size + at] as number) - (means[at] as number)) * (factors[at] as number);
      }
      for (let at = 0; at < layers.length; at++) forward(layers[at] as Layer, inputOf(at));
      const error = (weights[example] as number) * (probabilityOf(top.values[0] as number) - Number(struck[example]));
      const chance = Math.min(1, Math.abs(error) / SMALL_ERROR);
      if (!random.chance(chance)) continue;
      top.errors[0] = error / chance;
      for (let at = layers.length - 1; at >= 0; at--)
        backward(layers[at] as Layer, inputOf(at), at > 0 ? (layers[at - 1] as Layer).errors : undefined);
    }
    for (const layer of layers) descend(layer, LEARNING_RATE * Math.min(step / 200, 1 - step / steps));
  }
  return layers.map(({ weights, width, units }, layer) =>
    Array.from({ length: units }, (_, unit) => {
      const row = Array.from(weights.subarray(unit * width, (unit + 1) * width));
      const rounded = (weight: number) => Math.round(weight * 2 ** WEIGHT_BITS);
      if (layer > 0) return row.map(rounded);
      // The first layer takes the inputs as they come.
      const raw = Array.from(factors, (factor, at) => rounded((row[at] as number) * factor * ONE));
      const shift = raw.reduce((sum, weight, at) => sum + (weight * (means[at] as number)) / ONE, 0);
      return [...raw, Math.round(rounded(row[size] as number) - shift)];
    }),
  );
}
