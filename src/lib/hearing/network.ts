/** A small neural network. Each layer is a list of units, and each unit its weights followed by its bias. */
export type Layers = readonly (readonly ArrayLike<number>[])[];

/** Returns the one output of the last layer. Every other unit is rectified. */
export function runNetwork(layers: Layers, input: ArrayLike<number>): number {
  let values = input;
  for (const units of layers) {
    const { length } = values;
    const outputs = new Float32Array(units.length);
    for (let unit = 0; unit < units.length; unit++) {
      const weights = units[unit] as ArrayLike<number>;
      let sum = weights[length] as number;
      for (let at = 0; at < length; at++) sum += (weights[at] as number) * (values[at] as number);
      if (units.length === 1) return sum;
      if (sum > 0) outputs[unit] = sum;
    }
    values = outputs;
  }
  throw new Error('The last layer must have one unit.');
}
