/** Prepares all that is stored for a score, so that serving it takes no further work. Runs in a worker. */
import { gzipSync } from 'node:zlib';
import { LAYOUTS } from '../../../src/lib/score/schema';
import { oneLine } from '../../../src/lib/text';
import { compileScore } from '../../scores/compile';
import { ENGRAVER_VERSION } from '../../scores/engraverVersion';
import { drawSheets, makePdf, type Heading } from '../../scores/print';
import { asName, headingOf, type Edition } from '../store/scoreRecord';
import type { Products } from '../store/scoreStore';
import type { Details } from './details';
import { mediaName, uuidOf } from './identity';

export interface Upload {
  bytes: Uint8Array;
  fileName: string;
}

export interface MadeEdition {
  edition: Edition;
  products: Products;
}

type Sheets = Record<'whole' | 'preview', Uint8Array>;

function collectFiles(id: string) {
  const files = new Map<string, Uint8Array>();
  const keeper =
    (extension: string, purpose = '') =>
    (bytes: Uint8Array) => {
      const name = mediaName(id + purpose, bytes, extension);
      files.set(name, bytes);
      return name;
    };
  return { files, keeper, keepPage: keeper('webp'), keepSample: keeper('webp', '/sample') };
}

async function print(
  sheets: Sheets,
  heading: Heading,
  { keeper, keepPage, keepSample }: ReturnType<typeof collectFiles>,
) {
  const whole = await drawSheets(sheets.whole, heading);
  const isShort = Buffer.compare(sheets.whole, sheets.preview) === 0;
  const preview = isShort ? whole : await drawSheets(sheets.preview, heading);
  const pages = { 'whole-page': whole.map(keepPage), 'preview-page': preview.map(keepSample) };
  return { pages, pdf: keeper('pdf')(await makePdf(sheets.whole, heading)) };
}

export async function makeEdition(input: { id: string; upload: Upload; details: Details }): Promise<MadeEdition> {
  const { id, upload, details } = input;
  const { bytes, fileName } = upload;
  const bpm = details.bpm ?? undefined;
  const trackIds = { right: uuidOf(`${id}/right`), left: uuidOf(`${id}/left`) };
  const score = await compileScore({ bytes, bpm, trackIds });
  const { whole, preview, durationSec, baseBpm, timeSignature, warnings, findings } = score;
  const found = {
    title: asName(score.title),
    composer: asName(score.composer),
    arranger: asName(score.arranger),
    opus: asName(score.opus),
    key: asName(score.key),
    keywords: score.keywords && oneLine(score.keywords),
  };

  const collected = collectFiles(id);
  const { files, keeper, keepPage, keepSample } = collected;
  const sheets = { whole: whole.page.sheets, preview: preview.page.sheets };
  const { pages, pdf } = await print(sheets, headingOf(details, { found, fileName }), collected);
  const edition: Edition = {
    engraverVersion: ENGRAVER_VERSION,
    original: keeper('original')(bytes),
    fileName,
    bpm,
    found,
    music: { durationSec, baseBpm, timeSignature },
    warnings,
    findings,
    cover: keepSample(score.cover),
    pages: {
      ...pages,
      'whole-phone': whole.phone.pages.map(keepPage),
      'preview-phone': preview.phone.pages.map(keepSample),
    },
    sheets: { whole: keeper('sheets')(sheets.whole), preview: keeper('sheets')(sheets.preview) },
    pdf,
  };
  const documents = (['whole', 'preview'] as const).flatMap((extent) =>
    LAYOUTS.map((layout) => ({
      view: `${extent}-${layout}` as const,
      content: gzipSync(JSON.stringify(score[extent][layout].content)),
    })),
  );
  return { edition, products: { files, documents } };
}

/** Puts a changed heading on the printed pages and the PDF, and engraves nothing. */
export async function reprint(input: {
  id: string;
  edition: Edition;
  sheets: Sheets;
  heading: Heading;
}): Promise<MadeEdition> {
  const { id, edition, sheets, heading } = input;
  const collected = collectFiles(id);
  const { pages, pdf } = await print(sheets, heading, collected);
  return { edition: { ...edition, pages: { ...edition.pages, ...pages }, pdf }, products: { files: collected.files } };
}
