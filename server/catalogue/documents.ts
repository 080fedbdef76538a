/** Joins a score's details and the addresses of its pages to its stored content. */
import type { ScoreSummary } from '../../src/lib/score/schema';
import { prepareJson, type PreparedJson } from '../http/preparedJson';
import { joinDocument, type Rendition, type View } from '../scores/rendition/rendition';
import type { Database } from '../storage/database';
import { pictureUrl, type Part } from './access';
import { readDocument } from './store/scoreQueries';
import { toSummary } from './store/scoreRows';

export interface PreparedDocument {
  /** As the database had it, which may be newer than the index. */
  score: ScoreSummary;
  json: PreparedJson;
}

export const partOf = (view: View): Part => (view.startsWith('preview') ? 'sample' : 'music');

export async function loadDocument(db: Database, id: string, view: View): Promise<PreparedDocument | undefined> {
  const row = await readDocument(db, id, view);
  if (!row) return view === 'whole-page' ? loadDocument(db, id, 'whole-phone') : undefined;
  const score = toSummary(row);
  const { pages }: Rendition = JSON.parse(row.rendition);
  const pageImageUrls = (pages[view] ?? []).map((name) => pictureUrl(score, partOf(view), name));
  return { score, json: await prepareJson(await joinDocument(score, pageImageUrls, row.content)) };
}
