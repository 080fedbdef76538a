import type { Random } from '../../tests/support/hearing/random';

/** Evidence is stored in bytes, in steps of this size. */
export const STEP = 1 / 40;
const BATCH = 128;
const LEARNING_RATE = 0.004;
const WEIGHT_DECAY = 0.02;

export interface Example {
  evidence: Int8Array;
  struck: boolean;
  weight: number;
}

function makeLayer(inputs: number, units: number, random: Random) {
  const matrix = () => new Float32Array(units * (inputs + 1));
  const weights = matrix().map(() => random.normal() / Math.sqrt(inputs));
  const [values, errors] = [new Float32Array(units + 1).fill(1), new Float32Array(units + 1)];
  return { width: inputs + 1, units, weights, slopes: matrix(), speeds: matrix(), spreads: matrix(), values, errors };
}

type Layer = ReturnType<typeof makeLayer>;

/** Inputs end in a 1, which the bias multiplies. */
function forward({ width, units, weights, values }: Layer, input: Float32Array): void {
  for (let unit = 0, place = 0; unit < units; unit++) {
    let sum = 0;
    for (let at = 0; at < width; at++) sum += (weights[place++] as number) * (input[at] as number);
    values[unit] = units === 1 ? sum : Math.max(0, sum);
  }
}

function backward(
  { width, units, weights, slopes, values, errors }: Layer,
  input: Float32Array,
  below?: Float32Array,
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
    const speed = (speeds[at] = 0.9 * (speeds[at] as number) + 0.1 * slope);
    const spread = (spreads[at] = 0.995 * (spreads[at] as number) + 0.005 * slope * slope + 1e-12);
    weights[at] = (weights[at] as number) * (1 - rate * WEIGHT_DECAY) - (rate * speed) / Math.sqrt(spread);
  }
  slopes.fill(0);
}

/** Fits a network with hidden layers of these sizes, in the form that `runNetwork` takes. */
export function fit(examples: Example[], hidden: number[], epochs: number, random: Random): number[][][] {
  const size = random.pick(examples).evidence.length;
  const layers = [...hidden, 1].map((units, at) => makeLayer(hidden[at - 1] ?? size, units, random));
  const top = layers.at(-1) as Layer;
  const input = new Float32Array(size + 1).fill(1);
  const steps = Math.round((epochs * examples.length) / BATCH);
  for (let step = 0; step < steps; step++) {
    for (let count = 0; count < BATCH; count++) {
      const { evidence, struck, weight } = random.pick(examples);
      for (let at = 0; at < size; at++) input[at] = (evidence[at] as number) * STEP;
      layers.forEach((layer, at) => forward(layer, layers[at - 1]?.values ?? input));
      const error = weight * (1 / (1 + Math.exp(-(top.values[0] as number))) - Number(struck));
      if (Math.abs(error) < 1e-3) continue;
      top.errors[0] = error;
      for (let at = layers.length - 1; at >= 0; at--)
        backward(layers[at] as Layer, layers[at - 1]?.values ?? input, layers[at - 1]?.errors);
    }
    for (const layer of layers) descend(layer, LEARNING_RATE * Math.min(step / 200, 1 - step / steps));
  }
  return layers.map(({ weights, width, units }) =>
    Array.from({ length: units }, (_, unit) =>
      Array.from(weights.subarray(unit * width, (unit + 1) * width), (weight) => Number(weight.toFixed(3))),
    ),
  );
}
