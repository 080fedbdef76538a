/** Prepares a picture score's pages, a batch at a time. */
import type { PageWithThumbnails } from '../../scores/workers/pictureJobs';
import { arrange, type DuePage } from '../store/arrangement';
import { newFileName, type Files } from '../store/files';
import { pagesOf } from '../store/queries';
import { sourcePagesOf, type StoredPage, type UserScoreRecord } from '../store/record';
import { splitSheetOf, turnHalves } from './halves';
import { blameFile, failureOf, type Tools } from './tools';

/** A worker is given back, and the pages so far are shown, after about this long. */
const BATCH_MS = 1_500;
const MAX_BATCH_PAGES = 12;

interface Batch {
  pages: StoredPage[];
  files: Files;
}

function toStore(prepared: PageWithThumbnails[], due: DuePage[]): Batch {
  const files: Files = new Map();
  function add(bytes: Uint8Array, extension: string) {
    const name = newFileName(extension);
    files.set(name, bytes);
    return name;
  }
  const pages = prepared.map(({ original: { bytes, ...size }, rotation, pages }, at): StoredPage => {
    const { sourcePage, rotate } = due[at] as DuePage;
    const sides = pages.map(({ bytes, thumbnail, ...side }) => ({
      ...side,
      file: add(bytes, 'png'),
      thumbnail: add(thumbnail, 'webp'),
    }));
    return {
      sourcePage,
      rotate,
      rotation,
      sides,
      ...(!rotate && { untouched: { ...size, file: add(bytes, 'jpeg') } }),
    };
  });
  return { pages, files };
}

/** Prepares the first of these pages or more, from the originals in `folder`. A refusal is of the first. */
export async function prepareBatch(
  tools: Tools,
  record: UserScoreRecord,
  folder: string,
  due: DuePage[],
): Promise<Batch> {
  const sources = sourcePagesOf(record);
  const tasks = [];
  for (const { sourcePage, rotation } of due) {
    const { original, index } = sources[sourcePage - 1] as (typeof sources)[number];
    tasks.push({ path: await tools.scratch.fetchInto(folder, original.file), page: index, rotation });
  }
  const prepared = await tools.workers.run('preparePages', { tasks, forMs: BATCH_MS }, record.userId).catch(blameFile);
  return toStore(prepared, due);
}

export async function prepareNextPages(tools: Tools, record: UserScoreRecord): Promise<void> {
  const stored = await pagesOf(tools.db, record);
  const { due } = arrange(record, stored);
  const [first] = due;
  if (!first) return tools.store.change(record, () => ({}));
  const sheet = splitSheetOf(first, stored);

  async function attempt(size: number): Promise<Batch> {
    try {
      if (sheet) return await turnHalves(tools, record.userId, sheet, first as DuePage);
      const batch = due.slice(0, size).filter((page) => !splitSheetOf(page, stored));
      return await prepareBatch(tools, record, await tools.scratch.folderOf(record.id), batch);
    } catch (error) {
      const { code, message } = failureOf(error);
      // Any page of a batch may be the one that was too slow, or ended the worker.
      if (size > 1) return attempt(1);
      const { sourcePage, rotate } = first as DuePage;
      const failure = { code, message: `Page ${sourcePage} is missing. ${message}` };
      return { pages: [{ sourcePage, rotate, rotation: 0, sides: [], failure }], files: new Map() };
    }
  }

  // Someone is waiting for the pages that they have turned.
  const turned = due.filter(({ rotate }) => rotate).length;
  const { pages, files } = await attempt(Math.min(turned || due.length, MAX_BATCH_PAGES));
  await tools.store.change(record, () => ({ pages }), files);
}
