import { fromByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { SharedFile } from '../sharedFile';
import { fileUrl, unlink, writeFile } from './files';

/** Android shares only from the cache folder, which no backup includes. */
const folder = () => `${BlobUtil.fs.dirs.CacheDir}/shared`;

export const removeSharedFiles = () => unlink(folder());

/** Opens the Share sheet. The other app may read the file long after, so it stays until the next is shared. */
export async function shareFile({ name, type, parts }: SharedFile): Promise<void> {
  const path = `${folder()}/${name}`;
  await removeSharedFiles();
  for (const [index, read] of parts.entries()) {
    if (index === 0) await writeFile(path, await read());
    else await BlobUtil.fs.appendFile(path, fromByteArray(await read()), 'base64');
  }
  await Share.open({ url: fileUrl(path), type, failOnCancel: false });
}
