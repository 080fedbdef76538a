/** Writes and reads downloads' folders. */
import pLimit from 'p-limit';
import { ABANDONED_AFTER_MS, FILES_AT_ONCE } from '../../constants/downloads';
import type { Score } from '../score/parse';
import { scoreSummarySchema, type Layout, type ScoreSummary } from '../score/schema';
import { isPictureScore, parseDocument, pictureUrls, withAddresses, type PictureScore } from '../userScores/document';
import { currentCopies, type Copy } from './copies';
import type { FetchedScore } from './fetchScore';
import type { FileStore } from './fileStore';
import {
  COVER_FILE,
  documentFile,
  folderPrefix,
  isWhole,
  madeAtMs,
  MANIFEST_FILE,
  manifestSchema,
  opensAsPreview,
  OWNER_FILE,
  pageFile,
  PDF_FILE,
  pictureFile,
  sourceSchema,
  variantName,
  type Download,
  type Manifest,
} from './manifest';

export class DownloadFolders {
  constructor(private readonly files: FileStore) {}

  /** Each user's current copy of each score. Other copies, and what a kill left half written, are deleted. */
  async list(): Promise<Copy[]> {
    const read = await Promise.all((await this.files.folders()).map((folder) => this.read(folder)));
    const copies = read.filter((copy) => copy !== undefined);
    const owners = [...new Set(copies.map(({ owner }) => owner))];
    const current = new Set(owners.flatMap((owner) => [...currentCopies(copies, owner).values()]));
    for (const { download } of copies) if (!current.has(download)) await this.discard(download.folder);
    return copies.filter(({ download }) => current.has(download));
  }

  /** The folders that a user has now, another tab's included: all, or those of one score. */
  async ownedBy(owner: string | undefined, scoreId?: string): Promise<string[]> {
    const prefix = scoreId === undefined ? '' : folderPrefix(scoreId);
    const folders = (await this.files.folders()).filter((folder) => folder.startsWith(prefix));
    const owners = await Promise.all(folders.map((folder) => this.readIfThere(folder, OWNER_FILE)));
    return folders.filter((_, at) => owners[at] === owner);
  }

  /** All or nothing. Pictures that the `older` download has are copied from it. */
  async save(fetched: FetchedScore, owner: string | undefined, now: number, older?: Download): Promise<Download> {
    const { score, variants, files, pictures = [] } = fetched;
    const folder = folderPrefix(score.id) + Date.now();
    const bytes = [...files.values()].reduce((sum, content) => sum + content.length, 0);
    const contents = { savedAt: new Date(now).toISOString(), bytes, variants, hasPdf: files.has(PDF_FILE) };
    const manifest: Manifest = { version: 2, ...sourceSchema.parse(score), ...contents };
    try {
      if (owner) await this.setOwner(folder, owner);
      for (const [name, content] of files) await this.files.write(`${folder}/${name}`, content);
      manifest.bytes += await this.savePictures(folder, pictures, older);
      await this.files.write(`${folder}/${MANIFEST_FILE}`, JSON.stringify(manifest));
      return await this.describe(folder, manifest);
    } catch (error) {
      await this.discard(folder);
      throw error;
    }
  }

  setOwner(folder: string, owner: string): Promise<void> {
    return this.files.write(`${folder}/${OWNER_FILE}`, owner);
  }

  /** The score with its pages on the device. A VIP score is a preview for anyone but a member. */
  async open(download: Download, layout: Layout, isMember: boolean): Promise<Score | PictureScore> {
    const { folder, variants } = download;
    const isPreview = opensAsPreview(download, isMember);
    const asked = variantName(layout, isPreview);
    const variant = variants.includes(asked) ? asked : variantName('phone', isPreview);
    const score = parseDocument(await this.readDocument(folder, variant));
    if (isPictureScore(score)) {
      const find = async (url: string) => [url, await this.files.address(`${folder}/${pictureFile(url)}`)] as const;
      const found = new Map(await Promise.all(pictureUrls(score).map(find)));
      return withAddresses(score, (url) => found.get(url) ?? url);
    }
    const addresses = score.pageImageUrls.map((_, index) =>
      this.files.address(`${folder}/${pageFile(variant, index)}`),
    );
    return { ...score, pageImageUrls: await Promise.all(addresses) };
  }

  /** For when the cache lacks it. */
  async readSummary(download: Download): Promise<ScoreSummary> {
    return scoreSummarySchema.parse(await this.readDocument(download.folder, variantName('phone', !isWhole(download))));
  }

  readPdf({ folder }: Download): Promise<Uint8Array> {
    return this.files.readBytes(`${folder}/${PDF_FILE}`);
  }

  /** Deletes only the manifest, which needs no room on the disk and can be undone by `restore`. */
  unlist({ folder }: Download): Promise<void> {
    return this.files.removeFile(`${folder}/${MANIFEST_FILE}`);
  }

  /** Rejects if another tab's launch has deleted the files meanwhile. */
  async restore(download: Download): Promise<void> {
    await this.readSummary(download);
    await this.files.write(`${download.folder}/${MANIFEST_FILE}`, JSON.stringify(manifestSchema.parse(download)));
  }

  remove(folder: string): Promise<void> {
    return this.files.remove(folder);
  }

  /** What cannot be deleted now is found again by the next `list`. */
  discard(folder: string): Promise<void> {
    return this.remove(folder).catch(() => undefined);
  }

  /** Resolves to their size. After a failure it waits for the writes under way, so that the folder can be deleted. */
  private async savePictures(folder: string, pictures: Required<FetchedScore>['pictures'], older?: Download) {
    const failures: unknown[] = [];
    let bytes = 0;
    await pLimit(FILES_AT_ONCE).map(pictures, async ({ name, fetch }) => {
      if (failures.length > 0) return;
      try {
        const kept = older && name !== COVER_FILE && this.files.readBytes(`${older.folder}/${name}`).catch(fetch);
        const content = await (kept || fetch());
        await this.files.write(`${folder}/${name}`, content);
        bytes += content.length;
      } catch (error) {
        failures.push(error);
      }
    });
    if (failures.length > 0) throw failures[0];
    return bytes;
  }

  private async read(folder: string): Promise<Copy | undefined> {
    try {
      const [text, owner] = await Promise.all(
        [MANIFEST_FILE, OWNER_FILE].map((name) => this.readIfThere(folder, name)),
      );
      if (text) return { download: await this.describe(folder, manifestSchema.parse(JSON.parse(text))), owner };
      if (Date.now() - madeAtMs(folder) > ABANDONED_AFTER_MS) await this.remove(folder);
    } catch {
      // A read that fails today may work tomorrow, so the folder stays.
    }
    return undefined;
  }

  /** An empty file counts as missing, since iOS makes a file empty before it fills it. */
  private async readIfThere(folder: string, name: string): Promise<string | undefined> {
    const path = `${folder}/${name}`;
    return ((await this.files.exists(path)) && (await this.files.readText(path))) || undefined;
  }

  private async readDocument(folder: string, variant: string): Promise<unknown> {
    return JSON.parse(await this.files.readText(`${folder}/${documentFile(variant)}`));
  }

  private async describe(folder: string, manifest: Manifest): Promise<Download> {
    return { ...manifest, folder, coverAddress: await this.files.address(`${folder}/${COVER_FILE}`) };
  }
}
