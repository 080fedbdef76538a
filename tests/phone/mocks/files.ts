/** The file system is a real scratch folder. Like the library's, `writeFile` makes folders and `ls` needs one. */
jest.mock('react-native-blob-util', () => {
  const disk = jest.requireActual('node:fs');
  const { tmpdir } = jest.requireActual('node:os');
  const { dirname, join } = jest.requireActual('node:path');
  const root = disk.mkdtempSync(join(tmpdir(), 'piano-phone-'));
  const fs = {
    dirs: { DocumentDir: join(root, 'Documents'), CacheDir: join(root, 'Caches') },
    exists: async (path) => disk.existsSync(path),
    ls: (path) => disk.promises.readdir(path),
    readFile: (path, encoding) => disk.promises.readFile(path, encoding),
    writeFile: jest.fn(async (path, data, encoding) => {
      await disk.promises.mkdir(dirname(path), { recursive: true });
      await disk.promises.writeFile(path, data, encoding);
    }),
    appendFile: (path, data, encoding) => disk.promises.appendFile(path, data, encoding),
    unlink: (path) => disk.promises.rm(path, { recursive: true, force: true }),
  };
  return { __esModule: true, default: { fs, ios: { excludeFromBackupKey: jest.fn(async () => undefined) } } };
});
jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn(async () => ({})) } }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
