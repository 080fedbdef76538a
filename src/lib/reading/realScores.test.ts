import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { engravedScore } from '../../../tests/support/engravedScore';
import { linesWithoutClef, shrinkingMeasures } from '../../../tests/support/noteSizes';
import { lookAheadFaults, ROOMS, viewportFor } from '../../../tests/support/readingRig';
import { SCREENS } from '../../../tests/support/screens';

/** Set SCORES_DIR to try every score of a folder, in place of a few starters. */
const { SCORES_DIR } = process.env;
const folder = resolve(SCORES_DIR ?? join(__dirname, '../../../catalogue'));
const files = SCORES_DIR
  ? readdirSync(folder).filter((name) => /\.(mxl|musicxml|xml)$/.test(name))
  : ['minuet-in-g.musicxml', 'prelude-in-e-minor.musicxml', 'fur-elise.musicxml'];

test.each(files)(
  'in %s each played measure is on screen a measure ahead, and stays where it is, and larger notes are larger and have clefs',
  async (name) => {
    const documents = await engravedScore(readFileSync(join(folder, name)));
    const faults = Object.entries(SCREENS).flatMap(([size, screen]) =>
      Object.entries(ROOMS).flatMap(([mode, roomOn]) =>
        lookAheadFaults(viewportFor(documents, screen, roomOn(screen))).map((fault) => `${size} ${mode}, ${fault}`),
      ),
    );
    expect(faults).toEqual([]);
    expect(shrinkingMeasures(documents)).toEqual([]);
    expect(linesWithoutClef(documents)).toEqual([]);
  },
  240_000,
);
