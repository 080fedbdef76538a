import { openDB, type IDBPDatabase } from 'idb';
import type { UploadStorage } from '../userScores/upload';

interface Stores {
  uploads: { key: string; value: string };
  files: { key: string; value: ArrayBuffer[] };
}

let opening: Promise<IDBPDatabase<Stores>> | undefined;
const database = () =>
  (opening ??= openDB<Stores>('uploads', 1, {
    upgrade(created) {
      created.createObjectStore('uploads');
      created.createObjectStore('files');
    },
  }));

const transaction = async () => (await database()).transaction(['uploads', 'files'], 'readwrite');

export const uploadStorage: UploadStorage = {
  list: async () => (await database()).getAll('uploads'),
  async save(upload, files) {
    // A stored File may only point to the user's, which they can move or change before it is sent.
    const contents = files && (await Promise.all(files.map(({ blob }) => new Response(blob).arrayBuffer())));
    const writing = await transaction();
    await Promise.all([
      writing.done,
      contents && writing.objectStore('files').put(contents, upload.id),
      writing.objectStore('uploads').put(JSON.stringify(upload), upload.id),
    ]);
    await uploadStorage.discard(files ?? []);
  },
  async appendFiles({ id, files }, form) {
    const contents = await (await database()).get('files', id);
    if (!contents) throw new Error(`The files of ${id} are missing.`);
    for (const [index, { name, type }] of files.entries()) {
      form.append('file', new File(contents.slice(index, index + 1), name, { type }));
    }
  },
  removeFiles: async ({ id }) => (await database()).delete('files', id),
  async remove({ id }) {
    const writing = await transaction();
    await Promise.all([
      writing.done,
      writing.objectStore('files').delete(id),
      writing.objectStore('uploads').delete(id),
    ]);
  },
  discard: async (files) => files.forEach(({ uri }) => URL.revokeObjectURL(uri)),
};
