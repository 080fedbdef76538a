/** All that is stored of a user's score. Files are given by their names in the media store. */
import type { PageChoice } from '../../../src/lib/score/pictureSchema';
import type { FileKind } from '../../scores/pictures/fileKind';
import type { Size } from '../../scores/pictures/image';
import type { CleanPage, Rotation } from '../../scores/pictures/pictures';
import type { Heading } from '../../scores/print';
import { headingOf, type Rendition } from '../../scores/rendition/rendition';

export interface Failure {
  code: string;
  message: string;
}

export interface Original {
  file: string;
  /** As the user called it. */
  name: string;
  type: string;
  bytes: number;
  /** 0 for MusicXML. */
  pageCount: number;
}

export interface UserScoreRecord {
  id: string;
  userId: string;
  uploadId?: string;
  createdAt: string;
  revision: number;
  kind: FileKind;
  originals: [Original, ...Original[]];
  /** What the file says of itself. */
  found: Rendition['found'];
  title?: string;
  composer?: string;
  /** Of pictures. Left out, the file's own order. */
  order?: PageChoice[];
  /** Of MusicXML, with the heading that its printed pages have. */
  rendition?: Rendition & { heading: Heading };
  /** Of MusicXML. A later engraver tries again. */
  failure?: Failure & { engraverVersion: number };
}

export interface StoredSide extends Omit<CleanPage, 'bytes'> {
  file: string;
  thumbnail: string;
}

/** A source page, as it came out when turned `rotate` degrees from the upright that was found. */
export interface StoredPage {
  sourcePage: number;
  rotate: Rotation;
  /** From the untouched page. */
  rotation: Rotation;
  /** One, two for a sheet of two pages, or none after a failure. */
  sides: StoredSide[];
  /** Kept only where `rotate` is 0. */
  untouched?: Size & { file: string };
  failure?: Failure;
}

export const headingFor = ({ title, composer, found, originals, rendition }: UserScoreRecord): Heading =>
  headingOf(
    { title, composer: composer ?? found.composer ?? '' },
    { found: rendition?.found ?? found, fileName: originals[0].name },
  );

/** For each source page in turn, the file that holds it and its index there. */
export const sourcePagesOf = ({ originals }: UserScoreRecord) =>
  originals.flatMap((original) => Array.from({ length: original.pageCount }, (_, index) => ({ original, index })));

export const mediaUrl = (id: string, name: string) => `/my-scores/${id}/media/${name}`;
