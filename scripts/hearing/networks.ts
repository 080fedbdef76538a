import { Random } from '../../tests/support/hearing/random';
import { Examples, fit } from './fit';
import type { TrainingTake } from './takes';

/** The third network learns from takes that the others have not heard, as it must know how they err on new sound. */
const PLANS = {
  first: { from: 0, to: 500, hidden: [12], steps: 30_000 },
  second: { from: 0, to: 1500, hidden: [48, 24], steps: 50_000 },
  third: { from: 1500, to: 2500, hidden: [24, 12], steps: 30_000 },
};

type Collect = (take: TrainingTake, random: Random, examples: Examples) => void;

export function trainNetwork(name: keyof typeof PLANS, takeAt: (index: number) => TrainingTake, add: Collect) {
  const { from, to, hidden, steps } = PLANS[name];
  const [random, examples] = [new Random(to), new Examples()];
  for (let index = from; index < to; index++) add(takeAt(index), random, examples);
  const strikes = examples.struck.filter(Boolean).length;
  console.log(`The ${name} network: ${examples.struck.length} examples, ${strikes} of them strikes.`);
  return fit(examples, hidden, steps, random);
}
