import { IMAGE_RETRY_MS, REQUEST_TIMEOUT_MS } from '../../constants/catalogue';
import { Emitter } from '../emitter';

export interface ImageLoad {
  /** `failed` lasts through silent retries, until one works or the user asks for one. */
  status: 'loading' | 'loaded' | 'failed';
  /** Goes up whenever the picture should be asked for again. */
  attempt: number;
  /** How many requests were never answered. A new one for the same address would only join them. */
  hangs: number;
}

interface Entry {
  load: ImageLoad;
  listeners: Set<() => void>;
  hung?: boolean;
  timer?: ReturnType<typeof setTimeout>;
}

const FIRST_LOAD: ImageLoad = { status: 'loading', attempt: 0, hangs: 0 };

/** Follows each picture on show, for all the views that show it: times it out, and asks again until it loads. */
export class ImageLoads {
  private readonly entries = new Map<string, Entry>();
  private readonly events = new Emitter<{ failed: string }>();
  readonly on = this.events.on;

  get(path: string): ImageLoad {
    return this.entries.get(path)?.load ?? FIRST_LOAD;
  }

  /** A picture's state is dropped when its last listener unsubscribes. */
  watch(path: string, listener: () => void): () => void {
    const entry = this.entries.get(path) ?? this.begin(path);
    entry.listeners.add(listener);
    return () => {
      entry.listeners.delete(listener);
      if (entry.listeners.size > 0) return;
      clearTimeout(entry.timer);
      this.entries.delete(path);
    };
  }

  loaded(path: string): void {
    const entry = this.entries.get(path);
    if (entry && entry.load.status !== 'loaded') this.change(entry, { status: 'loaded' });
  }

  failed(path: string): void {
    const entry = this.entries.get(path);
    if (!entry) return;
    this.fail(entry, false);
    this.events.emit('failed', path);
  }

  /** Pictures usually fail for the same reason, such as a lost connection. */
  retryFailed(): void {
    for (const entry of this.entries.values()) if (entry.load.status === 'failed') this.ask(entry, 'loading');
  }

  private begin(path: string): Entry {
    const entry: Entry = { load: FIRST_LOAD, listeners: new Set() };
    this.entries.set(path, entry);
    this.timeOut(entry);
    return entry;
  }

  private ask(entry: Entry, status: ImageLoad['status']): void {
    const { attempt, hangs } = entry.load;
    this.change(entry, { status, attempt: attempt + 1, hangs: entry.hung ? hangs + 1 : hangs });
    this.timeOut(entry);
  }

  private timeOut(entry: Entry): void {
    entry.timer = setTimeout(() => this.fail(entry, true), REQUEST_TIMEOUT_MS);
  }

  /** The wait doubles, so that a slow request is given time to finish in the end. */
  private fail(entry: Entry, hung: boolean): void {
    entry.hung = hung;
    this.change(entry, { status: 'failed' });
    const wait = Math.min(IMAGE_RETRY_MS.first * 2 ** entry.load.attempt, IMAGE_RETRY_MS.longest);
    entry.timer = setTimeout(() => this.ask(entry, 'failed'), wait);
  }

  private change(entry: Entry, changes: Partial<ImageLoad>): void {
    clearTimeout(entry.timer);
    entry.load = { ...entry.load, ...changes };
    for (const listener of entry.listeners) listener();
  }
}
