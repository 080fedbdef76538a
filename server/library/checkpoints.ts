/**
 * How a device learns that the server has lost writes. With each answer it gets a checkpoint, "DEVICE.REVISION", which
 * the server stores too. A database that has been put back to an earlier state, by whatever means, lacks that
 * checkpoint, however far other devices have moved the revision on since.
 */
import { randomUUID } from 'node:crypto';
import type { LockedRecords } from './lockedRecords';
import type { Records } from './records';

/** More than the last, as an answer may be lost, and the tabs of a browser are one device. */
const KEPT_FOR_A_DEVICE = 8;
/** The device that has been away longest is forgotten first. It then starts again, as after a restore. */
const MOST_DEVICES = 50;

export interface Checkpoint {
  device: string;
  revision: number;
  /** The device's other checkpoints, newest first. */
  others: number[];
  /** Whether nothing has been written to the account since. */
  isLatest: boolean;
}

export async function findCheckpoint({ db, userId }: Records, text: string): Promise<Checkpoint | undefined> {
  const [, device, digits] = /^([\w-]+)\.(\d+)$/.exec(text) ?? [];
  if (!device) return undefined;
  const row = await db
    .selectFrom('library_devices')
    .leftJoin('libraries', 'libraries.user_id', 'library_devices.user_id')
    .select(['checkpoints', 'libraries.revision as latest'])
    .where('library_devices.user_id', '=', userId)
    .where('id', '=', device)
    .executeTakeFirst();
  const [known, revision]: [number[], number] = [JSON.parse(row?.checkpoints ?? '[]'), Number(digits)];
  if (!known.includes(revision)) return undefined;
  const others = known.filter((other) => other !== revision);
  return { device, revision, others, isLatest: revision === (row?.latest ?? 0) };
}

/** The checkpoint that follows `last`, or a new device's first. */
export async function nextCheckpoint({ db, userId, totals }: LockedRecords, last?: Checkpoint): Promise<string> {
  const id = last?.device ?? randomUUID();
  const revisions = new Set([totals.revision, ...(last ? [last.revision, ...last.others] : [])]);
  const fields = { checkpoints: JSON.stringify([...revisions].slice(0, KEPT_FOR_A_DEVICE)), used_at: Date.now() };
  await db
    .insertInto('library_devices')
    .values({ user_id: userId, id, ...fields })
    .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet(fields))
    .execute();

  if (!last) {
    const others = db.selectFrom('library_devices').select('id').where('user_id', '=', userId).where('id', '!=', id);
    const kept = others.orderBy('used_at', 'desc').limit(MOST_DEVICES - 1);
    await db
      .deleteFrom('library_devices')
      .where('user_id', '=', userId)
      .where('id', '!=', id)
      .where('id', 'not in', kept)
      .execute();
  }
  return `${id}.${totals.revision}`;
}
