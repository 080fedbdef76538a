/** Makes a rendition: the pages, documents, cover and PDF of a score. Runs in a worker. */
import { gzipSync } from 'node:zlib';
import { LAYOUTS } from '../../../src/lib/score/schema';
import { oneLine } from '../../../src/lib/text';
import { compileScore } from '../compile';
import { ENGRAVER_VERSION } from '../engraverVersion';
import { drawSheets, makePdf, type Heading } from '../print';
import { mediaName, uuidOf } from './identity';
import { asName, headingOf, type ChosenHeading, type Rendition, type View } from './rendition';

export interface Upload {
  bytes: Uint8Array;
  fileName: string;
}

export interface MadeRendition {
  rendition: Rendition;
  /** What to store. A reprint has no documents, as they stay the same. */
  artifacts: { files: Map<string, Uint8Array>; documents?: { view: View; content: Uint8Array }[] };
}

type Sheets = Record<'whole' | 'preview', Uint8Array>;

function collectFiles(id: string) {
  const files = new Map<string, Uint8Array>();
  const adder =
    (extension: string, purpose = '') =>
    (bytes: Uint8Array) => {
      const name = mediaName(id + purpose, bytes, extension);
      files.set(name, bytes);
      return name;
    };
  return { files, adder, addPage: adder('webp'), addSample: adder('webp', '/sample') };
}

async function print(sheets: Sheets, heading: Heading, { adder, addPage, addSample }: ReturnType<typeof collectFiles>) {
  const whole = await drawSheets(sheets.whole, heading);
  const isShort = Buffer.compare(sheets.whole, sheets.preview) === 0;
  const preview = isShort ? whole : await drawSheets(sheets.preview, heading);
  const pages = { 'whole-page': whole.map(addPage), 'preview-page': preview.map(addSample) };
  return { pages, pdf: adder('pdf')(await makePdf(sheets.whole, heading)) };
}

export async function makeRendition(input: {
  id: string;
  /** What the files' names are made unique by, if not the id. */
  mediaOwner?: string;
  allowsSong?: boolean;
  upload: Upload;
  details: ChosenHeading & { bpm?: number | null };
}): Promise<MadeRendition> {
  const { id, mediaOwner = id, allowsSong, upload, details } = input;
  const { bytes, fileName } = upload;
  const bpm = details.bpm ?? undefined;
  const trackIds = { right: uuidOf(`${id}/right`), left: uuidOf(`${id}/left`) };
  const score = await compileScore({ bytes, bpm, trackIds, allowsSong });
  const { whole, preview, durationSec, baseBpm, timeSignature, warnings, findings } = score;
  const found = {
    title: asName(score.title),
    composer: asName(score.composer),
    arranger: asName(score.arranger),
    opus: asName(score.opus),
    key: asName(score.key),
    keywords: score.keywords && oneLine(score.keywords),
  };

  const collected = collectFiles(mediaOwner);
  const { files, adder, addPage, addSample } = collected;
  const sheets = { whole: whole.page.sheets, preview: preview.page.sheets };
  const { pages, pdf } = await print(sheets, headingOf(details, { found, fileName }), collected);
  const rendition: Rendition = {
    engraverVersion: ENGRAVER_VERSION,
    original: adder('original')(bytes),
    fileName,
    bpm,
    found,
    music: { durationSec, baseBpm, timeSignature },
    warnings,
    findings,
    cover: addSample(score.cover),
    pages: {
      ...pages,
      'whole-phone': whole.phone.pages.map(addPage),
      'preview-phone': preview.phone.pages.map(addSample),
    },
    sheets: { whole: adder('sheets')(sheets.whole), preview: adder('sheets')(sheets.preview) },
    pdf,
  };
  const documents = (['whole', 'preview'] as const).flatMap((extent) =>
    LAYOUTS.map((layout) => ({
      view: `${extent}-${layout}` as const,
      content: gzipSync(JSON.stringify(score[extent][layout].content)),
    })),
  );
  return { rendition, artifacts: { files, documents } };
}

/** Puts a changed heading on the printed pages and the PDF, and engraves nothing. */
export async function reprint(input: {
  id: string;
  rendition: Rendition;
  sheets: Sheets;
  heading: Heading;
}): Promise<MadeRendition> {
  const { id, rendition, sheets, heading } = input;
  const collected = collectFiles(id);
  const { pages, pdf } = await print(sheets, heading, collected);
  return {
    rendition: { ...rendition, pages: { ...rendition.pages, ...pages }, pdf },
    artifacts: { files: collected.files },
  };
}
