import { createHash } from 'node:crypto';
import { parse } from 'node:path';
import { gzipSync } from 'node:zlib';
import type { ScoreDocument, ScoreSummary } from '../../../src/lib/score/schema';
import { compileScore } from '../../scores/compile';
import { tidy } from '../../fields';
import type { Edition } from '../store/scoreStore';
import { MAX_NAME_LENGTH, type Details } from './details';
import { uuidOf } from './identity';

const UNKNOWN_COMPOSER = 'Unknown';

export interface Order {
  id: string;
  bytes: Uint8Array;
  fileName: string;
  details: Details;
  publishedAt: string;
}

const hashOf = (content: Uint8Array | string) => createHash('sha256').update(content).digest('hex');
const asName = (found = '') => [...tidy(found)].slice(0, MAX_NAME_LENGTH).join('') || undefined;

/** Engraves a file and prepares all that is stored for it, so that serving it takes no further work. */
export async function makeEdition(order: Order): Promise<{ edition: Edition; warnings: string[] }> {
  const { id, bytes, fileName, details, publishedAt } = order;
  const chosenBpm = details.bpm ?? undefined;
  const trackIds = { right: uuidOf(`${id}/right`), left: uuidOf(`${id}/left`) };
  const score = await compileScore({ bytes, bpm: chosenBpm, trackIds });

  const media = new Map<string, Uint8Array>();
  const keep = (content: Uint8Array, extension: string) => {
    const name = `${hashOf(content)}.${extension}`;
    media.set(name, content);
    return name;
  };
  const imageUrl = (image: Uint8Array) => `/media/${keep(image, 'webp')}`;

  const title = details.title || asName(score.title);
  const summary: ScoreSummary = {
    id,
    title: title ?? asName(parse(fileName).name.replaceAll('_', ' ')) ?? 'Untitled',
    composer: details.composer || asName(score.composer) || UNKNOWN_COMPOSER,
    arranger: details.arranger || asName(score.arranger),
    category: details.category,
    difficulty: details.difficulty,
    isVip: false,
    pageCount: score.pages.length,
    durationSec: score.durationSec,
    baseBpm: score.baseBpm,
    timeSignature: score.timeSignature,
    coverUrl: imageUrl(score.cover),
    publishedAt,
    licence: details.licence,
    source: details.source || undefined,
  };

  const warnings = [...score.warnings];
  if (!title) warnings.push(`The file gives no title, so it is listed as "${summary.title}".`);
  if (summary.composer === UNKNOWN_COMPOSER)
    warnings.push(`No composer is named, so it is listed as "${UNKNOWN_COMPOSER}".`);

  const { pageSize, tracks, measures, playOrder, events } = score;
  const pageImageUrls = score.pages.map(imageUrl);
  const document: ScoreDocument = {
    ...summary,
    layout: 'phone',
    pageImageUrls,
    pageSize,
    tracks,
    measures,
    playOrder,
    events,
  };
  const json = JSON.stringify(document);
  const original = keep(bytes, 'original');
  return {
    edition: { summary, document: gzipSync(json), documentHash: hashOf(json), media, original, fileName, chosenBpm },
    warnings,
  };
}
