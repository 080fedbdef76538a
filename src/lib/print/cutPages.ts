import { PDFDocument } from '@cantoo/pdf-lib';

/** A PDF of these pages alone, counted from 1, with the whole one's title and author. */
export async function cutPages(whole: Uint8Array, pages: number[]): Promise<Uint8Array> {
  const source = await PDFDocument.load(whole, { updateMetadata: false, parseSpeed: Infinity });
  if (pages.length === source.getPageCount()) return whole;

  const cut = await PDFDocument.create({ updateMetadata: false });
  cut.setTitle(source.getTitle() ?? '');
  cut.setAuthor(source.getAuthor() ?? '');
  const indices = pages.map((page) => page - 1);
  for (const page of await cut.copyPages(source, indices)) cut.addPage(page);
  return cut.save({ objectsPerTick: Infinity });
}
