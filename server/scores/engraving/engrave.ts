/** Engraves a score's pages, and finds each measure and note on them. */
import type { Measure, NoteEvent } from '../../../src/lib/score/schema';
import type { Notation } from '../musicxml/readScore';
import { Refusal } from '../../refusal';
import { layOutPages, MIN_GAP, pageSvg } from './layout';
import { PAGE_HEIGHT, PAGE_WIDTH } from './page';
import { rasterise } from './raster';
import { readSystem } from './system';
import { measureId, tidyScore } from './tidy';
import { drawSystems } from './verovio';

export interface Engraving {
  pages: Uint8Array[];
  placeOf: (measure: Pick<Measure, 'number' | 'label'>) => Pick<Measure, 'page' | 'box'>;
  xOf: (event: NoteEvent) => number | undefined;
}

/** Pages in hand at once: enough to fill Node's thread pool, and few enough to bound memory. */
const PAGES_AT_ONCE = 4;
/** A box reaches this far past its system's marks, short of the next system's box. */
const PADDING = MIN_GAP * 0.45;

const fraction = (length: number, whole: number) => Math.round((length / whole) * 1e4) / 1e4;

export async function engrave(notation: Notation, warnings: string[]): Promise<Engraving> {
  const noteIds = new Map([...notation.printedAs.values()].map((note, index) => [note, `note-${index}`]));
  const musicXml = tidyScore(notation, noteIds, warnings);
  const measureIds = notation.bars.map(({ index }) => measureId(index));
  const layout = layOutPages(await drawSystems({ musicXml, measureIds }, readSystem));

  const places = new Map<string, Pick<Measure, 'page' | 'box'>>();
  const xs = new Map<string | undefined, number>();
  layout.forEach((systems, index) => {
    for (const { system, scale, y, height } of systems) {
      const across = (length: number) => fraction(length * scale, PAGE_WIDTH);
      const rows = { y: fraction(y - PADDING, PAGE_HEIGHT), h: fraction(height + 2 * PADDING, PAGE_HEIGHT) };
      for (const { id, left, right } of system.measures) {
        places.set(id, { page: index + 1, box: { x: across(left), w: across(right - left), ...rows } });
      }
      for (const [id, x] of system.noteXs) xs.set(id, across(x));
    }
  });

  const lost = notation.notes.find(({ element }) => noteIds.has(element) && !xs.has(noteIds.get(element)));
  if (lost) warnings.push(`Some notes sound but could not be engraved, the first in measure ${lost.bar.label}.`);

  const pages: Uint8Array[] = [];
  const queue = layout.entries();
  const work = async () => {
    for (const [index, systems] of queue) pages[index] = await rasterise(pageSvg(systems));
  };
  await Promise.all(Array.from({ length: PAGES_AT_ONCE }, work));

  return {
    pages,
    placeOf({ number, label }) {
      const place = places.get(measureId(number - 1));
      if (!place) throw new Refusal('engraving_failed', `Measure ${label} could not be engraved.`);
      return place;
    },
    xOf(event) {
      const note = notation.printedAs.get(event);
      return note && xs.get(noteIds.get(note));
    },
  };
}
