import type { ScoreSummary } from '../../../src/lib/score/schema';
import type { Tables } from '../../storage/database';

export const toRow = (score: ScoreSummary): Tables['scores'] => ({
  id: score.id,
  title: score.title,
  composer: score.composer,
  arranger: score.arranger ?? null,
  category: score.category,
  difficulty: score.difficulty,
  licence: score.licence,
  source: score.source ?? null,
  page_count: score.pageCount,
  duration_sec: score.durationSec,
  base_bpm: score.baseBpm,
  time_signature: score.timeSignature,
  cover_url: score.coverUrl,
  published_at: score.publishedAt,
});

export const toSummary = (row: Tables['scores']): ScoreSummary => ({
  id: row.id,
  title: row.title,
  composer: row.composer,
  arranger: row.arranger ?? undefined,
  category: row.category,
  difficulty: row.difficulty,
  isVip: false,
  pageCount: row.page_count,
  durationSec: row.duration_sec,
  baseBpm: row.base_bpm,
  timeSignature: row.time_signature,
  coverUrl: row.cover_url,
  publishedAt: row.published_at,
  licence: row.licence,
  source: row.source ?? undefined,
});
