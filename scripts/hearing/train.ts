/** Makes `src/lib/hearing/weights.json`. Run it after any change to the evidence that the detector gathers. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Detector, type Judge } from '../../src/lib/hearing/detector';
import { clamp } from '../../src/lib/numbers';
import { Random } from '../../tests/support/hearing/random';
import { listenTo, type Take } from '../../tests/support/hearing/take';
import { fit, STEP, type Example } from './fit';
import { trainingTakes } from './takes';

const TAKES = 2200;
const EPOCHS = 10;
const HIDDEN = [40, 16];
/** A key counts as just struck between these ages. Close outside them, it is no example either way. */
const AGE_MS = { unsure: 10, from: 45, to: 170, stale: 200 };

/** Runs the detector with a judge who knows the truth and takes a varying time to say so, and keeps what it saw. */
function examplesFrom(take: Take, random: Random): Example[] {
  const examples: Example[] = [];
  const notes = take.trials.flatMap((trial) =>
    trial.notes.map((note) => ({ ...note, heardAt: random.between(40, 115) })),
  );
  const judge: Judge = (evidence, midi, nowMs) => {
    const note = notes.findLast((each) => each.midi === midi && each.atMs + AGE_MS.unsure < nowMs);
    const age = nowMs - (note?.atMs ?? -Infinity);
    const struck = age >= AGE_MS.from && age <= AGE_MS.to;
    if (struck || (age > AGE_MS.stale && random.chance(0.5))) {
      const bytes = new Int8Array(evidence.map((value) => clamp(Math.round(value / STEP), -127, 127)));
      // Where nobody plays, one mistake is too many.
      examples.push({ evidence: bytes, struck, weight: struck ? 1 : notes.length === 0 ? 6 : 2 });
    }
    return note && age <= AGE_MS.to && age >= note.heardAt ? Infinity : -Infinity;
  };
  listenTo(take, (rate, practice) => new Detector(rate, practice, judge));
  return examples;
}

async function train(): Promise<void> {
  const takeFor = await trainingTakes();
  const random = new Random(1);
  const examples = Array.from({ length: TAKES }, (_, seed) => examplesFrom(takeFor(seed * 7919), random)).flat();
  console.log(`${examples.length} examples, ${examples.filter(({ struck }) => struck).length} of them strikes.`);
  const layers = fit(examples, HIDDEN, EPOCHS, random);
  writeFileSync(join(__dirname, '../../src/lib/hearing/weights.json'), `${JSON.stringify(layers)}\n`);
}

void train();
