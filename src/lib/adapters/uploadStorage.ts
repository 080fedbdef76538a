import BlobUtil from 'react-native-blob-util';
import type { Upload, UploadStorage } from '../userScores/upload';
import { fileUrl, keepOutOfBackups, unlink, writeFile } from './files';

const { fs } = BlobUtil;

const root = () => `${fs.dirs.DocumentDir}/uploads`;
const manifestOf = (id: string) => `${root()}/${id}/upload.json`;
const filesOf = ({ id }: Upload) => `${root()}/${id}/files`;

/** The library takes paths, and does not decode a URL. */
export const pathOf = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** A folder for each upload. Its manifest is written last, so a folder without one was cut short. */
export const uploadStorage: UploadStorage = {
  async list() {
    const texts: string[] = [];
    for (const id of (await fs.exists(root())) ? await fs.ls(root()) : []) {
      if (await fs.exists(manifestOf(id))) texts.push(await fs.readFile(manifestOf(id), 'utf8'));
      else await unlink(`${root()}/${id}`);
    }
    return texts;
  },
  async save(upload, files) {
    if (files) {
      await fs.mkdir(filesOf(upload));
      await keepOutOfBackups(root());
      for (const [index, { uri }] of files.entries()) await fs.mv(pathOf(uri), `${filesOf(upload)}/${index}`);
    }
    await writeFile(manifestOf(upload.id), JSON.stringify(upload));
  },
  async appendFiles(upload, form) {
    for (const [index, { name, type }] of upload.files.entries()) {
      const path = `${filesOf(upload)}/${index}`;
      if (!(await fs.exists(path))) throw new Error(`${path} is missing.`);
      // React Native reads such a part natively. Android refuses one with no type.
      form.append('file', { uri: fileUrl(path), name, type: type || 'application/octet-stream' } as unknown as Blob);
    }
  },
  removeFiles: (upload) => unlink(filesOf(upload)),
  remove: ({ id }) => unlink(`${root()}/${id}`),
  async discard(files) {
    for (const { uri } of files) await unlink(pathOf(uri));
  },
};
