import fc from 'fast-check';
import { choose, chosenDetails } from './choices';

const PRECEDENCE = {
  guess: { onlyIfNew: ['difficulty'] },
  manifest: { unlessEdited: ['difficulty'] },
  command: {},
  overwrite: { overwrite: true },
};

const after = (steps, start = {}) =>
  steps.reduce(({ choices }, [who, difficulty]) => choose(choices, { difficulty }, PRECEDENCE[who]), {
    choices: start,
  });

test.each([
  ['manifest 1, manifest 2, manifest 1', 1, false],
  ['guess 3, manifest 2, guess 3', 2, false],
  ['manifest 1, command 2, manifest 1', 2, true],
  ['command 2, manifest 1', 2, true],
  ['manifest 1, overwrite 1, manifest 2', 1, true],
  ['command 1, overwrite 2, command 1', 2, true],
  ['command 1, command 2, command 3, command 2', 3, true],
  ['command 1, overwrite 2, command 3', 3, false],
  ['command 1, command 2, overwrite 1', 1, false],
])('%s leaves %i', (history, difficulty, isKept) => {
  const { choices, kept } = after(history.split(', ').map((step) => step.split(' ')));
  expect([chosenDetails(choices), kept]).toEqual([{ difficulty: String(difficulty) }, isKept ? ['difficulty'] : []]);
});

test('after a correction, no rerun of any earlier step changes the value', () => {
  const step = fc.tuple(fc.constantFrom('guess', 'manifest', 'command'), fc.integer({ min: 1, max: 4 }));
  const property = fc.property(fc.array(step, { minLength: 1 }), fc.nat(), (steps, pick) => {
    const { choices } = after([...steps, ['overwrite', 5], steps[pick % steps.length]]);
    expect(chosenDetails(choices)).toEqual({ difficulty: 5 });
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
