import type { DeviceStore } from '../device/deviceStore';
import type { Edit } from '../device/rowStorage';
import { derived, type Table } from '../device/table';
import { byMaking } from './merge';
import { changeSchema, recordSchema } from './schema';
import type { Change, Entry, Kind, LibraryRecord, Value, Version } from './schema';

const changeKey = ({ chain, step }: Change) => `${chain}.${step}`;

/**
 * The device's copy of one kind of record: what the server has confirmed, and over it the changes that wait.
 * No row is ever rewritten. A newer version has a new key, so two tabs may write in any order.
 */
export class Replica<K extends Kind> {
  readonly tables: readonly [Table<LibraryRecord>, Table<Change>];
  private readonly records: Table<LibraryRecord>;
  private readonly changes: Table<Change>;
  private readonly confirmed: () => Map<string, LibraryRecord>;
  private readonly waiting: () => Map<string, Change>;

  constructor(
    store: DeviceStore,
    readonly kind: K,
  ) {
    this.records = store.table(kind, recordSchema);
    this.changes = store.table(`${kind}-change`, changeSchema);
    this.tables = [this.records, this.changes];
    this.confirmed = derived([this.records], () => latestById(this.records, (a, b) => a.revision - b.revision));
    this.waiting = derived([this.changes], () => latestById(this.changes, byMaking));
  }

  get(id: string): Value<K> | undefined {
    return ((this.waiting().get(id) ?? this.confirmed().get(id))?.value ?? undefined) as Value<K> | undefined;
  }

  list(): Entry<K>[] {
    const waiting = this.waiting();
    const entries: object[] = [];
    for (const { id, value } of this.confirmed().values())
      if (value && !waiting.has(id)) entries.push({ id, ...value });
    for (const { id, value } of waiting.values()) if (value) entries.push({ id, ...value });
    return entries as Entry<K>[];
  }

  /** Oldest first. */
  queue(): Change[] {
    return [...this.changes.rows.values()].sort(byMaking);
  }

  /** Takes the place of the change that waited for this record, if one did. */
  change(id: string, value: Value<K> | null, madeAt: number, newChain: () => string): Edit[] {
    const last = this.waiting().get(id);
    const change = {
      ...({ kind: this.kind, id, value } as Version),
      chain: last?.chain ?? newChain(),
      step: (last?.step ?? 0) + 1,
      // What the server confirms while a change waits stays hidden beneath it.
      base: last?.base ?? this.confirmed().get(id)?.revision ?? 0,
      madeAt,
    };
    return [this.enqueue(change), ...(last ? [this.dequeue(last)] : [])];
  }

  enqueue(change: Change): Edit {
    return this.changes.put(changeKey(change), change);
  }

  dequeue(change: Change): Edit {
    return this.changes.remove(changeKey(change));
  }

  confirm(record: LibraryRecord): Edit[] {
    const known = this.confirmed().get(record.id);
    if (known && known.revision >= record.revision) return [];
    const replaced = known ? [this.records.remove(String(known.revision))] : [];
    return [this.records.put(String(record.revision), record), ...replaced];
  }

  /** Deletes the confirmed rows that could not be read. The server still has them. */
  dropDamaged(): Edit[] {
    return [...this.records.damaged].map((key) => this.records.remove(key));
  }
}

function latestById<T extends Version>({ rows }: Table<T>, compare: (a: T, b: T) => number): Map<string, T> {
  const latest = new Map<string, T>();
  for (const row of rows.values()) {
    const other = latest.get(row.id);
    if (!other || compare(row, other) > 0) latest.set(row.id, row);
  }
  return latest;
}
