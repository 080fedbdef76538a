import pLimit from 'p-limit';
import { isTemporary, type ApiFailure } from '../api/client';
import { Observable } from '../observable';
import { DownloadError } from './fetchScore';

export type DownloadFailure = ApiFailure | 'storage';

/** A download that is waiting, running or has failed. */
export interface Transfer {
  progress: number;
  failure?: DownloadFailure;
}

export type TransferTask = (signal: AbortSignal, onProgress: (fraction: number) => void) => Promise<void>;

/** Runs downloads one at a time, and publishes how each is going, by its score's id. */
export class Transfers extends Observable<ReadonlyMap<string, Transfer>> {
  protected state: ReadonlyMap<string, Transfer> = new Map();
  private readonly limit = pLimit(1);
  private readonly running = new Map<string, AbortController>();

  isRunning(id: string): boolean {
    return this.running.has(id);
  }

  /** It is `interrupted` if it was stopped, or may succeed later. A silent transfer is not published. */
  run(id: string, task: TransferTask, isSilent = false): Promise<'over' | 'interrupted'> {
    const controller = new AbortController();
    const { signal } = controller;
    const report = (transfer?: Transfer) => isSilent || this.set(id, transfer);
    this.running.set(id, controller);
    report({ progress: 0 });

    return this.limit(async () => {
      if (signal.aborted) return 'interrupted';
      const failure = await task(signal, (progress) => signal.aborted || report({ progress })).catch(
        (error: unknown): DownloadFailure => (error instanceof DownloadError ? error.failure : 'storage'),
      );
      if (signal.aborted) return 'interrupted';
      // Stops the other files, whose progress would hide a failure.
      controller.abort();
      this.running.delete(id);
      report(failure ? { progress: 0, failure } : undefined);
      return failure && failure !== 'storage' && isTemporary(failure) ? 'interrupted' : 'over';
    });
  }

  /** Also forgets a failure. */
  stop(id: string): void {
    this.running.get(id)?.abort();
    this.running.delete(id);
    this.set(id, undefined);
  }

  stopAll(): void {
    for (const controller of this.running.values()) controller.abort();
    this.running.clear();
    this.publish(new Map());
  }

  private set(id: string, transfer: Transfer | undefined): void {
    const next = new Map(this.state);
    if (transfer) next.set(id, transfer);
    else next.delete(id);
    this.publish(next);
  }
}
