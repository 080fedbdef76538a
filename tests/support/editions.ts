/** Small LilyPond scores and lists of our own, for the importer's tests. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const pianoScore = (right: string, left = 'R1', extra = '') => String.raw`
\score {
  \new PianoStaff <<
    \new Staff = "up" \fixed c' { ${right} }
    \new Staff = "down" \fixed c { \clef bass ${left} }
  >>
  ${extra}
}`;

export const lilyPondFile = (...scores: string[]) => `\\version "2.24.0"\n${scores.join('\n')}\n`;

/** Writes a list laid out like catalogue/editions. The pieces need only what sets them apart. */
export function writeEditions(folder: string, pieces: object[], pins = { 'someone/scores': 'a'.repeat(40) }) {
  const shared = {
    ...{ composer: 'Test Composer', died: 1900, category: 'classical', difficulty: 2, popularity: 10 },
    ...{ licence: 'Public domain', typesetter: 'Test Typesetter', repository: 'someone/scores', file: 'piece.ly' },
  };
  mkdirSync(join(folder, 'pieces'), { recursive: true });
  writeFileSync(join(folder, 'repositories.json'), JSON.stringify(pins));
  writeFileSync(join(folder, 'pieces', 'test.json'), JSON.stringify([{ ...shared, pieces }]));
  return folder;
}
