import { KEPT_TAKES } from '../../constants/takes';
import { parseRow } from '../device/rowStorage';
import { Observable } from '../observable';
import { partSchema, reviewSchema, takeSchema, type Part, type Review, type Take, type TakeContent } from './take';
import type { Stored, TakeStorage } from './takeStorage';

type Ref = Pick<Take, 'id' | 'scoreId'>;

/** What a take has gained since it was last saved. Parts are numbered from 0. */
export interface Additions {
  parts: Map<number, Part>;
  sound: Map<number, Uint8Array>;
  review?: Review;
}

interface Device {
  storage: TakeStorage;
  /** Removes the copies that sharing left on the device. */
  removeSharedFiles(): Promise<void>;
}

const GUEST = 'guest';
const ownerOf = (userId: string | undefined) => (userId === undefined ? GUEST : `user-${encodeURIComponent(userId)}`);
const listKey = (owner: string, scoreId?: string) =>
  `take/${owner}/${scoreId === undefined ? '' : `${encodeURIComponent(scoreId)}/`}`;
const takeKey = (owner: string, { scoreId, id }: Ref) => `${listKey(owner, scoreId)}${id}/`;
/** Content is filed by the take alone, so that a change of owner moves none of it. */
const contentKey = (id: string, name = '') => `content/${id}/${name}`;
const numbered = (name: string, index: number) => `${name}/${String(index).padStart(6, '0')}`;
const jsonOf = (value: Stored | undefined) => parseRow(typeof value === 'string' ? value : null);

/** The takes of each account, and the guest's. Its state changes whenever a list may have. */
export class TakeStore extends Observable<object> {
  protected state = {};
  private owner = GUEST;
  /** The owners of the takes that are being recorded, by id. */
  private readonly recording = new Map<string, string>();
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly device: Device) {
    super();
  }

  /** An account is given the guest's takes, and those of the id that it had before a restore. Safe to repeat. */
  async setUser(userId: string | undefined, formerId?: string): Promise<void> {
    const owner = (this.owner = ownerOf(userId));
    if (userId === undefined) return this.publish({});
    await this.change(async () => {
      for (const from of new Set([GUEST, ownerOf(formerId)])) {
        const rows = await this.device.storage.read(listKey(from));
        const moved = rows.map(([key, value]) => [listKey(owner) + key.slice(listKey(from).length), value] as const);
        if (rows.length > 0) await this.device.storage.write(moved, [listKey(from)]);
        for (const [id, its] of this.recording) if (its === from) this.recording.set(id, owner);
      }
    });
  }

  /** Newest first, with those whose deletion can still be undone. */
  list(scoreId: string): Promise<Take[]> {
    const key = listKey(this.owner, scoreId);
    return this.inTurn(() => this.takesUnder(key));
  }

  /** Makes the take the present user's. It can be saved until it is deleted, or its account is. */
  begin(id: string): void {
    this.recording.set(id, this.owner);
  }

  canSave(id: string): boolean {
    return this.recording.has(id);
  }

  /** A take's first save pushes the oldest of its piece out. Later ones leave its star as the user set it. */
  save(take: Take, { parts, sound, review }: Additions): Promise<void> {
    const { id } = take;
    return this.change(async () => {
      const owner = this.recording.get(id);
      if (!owner) return;
      const [saved] = await this.takesUnder(takeKey(owner, take));
      const { starred, deleted } = saved ?? take;
      await this.device.storage.write([
        [takeKey(owner, take), JSON.stringify({ ...take, starred, deleted })],
        ...[...parts].map(([at, part]) => [contentKey(id, numbered('notes', at)), JSON.stringify(part)] as const),
        ...[...sound].map(([at, bytes]) => [contentKey(id, numbered('sound', at)), bytes] as const),
        ...(review ? [[contentKey(id, 'review'), JSON.stringify(review)] as const] : []),
      ]);
      if (saved) return;
      const others = (await this.takesUnder(listKey(owner, take.scoreId))).filter((other) => other.id !== id);
      const unstarred = others.filter((other) => !other.starred && !other.deleted);
      const tooMany = unstarred.slice(KEPT_TAKES - (starred ? 0 : 1));
      await this.remove(owner, [...tooMany, ...others.filter((other) => other.deleted)]);
    });
  }

  /** A damaged part is left out. */
  async content({ id }: Ref): Promise<TakeContent> {
    const read = (name: string) => this.inTurn(() => this.device.storage.read(contentKey(id, name)));
    const [rows, [review]] = await Promise.all([read('notes/'), read('review')]);
    const parts = rows.flatMap(([, value]) => partSchema.safeParse(jsonOf(value)).data ?? []);
    return {
      events: parts.flatMap(({ events }) => events),
      positions: parts.flatMap(({ positions }) => positions),
      review: reviewSchema.safeParse(jsonOf(review?.[1])).data,
    };
  }

  async soundPart({ id }: Ref, index: number): Promise<Uint8Array> {
    const [row] = await this.inTurn(() => this.device.storage.read(contentKey(id, numbered('sound', index))));
    if (!row || typeof row[1] === 'string') throw new Error(`Part ${index} of the recording is missing.`);
    return row[1];
  }

  update(take: Ref, changes: Pick<Take, 'starred' | 'deleted'>): Promise<void> {
    const key = takeKey(this.owner, take);
    return this.change(async () => {
      const [saved] = await this.takesUnder(key);
      if (saved) await this.device.storage.write([[key, JSON.stringify({ ...saved, ...changes })]]);
    });
  }

  /** Ends the Undo of a piece's deleted takes. */
  removeDeleted(scoreId: string): Promise<void> {
    const { owner } = this;
    return this.change(async () => {
      const deleted = (await this.takesUnder(listKey(owner, scoreId))).filter((take) => take.deleted);
      await this.remove(owner, deleted);
    });
  }

  /** For a score that the user has deleted, whose takes nothing could open. */
  eraseScore(scoreId: string): Promise<void> {
    const { owner } = this;
    return this.change(async () => this.remove(owner, await this.takesUnder(listKey(owner, scoreId))));
  }

  erase(userId: string): Promise<void> {
    const owner = ownerOf(userId);
    return this.change(async () => {
      for (const [id, its] of this.recording) if (its === owner) this.recording.delete(id);
      // By their keys, so that a take whose row is damaged goes too.
      const ids = (await this.device.storage.read(listKey(owner))).map(([key]) => key.split('/').at(-2) ?? '');
      await this.device.storage.write([], [listKey(owner), ...ids.map((id) => contentKey(id))]);
      await this.device.removeSharedFiles();
    });
  }

  private async remove(owner: string, takes: readonly Take[]): Promise<void> {
    if (takes.length === 0) return;
    for (const { id } of takes) this.recording.delete(id);
    const keys = takes.flatMap((take) => [takeKey(owner, take), contentKey(take.id)]);
    await this.device.storage.write([], keys);
    if (takes.some(({ deleted }) => deleted)) await this.device.removeSharedFiles();
  }

  private async takesUnder(prefix: string): Promise<Take[]> {
    const rows = await this.device.storage.read(prefix);
    const takes = rows.flatMap(([, value]) => takeSchema.safeParse(jsonOf(value)).data ?? []);
    return takes.sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  }

  private inTurn<T>(task: () => Promise<T>): Promise<T> {
    return (this.queue = this.queue.then(task, task));
  }

  private change(task: () => Promise<void>): Promise<void> {
    return this.inTurn(task).finally(() => this.publish({}));
  }
}
