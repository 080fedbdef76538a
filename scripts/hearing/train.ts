/** Makes `src/lib/hearing/weights.json`. Run it after any change to the evidence. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Network } from '../../src/lib/hearing/network';
import { knownEvidence } from '../../tests/support/hearing/knownEvidence';
import { Random } from '../../tests/support/hearing/random';
import { collect } from './examples';
import { Examples, fit } from './fit';
import { trainingTakes } from './takes';

const FIRST = { takes: 500, hidden: [12], steps: 30_000 };
const SECOND = { takes: 1500, hidden: [48, 24], steps: 36_000 };

async function train(): Promise<void> {
  const takeFor = await trainingTakes();
  const random = new Random(1);
  function network({ takes, hidden, steps }: typeof FIRST, first?: Network) {
    const examples = new Examples();
    for (let take = 0; take < takes; take++) collect(takeFor(take * 7919), random, examples, first);
    console.log(`${examples.struck.length} examples, ${examples.struck.filter(Boolean).length} of them strikes.`);
    return fit(examples, hidden, steps, random);
  }
  const first = network(FIRST);
  const second = network(SECOND, new Network(first));
  const weights = { first, second, known: knownEvidence(first, second) };
  writeFileSync(join(__dirname, '../../src/lib/hearing/weights.json'), `${JSON.stringify(weights)}\n`);
}

void train();
