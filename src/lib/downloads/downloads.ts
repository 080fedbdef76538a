import pLimit from 'p-limit';
import { summariesOf } from '../api/catalogue';
import type { ApiClient, ApiFailure } from '../api/client';
import { Observable } from '../observable';
import type { ScoreSummary } from '../score/schema';
import type { DownloadFolders } from './downloadFolders';
import { DownloadError, fetchScore } from './fetchScore';
import { isWhole, type Download } from './manifest';

export type DownloadFailure = ApiFailure | 'storage';

/** A download that is waiting, running or has failed. */
export interface Transfer {
  score: ScoreSummary;
  progress: number;
  failure?: DownloadFailure;
}

export interface DownloadsState {
  /** False until the device has been read. */
  ready: boolean;
  saved: ReadonlyMap<string, Download>;
  /** Where on the device each downloaded cover is, by its address on the server. */
  covers: ReadonlyMap<string, string>;
  transfers: ReadonlyMap<string, Transfer>;
  withdrawn: ReadonlySet<string>;
}

function changed<T>(map: ReadonlyMap<string, T>, id: string, value: T | undefined): ReadonlyMap<string, T> {
  const next = new Map(map);
  if (value) next.set(id, value);
  else next.delete(id);
  return next;
}

function isStale(download: Download, latest: ScoreSummary, isMember: boolean): boolean {
  // A lapsed member keeps the whole score, which the server would now replace with its preview.
  if (!isMember && latest.isVip && download.score.isVip && isWhole(download)) return false;
  const lacksMembersPart = isMember && (!isWhole(download) || (!download.hasPdf && !!latest.printPageCount));
  return lacksMembersPart || latest.revision !== download.score.revision;
}

/** The scores on the device, and those on their way there, one at a time. */
export class Downloads extends Observable<DownloadsState> {
  protected state: DownloadsState = {
    ready: false,
    saved: new Map(),
    covers: new Map(),
    transfers: new Map(),
    withdrawn: new Set(),
  };
  private readonly queue = pLimit(1);
  private readonly running = new Map<string, AbortController>();
  /** Copies that a refresh replaced. One may still be on show, so they go with the download or at the next start. */
  private readonly replaced = new Map<string, string[]>();
  private readonly loaded: Promise<void>;

  constructor(
    private readonly api: ApiClient,
    readonly folders: DownloadFolders,
    /** A download is of no use until the app itself starts offline. */
    private readonly keepApp: () => Promise<void>,
  ) {
    super();
    this.loaded = folders
      .list()
      .catch(() => [])
      .then((all) => this.set({ ready: true, saved: new Map(all.map((download) => [download.score.id, download])) }));
  }

  async add(score: ScoreSummary, isMember: boolean): Promise<void> {
    await this.loaded;
    if (this.state.saved.has(score.id) || this.running.has(score.id)) return;
    const report = (transfer: Omit<Transfer, 'score'> | undefined) =>
      this.set({ transfers: changed(this.state.transfers, score.id, transfer && { score, ...transfer }) });
    report({ progress: 0 });
    await this.transfer(score.id, isMember, report);
  }

  /** Deletes a download, or stops one that is on its way. */
  async remove(id: string): Promise<void> {
    this.running.get(id)?.abort();
    this.running.delete(id);
    this.set({ transfers: changed(this.state.transfers, id, undefined) });
    const download = this.state.saved.get(id);
    if (!download) return;
    for (const folder of this.replaced.get(id) ?? []) await this.folders.discard(folder);
    await this.folders.remove(download.folder);
    this.replaced.delete(id);
    this.set({ saved: changed(this.state.saved, id, undefined) });
  }

  /** Fetches again the downloads that the catalogue has changed. Where that fails, the old copy stays. */
  async refresh(isMember: boolean, only?: string): Promise<void> {
    await this.loaded;
    const asked = [...this.state.saved.keys()].filter((id) => id === (only ?? id));
    if (asked.length === 0) return;
    const result = await summariesOf(this.api, asked);
    if ('error' in result) return;
    const withdrawn = new Set(this.state.withdrawn);
    for (const id of asked) withdrawn.add(id);
    for (const { id } of result.data) withdrawn.delete(id);
    this.set({ withdrawn });

    const stale = result.data.filter((latest) => {
      const download = this.state.saved.get(latest.id);
      return download && !this.running.has(latest.id) && isStale(download, latest, isMember);
    });
    await Promise.all(stale.map(({ id }) => this.transfer(id, isMember, () => undefined)));
  }

  private transfer(id: string, isMember: boolean, report: (transfer?: Omit<Transfer, 'score'>) => void) {
    const controller = new AbortController();
    const { signal } = controller;
    this.running.set(id, controller);
    const onProgress = (progress: number) => signal.aborted || report({ progress });

    return this.queue(async () => {
      try {
        const [score] = await Promise.all([fetchScore(this.api, id, { isMember, signal, onProgress }), this.keepApp()]);
        const download = await this.folders.save(score);
        if (signal.aborted) return await this.folders.discard(download.folder);
        this.keep(download);
        report();
      } catch (error) {
        if (signal.aborted) return;
        // Stops the other files, whose progress would hide the failure.
        controller.abort();
        report({ progress: 0, failure: error instanceof DownloadError ? error.failure : 'storage' });
      }
      this.running.delete(id);
    });
  }

  private keep(download: Download): void {
    const { id } = download.score;
    const old = this.state.saved.get(id);
    if (old) this.replaced.set(id, [...(this.replaced.get(id) ?? []), old.folder]);
    this.set({ saved: changed(this.state.saved, id, download) });
  }

  private set(changes: Partial<DownloadsState>): void {
    const { saved } = changes;
    const covers =
      saved && new Map([...saved.values()].map(({ score, coverAddress }) => [score.coverUrl, coverAddress]));
    this.publish({ ...this.state, ...changes, ...(covers && { covers }) });
  }
}
