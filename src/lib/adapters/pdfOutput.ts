import { printAsync } from 'expo-print';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { fileUrl, unlink, writeFile } from './files';

/** Android shares only from the cache folder. */
const folder = () => `${BlobUtil.fs.dirs.CacheDir}/pdf`;

export const removeSavedPdfs = () => unlink(folder());

async function writeToCache(pdf: Uint8Array, name: string): Promise<string> {
  const path = `${folder()}/${name}`;
  await writeFile(path, pdf);
  return fileUrl(path);
}

/** Writes the file and opens the Share sheet, from which it can be kept or sent. */
export async function savePdf(pdf: Uint8Array, name: string): Promise<void> {
  await Share.open({ url: await writeToCache(pdf, name), type: 'application/pdf', failOnCancel: false });
}

export async function printPdf(pdf: Uint8Array, name: string): Promise<void> {
  try {
    await printAsync({ uri: await writeToCache(pdf, name) });
  } catch (error) {
    // iOS reports a closed dialog as an error.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
