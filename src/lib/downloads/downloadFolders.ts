/** Writes and reads downloads' folders. */
import { ABANDONED_AFTER_MS } from '../../constants/downloads';
import { parseScore, type Score } from '../score/parse';
import type { Layout } from '../score/schema';
import type { FetchedScore } from './fetchScore';
import type { FileStore } from './fileStore';
import {
  COVER_FILE,
  documentFile,
  editionName,
  isWhole,
  madeAtMs,
  MANIFEST_FILE,
  manifestSchema,
  newFolder,
  pageFile,
  PDF_FILE,
  type Download,
  type Manifest,
} from './manifest';

export class DownloadFolders {
  constructor(private readonly files: FileStore) {}

  /** The newest download of each score. Older copies, and what a kill left half written, are deleted. */
  async list(): Promise<Download[]> {
    const folders = (await this.files.folders()).sort((a, b) => madeAtMs(b) - madeAtMs(a));
    const found = await Promise.all(folders.map((folder) => this.read(folder)));
    const newest = new Map<string, Download>();
    for (const download of found) {
      if (download && !newest.has(download.score.id)) newest.set(download.score.id, download);
      else if (download) await this.discard(download.folder);
    }
    return [...newest.values()];
  }

  /** All or nothing. */
  async save({ score, editions, files }: FetchedScore): Promise<Download> {
    const now = new Date();
    const folder = newFolder(score.id, now);
    const bytes = [...files.values()].reduce((sum, content) => sum + content.length, 0);
    const hasPdf = files.has(PDF_FILE);
    const manifest: Manifest = { version: 1, score, savedAt: now.toISOString(), bytes, editions, hasPdf };
    try {
      for (const [name, content] of files) await this.files.write(`${folder}/${name}`, content);
      await this.files.write(`${folder}/${MANIFEST_FILE}`, JSON.stringify(manifest));
      return await this.describe(folder, manifest);
    } catch (error) {
      await this.discard(folder);
      throw error;
    }
  }

  /** The score with its pages on the device. A VIP score is a preview for anyone but a member. */
  async open(download: Download, layout: Layout, isMember: boolean): Promise<Score> {
    const { folder, editions, score: summary } = download;
    const isPreview = summary.isVip && !(isMember && isWhole(download));
    const asked = editionName(layout, isPreview);
    const edition = editions.includes(asked) ? asked : editionName('phone', isPreview);
    const score = parseScore(JSON.parse(await this.files.readText(`${folder}/${documentFile(edition)}`)));
    const addresses = score.pageImageUrls.map((_, index) =>
      this.files.address(`${folder}/${pageFile(edition, index)}`),
    );
    return { ...score, pageImageUrls: await Promise.all(addresses) };
  }

  readPdf({ folder }: Download): Promise<Uint8Array> {
    return this.files.readBytes(`${folder}/${PDF_FILE}`);
  }

  remove(folder: string): Promise<void> {
    return this.files.remove(folder);
  }

  /** What cannot be deleted now is found again by the next `list`. */
  discard(folder: string): Promise<void> {
    return this.remove(folder).catch(() => undefined);
  }

  private async read(folder: string): Promise<Download | undefined> {
    const path = `${folder}/${MANIFEST_FILE}`;
    try {
      // iOS makes a file empty before it fills it.
      const text = (await this.files.exists(path)) && (await this.files.readText(path));
      if (text) return await this.describe(folder, manifestSchema.parse(JSON.parse(text)));
      if (Date.now() - madeAtMs(folder) > ABANDONED_AFTER_MS) await this.remove(folder);
    } catch {
      // A read that fails today may work tomorrow, so the folder stays.
    }
    return undefined;
  }

  private async describe(folder: string, manifest: Manifest): Promise<Download> {
    return { ...manifest, folder, coverAddress: await this.files.address(`${folder}/${COVER_FILE}`) };
  }
}
