import { FORMATS, pixelSize } from '../../server/scores/engraving/formats';
import { LAYOUTS } from '../../src/lib/score/schema';
import { engraved } from './engraving';
import { read } from './musicxml';

/** A score's document in each layout, from the real engraver but with no page drawn. */
export async function engravedScore(file) {
  const [reading, engravings] = [read(file), await engraved(file)];
  const documentIn = (layout) => ({
    ...reading,
    layout,
    pageSize: pixelSize(FORMATS[layout]),
    measures: reading.measures.map((measure, index) => ({ ...measure, ...engravings[layout].places[index] })),
  });
  return Object.fromEntries(LAYOUTS.map((layout) => [layout, documentIn(layout)]));
}
