import { parseRow, type Edit } from '../device/rowStorage';
import { rulesOf, type Fields } from './kinds';
import { byMaking } from './merge';
import { changeSchema, versionSchema, type Change, type LibraryRecord } from './schema';
import { isFields, isSameValue, readValue } from './values';
import { VersionRows } from './versionRows';

/** Counted over all stores, so that a value derived from one is never taken for another's. */
let lastVersion = 0;

/**
 * The device's copy of one kind of record, known to this release or not: what the server has confirmed, and over it
 * the changes that wait. Its methods only describe edits, for `UserStore` to write.
 */
export class Replica {
  /** What stands for each id, and the part of it that this release can read. */
  readonly current = new Map<string, { stored: Fields; value: Fields | undefined }>();
  /** Changes whenever `current` does. */
  version = 0;
  readonly confirmed;
  readonly waiting;

  constructor(readonly kind: string) {
    this.confirmed = new VersionRows<LibraryRecord>(
      readRecord,
      ({ revision }) => `record/${kind}/${revision}`,
      (a, b) => a.revision - b.revision,
    );
    this.waiting = new VersionRows<Change>(
      (json) => changeSchema.safeParse(json).data,
      ({ chain, step }) => `change/${kind}/${chain}.${step}`,
      byMaking,
    );
  }

  /** Takes in a row whose key is `TYPE/KIND/NAME`. */
  apply(type: string, key: string, text: string | null): void {
    if (type === 'local') return this.show(key.slice(key.lastIndexOf('/') + 1), parseFields(text));
    const id = (type === 'record' ? this.confirmed : this.waiting).apply(key, text);
    if (id !== undefined) this.show(id, (this.waiting.of(id).at(-1) ?? this.confirmed.of(id).at(-1))?.value);
  }

  putLocal(id: string, value: Fields | null): Edit {
    return [`local/${this.kind}/${versionSchema.shape.id.parse(id)}`, value && JSON.stringify(value)];
  }

  /** Takes the place of the change that waited for this record, if one did. */
  change(id: string, value: Fields | null, now: number, newChain: () => string, isMove = false): Edit[] {
    if (rulesOf(this.kind)?.deviceOnly) return [this.putLocal(id, value)];
    const shown = this.waiting.of(id).at(-1);
    const last = shown?.restores ? undefined : shown;
    // Moving what is still waiting to be added makes the adding no newer.
    const isStillAdding = isMove && last !== undefined && last.onlyIf !== 'present';
    const change = changeSchema.parse({
      kind: this.kind,
      id,
      value,
      chain: last?.chain ?? newChain(),
      step: (last?.step ?? 0) + 1,
      // What the server confirms while a change waits stays hidden beneath it.
      base: last?.base ?? (shown?.restores ?? this.confirmed.of(id).at(-1))?.revision ?? 0,
      madeAt: isStillAdding ? last.madeAt : now,
      onlyIf: isMove && !isStillAdding ? 'present' : undefined,
    });
    return [this.waiting.put(change), ...(last ? [this.waiting.remove(last)] : [])];
  }

  confirm(record: LibraryRecord): Edit[] {
    const known = this.confirmed.of(record.id);
    const notLost = this.waiting.of(record.id).filter(({ restores }) => restores?.revision === record.revision);
    const edits = notLost.map((copy) => this.waiting.remove(copy));
    if (known.some(({ revision }) => revision >= record.revision)) return edits;
    return [this.confirmed.put(record), ...known.map((older) => this.confirmed.remove(older)), ...edits];
  }

  /** A change for each confirmed record, that would give it back to a server which has lost it. */
  copies(): Change[] {
    return [...this.confirmed.rows.values()].map(({ kind, id, value, ...restores }) => {
      return { kind, id, value, chain: `restored-${restores.revision}`, step: 1, base: 0, madeAt: 0, restores };
    });
  }

  private show(id: string, stored: Fields | null | undefined): void {
    const before = this.current.get(id)?.stored;
    if (before && stored ? isSameValue(before, stored) : !before && !stored) return;
    if (stored) this.current.set(id, { stored, value: readValue(this.kind, stored) });
    else this.current.delete(id);
    this.version = ++lastVersion;
  }
}

/** It was checked in full when it came from the server. Doing so again would add a third to reading a large store. */
function readRecord(json: unknown): LibraryRecord | undefined {
  const { id, revision, value } = isFields(json) ? json : ({} as Fields);
  const isWhole = typeof id === 'string' && typeof revision === 'number' && (value === null || isFields(value));
  return isWhole ? (json as LibraryRecord) : undefined;
}

function parseFields(text: string | null): Fields | undefined {
  const value = parseRow(text);
  return isFields(value) ? value : undefined;
}
