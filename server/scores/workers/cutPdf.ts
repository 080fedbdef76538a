/** Copies pages into a PDF of their own. PDFium does it, as it reads the damaged and encrypted files that it draws. */
import { readFile } from 'node:fs/promises';
import { Refusal } from '../../refusal';
import { nodeRequire } from '../nodeRequire';

/** The C calls that the package exports and does not wrap. Every number is a handle or an address in `HEAPU8`. */
interface Pdfium {
  HEAPU8: Uint8Array;
  wasmExports: { malloc(bytes: number): number };
  addFunction(call: (self: number, data: number, size: number) => number, signature: string): number;
  _FPDF_InitLibrary(): void;
  _FPDF_LoadMemDocument(data: number, size: number, password: number): number;
  _FPDF_CreateNewDocument(): number;
  _FPDF_ImportPagesByIndex(to: number, from: number, indices: number, count: number, at: number): number;
  _FPDF_SaveAsCopy(document: number, writer: number, flags: number): number;
}

/** `pages` count from 0. Each call has an instance of its own, whose memory goes with it, so nothing is freed. */
export async function cutPdf({ path, pages }: { path: string; pages: number[] }): Promise<Uint8Array> {
  const pdfium = await (nodeRequire('@hyzyla/pdfium') as { PDFiumModule(): Promise<Pdfium> }).PDFiumModule();
  function copyIn({ buffer, byteOffset, byteLength }: ArrayBufferView) {
    const address = pdfium.wasmExports.malloc(byteLength);
    pdfium.HEAPU8.set(new Uint8Array(buffer, byteOffset, byteLength), address);
    return address;
  }

  pdfium._FPDF_InitLibrary();
  const bytes = await readFile(path);
  const book = pdfium._FPDF_LoadMemDocument(copyIn(bytes), bytes.length, 0);
  const piece = pdfium._FPDF_CreateNewDocument();
  const blocks: Uint8Array[] = [];
  const writeBlock = pdfium.addFunction(
    (_self, data, size) => blocks.push(pdfium.HEAPU8.slice(data, data + size)),
    'iiii',
  );
  // FPDF_FILEWRITE is a version and a callback, which returns anything but 0 for success.
  const writer = copyIn(Int32Array.of(1, writeBlock));
  const isDone =
    pdfium._FPDF_ImportPagesByIndex(piece, book, copyIn(Int32Array.from(pages)), pages.length, 0) &&
    pdfium._FPDF_SaveAsCopy(piece, writer, 0);
  if (!isDone) throw new Refusal('damaged_file', 'These pages of the PDF are damaged, and cannot be copied.');
  return Buffer.concat(blocks);
}
