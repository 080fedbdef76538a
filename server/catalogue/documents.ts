/** Joins a score's details and the addresses of its pages to its stored content. */
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { ScoreSummary } from '../../src/lib/score/schema';
import { prepareJson, type PreparedJson } from '../http/preparedJson';
import type { Database } from '../storage/database';
import { pictureUrl, type Part } from './access';
import { readDocument } from './store/scoreQueries';
import type { Rendition } from './store/scoreRecord';
import { toSummary } from './store/scoreRows';
import type { View } from './store/tables';

export interface PreparedDocument {
  /** As the database had it, which may be newer than the index. */
  score: ScoreSummary;
  json: PreparedJson;
}

const unpack = promisify(gunzip);

export const partOf = (view: View): Part => (view.startsWith('preview') ? 'sample' : 'music');

export async function loadDocument(db: Database, id: string, view: View): Promise<PreparedDocument | undefined> {
  const row = await readDocument(db, id, view);
  if (!row) return view === 'whole-page' ? loadDocument(db, id, 'whole-phone') : undefined;
  const score = toSummary(row);
  const { pages }: Rendition = JSON.parse(row.rendition);
  const pageImageUrls = (pages[view] ?? []).map((name) => pictureUrl(score, partOf(view), name));
  const head = JSON.stringify({ ...score, pageCount: pageImageUrls.length, pageImageUrls });
  // Two JSON objects become one without parsing the long one.
  const content = await unpack(row.content);
  return { score, json: await prepareJson(Buffer.concat([Buffer.from(`${head.slice(0, -1)},`), content.subarray(1)])) };
}
