/** What follows from a score's record and pages: its entry in the list, and the work that is left. */
import type { UserScore } from '../../../src/lib/userScores/schema';
import { ENGRAVER_VERSION } from '../../scores/engraverVersion';
import { isOutdated } from '../../scores/rendition/rendition';
import { arrange } from './arrangement';
import { headingFor, mediaUrl, sourcePagesOf, type StoredPage, type UserScoreRecord } from './record';

/** Values of `work_left`. Between the last two lie pictures, with the number of their pages to prepare. */
export const WORK = { edit: 0, engraving: 1, reengraving: 10_000 };

type Derived = Pick<UserScore, 'own' | 'status' | 'isReadable' | 'pageCount'> &
  Partial<UserScore> & { cover?: string; workLeft: number | null };

function hasOldHeading(record: UserScoreRecord) {
  const [printed, { title, composer }] = [record.rendition?.heading, headingFor(record)];
  return printed?.title !== title || printed.composer !== composer;
}

export function engravingLeft(record: UserScoreRecord): number | null {
  const { rendition, failure } = record;
  if (failure && failure.engraverVersion >= ENGRAVER_VERSION) return null;
  if (!rendition) return WORK.engraving;
  if (hasOldHeading(record)) return WORK.edit;
  return isOutdated(rendition) ? WORK.reengraving : null;
}

function ofNotes(record: UserScoreRecord): Derived {
  const { rendition, failure } = record;
  const common = { own: 'notes', workLeft: engravingLeft(record), isReadable: !!rendition } as const;
  if (!rendition) {
    const outcome = failure && { failure: { code: failure.code, message: failure.message } };
    return { ...common, ...outcome, status: failure ? 'failed' : 'working', pageCount: 1 };
  }
  const { cover, music, pages, found } = rendition;
  const counts = { pageCount: pages['whole-phone']?.length ?? 1, printPageCount: pages['whole-page']?.length };
  return { ...common, ...music, ...counts, status: 'ready', cover, key: found.key };
}

function ofPictures(record: UserScoreRecord, pages: StoredPage[]): Derived {
  const { shown, due, failure } = arrange(record, pages);
  const total = sourcePagesOf(record).length;
  const pageCount = Math.max(shown.length, 1);
  return {
    own: 'pictures',
    ...(due[0] ? { status: 'working' } : { status: failure ? 'failed' : 'ready', failure }),
    isReadable: shown.length > 0,
    progress: { done: pages.filter(({ rotate }) => rotate === 0).length, total },
    pageCount,
    printPageCount: pageCount,
    cover: shown[0]?.side.thumbnail,
    workLeft: due[0] ? (due[0].rotate || !shown[0] ? WORK.edit : due.length) : null,
  };
}

/** A user's score has none of these, but every summary must. */
const NOT_STATED = {
  category: 'classical',
  difficulty: 3,
  isVip: false,
  licence: '',
  durationSec: 0,
  baseBpm: 0,
  timeSignature: '',
} as const;

export function derivedColumns(record: UserScoreRecord, pages: StoredPage[]) {
  const { id, kind, originals, rendition, failure } = record;
  const { cover, workLeft, ...state } = kind === 'musicxml' ? ofNotes(record) : ofPictures(record, pages);
  const listing: UserScore = {
    id,
    ...headingFor(record),
    ...NOT_STATED,
    ...state,
    coverUrl: cover ? mediaUrl(id, cover) : '',
    publishedAt: record.createdAt,
    revision: String(record.revision),
    uploadId: record.uploadId,
    originals: originals.map(({ name, type, bytes }, at) => ({
      name,
      type,
      bytes,
      url: `/my-scores/${id}/original?file=${at + 1}`,
    })),
  };
  return {
    record: JSON.stringify(record),
    listing: JSON.stringify(listing),
    engraver_version: failure?.engraverVersion ?? rendition?.engraverVersion ?? null,
    work_left: workLeft,
  };
}
