import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { IncomingListener, PickedFile } from '../userScores/upload';
import { fileUrl } from './files';
import { newId } from './newId';
import { copiedFile } from './pickers';

const SCHEME = Platform.OS === 'ios' ? 'file://' : 'content://';
let isLaunchRead = false;

/** iOS has put a copy in the app's inbox. Android lends the other app's file, whose address may not hold its name. */
async function opened(url: string): Promise<PickedFile> {
  const name = decodeURIComponent(url.split('?')[0] ?? '').replace(/^.*[/:]/, '');
  if (Platform.OS === 'ios') return copiedFile(url, name);
  const copy = `${BlobUtil.fs.dirs.CacheDir}/${newId()}`;
  await BlobUtil.fs.cp(url, copy);
  return copiedFile(fileUrl(copy), /\.[a-z]+$/i.test(name) ? name : 'Score');
}

/** Reports the files that other apps open in this one. Returns a way to stop. */
export function onIncomingFiles({ onFiles, onFailure }: IncomingListener): () => void {
  function receive(url: string | null | undefined) {
    if (url?.startsWith(SCHEME)) opened(url).then((file) => onFiles([file]), onFailure);
  }
  if (!isLaunchRead) void Linking.getInitialURL().then(receive);
  isLaunchRead = true;
  const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
  return () => subscription.remove();
}
