/** Tells what a user's files are, or refuses them, without engraving or drawing anything. Runs in a worker. */
import { readFile } from 'node:fs/promises';
import { MAX_SCORE_PAGES } from '../../../src/constants/userScoreLimits';
import { Refusal } from '../../refusal';
import type { FileKind } from '../pictures/fileKind';
import { inspectFile } from '../pictures/pictures';
import { asName, type Rendition } from '../rendition/rendition';

export interface Inspection {
  kind: FileKind;
  /** One for each file. */
  files: { type: string; pageCount: number }[];
  found: Rendition['found'];
}

/** The first that matches the start of the file. `inspectFile` has already refused all other kinds. */
const PHOTO_TYPES = { jpeg: /^\xff/, png: /^\x89/, gif: /^GIF/, webp: /^RIFF/, tiff: /^(II|MM)/, avif: /^/ };

function mediaType(kind: FileKind, bytes: Buffer): string {
  const head = bytes.toString('latin1', 0, 4);
  if (kind === 'pdf') return 'application/pdf';
  if (kind === 'musicxml') return `application/vnd.recordare.musicxml${head.startsWith('PK') ? '' : '+xml'}`;
  return `image/${Object.entries(PHOTO_TYPES).find(([, start]) => start.test(head))?.[0]}`;
}

async function creditsOf(bytes: Uint8Array) {
  const { readScore } = await import('../musicxml/readScore');
  const { title, composer } = readScore({ bytes, allowsSong: true, trackIds: { right: 'right', left: 'left' } });
  return { title: asName(title), composer: asName(composer) };
}

export async function inspectUpload(sent: { path: string; name: string }[]): Promise<Inspection> {
  const inspection: Inspection = { kind: 'photo', files: [], found: {} };
  for (const { path, name } of sent) {
    const bytes = await readFile(path);
    const { kind, pageCount } = await inspectFile(bytes).catch((error) => {
      const namesFile = error instanceof Refusal && sent.length > 1;
      throw namesFile ? new Refusal(error.code, `${name}: ${error.message}`, error.status) : error;
    });
    if (kind !== 'photo' && sent.length > 1) {
      throw new Refusal('mixed_files', `Only photos can be joined into one score. Add ${name} by itself.`);
    }
    if (kind === 'musicxml') inspection.found = await creditsOf(bytes);
    inspection.kind = kind;
    inspection.files.push({ type: mediaType(kind, bytes), pageCount });
  }
  const pages = inspection.files.reduce((sum, { pageCount }) => sum + pageCount, 0);
  if (pages <= MAX_SCORE_PAGES) return inspection;
  throw new Refusal('too_many_pages', `The files have ${pages} pages, and the limit is ${MAX_SCORE_PAGES}.`, 413);
}
