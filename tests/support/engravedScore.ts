import { engrave } from '../../server/scores/engraving/engrave';
import { FORMATS, pixelSize } from '../../server/scores/engraving/formats';
import { normaliseScore } from '../../server/scores/engraving/normalise/normalise';
import { readScore } from '../../server/scores/musicxml/readScore';
import { LAYOUTS, type Layout, type ScoreDocument } from '../../src/lib/score/schema';

export type Documents = Record<Layout, ScoreDocument>;

/** A score's document in each layout, from the real engraver but with no page drawn. */
export async function engravedScore(file: Uint8Array | string): Promise<Documents> {
  const reading = readScore({ bytes: Buffer.from(file), trackIds: { right: 'right', left: 'left' } });
  const engravings = await engrave(normaliseScore(reading.notation, []));
  const documentIn = (layout: Layout) => ({
    ...reading,
    layout,
    pageCount: engravings.phone.drawing.pages.length,
    pageSize: pixelSize(FORMATS[layout]),
    measures: reading.measures.map((measure, index) => ({ ...measure, ...engravings[layout].places[index] })),
    events: reading.events.map((event) => ({
      ...event,
      ...engravings[layout].heads.get(reading.notation.printedAs.get(event)?.attributes.id),
    })),
  });
  return Object.fromEntries(LAYOUTS.map((layout) => [layout, documentIn(layout)])) as unknown as Documents;
}
