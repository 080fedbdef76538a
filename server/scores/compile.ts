/** From an uploaded MusicXML file to everything that the catalogue stores about its music. */
import { keyOf } from '../../src/lib/keyboard/keys';
import { previewLength } from '../../src/lib/score/previewLength';
import type { Layout, MeasurePlace } from '../../src/lib/score/schema';
import type { Content, Music } from './content';
import { drawCover } from './engraving/cover';
import { engrave, type Engraving } from './engraving/engrave';
import { FORMATS, pixelSize } from './engraving/formats';
import type { Finding } from './engraving/geometry';
import { rasterise } from './engraving/raster';
import { opening } from './engraving/verovio/source';
import { normaliseScore } from './engraving/normalise/normalise';
import { groupBy } from './musicxml/lists';
import { readScore, type Notation, type Reading, type ScoreInput } from './musicxml/readScore';
import { previewOf } from './preview';
import { packSheets } from './print';

export type { Finding };

export interface Engraved {
  /** Pages are WebP: black ink on a transparent ground. */
  phone: { content: Content; pages: Uint8Array[] };
  /** `sheets` is for `drawSheets` and `makePdf`. */
  page: { content: Content; sheets: Uint8Array; pageCount: number };
}

export interface CompiledScore extends Omit<Reading, keyof Music> {
  whole: Engraved;
  preview: Engraved;
  /** WebP. */
  cover: Uint8Array;
  /** What the geometry check found. The first of each kind is also among the warnings. */
  findings: Finding[];
}

function contentOf(
  music: Music,
  layout: Layout,
  { places, heads }: Engraving,
  { printedAs, notes }: Notation,
): Content {
  const unusual = notes.filter(({ midi, alter }) => alter !== 0 && (Math.abs(alter) > 1 || !keyOf(midi)?.black));
  const alters = new Map(unusual.map(({ element, alter }) => [element.attributes.id, Math.round(alter)]));
  return {
    ...music,
    layout,
    pageSize: pixelSize(FORMATS[layout]),
    measures: music.measures.map((measure, index) => ({ ...measure, ...(places[index] as MeasurePlace) })),
    events: music.events.map((event) => {
      const id = printedAs.get(event)?.attributes.id;
      return { ...event, ...heads.get(id), ...(alters.has(id) && { alter: alters.get(id) }) };
    }),
  };
}

async function finish({ phone, page }: Record<Layout, Engraving>, music: Music, notation: Notation): Promise<Engraved> {
  return {
    phone: {
      content: contentOf(music, 'phone', phone, notation),
      pages: await rasterise(phone.drawing, FORMATS.phone),
    },
    page: {
      content: contentOf(music, 'page', page, notation),
      sheets: packSheets(page.drawing),
      pageCount: page.drawing.pages.length,
    },
  };
}

function warningsOf({ notes }: Notation, { heads }: Engraving, findings: Finding[]): string[] {
  const lost = notes.find(({ element, isHidden }) => !isHidden && !heads.has(element.attributes.id));
  return [
    ...(lost ? [`Some notes sound but could not be engraved, the first in measure ${lost.bar.label}.`] : []),
    ...groupBy(findings, ({ kind }) => kind).flatMap(([first]) => first?.message ?? []),
  ];
}

/**
 * Keeps its thread busy for seconds, so call it in a worker. Throws a `Refusal` for a file that cannot be published.
 */
export async function compileScore(input: ScoreInput): Promise<CompiledScore> {
  const { notation, tracks, measures, playOrder, events, ...reading } = readScore(input);
  const music = { tracks, measures, playOrder, events };
  const source = normaliseScore(notation, reading.warnings);

  const engraved = await engrave(source);
  const count = previewLength(measures);
  const start = count < measures.length && (await engrave(opening(source, count)));
  const [whole, startPages, cover] = await Promise.all([
    finish(engraved, music, notation),
    start && finish(start, music, notation),
    drawCover(music),
  ]);
  const { phone, page } = startPages || whole;
  const preview = {
    phone: { ...phone, content: previewOf(phone.content) },
    page: { ...page, content: previewOf(page.content) },
  };

  const findings = [...engraved.phone.findings, ...engraved.page.findings];
  reading.warnings.push(...warningsOf(notation, engraved.phone, findings));
  return { ...reading, whole, preview, cover, findings };
}
