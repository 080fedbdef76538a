import type { Edit } from '../device/rowStorage';
import type { Table } from '../device/table';
import type { Library } from './library';

/** Moves all that the guest has into an account. The guest lets go only once the account's copy is on the device. */
export async function adoptGuest(account: Library, guest: Library): Promise<void> {
  if (!(await account.store.settle())) return;
  await guest.store.settle();
  const given: Edit[] = [];
  const taken: Edit[] = [];

  function move<T>(from: Table<T>, to: Table<T>, replaces: boolean) {
    for (const [key, value] of from.rows) {
      if (replaces || !to.rows.has(key)) given.push(to.put(key, value));
      taken.push(from.remove(key));
    }
  }

  for (const replica of Object.values(guest.replicas)) {
    for (const change of replica.queue()) {
      // A guest can only have removed what a guest added, so a removal says nothing about the account's copy.
      if (change.value) given.push(account.replicas[replica.kind].enqueue(change));
      taken.push(replica.dequeue(change));
    }
  }
  move(guest.recent.table, account.recent.table, true);
  move(guest.memos, account.memos, false);
  move(guest.scores.table, account.scores.table, false);
  if (taken.length === 0) return;

  account.store.write([...given, account.marks.remove('catalogue')]);
  if (await account.store.settle()) guest.store.write(taken);
}
