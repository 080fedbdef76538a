/** From an uploaded MusicXML file to everything that the catalogue stores about its music. */
import type { Measure, Sheet } from '../../src/lib/score/schema';
import { drawCover } from './engraving/cover';
import { engrave } from './engraving/engrave';
import { PAGE_PIXELS } from './engraving/page';
import { readScore, type Reading, type ScoreInput } from './musicxml/readScore';

export interface CompiledScore extends Reading {
  measures: Measure[];
  pageSize: Sheet['pageSize'];
  /** WebP: black ink on a transparent ground. */
  pages: Uint8Array[];
  /** WebP. */
  cover: Uint8Array;
}

/** Keeps its thread busy for seconds, so call it in a worker. Throws a `Refusal` for a file that cannot be published. */
export async function compileScore(input: ScoreInput): Promise<CompiledScore> {
  const { notation, ...reading } = readScore(input);
  const [cover, { pages, placeOf, xOf }] = await Promise.all([drawCover(reading), engrave(notation, reading.warnings)]);
  return {
    ...reading,
    measures: reading.measures.map((measure) => ({ ...measure, ...placeOf(measure) })),
    events: reading.events.map((event) => {
      const x = xOf(event);
      return x === undefined ? event : { ...event, x };
    }),
    pageSize: PAGE_PIXELS,
    pages,
    cover,
  };
}
