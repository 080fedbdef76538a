import { createHash } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import { plainScore } from './plainScore';

export const SIX_PAGES = plainScore({ measures: 280 });

/** A hash of what each page of a PDF draws. */
export async function pageContents(pdf) {
  const document = await PDFDocument.load(Uint8Array.from(pdf));
  return document.getPages().map(({ node }) => {
    const hash = createHash('sha1');
    for (const stream of node.normalizedEntries().Contents.asArray()) {
      hash.update(document.context.lookup(stream).getContents());
    }
    return hash.digest('hex');
  });
}
