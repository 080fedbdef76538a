/** A download is a folder. Its manifest is written last and deleted first, so a folder without one is no download. */
import * as z from 'zod';
import { scoreSummarySchema, type Layout } from '../score/schema';

export const MANIFEST_FILE = 'download.json';
/** Holds the user's id; a guest's download has none. It is apart so that signing in never rewrites a manifest. */
export const OWNER_FILE = 'owner.txt';
export const COVER_FILE = 'cover.webp';
export const PDF_FILE = 'score.pdf';

/** A variant is one layout of the score or of its preview: a document and its pages. */
export const variantName = (layout: Layout, isPreview: boolean) => (isPreview ? `${layout}-preview` : layout);
export const documentFile = (variant: string) => `${variant}.json`;
export const pageFile = (variant: string, index: number) => `${variant}-${index + 1}.webp`;
/** A score of pictures keeps each under the last part of its address, which never gets other bytes. */
export const pictureFile = (url: string) => `picture-${url.slice(url.lastIndexOf('/') + 1).replace(/[^\w.]/g, '-')}`;

/** What the files were fetched as. The score's summary is in the cache. */
export const sourceSchema = z.object({
  id: z.string(),
  revision: z.string().optional(),
  isVip: z.boolean(),
  coverUrl: z.string(),
  own: scoreSummarySchema.shape.own,
});

const contents = { savedAt: z.string(), bytes: z.number(), hasPdf: z.boolean() };

const version1 = z
  .object({ version: z.literal(1), score: sourceSchema, editions: z.array(z.string()), ...contents })
  .transform(({ score, editions, ...rest }) => ({ ...rest, ...score, variants: editions, version: 2 as const }));

const version2 = sourceSchema.extend({ version: z.literal(2), variants: z.array(z.string()), ...contents });

export const manifestSchema = z.union([version2, version1]);

export type Manifest = z.infer<typeof version2>;

export interface Download extends Manifest {
  folder: string;
  coverAddress: string;
}

export const isWhole = ({ variants }: Manifest) => variants.includes(variantName('phone', false));

/** Only a member can fetch it again. */
export const isWholeVip = (manifest: Manifest) => manifest.isVip && isWhole(manifest);

export const opensAsPreview = (manifest: Manifest, isMember: boolean) =>
  manifest.isVip && !(isMember && isWhole(manifest));

export const folderPrefix = (scoreId: string) => `${encodeURIComponent(scoreId)}_`;
export const madeAtMs = (folder: string) => Number(folder.slice(folder.lastIndexOf('_') + 1));
