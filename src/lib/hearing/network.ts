/** Small neural networks in whole numbers, which an interpreter multiplies fastest. */

/** What stands for 1 in an input. Inputs lie within twice this. */
export const ONE = 64;
/** What stands for 1 in a weight is 2 to this power. */
export const WEIGHT_BITS = 9;

/** Each layer is a list of units, and each unit its weights followed by its bias. */
export type Layers = readonly (readonly (readonly number[])[])[];
type Unit = readonly number[];

/** Adds to each unit's sum its inputs from `from` up to `to`. Four go at a time, so each input is read less often. */
function weigh(units: readonly Unit[], input: readonly number[], from: number, to: number, sums: number[]): number[] {
  for (let unit = 0; unit < units.length; unit += 4) {
    const first = units[unit] as Unit;
    const second = units[unit + 1] as Unit;
    const third = units[unit + 2] as Unit;
    const fourth = units[unit + 3] as Unit;
    let a = sums[unit] as number;
    let b = sums[unit + 1] as number;
    let c = sums[unit + 2] as number;
    let d = sums[unit + 3] as number;
    for (let at = from; at < to; at++) {
      const value = input[at] as number;
      if (value === 0) continue;
      a = a + value * (first[at] as number);
      b = b + value * (second[at] as number);
      c = c + value * (third[at] as number);
      d = d + value * (fourth[at] as number);
    }
    sums[unit] = a;
    sums[unit + 1] = b;
    sums[unit + 2] = c;
    sums[unit + 3] = d;
  }
  return sums;
}

/** Hidden layers are rectified, and their sizes are multiples of four. The last layer has one unit. */
export class Network {
  private readonly biases: number[][];

  constructor(private readonly layers: Layers) {
    this.biases = layers.map((units) => units.map((unit) => ONE * (unit.at(-1) as number)));
  }

  run(input: readonly number[]): number {
    return this.finish(weigh(this.layers[0] as Unit[], input, 0, input.length, (this.biases[0] as number[]).slice()));
  }

  /** The same for several inputs whose first `shared` numbers are alike, and so are weighed once. */
  runAll(inputs: readonly (readonly number[])[], shared: number): number[] {
    const units = this.layers[0] as Unit[];
    const start = inputs[0] ? weigh(units, inputs[0], 0, shared, (this.biases[0] as number[]).slice()) : [];
    return inputs.map((input) => this.finish(weigh(units, input, shared, input.length, start.slice())));
  }

  private finish(firstSums: number[]): number {
    const { layers, biases } = this;
    const top = layers.length - 1;
    let sums = firstSums;
    for (let layer = 1; layer < top; layer++) {
      for (let at = 0; at < sums.length; at++)
        sums[at] = (sums[at] as number) > 0 ? (sums[at] as number) >> WEIGHT_BITS : 0;
      sums = weigh(layers[layer] as Unit[], sums, 0, sums.length, (biases[layer] as number[]).slice());
    }
    const weights = (layers[top] as Unit[])[0] as Unit;
    let output = (biases[top] as number[])[0] as number;
    for (let at = 0; at < sums.length; at++) {
      const sum = sums[at] as number;
      if (sum > 0) output += (sum >> WEIGHT_BITS) * (weights[at] as number);
    }
    return output / (ONE << WEIGHT_BITS);
  }
}

export const probabilityOf = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));
