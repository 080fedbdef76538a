import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isSameMusic } from './identity';

const folder = join(__dirname, '../../../catalogue');
const starters = readdirSync(folder)
  .filter((name) => name.endsWith('.musicxml'))
  .map((name) => ({ name, xml: readFileSync(join(folder, name), 'utf8') }));

test('a score with one note in twenty changed is the same music', () => {
  for (const { name, xml } of starters) {
    let count = 0;
    const corrected = xml.replace(/<octave>\d/g, (octave) => (++count % 20 ? octave : '<octave>1'));
    expect([name, isSameMusic(xml, corrected)]).toEqual([name, true]);
  }
});

test('different pieces are not', () => {
  const pieces = starters.filter(({ name }) => /^(etude|hanon|prelude|minuet|ode|jingle|silent)/.test(name));
  const alike = pieces.flatMap((a, at) =>
    pieces.slice(0, at).flatMap((b) => (isSameMusic(a.xml, b.xml) ? `${a.name} ${b.name}` : [])),
  );
  expect(pieces.length).toBeGreaterThan(10);
  expect(alike).toEqual([]);
});
