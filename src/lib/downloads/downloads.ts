import type { ApiClient } from '../api/client';
import type { Cache } from '../cache/cache';
import { cacheActions, userList, userScoreOf } from '../cache/state';
import { Observable } from '../observable';
import { currentCopies, isStale, type Copy } from './copies';
import type { DownloadFolders } from './downloadFolders';
import { fetchScore } from './fetchScore';
import type { Download } from './manifest';
import { Transfers, type TransferTask } from './transfers';

export interface DownloadsState {
  /** False until the device has been read. */
  ready: boolean;
  /** Whose downloads these are. */
  userId?: string;
  saved: ReadonlyMap<string, Download>;
  /** Where on the device each downloaded cover is, by its address on the server. */
  covers: ReadonlyMap<string, string>;
  /** The last deletion, while it can be undone. */
  deleted?: Download;
}

export interface DownloadsUser {
  /** Undefined for a guest. */
  id?: string;
  /** The id that the same person had before the server was restored from a backup. */
  formerId?: string;
  isMember: boolean;
}

/** The scores that the current user has on the device, and those on their way there. */
export class Downloads extends Observable<DownloadsState> {
  protected state: DownloadsState = { ready: false, saved: new Map(), covers: new Map() };
  readonly transfers = new Transfers();
  /** Every user's. One that was replaced may still be on show, so it stays until the next launch. */
  private copies: Copy[] = [];
  private user: DownloadsUser = { isMember: false };
  private readonly listed: Promise<unknown>;
  private prepared: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly api: ApiClient,
    readonly folders: DownloadFolders,
    private readonly cache: Cache,
    /** A download is of no use until the app itself starts offline. */
    private readonly keepApp: () => Promise<void>,
  ) {
    super();
    this.listed = folders.list().then(
      (copies) => (this.copies = copies),
      () => undefined,
    );
  }

  /** Signing in moves the guest's downloads, and leaves their files and transfers as they are. */
  setUser(user: DownloadsUser): void {
    const before = this.user;
    this.user = user;
    if (before.id !== user.id) this.forgetDeleted();
    if (before.id !== user.id && before.id !== undefined) this.transfers.stopAll();
    if (this.state.ready) this.adopt();
    else void this.listed.then(() => this.adopt());
    this.prepared = Promise.all([this.listed, this.cache.loaded, this.prepared]).then(() => this.prepareCache());
  }

  /** The request is kept until it is done, stopped or refused, so `resume` can go on with it after a restart. */
  async add(id: string): Promise<void> {
    await this.prepared;
    const { status, isReadable } = userScoreOf(this.cache.score(id)) ?? {};
    if (this.state.saved.has(id) || (status === 'failed' && !isReadable)) return this.editList('queue', id, false);
    if (this.transfers.isRunning(id)) return;
    if (this.transfers.getState().get(id)?.failure === 'storage') this.forgetDeleted();
    this.editList('queue', id, true);
    if (status === 'working') return;
    const outcome = await this.transfers.run(id, this.fetch(id));
    if (outcome !== 'interrupted') this.editList('queue', id, false);
  }

  async resume(): Promise<void> {
    await this.prepared;
    await Promise.all(this.cache.list(userList('queue', this.user.id)).map((id) => this.add(id)));
  }

  /** For one of the user's own scores, once the server has finished with it. */
  async update(id: string): Promise<void> {
    await this.prepared;
    if (this.state.saved.has(id)) await this.refresh();
    else if (this.cache.list(userList('queue', this.user.id)).includes(id)) await this.add(id);
  }

  /** Fetches again the downloads that the catalogue has changed. Where that fails, the old copy stays. */
  async refresh(): Promise<void> {
    await this.prepared;
    const stale = [...this.state.saved.values()].filter((download) => {
      const known = this.cache.score(download.id);
      const { summary, version, withdrawn } = known ?? {};
      const own = userScoreOf(known);
      const isConfirmed = own ? own.status !== 'working' : version;
      if (!summary || !isConfirmed || withdrawn || this.transfers.isRunning(download.id)) return false;
      return isStale(download, summary, this.user.isMember);
    });
    const revisions = () => stale.map(({ id }) => userScoreOf(this.cache.score(id))?.revision).join();
    const before = revisions();
    await Promise.all(stale.map(({ id }) => this.transfers.run(id, this.fetch(id), true)));
    // The user has edited one of their own again meanwhile.
    if (revisions() !== before) await this.refresh();
  }

  /** Stops a download that is on its way, or deletes one. Its files stay until `forgetDeleted` or the next launch. */
  async remove(id: string): Promise<void> {
    const [owner, download] = [this.user.id, this.state.saved.get(id)];
    this.transfers.stop(id);
    this.editList('queue', id, false);
    if (!download) return;
    for (const folder of await this.folders.ownedBy(owner, id)) {
      if (folder !== download.folder) await this.folders.remove(folder);
    }
    await this.folders.unlist(download);
    this.copies = this.copies.filter((copy) => copy.owner !== owner || copy.download.id !== id);
    if (this.state.deleted !== download) this.forgetDeleted();
    if (owner !== this.user.id) return this.folders.discard(download.folder);
    this.show({ deleted: download });
    this.editList('downloads', id, false);
  }

  /** If the files cannot be put back, the score is downloaded again. */
  async undoDelete(): Promise<void> {
    const [owner, download] = [this.user.id, this.state.deleted];
    if (!download) return;
    this.show({ deleted: undefined });
    await this.folders.restore(download).then(
      () => this.keep({ download, owner }),
      () => this.folders.discard(download.folder).then(() => this.add(download.id)),
    );
  }

  forgetDeleted(): void {
    const { deleted } = this.state;
    if (!deleted) return;
    this.show({ deleted: undefined });
    void this.folders.discard(deleted.folder);
  }

  /** Deletes every copy of one of the user's own scores, with no way back. */
  async eraseScore(id: string): Promise<void> {
    const owner = this.user.id;
    await this.remove(id);
    if (this.state.deleted?.id === id) this.show({ deleted: undefined });
    for (const folder of await this.folders.ownedBy(owner, id)) await this.folders.remove(folder);
  }

  /** Rejects if a folder is left. */
  async erase(userId: string): Promise<void> {
    await this.listed;
    const known = this.copies.flatMap(({ download, owner }) => (owner === userId ? [download.folder] : []));
    for (const folder of new Set([...known, ...(await this.folders.ownedBy(userId))]))
      await this.folders.remove(folder);
    this.copies = this.copies.filter(({ owner }) => owner !== userId);
    this.show();
  }

  private fetch(id: string): TransferTask {
    return async (signal, onProgress) => {
      const { isMember } = this.user;
      const [fetched] = await Promise.all([fetchScore(this.api, id, { isMember, signal, onProgress }), this.keepApp()]);
      if (signal.aborted) return;
      // Whoever became a member meanwhile must get the whole score.
      if (this.user.isMember && !isMember) return this.fetch(id)(signal, onProgress);
      const owner = this.user.id;
      const download = await this.folders.save(fetched, owner, this.api.clock.now(), this.state.saved.get(id));
      if (signal.aborted) return this.folders.discard(download.folder);
      this.cache.store.dispatch(cacheActions.received([fetched.score]));
      this.keep({ download, owner });
    };
  }

  private keep(copy: Copy): void {
    this.copies.push(copy);
    this.adopt();
    if (this.state.saved.has(copy.download.id)) this.editList('downloads', copy.download.id, true);
  }

  /** 0.2.0's downloads have no owner, so they are the guest's, or move to whoever is signed in at the upgrade. */
  private adopt(): void {
    const { id, formerId } = this.user;
    for (const copy of this.copies) {
      if (!id || (copy.owner !== undefined && copy.owner !== formerId)) continue;
      copy.owner = id;
      // On a full disk this is done again at the next launch.
      this.folders.setOwner(copy.download.folder, id).catch(() => undefined);
    }
    this.show({ ready: true });
  }

  /** Names the user's downloads to the cache, and gives it the summaries that it lacks. */
  private async prepareCache(): Promise<void> {
    const { cache, user, state } = this;
    const earlierIds = user.id ? new Set([undefined, user.formerId]) : [];
    cache.setList(userList('downloads', user.id), [...state.saved.keys()].sort());
    for (const earlierId of earlierIds) {
      for (const id of cache.list(userList('queue', earlierId))) this.editList('queue', id, true);
      for (const list of ['queue', 'downloads'] as const) cache.setList(userList(list, earlierId), []);
    }
    for (const download of state.saved.values()) {
      if (cache.score(download.id)?.summary) continue;
      const summary = await this.folders.readSummary(download).catch(() => undefined);
      if (summary) cache.store.dispatch(cacheActions.found([{ id: download.id, summary }]));
    }
  }

  /** One id at a time, so that what another tab has added stays. */
  private editList(list: 'queue' | 'downloads', id: string, isIn: boolean): void {
    const name = userList(list, this.user.id);
    const ids = this.cache.list(name);
    if (ids.includes(id) !== isIn) this.cache.setList(name, isIn ? [...ids, id] : ids.filter((other) => other !== id));
  }

  private show(changes: Partial<DownloadsState> = {}): void {
    const saved = currentCopies(this.copies, this.user.id);
    const covers = new Map([...saved.values()].map(({ coverUrl, coverAddress }) => [coverUrl, coverAddress]));
    this.publish({ ...this.state, ...changes, userId: this.user.id, saved, covers });
  }
}
