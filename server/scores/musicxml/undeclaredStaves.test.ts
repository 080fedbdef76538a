import { engravedScore } from '../../../tests/support/engravedScore';
import { backup, note, read, score } from '../../../tests/support/musicxml';

const declared = String(score([note('C5', 4, { staff: 1 }) + backup() + note('C3', 4, { staff: 2, voice: 5 })]));
const undeclared = declared.replace(/<staves>\d<\/staves>/, '');

test('a file that leaves out <staves> is played and engraved like one that has it', async () => {
  expect(undeclared).not.toBe(declared);
  expect(read(undeclared).events.map(({ trackId }) => trackId)).toContain('left');
  expect(read(undeclared).events).toEqual(read(declared).events);
  const [found, wanted] = [await engravedScore(undeclared), await engravedScore(declared)];
  expect(found.measures).toEqual(wanted.measures);
});
