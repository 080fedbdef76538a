/** Small neural networks in whole numbers, which an interpreter multiplies fastest. */

/** What stands for 1 in an input. Inputs lie within twice this. */
export const ONE = 64;
/** What stands for 1 in a weight is 2 to this power. */
export const WEIGHT_BITS = 9;

/** Each layer is a list of units, and each unit its weights followed by its bias. */
export type Layers = readonly (readonly (readonly number[])[])[];
type Unit = readonly number[];

/** Rectified units, four at a time, so that each input is read a quarter as often. */
function runLayer(units: readonly Unit[], input: readonly number[]): number[] {
  const { length } = input;
  const output: number[] = [];
  for (let unit = 0; unit < units.length; unit += 4) {
    const first = units[unit] as Unit;
    const second = units[unit + 1] as Unit;
    const third = units[unit + 2] as Unit;
    const fourth = units[unit + 3] as Unit;
    let a = ONE * (first[length] as number);
    let b = ONE * (second[length] as number);
    let c = ONE * (third[length] as number);
    let d = ONE * (fourth[length] as number);
    for (let at = 0; at < length; at++) {
      const value = input[at] as number;
      if (value === 0) continue;
      a = a + value * (first[at] as number);
      b = b + value * (second[at] as number);
      c = c + value * (third[at] as number);
      d = d + value * (fourth[at] as number);
    }
    output.push(
      a > 0 ? a >> WEIGHT_BITS : 0,
      b > 0 ? b >> WEIGHT_BITS : 0,
      c > 0 ? c >> WEIGHT_BITS : 0,
      d > 0 ? d >> WEIGHT_BITS : 0,
    );
  }
  return output;
}

/** Returns the output of the last layer's one unit. The other layers' sizes are multiples of four. */
export function runNetwork(layers: Layers, input: readonly number[]): number {
  let values = input;
  for (let layer = 0; layer < layers.length - 1; layer++) values = runLayer(layers[layer] as Unit[], values);
  const weights = (layers[layers.length - 1] as Unit[])[0] as Unit;
  let sum = ONE * (weights[values.length] as number);
  for (let at = 0; at < values.length; at++) sum += (values[at] as number) * (weights[at] as number);
  return sum / (ONE << WEIGHT_BITS);
}

export const probabilityOf = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));
