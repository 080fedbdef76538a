import { scratchFolders } from '../../tests/support/catalogue';
import { findTarget } from './adminClient';

const folderWith = scratchFolders();
const useSettings = (settings) =>
  jest.replaceProperty(process, 'env', { DATA_DIR: folderWith({ 'admin-token': 'kept\n' }), ...settings });
afterEach(() => jest.restoreAllMocks());

test.each(['https://scores.example', 'http://127.0.0.1.example', 'http://localhost@scores.example'])(
  'the kept token is not chosen for %s',
  (server) => {
    useSettings({});
    expect(() => findTarget(server)).toThrow(/Set ADMIN_TOKEN/);
    useSettings({ ADMIN_TOKEN: 'given' });
    expect(findTarget(server).token).toBe('given');
  },
);

test('a server on every interface is reached over loopback', () => {
  useSettings({ HOST: '0.0.0.0', PORT: '8200' });
  expect(findTarget()).toEqual({ address: 'http://127.0.0.1:8200', token: 'kept' });
});
