import { Cache } from '../cache/cache';
import { userList } from '../cache/state';
import { DownloadFolders } from './downloadFolders';
import { Downloads } from './downloads';

jest.mock('p-limit', () => jest.requireActual('../../../server/scores/nodeRequire').nodeRequire('p-limit'));

const nothing = async () => null;

function newDevice() {
  const paths = new Map();
  const files = {
    folders: async () => [...new Set([...paths.keys()].map((path) => path.split('/')[0]))],
    exists: async (path) => paths.has(path),
    write: async (path, content) => void paths.set(path, content),
    readText: async (path) => paths.get(path),
    address: async (path) => path,
  };
  const folders = new DownloadFolders(files);
  const storage = { read: async () => [], write: nothing, watch: () => undefined };
  const cache = new Cache(storage, { getItem: nothing, setItem: nothing, removeItem: nothing });
  const offline = { request: async () => ({ error: 'unreachable' }) };
  return {
    cache,
    save: (id, owner) =>
      folders.save({ score: { id, isVip: false, coverUrl: id }, variants: ['phone'], files: new Map() }, owner, 0),
    async launchAs(user) {
      const downloads = new Downloads(offline, folders, cache, nothing);
      downloads.setUser({ ...user, isMember: false });
      await downloads.resume();
      return [...downloads.getState().saved.keys()];
    },
  };
}

test("an account that a restore lost gets its downloads and its queue under its new id, and nobody else's", async () => {
  const { cache, save, launchAs } = newDevice();
  await save('a', 'ann');
  await save('b', 'ben');
  await cache.loaded;
  cache.setList(userList('queue', 'ann'), ['waits']);

  expect(await launchAs({ id: 'ann-again', formerId: 'ann' })).toEqual(['a']);
  expect(['ann', 'ann-again'].map((id) => cache.list(userList('queue', id)))).toEqual([[], ['waits']]);
  const seen = [];
  for (const id of ['ann-again', 'ann', 'ben', undefined]) seen.push(await launchAs({ id }));
  expect(seen).toEqual([['a'], [], ['b'], []]);
});
