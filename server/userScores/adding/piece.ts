/** Copies a range of a book's pages into files of their own, so that the piece outlives the book and holds no more of it. */
import { rename, rm, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { MAX_SCORE_BYTES } from '../../../src/constants/userScoreLimits';
import type { NewPiece } from '../../../src/lib/userScores/schema';
import { largerThan } from '../../http/form';
import { Refusal } from '../../refusal';
import { asName } from '../../scores/rendition/rendition';
import { arrange } from '../store/arrangement';
import { newFileName } from '../store/files';
import { pagesOf } from '../store/queries';
import { headingFor, sourcePagesOf, type UserScoreRecord } from '../store/record';
import { blameFile, type Tools } from '../work/tools';
import type { Arrival, SentFile } from './addScore';

/** The files of a piece, and for each of their pages in turn, its number in the book. */
interface Copy {
  files: SentFile[];
  sourcePages: number[];
}

async function cutFromPdf(tools: Tools, book: UserScoreRecord, sourcePages: number[], folder: string): Promise<Copy> {
  const [original] = book.originals;
  const path = await tools.scratch.fetchInto(folder, original.file);
  const pages = sourcePages.map((page) => page - 1);
  const bytes = await tools.workers.run('cutPdf', { path, pages }, book.userId).catch(blameFile);
  if (bytes.length > MAX_SCORE_BYTES) throw largerThan(MAX_SCORE_BYTES);
  const file = newFileName('original');
  await Promise.all([writeFile(join(folder, file), bytes), rm(path)]);
  const name = `${parse(original.name).name} (pages ${sourcePages[0]}-${sourcePages.at(-1)}).pdf`;
  return { files: [{ file, name, bytes: bytes.length }], sourcePages };
}

/** A picture file of several pages is copied whole. */
async function copyPhotos({ scratch }: Tools, book: UserScoreRecord, wanted: number[], folder: string): Promise<Copy> {
  const sources = sourcePagesOf(book);
  const originals = book.originals.filter((original) =>
    wanted.some((page) => sources[page - 1]?.original === original),
  );
  const files = [];
  for (const { file: stored, name, bytes } of originals) {
    const file = newFileName('original');
    await rename(await scratch.fetchInto(folder, stored), join(folder, file));
    files.push({ file, name, bytes });
  }
  return { files, sourcePages: sources.flatMap(({ original }, at) => (originals.includes(original) ? at + 1 : [])) };
}

export async function cutPiece(tools: Tools, book: UserScoreRecord, piece: NewPiece, folder: string): Promise<Arrival> {
  const { from, to, uploadId } = piece;
  const { shown } = arrange(book, await pagesOf(tools.db, book));
  if (from > to || to > shown.length) {
    throw new Refusal(
      'bad_field',
      `from and to must be in order, and among the ${shown.length} pages that are ready.`,
      400,
    );
  }
  const range = shown.slice(from - 1, to);
  const wanted = [...new Set(range.map(({ sourcePage }) => sourcePage))].sort((a, b) => a - b);
  const { files, sourcePages } = await (book.kind === 'pdf' ? cutFromPdf : copyPhotos)(tools, book, wanted, folder);
  const order = range.map(({ sourcePage, half, rotate }) => ({
    sourcePage: sourcePages.indexOf(sourcePage) + 1,
    half,
    rotate,
  }));
  const heading = headingFor(book);
  const title = piece.title ?? asName(`${heading.title}, ${from === to ? `page ${from}` : `pages ${from}–${to}`}`);
  return { files, order, uploadId, title, composer: piece.composer ?? heading.composer };
}
