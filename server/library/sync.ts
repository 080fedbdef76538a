import { serverTime } from '../../src/lib/library/merge';
import type { SyncReply, SyncRequest } from '../../src/lib/library/schema';
import type { Records } from './records';

/** Takes a device's changes, and answers with the next page of what that device has not seen. */
export async function sync(
  records: Records,
  { since, sentAt, changes }: SyncRequest,
): Promise<Omit<SyncReply, 'catalogue'>> {
  const now = Date.now();
  const writes = changes.map((change) => ({ ...change, madeAt: serverTime(change.madeAt, sentAt, now) }));
  const outcomes = writes.length > 0 ? await records.edit((locked) => locked.write(writes)) : [];
  const page = await records.since(since);
  // The device drops the changes that it sent, so it needs what stands in their place now, not pages later.
  const beyond = outcomes.filter(({ revision }) => revision <= since || revision > page.cursor);
  return { ...page, records: [...page.records, ...beyond] };
}
