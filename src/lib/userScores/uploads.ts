import { MAX_SERVER_FAILURES, UPLOAD_STALL_MS } from '../../constants/userScores';
import { isTemporary, type ApiError } from '../api/client';
import { parseRow } from '../device/rowStorage';
import { Observable } from '../observable';
import { Retry } from '../retry';
import {
  areSameFiles,
  checkAccount,
  checkFiles,
  isAccountFull,
  refusal,
  uploadSchema,
  type PickedFile,
  type Refusal,
  type Upload,
  type UploadStorage,
} from './upload';
import type { UserScores } from './userScores';

export interface UploadsState {
  /** The current user's, or the guest's, oldest first. */
  uploads: Upload[];
  /** At 1 the server has the files and is reading them. */
  sending?: { id: string; progress: number };
  /** The last try met a failure that may pass, and another is due. */
  isDelayed?: boolean;
}

interface Device {
  storage: UploadStorage;
  newId(): string;
  /** Called for each score that this device has added. */
  onAdded(scoreId: string): void;
}

/** Sends files one score at a time. They wait on the device, through restarts and for a guest to sign in. */
export class Uploads extends Observable<UploadsState> {
  protected state: UploadsState = { uploads: [] };
  /** Every user's. */
  private all: Upload[] = [];
  private account?: UserScores;
  private controller?: AbortController;
  private readonly retry = new Retry(() => this.resume());
  private readonly serverFailures = new Map<string, number>();
  /** Changes to the storage are made in order. */
  private stored: Promise<unknown>;
  private running = Promise.resolve();
  private isDue = false;

  constructor(private readonly device: Device) {
    super();
    this.stored = this.read().then((saved) => {
      this.all = [...saved.sort((a, b) => a.addedAt - b.addedAt), ...this.all];
      this.adopt();
    }, console.warn);
  }

  /** Undefined for a guest. */
  setAccount(account: UserScores | undefined): void {
    this.controller?.abort();
    this.retry.reset();
    this.account = account;
    this.adopt();
  }

  /** Adds one score. Files that are already on their way are passed over. */
  add(picked: PickedFile[], title?: string): void {
    const { storage, newId } = this.device;
    const files = picked.map(({ name, type, bytes }) => ({ name, type, bytes }));
    const same = this.state.uploads.find((other) => areSameFiles(other.files, files));
    if (same && !same.refusal) return void this.store(() => storage.discard(picked));
    if (same) this.remove(same.id);

    const addedAt = Math.max(Date.now(), (this.all.at(-1)?.addedAt ?? 0) + 1);
    const upload = { id: newId(), owner: this.account?.user.id, addedAt, title, files, refusal: checkFiles(files) };
    this.all.push(upload);
    this.show();
    void this.store(async () => {
      if (upload.refusal) return storage.discard(picked);
      await storage.save(upload, picked).catch(() => {
        this.refuse(upload, refusal('no_room'));
        return storage.discard(picked);
      });
    });
    this.resume();
  }

  /** Sends a refused upload after all. */
  tryAgain(id: string): void {
    const code = this.find(id)?.refusal?.code;
    this.serverFailures.delete(id);
    this.change(id, { refusal: undefined, ...(code === 'duplicate' && { isRepeat: true }) });
    this.resume();
  }

  remove(id: string): void {
    const upload = this.find(id);
    if (this.state.sending?.id === id) this.controller?.abort();
    this.all = this.all.filter((other) => other !== upload);
    this.show();
    if (upload) void this.store(() => this.device.storage.remove(upload));
  }

  /** Those that another tab left too. Rejects if a file is left. */
  async erase(userId: string): Promise<void> {
    const erasing = this.stored.then(async () => {
      const uploads = [...this.all, ...(await this.read())];
      for (const upload of uploads.filter(({ owner }) => owner === userId)) await this.device.storage.remove(upload);
      this.all = this.all.filter(({ owner }) => owner !== userId);
    });
    void this.store(() => erasing);
    return erasing;
  }

