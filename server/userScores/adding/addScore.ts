/** Makes a score of files that have arrived. It is stored only once it is known to open. */
import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { join } from 'node:path';
import type { UserScoreList } from '../../../src/lib/userScores/schema';
import { Refusal } from '../../refusal';
import { timeNow } from '../../time';
import { arrange } from '../store/arrangement';
import type { Files } from '../store/files';
import { idOfUpload } from '../store/queries';
import { requireRoom } from '../store/quota';
import type { Original, UserScoreRecord } from '../store/record';
import { prepareBatch } from '../work/pages';
import { removeFolder } from '../work/scratch';
import { blameFile, type Tools } from '../work/tools';

/** It lies in the arrival's folder, under the name `file`. */
export type SentFile = Pick<Original, 'file' | 'name' | 'bytes'>;

export interface Arrival extends Pick<UserScoreRecord, 'title' | 'composer' | 'uploadId' | 'order'> {
  files: SentFile[];
}

export interface Sender {
  userId: string;
  limit: UserScoreList['limit'];
}

export interface Added {
  id: string;
  /** False when its `uploadId` was known. */
  isNew: boolean;
}

async function inspect({ workers }: Tools, userId: string, folder: string, { files, ...details }: Arrival) {
  const paths = files.map(({ file, name }) => ({ path: join(folder, file), name }));
  const inspection = await workers.run('inspectUpload', paths, userId).catch(blameFile);
  const originals = files.map((file, at) => ({ ...file, ...inspection.files[at] })) as UserScoreRecord['originals'];
  const { kind, found } = inspection;
  return { id: randomUUID(), userId, createdAt: timeNow(), revision: 1, kind, found, originals, ...details };
}

/** The first page is prepared before the answer, so it never waits behind the user's other books. */
async function firstPage(tools: Tools, record: UserScoreRecord, folder: string) {
  const { due } = arrange(record, []);
  if (due.length === 0) return undefined;
  return prepareBatch(tools, record, folder, due.slice(0, 1)).catch((error) => {
    // With more pages to come, one bad page is no reason to refuse the rest.
    if (due.length === 1 || !(error instanceof Refusal)) throw error;
    return undefined;
  });
}

async function store(tools: Tools, { userId, limit }: Sender, folder: string, arrival: Arrival): Promise<Added> {
  // Both are asked again under the user's lock. Here they save the work.
  const earlier = await idOfUpload(tools.db, userId, arrival.uploadId);
  if (earlier) return { id: earlier, isNew: false };
  const bytes = arrival.files.reduce((sum, file) => sum + file.bytes, 0);
  await requireRoom(tools.db, userId, bytes, limit);

  const record = await inspect(tools, userId, folder, arrival);
  const originals: Files = new Map();
  for (const { file } of arrival.files) originals.set(file, await openAsBlob(join(folder, file)));
  // The page is drawn while the originals are stored. Its failure is thrown where it is awaited.
  const preparing = firstPage(tools, record, folder);
  preparing.catch(() => {});
  const id = await tools.store.files.write(originals, async () => {
    const { pages = [], files = new Map() } = (await preparing) ?? {};
    return tools.store.add(record, pages, files, limit);
  });
  return { id, isNew: id === record.id };
}

/** `receive` puts the files in the folder that it is given. */
export async function addScore(tools: Tools, sender: Sender, receive: (folder: string) => Promise<Arrival>) {
  const folder = await tools.scratch.newFolder();
  let added: Added | undefined;
  try {
    // A job with no files has a worker start while they arrive.
    const starting = tools.workers.run('inspectUpload', [], sender.userId).catch(() => {});
    const [arrival] = await Promise.all([receive(folder), starting]);
    return (added = await store(tools, sender, folder, arrival));
  } finally {
    await (added?.isNew ? tools.scratch.keep(added.id, folder) : removeFolder(folder));
  }
}
