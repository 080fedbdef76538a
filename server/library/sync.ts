import type { Write } from '../../src/lib/library/merge';
import type { LibraryRecord, Refused, SyncReply, SyncRequest } from '../../src/lib/library/schema';
import { isFields } from '../../src/lib/library/values';
import { Refusal } from '../refusal';
import { checkChange } from './changes';
import { findCheckpoint, nextCheckpoint } from './checkpoints';
import type { UserRecords } from './lockedRecords';
import type { StoredRecord } from './records';

/** Takes a device's changes one by one, and answers with the next page of what that device has not seen. */
export async function sync(records: UserRecords, request: SyncRequest): Promise<SyncReply> {
  const { since, checkpoint, changes } = request;
  const isPlain = checkpoint === undefined;
  const checked = checkAll(request, isPlain);
  const writes = checked.filter((each): each is Write => !(each instanceof Refusal));

  function reply(page: Omit<SyncReply, 'records' | 'refused'>, sent: StoredRecord[], refusals?: Map<Write, Refusal>) {
    const refused = checked.flatMap((each, index) => {
      const refusal = each instanceof Refusal ? each : refusals?.get(each);
      return refusal ? [describe(changes[index], index, refusal)] : [];
    });
    return { ...page, records: sent.map((record) => shown(record, isPlain)), refused };
  }

  // With nothing to write, not even a checkpoint, no turn is needed.
  if (writes.length === 0) {
    const last = isPlain ? undefined : await findCheckpoint(records, checkpoint);
    if (isPlain || last?.isLatest) {
      const page = await records.since(since, last?.revision);
      return reply({ ...page, checkpoint }, page.records);
    }
  }

  return records.edit(async (locked) => {
    const last = checkpoint ? await findCheckpoint(locked, checkpoint) : undefined;
    const isNewDevice = checkpoint === '' && since === 0;
    if (!isPlain && !last && !isNewDevice)
      return { records: [], cursor: since, more: true, refused: [], restart: true };

    const outcome = await locked.writeEach(writes);
    const page = await locked.since(since);
    // The device drops the changes that it sent, so it needs what stands in their place now, not pages later.
    const beyond = outcome.records.filter(({ revision }) => revision <= since || revision > page.cursor);
    const next = isPlain ? undefined : await nextCheckpoint(locked, last);
    return reply({ ...page, checkpoint: next }, [...page.records, ...beyond], outcome.refused);
  });
}

function checkAll({ changes, sentAt }: SyncRequest, isPlain: boolean): (Write | Refusal)[] {
  const now = Date.now();
  return changes.map((change) => {
    try {
      return { ...checkChange(change, sentAt, now), isPlain };
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  });
}

function describe(change: unknown, index: number, { code, message }: Refusal): Refused {
  const [kind, id] = ['kind', 'id'].map((name) =>
    isFields(change) && typeof change[name] === 'string' ? change[name] : undefined,
  );
  return { index, kind, id, code, reason: message };
}

const shown = ({ lineage, ...record }: StoredRecord, isPlain: boolean): LibraryRecord =>
  isPlain ? record : { ...record, changedAt: lineage.changedAt };
