/** Makes `src/lib/hearing/weights.json`. Run it after any change to the evidence. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Network } from '../../src/lib/hearing/network';
import { knownEvidence } from '../../tests/support/hearing/knownEvidence';
import { collect, collectDecisions } from './examples';
import { trainNetwork } from './networks';
import { trainingTakes } from './takes';

async function train(): Promise<void> {
  const takeFor = await trainingTakes();
  const takeAt = (index: number) => takeFor(index * 7919);
  const first = trainNetwork('first', takeAt, collect);
  const second = trainNetwork('second', takeAt, (...args) => collect(...args, new Network(first)));
  const networks = { first: new Network(first), second: new Network(second) };
  const third = trainNetwork('third', takeAt, (...args) => collectDecisions(...args, networks));
  const weights = { first, second, third, known: knownEvidence(networks) };
  writeFileSync(join(__dirname, '../../src/lib/hearing/weights.json'), `${JSON.stringify(weights)}\n`);
}

void train();
