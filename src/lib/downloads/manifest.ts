/** A download is a folder. Its manifest is written last, so a folder without one is no download. */
import * as z from 'zod';
import { scoreSummarySchema, type Layout } from '../score/schema';

export const MANIFEST_FILE = 'download.json';
export const COVER_FILE = 'cover.webp';
export const PDF_FILE = 'score.pdf';

export const editionName = (layout: Layout, isPreview: boolean) => (isPreview ? `${layout}-preview` : layout);
export const documentFile = (edition: string) => `${edition}.json`;
export const pageFile = (edition: string, index: number) => `${edition}-${index + 1}.webp`;

export const manifestSchema = z.object({
  version: z.literal(1),
  score: scoreSummarySchema,
  savedAt: z.string(),
  bytes: z.number(),
  editions: z.array(z.string()),
  hasPdf: z.boolean(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export interface Download extends Manifest {
  folder: string;
  coverAddress: string;
}

export const isWhole = ({ editions }: Manifest) => editions.includes(editionName('phone', false));

export const newFolder = (scoreId: string, now: Date) => `${encodeURIComponent(scoreId)}_${now.getTime()}`;
export const madeAtMs = (folder: string) => Number(folder.slice(folder.lastIndexOf('_') + 1));
