import { fromByteArray, toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import { Platform } from 'react-native';
import type { FileStore } from '../downloads/fileStore';

const { fs } = BlobUtil;

const root = () => `${fs.dirs.DocumentDir}/downloads`;
const inRoot = (path: string) => `${root()}/${path}`;

export const fileUrl = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** Makes the folders on the way. */
export function writeFile(path: string, content: Uint8Array | string): Promise<void> {
  return typeof content === 'string'
    ? fs.writeFile(path, content, 'utf8')
    : fs.writeFile(path, fromByteArray(content), 'base64');
}

/** On Android the library rejects a path that does not exist. */
export async function unlink(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** For a file, or a folder and all in it. Android backs up only what its rules name. */
export async function keepOutOfBackups(path: string): Promise<void> {
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(encodeURI(path));
}

export const files: FileStore = {
  folders: async () => ((await fs.exists(root())) ? fs.ls(root()) : []),
  exists: (path) => fs.exists(inRoot(path)),
  async write(path, content) {
    await writeFile(inRoot(path), content);
    // Apple's storage rules keep what can be downloaded again out of iCloud.
    await keepOutOfBackups(inRoot(path));
  },
  readBytes: async (path) => toByteArray(await fs.readFile(inRoot(path), 'base64')),
  readText: (path) => fs.readFile(inRoot(path), 'utf8'),
  address: async (path) => fileUrl(inRoot(path)),
  remove: (folder) => unlink(inRoot(folder)),
  removeFile: (path) => unlink(inRoot(path)),
};
