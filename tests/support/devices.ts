/** A device for the library's tests: its disk, its clock and its scores. */
import { randomUUID } from 'node:crypto';
import { Libraries } from '../../src/lib/library/libraries';

export const summaryOf = (id: string, fields = {}) => ({
  id,
  title: `Piece ${id}`,
  composer: 'Test',
  category: 'classical' as const,
  difficulty: 1,
  isVip: false,
  pageCount: 1,
  durationSec: 60,
  baseBpm: 100,
  timeSignature: '4/4',
  coverUrl: '/media/cover.webp',
  publishedAt: '2027-01-01T00:00:00.000Z',
  licence: 'Test only',
  ...fields,
});

/** Each `launch` is the app started again, or another tab. `beforeRead` and `beforeWrite` may wait or throw. */
export function testDevice() {
  const spaces = new Map<string, Map<string, string>>();
  const watchers = [];
  const device = {
    clockErrorMs: 0,
    version1: async () => null,
    beforeRead: async () => undefined,
    beforeWrite: async () => undefined,
    rows: (space: string) => spaces.get(space) ?? spaces.set(space, new Map()).get(space),
    launch: () =>
      new Libraries({
        openStorage,
        readVersion1: () => device.version1(),
        now: () => Date.now() + device.clockErrorMs,
        newId: randomUUID,
      }),
    /** Launches the app, and gives a library once it has been read. */
    async open(userId?: string, libraries = device.launch()) {
      await libraries.prepare(userId);
      return libraries.of(userId);
    },
  };

  function openStorage(space: string) {
    const rows = device.rows(space);
    const tab = { space, hear: undefined };
    watchers.push(tab);
    return {
      async read() {
        const snapshot = [...rows];
        await device.beforeRead();
        return snapshot;
      },
      async write(edits) {
        await device.beforeWrite();
        for (const [key, text] of edits) {
          if (text === null) rows.delete(key);
          else rows.set(key, text);
        }
        for (const other of watchers) if (other !== tab && other.space === space) other.hear(edits);
      },
      watch: (listener) => (tab.hear = listener),
    };
  }

  return device;
}
