/** Fetches all that a score needs offline into memory, so that a cut connection leaves nothing on the device. */
import pLimit from 'p-limit';
import { FILES_AT_ONCE } from '../../constants/downloads';
import { documentRequest, fileRequest, pdfPath } from '../api/catalogue';
import type { ApiClient, ApiFailure, ApiResult } from '../api/client';
import { scoreSummarySchema, type Layout, type ScoreSummary } from '../score/schema';
import { isPictureScore, parseDocument, pictureUrls, type PictureScore } from '../userScores/document';
import { COVER_FILE, documentFile, variantName, pageFile, PDF_FILE, pictureFile } from './manifest';

export class DownloadError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(failure);
  }
}

export interface FetchedScore {
  score: ScoreSummary;
  variants: string[];
  files: Map<string, Uint8Array | string>;
  /** Fetched one by one as they are saved, since a scanned book would not fit in memory. */
  pictures?: { name: string; fetch(): Promise<Uint8Array> }[];
}

interface Options {
  isMember: boolean;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

function dataOf<T>(result: ApiResult<T>): T {
  if ('error' in result) throw new DownloadError(result.error);
  return result.data;
}

/** A VIP score brings its preview too, which plays when the membership cannot be confirmed. */
async function fetchDocuments(api: ApiClient, id: string, signal: AbortSignal) {
  const get = (layout: Layout, isPreview: boolean) =>
    api.request({
      ...documentRequest(id, layout, isPreview),
      parse: (json) => ({ variant: variantName(layout, isPreview), json, score: parseDocument(json) }),
      signal,
    });
  const whole = await get('phone', false);
  const isRefused = 'error' in whole && whole.error === 'forbidden';
  const first = dataOf(isRefused ? await get('phone', true) : whole);

  const previews = isRefused ? [true] : first.score.isVip ? [false, true] : [false];
  const layouts: Layout[] = first.score.printPageCount && !isPictureScore(first.score) ? ['phone', 'page'] : ['phone'];
  const [, ...others] = previews.flatMap((isPreview) => layouts.map((layout) => () => get(layout, isPreview)));
  return { first, all: [first, ...(await Promise.all(others.map((getOther) => getOther().then(dataOf))))] };
}

function picturesOf(api: ApiClient, score: PictureScore, { signal, onProgress }: Options) {
  if (score.status === 'working') throw new DownloadError('server');
  const wanted = [
    { name: COVER_FILE, path: score.coverUrl },
    ...pictureUrls(score).map((path) => ({ name: pictureFile(path), path })),
  ];
  return wanted.map(({ name, path }, index) => ({
    name,
    async fetch() {
      onProgress(index / wanted.length);
      return dataOf(await api.request({ ...fileRequest(path), signal }));
    },
  }));
}

/** Throws a `DownloadError`. */
export async function fetchScore(api: ApiClient, id: string, options: Options): Promise<FetchedScore> {
  const { isMember, signal, onProgress } = options;
  const { first, all } = await fetchDocuments(api, id, signal);
  const files: FetchedScore['files'] = new Map(
    all.map(({ variant, json }) => [documentFile(variant), JSON.stringify(json)]),
  );
  const fetched = { score: scoreSummarySchema.parse(first.score), variants: all.map(({ variant }) => variant), files };
  if (isPictureScore(first.score)) return { ...fetched, pictures: picturesOf(api, first.score, options) };

  const wanted = [
    { name: COVER_FILE, path: first.score.coverUrl },
    ...all.flatMap(({ variant, score }) =>
      score.pageImageUrls.map((path, index) => ({ name: pageFile(variant, index), path })),
    ),
    ...(isMember && first.score.printPageCount ? [{ name: PDF_FILE, path: pdfPath(id) }] : []),
  ];
  let done = 0;
  const limit = pLimit(FILES_AT_ONCE);
  try {
    await limit.map(wanted, async ({ name, path }) => {
      const result = await api.request({ ...fileRequest(path), signal });
      // The membership that the device remembers may have ended.
      const isSpared = name === PDF_FILE && 'error' in result && result.error === 'forbidden';
      if (!isSpared) files.set(name, dataOf(result));
      onProgress(++done / wanted.length);
    });
  } finally {
    limit.clearQueue();
  }
  return fetched;
}
