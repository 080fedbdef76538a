import { Observable } from '../observable';
import { Retry } from '../retry';
import type { Edit, RowStorage } from './rowStorage';

export interface DeviceState {
  loaded: boolean;
  /** What the device last failed to do. It is being tried again, and nothing in memory is dropped. */
  failure?: 'read' | 'write';
}

/** Rows in memory, kept on the device. Edits show at once and are saved in order. */
export abstract class DeviceStore extends Observable<DeviceState> {
  protected state: DeviceState = { loaded: false };
  /** Edits to write, and tasks to run once all before them are written. */
  private readonly unsaved: (readonly Edit[] | (() => void))[] = [];
  private readonly afterLoading: (() => void)[] = [];
  /** Rows edited before the read came back are newer than what it brings. */
  private readonly editedEarly = new Set<string>();
  private readonly held = { holders: 0, edits: [] as Edit[] };
  private readonly retry = new Retry(() => void this.settle());
  private settling = Promise.resolve(true);
  private reading?: Promise<void>;
  private isErased = false;

  /** `upgrade` gives the edits that bring the rows up to the present format. They show also if they cannot be saved yet. */
  constructor(
    private readonly storage: RowStorage,
    private readonly upgrade: (rows: Edit[]) => Promise<Edit[]> = async () => [],
  ) {
    super();
    storage.watch((edits) => {
      if (this.held.holders > 0) this.held.edits = this.held.edits.concat(edits);
      else this.show(edits);
    });
  }

  protected abstract apply(key: string, text: string | null): void;

  write(edits: readonly Edit[]): void {
    if (edits.length === 0 || this.isErased) return;
    this.unsaved.push(edits);
    this.show(edits);
    void this.save();
  }

  /** Reads the device if that is still to do, and saves what waits. Resolves to whether both succeeded. */
  async settle(): Promise<boolean> {
    if (!this.state.loaded && !this.isErased) await (this.reading ??= this.read());
    return (await this.save()) && this.state.loaded;
  }

  whenLoaded(task: () => void): void {
    if (this.state.loaded) task();
    else this.afterLoading.push(task);
  }

  /** Runs the task once all that has been written so far is on the device. */
  whenSaved(task: () => void): void {
    this.unsaved.push(task);
    void this.save();
  }

  /** Keeps other tabs' edits from showing until what it returns is called. */
  holdOtherTabs(): () => void {
    this.held.holders++;
    return () => {
      if (--this.held.holders === 0 && this.held.edits.length > 0) this.show(this.held.edits.splice(0));
    };
  }

  erase(): Promise<void> {
    this.isErased = true;
    this.retry.reset();
    return this.storage.erase();
  }

  private async read(): Promise<void> {
    try {
      const rows = await this.storage.read();
      const upgrades = await this.upgrade(rows);
      for (const [key, text] of [...rows, ...upgrades]) if (!this.editedEarly.has(key)) this.apply(key, text);
      if (upgrades.length > 0) this.unsaved.push(upgrades.filter(([key]) => !this.editedEarly.has(key)));
      this.publish({ loaded: true });
    } catch {
      this.fail('read');
    }
    this.reading = undefined;
    if (this.state.loaded) for (const task of this.afterLoading.splice(0)) task();
  }

  private save(): Promise<boolean> {
    return (this.settling = this.settling.then(async () => {
      try {
        for (let next; !this.isErased && (next = this.unsaved[0]); this.unsaved.shift()) {
          await (typeof next === 'function' ? next() : this.storage.write(next));
        }
      } catch {
        this.fail('write');
        return false;
      }
      if (this.state.loaded) this.retry.reset();
      if (this.state.failure === 'write') this.publish({ loaded: this.state.loaded });
      return !this.isErased;
    }));
  }

  private fail(failure: DeviceState['failure']): void {
    if (this.isErased) return;
    this.retry.later();
    this.publish({ ...this.state, failure });
  }

  private show(edits: readonly Edit[]): void {
    for (const [key, text] of edits) {
      if (!this.state.loaded) this.editedEarly.add(key);
      this.apply(key, text);
    }
    this.publish({ ...this.state });
  }
}
