import * as z from 'zod';
import { DeviceStore } from '../device/deviceStore';
import { parseRow, type Edit } from '../device/rowStorage';
import { Emitter } from '../emitter';
import { byMaking } from './merge';
import { Replica } from './replica';
import type { Change } from './schema';

const POSITION_KEY = 'state/sync';

/** How far syncing has come. */
const positionSchema = z.object({ since: z.int(), checkpoint: z.string() }).catch({ since: 0, checkpoint: '' });
export type Position = z.infer<typeof positionSchema>;

export const putPosition = (position: Position): Edit => [POSITION_KEY, JSON.stringify(position)];

/** All the records that one account, or the guest, has on this device. */
export class UserStore extends DeviceStore {
  position = positionSchema.parse(undefined);
  private readonly byKind = new Map<string, Replica>();
  private readonly events = new Emitter<{ commit: undefined }>();

  replica(kind: string): Replica {
    let replica = this.byKind.get(kind);
    if (!replica) this.byKind.set(kind, (replica = new Replica(kind)));
    return replica;
  }

  replicas(): Replica[] {
    return [...this.byKind.values()];
  }

  /** The changes that the server has yet to confirm, oldest first. */
  queue(): Change[] {
    return this.replicas()
      .flatMap(({ waiting }) => [...waiting.rows.values()])
      .sort(byMaking);
  }

  /** Writes edits that should reach the server soon. */
  commit(edits: readonly Edit[]): void {
    if (edits.length === 0) return;
    this.write(edits);
    this.events.emit('commit', undefined);
  }

  onCommit(listener: () => void): () => void {
    return this.events.on('commit', listener);
  }

  protected apply(key: string, text: string | null): void {
    const [, type, kind] = /^(record|change|local)\/(\w+)\//.exec(key) ?? [];
    if (type && kind) this.replica(kind).apply(type, key, text);
    else if (key === POSITION_KEY) this.position = positionSchema.parse(parseRow(text));
  }
}
