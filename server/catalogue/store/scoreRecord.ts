/** All that is known of one score, and the summary that follows from it. */
import { parse } from 'node:path';
import type { ScoreSummary } from '../../../src/lib/score/schema';
import { oneLine } from '../../../src/lib/text';
import type { Finding } from '../../scores/compile';
import type { Heading } from '../../scores/print';
import { chosenDetails, type Choices } from '../publishing/choices';
import { MAX_NAME_LENGTH, type Details } from '../publishing/details';
import type { View } from './tables';

export const UNKNOWN_COMPOSER = 'Unknown';

/** What was made from one file. Pictures and files are given by their names in the media store. */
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

export interface ScoreRecord {
  id: string;
  publishedAt: string;
  choices: Choices;
  rendition: Rendition;
}

export const asName = (found = '') => [...oneLine(found)].slice(0, MAX_NAME_LENGTH).join('') || undefined;

/** The details that a reader sees: those chosen, and otherwise the file's own. */
function shownDetails(chosen: Details, { found, fileName }: Pick<Rendition, 'found' | 'fileName'>) {
  return {
    title: chosen.title || found.title || asName(parse(fileName).name.replaceAll('_', ' ')) || 'Untitled',
    composer: chosen.composer || found.composer || UNKNOWN_COMPOSER,
    arranger: chosen.arranger || found.arranger,
    opus: chosen.opus || found.opus,
    key: chosen.key || found.key,
    category: chosen.category,
    difficulty: chosen.difficulty,
    isVip: chosen.vip ?? false,
    licence: chosen.licence,
    source: chosen.source || undefined,
    sourceUrl: chosen.sourceUrl || undefined,
    typesetter: chosen.typesetter || undefined,
    tags: chosen.tags?.length ? chosen.tags : undefined,
    set: chosen.set || undefined,
    setPosition: chosen.setPosition ?? undefined,
    note: chosen.note || undefined,
    popularity: chosen.popularity ?? undefined,
  };
}

/** The details that are printed on the pages. */
export function headingOf(...given: Parameters<typeof shownDetails>): Heading {
  const { title, composer, arranger, opus, licence, source, sourceUrl, typesetter } = shownDetails(...given);
  return { title, composer, arranger, opus, licence, source, sourceUrl, typesetter };
}

export const summaryOf = ({ id, publishedAt, choices, rendition }: ScoreRecord): ScoreSummary => ({
  id,
  ...shownDetails(chosenDetails(choices), rendition),
  ...rendition.music,
  pageCount: rendition.pages['whole-phone']?.length ?? 0,
  printPageCount: rendition.pages['whole-page']?.length,
  coverUrl: `/media/${rendition.cover}`,
  publishedAt,
});

/** Every file that a rendition uses, and whether it is a sample, which anyone may see. */
export function mediaOf({ cover, pages, original, sheets, pdf }: Rendition): Map<string, boolean> {
  const samples = [cover, pages['preview-phone'], pages['preview-page']];
  const others = [pages['whole-phone'], pages['whole-page'], original, sheets?.whole, sheets?.preview, pdf];
  const marked = (names: typeof others, isSample: boolean) =>
    names.flatMap((name) => name ?? []).map((name) => [name, isSample] as const);
  return new Map([...marked(others, false), ...marked(samples, true)]);
}
