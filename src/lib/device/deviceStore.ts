import type { z } from 'zod';
import { RETRY_MS } from '../../constants/library';
import { Observable } from '../observable';
import { Retry } from '../retry';
import type { Edit, RowStorage } from './rowStorage';
import { Table } from './table';

export interface DeviceState {
  loaded: boolean;
  /** What the device last failed to do. It is being tried again, and nothing in memory is dropped. */
  failure?: 'read' | 'write';
}

/** Tables in memory, kept on the device row by row. Edits show at once and are saved in order. */
export class DeviceStore extends Observable<DeviceState> {
  protected state: DeviceState = { loaded: false };
  private readonly tables = new Map<string, Pick<Table<unknown>, 'apply'>>();
  private readonly unsaved: (readonly Edit[])[] = [];
  /** Rows edited before the read came back are newer than what it brings. */
  private readonly editedEarly = new Set<string>();
  private readonly retry = new Retry(() => void this.settle());
  private settling = Promise.resolve(true);
  private reading?: Promise<void>;

  constructor(private readonly storage: RowStorage) {
    super();
    storage.watch((edits) => this.show(edits));
  }

  table<T>(name: string, schema: z.ZodType<T>): Table<T> {
    const table = new Table(name, schema);
    this.tables.set(name, table);
    return table;
  }

  write(edits: readonly Edit[]): void {
    if (edits.length === 0) return;
    this.unsaved.push(edits);
    this.show(edits);
    void this.save();
  }

  /** Reads the device if that is still to do, and saves what waits. Resolves to whether both succeeded. */
  async settle(): Promise<boolean> {
    if (!this.state.loaded) await (this.reading ??= this.read());
    return (await this.save()) && this.state.loaded;
  }

  /** Deletes every row, understood or not. */
  async erase(): Promise<void> {
    await this.settle();
    const rows = await this.storage.read().catch(() => undefined);
    if (!rows) return void setTimeout(() => void this.erase(), RETRY_MS.last);
    this.write([...rows, ...this.unsaved.flat()].map(([key]) => [key, null]));
  }

  private async read(): Promise<void> {
    try {
      const rows = await this.storage.read();
      this.apply(rows.filter(([key]) => !this.editedEarly.has(key)));
      this.publish({ loaded: true });
    } catch {
      this.fail('read');
    }
    this.reading = undefined;
  }

  private save(): Promise<boolean> {
    return (this.settling = this.settling.then(async () => {
      try {
        for (; this.unsaved[0]; this.unsaved.shift()) await this.storage.write(this.unsaved[0]);
      } catch {
        this.fail('write');
        return false;
      }
      if (this.state.loaded) this.retry.reset();
      if (this.state.failure === 'write') this.publish({ loaded: this.state.loaded });
      return true;
    }));
  }

  private fail(failure: DeviceState['failure']): void {
    this.retry.later();
    this.publish({ ...this.state, failure });
  }

  private show(edits: readonly Edit[]): void {
    if (!this.state.loaded) for (const [key] of edits) this.editedEarly.add(key);
    this.apply(edits);
    this.publish({ ...this.state });
  }

  private apply(edits: readonly Edit[]): void {
    for (const [key, text] of edits) {
      const slash = key.indexOf('/');
      this.tables.get(key.slice(0, slash))?.apply(key.slice(slash + 1), text);
    }
  }
}
