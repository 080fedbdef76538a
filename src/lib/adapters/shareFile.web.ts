import type { SharedFile } from '../sharedFile';

let address: string | undefined;

export async function removeSharedFiles(): Promise<void> {
  if (address) URL.revokeObjectURL(address);
}

/** Downloads the file. The browser may read it long after, so it stays until the next is shared. */
export async function shareFile({ name, type, parts }: SharedFile): Promise<void> {
  const blobs: Blob[] = [];
  for (const read of parts) blobs.push(new Blob([(await read()) as BlobPart]));
  await removeSharedFiles();
  address = URL.createObjectURL(new Blob(blobs, { type }));
  Object.assign(document.createElement('a'), { href: address, download: name }).click();
}
