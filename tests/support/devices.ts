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

/**
 * Each `launch` is the app started again, or another tab. `beforeRead` and `beforeWrite` may wait or throw.
 * `buckets` are a phone's rows of version 2, and `summaries` what the cache has been handed.
 */
export function testDevice() {
  const spaces = new Map<string, Map<string, string>>();
  const tabs = [];
  const clock = () => Date.now() + device.clockErrorMs;
  const device = {
    clockErrorMs: 0,
    version1: async () => null,
    buckets: new Map<string, [string, string][]>(),
    summaries: new Map(),
    persistAsked: 0,
    beforeRead: async () => undefined,
    beforeWrite: async () => undefined,
    clock,
    rows: (space: string) => spaces.get(space) ?? spaces.set(space, new Map()).get(space),
    launch: () =>
      new Libraries({
        openStorage,
        readVersion1: () => device.version1(),
        readVersion2: async (space) => device.buckets.get(space) ?? [],
        removeVersion2: (space) => device.beforeWrite().then(() => void device.buckets.delete(space)),
        keepSummaries: (_, found) =>
          device.beforeWrite().then(
            () => found.map((score) => device.summaries.set(score.id, score)).length > 0,
            () => false,
          ),
        askToPersist: () => device.persistAsked++,
        clock,
        now: clock,
        newId: randomUUID,
      }),
    /** Launches the app, or signs in or out in one that runs, and gives the library once it has been read. */
    async open(userId?: string, libraries = device.launch(), formerId?: string) {
      const library = libraries.of(userId);
      await libraries.prepare(userId, formerId);
      return library;
    },
  };

  function openStorage(space: string) {
    const rows = device.rows(space);
    const tab = { space, hear: undefined, isErased: false };
    tabs.push(tab);
    return {
      async read() {
        const snapshot = [...rows];
        await device.beforeRead(space);
        return snapshot;
      },
      async write(edits) {
        await device.beforeWrite(space);
        if (tab.isErased) throw new Error('It has been erased.');
        for (const [key, text] of edits) {
          if (text === null) rows.delete(key);
          else rows.set(key, text);
        }
        for (const other of tabs) if (other !== tab && other.space === space) other.hear(edits);
      },
      watch: (listener) => (tab.hear = listener),
      async erase() {
        for (const each of tabs) if (each.space === space) each.isErased = true;
        rows.clear();
      },
    };
  }

  return device;
}
