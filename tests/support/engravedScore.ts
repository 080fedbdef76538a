import { createEngraver } from '../../server/scores/engraving/engrave';
import { FORMATS, pixelSize } from '../../server/scores/engraving/formats';
import { LAYOUTS } from '../../src/lib/score/schema';
import { read } from './musicxml';

/** A score's document in each layout, from the real engraver but with no page drawn. */
export async function engravedScore(file) {
  const { notation, ...reading } = read(file);
  const engrave = await createEngraver(notation, []);
  const documents = {};
  for (const layout of LAYOUTS) {
    const { places } = await engrave(layout, reading.measures.length);
    const measures = reading.measures.map((measure, index) => ({ ...measure, ...places[index] }));
    documents[layout] = { ...reading, layout, measures, pageSize: pixelSize(FORMATS[layout]) };
  }
  return documents;
}
