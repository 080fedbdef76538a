/** A picture score's PDF: its cleaned pages in the user's order. It is made as it is sent, a page at a time. */
import { Readable } from 'node:stream';
import type Pdf from 'pdfkit';
import { nodeRequire } from '../../scores/nodeRequire';
import { readStored } from '../../storage/mediaStore';
import type { ShownPage } from '../store/arrangement';
import { headingFor, type UserScoreRecord } from '../store/record';
import type { Tools } from '../work/tools';

/** In points. It keeps the music on the paper when A4 is printed on Letter. */
const MARGIN = 28;

async function* write({ media, workers }: Tools, record: UserScoreRecord, pages: ShownPage[]) {
  const { title, composer } = headingFor(record);
  const PdfDocument = nodeRequire('pdfkit') as typeof Pdf;
  const info = { Title: title, Author: composer, CreationDate: new Date(record.createdAt) };
  const pdf = new PdfDocument({ autoFirstPage: false, displayTitle: true, info });
  for (const { side } of pages) {
    const png = await workers.run('pageForPrint', await readStored(media, side.file), record.userId);
    const { page } = pdf.addPage({ size: 'A4', layout: side.width > side.height ? 'landscape' : 'portrait' });
    const fit: [number, number] = [page.width - 2 * MARGIN, page.height - 2 * MARGIN];
    pdf.image(Buffer.from(png), MARGIN, MARGIN, { fit, align: 'center' });
    for (let written; (written = pdf.read());) yield written;
  }
  pdf.end();
  yield* pdf;
}

export const picturePdf = (...given: Parameters<typeof write>) => Readable.from(write(...given), { objectMode: false });