  resume(): void {
    if (this.isDue) return;
    this.isDue = true;
    this.running = this.running.then(async () => {
      this.isDue = false;
      const { account } = this;
      let isDelayed = false;
      for (const { id } of this.state.uploads) {
        await this.stored;
        const upload = this.find(id);
        if (!account || account !== this.account) return;
        if (!upload || upload.refusal) continue;
        await this.send(upload, account);
        isDelayed ||= this.state.uploads.some((left) => left.id === id && !left.refusal);
      }
      if (isDelayed) this.retry.later();
      else this.retry.reset();
      this.show({ isDelayed });
    });
  }

  /** The list comes first: it has the limits, and shows if an earlier try got through and only its answer was lost. */
  private async send(upload: Upload, account: UserScores): Promise<void> {
    const list = await account.refresh();
    if (!list || account !== this.account || !this.find(upload.id)) return;
    let scoreId = list.items.find(({ uploadId }) => uploadId === upload.id)?.id;
    if (!scoreId) {
      const reason = checkAccount(upload, list);
      if (reason) return this.refuse(upload, reason);
      const result = await this.post(upload, account).catch(() => undefined);
      if (result && 'data' in result) await account.refresh();
      this.show({ sending: undefined });
      if (!result) return this.refuse(upload, refusal('unreadable', true));
      if ('error' in result) return this.failed(upload, result);
      if (account !== this.account) return;
      scoreId = result.data.id;
    }
    this.device.onAdded(scoreId);
    this.remove(upload.id);
  }

  private async post(upload: Upload, account: UserScores) {
    const { id, title } = upload;
    const controller = (this.controller = new AbortController());
    let stall: ReturnType<typeof setTimeout> | undefined;
    const onProgress = (progress: number) => {
      clearTimeout(stall);
      if (controller.signal.aborted) return;
      stall = setTimeout(() => controller.abort(), UPLOAD_STALL_MS);
      this.show({ sending: { id, progress }, isDelayed: false });
    };
    try {
      onProgress(0);
      const form = new FormData();
      form.append('uploadId', id);
      if (title) form.append('title', title);
      await this.device.storage.appendFiles(upload, form);
      return await account.upload(form, controller.signal, onProgress);
    } finally {
      clearTimeout(stall);
      // A last progress event may follow the answer.
      controller.abort();
    }
  }

  private failed(upload: Upload, { error, detail }: ApiError): void {
    if (error === 'server') {
      const failures = (this.serverFailures.get(upload.id) ?? 0) + 1;
      this.serverFailures.set(upload.id, failures);
      if (failures >= MAX_SERVER_FAILURES) return this.refuse(upload, refusal('server_failed', true));
    }
    if (isTemporary(error) || error === 'unauthorized') return;
    this.refuse(upload, detail ? { ...detail, canRetry: isAccountFull(detail) } : refusal('server_failed', true));
  }

  private refuse(upload: Upload, reason: Refusal): void {
    this.change(upload.id, { refusal: reason });
    if (!reason.canRetry) void this.store(() => this.device.storage.removeFiles(upload));
  }

  private adopt(): void {
    const { id, formerId } = this.account?.user ?? {};
    for (const upload of this.all) {
      if (id && (upload.owner === undefined || upload.owner === formerId)) this.change(upload.id, { owner: id });
    }
    this.show({ sending: undefined, isDelayed: false });
    this.resume();
  }

  private change(id: string, changes: Partial<Upload>): void {
    this.all = this.all.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload));
    const changed = this.find(id);
    if (changed) void this.store(() => this.device.storage.save(changed));
    this.show();
  }

  private async read(): Promise<Upload[]> {
    const texts = await this.device.storage.list();
    return texts.flatMap((text) => uploadSchema.safeParse(parseRow(text)).data ?? []);
  }

  private find(id: string): Upload | undefined {
    return this.all.find((upload) => upload.id === id);
  }

  private store(task: () => Promise<unknown>): Promise<unknown> {
    return (this.stored = this.stored.then(task).catch(console.warn));
  }

  private show(changes: Partial<UploadsState> = {}): void {
    const uploads = this.all.filter(({ owner }) => owner === this.account?.user.id);
    this.publish({ ...this.state, ...changes, uploads });
  }
}
