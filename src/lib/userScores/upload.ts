/** One score on its way to the server, and what can be checked before it is sent. */
import * as z from 'zod';
import { REFUSALS } from '../../constants/strings/userScores';
import { MAX_SCORE_BYTES, MAX_SCORE_PAGES } from '../../constants/userScoreLimits';
import type { UserScoreList } from './schema';

const fileSchema = z.object({ name: z.string(), type: z.string(), bytes: z.number() });

export const uploadSchema = z.object({
  /** Sent as `uploadId`, so that a second try cannot make a second score. */
  id: z.string(),
  /** Missing until a guest has signed in. */
  owner: z.string().optional(),
  addedAt: z.number(),
  title: z.string().optional(),
  files: z.array(fileSchema).min(1),
  /** The user has said to add it although the account has the same file. */
  isRepeat: z.boolean().optional(),
  /** With `canRetry` its files are still on the device. */
  refusal: z.object({ code: z.string(), message: z.string(), canRetry: z.boolean().optional() }).optional(),
});

export type Upload = z.infer<typeof uploadSchema>;
export type Refusal = NonNullable<Upload['refusal']>;
type FileDetails = z.infer<typeof fileSchema>;

export interface PickedFile extends FileDetails {
  /** An address that an image can show. On a phone it names the app's own copy. */
  uri: string;
  /** In a browser. */
  blob?: Blob;
}

/** For files that come by "Open in" on a phone, or by a drop on a browser. */
export interface IncomingListener {
  onFiles(files: PickedFile[]): void;
  /** A file is being dragged over the page. */
  onHover(isOver: boolean): void;
  onFailure(): void;
}

/** Keeps uploads on the device until the server has them. */
export interface UploadStorage {
  /** Each upload's JSON. */
  list(): Promise<string[]>;
  /** Takes over the files, if any are given. */
  save(upload: Upload, files?: PickedFile[]): Promise<void>;
  /** Adds its files to the form. Rejects if one is missing. */
  appendFiles(upload: Upload, form: FormData): Promise<void>;
  removeFiles(upload: Upload): Promise<void>;
  remove(upload: Upload): Promise<void>;
  /** Deletes the app's copies of files that will not be sent. */
  discard(files: PickedFile[]): Promise<void>;
}

export const bytesOf = (files: FileDetails[]) => files.reduce((sum, { bytes }) => sum + bytes, 0);

export const areSameFiles = (some: FileDetails[], others: FileDetails[]) =>
  some.length === others.length &&
  some.every(({ name, bytes }, at) => bytes === others[at]?.bytes && name.normalize() === others[at].name.normalize());

const isPhoto = ({ name, type }: FileDetails) =>
  type.startsWith('image/') || /\.(jpe?g|png|webp|hei[cf]|tiff?|avif|gif)$/i.test(name);

/** Each file is a score, but photos make one together, in the order of their names: "page 2" before "page 10". */
export function groupFiles(files: PickedFile[]): PickedFile[][] {
  const photos = files.filter(isPhoto).sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
  return [...files.filter((file) => !isPhoto(file)).map((file) => [file]), ...(photos.length > 0 ? [photos] : [])];
}

export const refusal = (code: keyof typeof REFUSALS, canRetry?: boolean): Refusal => ({
  code,
  message: REFUSALS[code],
  canRetry,
});

/** Needs no account and no connection. */
export function checkFiles(files: FileDetails[]): Refusal | undefined {
  if (files.some(({ name }) => /\.(midi?|msc[zx])$/i.test(name))) return refusal('needs_musicxml');
  if (files.some(({ bytes }) => bytes === 0)) return refusal('empty_file');
  if (bytesOf(files) > MAX_SCORE_BYTES) return refusal('file_too_large');
  return files.length > MAX_SCORE_PAGES ? refusal('too_many_pages') : undefined;
}

export function checkAccount({ files, isRepeat }: Upload, { items, used, limit }: UserScoreList): Refusal | undefined {
  const isThere = items.some(({ status, originals }) => status !== 'failed' && areSameFiles(files, originals));
  if (isThere && !isRepeat) return refusal('duplicate', true);
  if (used.scores >= limit.scores) return refusal('too_many_scores', true);
  return used.bytes + bytesOf(files) > limit.bytes ? refusal('storage_full', true) : undefined;
}

/** Whether deleting a score, or a membership, would let it in. */
export const isAccountFull = ({ code }: Refusal) => code === 'too_many_scores' || code === 'storage_full';
