/** A rendition is all that is made from one MusicXML file. This describes it, and names it for a reader. */
import { parse } from 'node:path';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { Layout, ScoreSummary } from '../../../src/lib/score/schema';
import { oneLine } from '../../../src/lib/text';
import { MAX_NAME_LENGTH } from '../../limits';
import type { Finding } from '../compile';
import { ENGRAVER_VERSION } from '../engraverVersion';
import type { Heading } from '../print';

export const UNKNOWN_COMPOSER = 'Unknown';

/** One layout of the whole score or of its preview. */
export type View = `${'whole' | 'preview'}-${Layout}`;

/** Pictures and files are given by their names in the media store. */
export interface Rendition {
  engraverVersion: number;
  original: string;
  fileName: string;
  /** The editor's tempo that it was made with. */
  bpm?: number;
  /** What the file says of itself. */
  found: Partial<Record<'title' | 'composer' | 'arranger' | 'opus' | 'key' | 'keywords', string>>;
  music: Pick<ScoreSummary, 'durationSec' | 'baseBpm' | 'timeSignature'>;
  warnings: string[];
  findings: Finding[];
  cover: string;
  pages: Partial<Record<View, string[]>>;
  /** The page layout with no heading. A rendition of 0.1.0 has neither this nor a PDF, and only the phone's pages. */
  sheets?: { whole: string; preview: string };
  pdf?: string;
}

/** What a person has typed for the heading. */
export type ChosenHeading = { [Field in keyof Heading]?: string | null };

export const isOutdated = (rendition: Rendition) => rendition.engraverVersion < ENGRAVER_VERSION;

export const asName = (found = '') => [...oneLine(found)].slice(0, MAX_NAME_LENGTH).join('') || undefined;

/** What is printed on the pages: the chosen details, and otherwise the file's own. */
export const headingOf = (chosen: ChosenHeading, { found, fileName }: Pick<Rendition, 'found' | 'fileName'>) =>
  ({
    title: chosen.title || found.title || asName(parse(fileName).name.replaceAll('_', ' ')) || 'Untitled',
    composer: chosen.composer ?? (found.composer || UNKNOWN_COMPOSER),
    arranger: chosen.arranger || found.arranger,
    opus: chosen.opus || found.opus,
    licence: chosen.licence ?? '',
    source: chosen.source || undefined,
    sourceUrl: chosen.sourceUrl || undefined,
    typesetter: chosen.typesetter || undefined,
  }) satisfies Heading;

const unpack = promisify(gunzip);

/** The JSON of a score's document, from its summary, its pages' addresses and its stored content. */
export async function joinDocument(score: ScoreSummary, pageImageUrls: string[], content: Uint8Array): Promise<Buffer> {
  const head = JSON.stringify({ ...score, pageCount: pageImageUrls.length, pageImageUrls });
  // Two JSON objects become one without parsing the long one.
  return Buffer.concat([Buffer.from(`${head.slice(0, -1)},`), (await unpack(content)).subarray(1)]);
}
