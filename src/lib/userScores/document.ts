import { parseScore, type Score } from '../score/parse';
import { pictureDocumentSchema, type PictureDocument } from '../score/pictureSchema';
import type { ScoreSummary } from '../score/schema';

/** A user's own score that was made from a PDF or photos. */
export type PictureScore = PictureDocument;

export const isPictureScore = (score: ScoreSummary): score is PictureScore => score.own === 'pictures';

/** The answer of `GET /scores/{id}`. Throws unless it can be shown. */
export const parseDocument = (json: unknown): Score | PictureScore =>
  isPictureScore(json as ScoreSummary) ? pictureDocumentSchema.parse(json) : parseScore(json);

/** The same score with each picture at another address. */
export const withAddresses = (score: PictureScore, address: (url: string) => string): PictureScore => ({
  ...score,
  pageImageUrls: score.pageImageUrls.map(address),
  pages: score.pages.map((page) => ({ ...page, thumbnailUrl: address(page.thumbnailUrl) })),
  sourcePages: score.sourcePages.map((page) => ({
    ...page,
    url: address(page.url),
    thumbnailUrls: page.thumbnailUrls.map(address),
  })),
});

export function pictureUrls({ pageImageUrls, pages, sourcePages }: PictureScore): string[] {
  const sources = sourcePages.flatMap(({ url, thumbnailUrls }) => [url, ...thumbnailUrls]);
  return [...new Set([...pageImageUrls, ...pages.map((page) => page.thumbnailUrl), ...sources])];
}
