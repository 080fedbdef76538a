/** From an uploaded MusicXML file to everything that the catalogue stores about its music. */
import type { Layout, ScoreDocument } from '../../src/lib/score/schema';
import { drawCover } from './engraving/cover';
import { createEngraver, type Engraving } from './engraving/engrave';
import { FORMATS, pixelSize } from './engraving/formats';
import type { Finding } from './engraving/geometry';
import { rasterise } from './engraving/raster';
import { readScore, type Reading, type ScoreInput } from './musicxml/readScore';
import { previewLength, previewOf } from './preview';
import { packSheets } from './print';

export type { Finding };

type Music = Pick<Reading, 'tracks' | 'measures' | 'playOrder' | 'events'>;

/** Raise it when a file would be read or drawn differently, and stored editions are made again. */
export const ENGRAVER_VERSION = 2;

/** A score's document in one layout, without its details and the addresses of its pages. */
export type Content = Pick<ScoreDocument, 'layout' | 'isPreview' | 'pageSize' | keyof Music>;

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

function contentOf(music: Music, layout: Layout, { places, xOf }: Engraving): Content {
  return {
    ...music,
    layout,
    pageSize: pixelSize(FORMATS[layout]),
    measures: music.measures.map((measure, index) => ({ ...measure, ...(places[index] as (typeof places)[number]) })),
    events: music.events.map((event) => {
      const x = xOf(event);
      return x === undefined ? event : { ...event, x };
    }),
  };
}

/** Keeps its thread busy for seconds, so call it in a worker. Throws a `Refusal` for a file that cannot be published. */
export async function compileScore(input: ScoreInput): Promise<CompiledScore & Content & Engraved['phone']> {
  const { notation, tracks, measures, playOrder, events, ...reading } = readScore(input);
  const music = { tracks, measures, playOrder, events };
  const engrave = await createEngraver(notation, reading.warnings);

  const edition = async (count: number, finish: (content: Content) => Content) => {
    const phone = await engrave('phone', count);
    const [pages, page] = await Promise.all([rasterise(phone.drawing, FORMATS.phone), engrave('page', count)]);
    const engraved: Engraved = {
      phone: { content: finish(contentOf(music, 'phone', phone)), pages },
      page: {
        content: finish(contentOf(music, 'page', page)),
        sheets: packSheets(page.drawing),
        pageCount: page.drawing.pages.length,
      },
    };
    return { engraved, findings: [...phone.findings, ...page.findings] };
  };
  const { engraved: whole, findings } = await edition(measures.length, (content) => content);
  const { engraved: preview } = await edition(previewLength(measures), previewOf);

  for (const [first] of Map.groupBy(findings, ({ kind }) => kind).values())
    if (first) reading.warnings.push(first.message);
  return {
    ...reading,
    ...whole.phone.content,
    ...whole.phone,
    whole,
    preview,
    cover: await drawCover(music),
    findings,
  };
}
