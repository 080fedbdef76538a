/** Small neural networks in whole numbers, which an interpreter multiplies fastest. */

/** What stands for 1 in an input. Inputs lie within twice this. */
export const ONE = 64;
/** What stands for 1 in a weight is 2 to this power. */
export const WEIGHT_BITS = 9;

/** Each layer is a list of units, and each unit its weights followed by its bias. */
export type Layers = readonly (readonly (readonly number[])[])[];
type Unit = readonly number[];

/** Units are worked out in blocks of this many, so that an input is read once for all of them. */
const BLOCK = 12;
/** For each input, its weights in the block's units. */
type Block = readonly (readonly number[])[];

interface Layer {
  blocks: Block[];
  biases: number[];
}

function blocksOf(units: readonly Unit[]): Block[] {
  return Array.from({ length: units.length / BLOCK }, (_, block) => {
    const own = units.slice(block * BLOCK, (block + 1) * BLOCK);
    return (own[0] as Unit).map((_, input) => own.map((unit) => unit[input] as number));
  });
}

/** Each unit's `start` plus its inputs from `from` up to `to`. Half of all hearing's time is spent here. */
function weigh(blocks: readonly Block[], input: readonly number[], from: number, to: number, start: number[]) {
  const sums: number[] = [];
  for (let index = 0, unit = 0; index < blocks.length; index++) {
    const block = blocks[index] as Block;
    let a = start[unit++] as number;
    let b = start[unit++] as number;
    let c = start[unit++] as number;
    let d = start[unit++] as number;
    let e = start[unit++] as number;
    let f = start[unit++] as number;
    let g = start[unit++] as number;
    let h = start[unit++] as number;
    let i = start[unit++] as number;
    let j = start[unit++] as number;
    let k = start[unit++] as number;
    let l = start[unit++] as number;
    for (let at = from; at < to; at++) {
      const value = input[at] as number;
      if (value === 0) continue;
      const weights = block[at] as number[];
      a = value * (weights[0] as number) + a;
      b = value * (weights[1] as number) + b;
      c = value * (weights[2] as number) + c;
      d = value * (weights[3] as number) + d;
      e = value * (weights[4] as number) + e;
      f = value * (weights[5] as number) + f;
      g = value * (weights[6] as number) + g;
      h = value * (weights[7] as number) + h;
      i = value * (weights[8] as number) + i;
      j = value * (weights[9] as number) + j;
      k = value * (weights[10] as number) + k;
      l = value * (weights[11] as number) + l;
    }
    sums.push(a, b, c, d, e, f, g, h, i, j, k, l);
  }
  return sums;
}

/** Hidden layers are rectified, and their sizes are multiples of `BLOCK`. The last layer has one unit. */
export class Network {
  private readonly hidden: Layer[];
  private readonly output: Unit;

  constructor(layers: Layers) {
    this.hidden = layers.slice(0, -1).map((units) => ({
      blocks: blocksOf(units),
      biases: units.map((unit) => ONE * (unit.at(-1) as number)),
    }));
    this.output = layers.at(-1)?.[0] as Unit;
  }

  run(input: readonly number[]): number {
    const { blocks, biases } = this.hidden[0] as Layer;
    return this.finish(weigh(blocks, input, 0, input.length, biases));
  }

  /** The same for several inputs whose first `shared` numbers are alike, and so are weighed once. */
  runAll(inputs: readonly (readonly number[])[], shared: number): number[] {
    const { blocks, biases } = this.hidden[0] as Layer;
    const start = inputs[0] ? weigh(blocks, inputs[0], 0, shared, biases) : [];
    return inputs.map((input) => this.finish(weigh(blocks, input, shared, input.length, start)));
  }

  private finish(firstSums: number[]): number {
    const { hidden, output } = this;
    let sums = firstSums;
    for (let layer = 1; layer < hidden.length; layer++) {
      const { blocks, biases } = hidden[layer] as Layer;
      const values = sums.map((sum) => (sum > 0 ? sum >> WEIGHT_BITS : 0));
      sums = weigh(blocks, values, 0, values.length, biases);
    }
    let total = ONE * (output[sums.length] as number);
    for (let at = 0; at < sums.length; at++) {
      const sum = sums[at] as number;
      if (sum > 0) total += (sum >> WEIGHT_BITS) * (output[at] as number);
    }
    return total / (ONE << WEIGHT_BITS);
  }
}

export const probabilityOf = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));
