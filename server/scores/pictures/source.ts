/** Opens a PDF or a photo, and draws its pages as any viewer would show them. */
import type { PDFiumDocument, PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { MAX_SCORE_PAGES } from '../../../src/constants/userScoreLimits';
import { Refusal } from '../../refusal';
import { nodeRequire } from '../nodeRequire';
import type { Size } from './image';

/** Above the 108 megapixels of a phone's largest usual setting. */
const MAX_PIXELS = 120_000_000;
/** A picture inside a PDF is often one bit a pixel. This is a folio at 1,200 dots an inch. */
const MAX_PIXELS_IN_PDF = 300_000_000;
/** The PDF standard's own limit, 200 inches. */
const MAX_PAGE_POINTS = 14_400;
/** About 200 dots an inch on A4, or two pixels to a point on a tablet. */
const PAGE_PIXELS = 4_000_000;
const MAX_SIDE = 8_000;

export interface ColourImage extends Size {
  data: Uint8Array;
  channels: 3 | 4;
}

export interface Source {
  pageCount: number;
  /** Refuses a first page that could not be drawn, without drawing it. */
  check(): void;
  /** `page` counts from 0. */
  draw(page: number): Promise<ColourImage>;
  close(): void;
}

const damaged = (what: string) => new Refusal('damaged_file', `${what} is damaged or incomplete, and cannot be read.`);

function checkPageCount(count: number): void {
  if (count <= MAX_SCORE_PAGES) return;
  throw new Refusal('too_many_pages', `The file has ${count} pages, and the limit is ${MAX_SCORE_PAGES}.`, 413);
}

function checkPixels({ width, height }: Size, limit: number): void {
  if (width * height <= limit) return;
  const message = `The picture has ${width} × ${height} pixels, and the limit is ${limit / 1e6} megapixels.`;
  throw new Refusal('too_large', message, 413);
}

function drawnSize({ width, height }: Size, maxScale = Infinity): Size {
  const scale = Math.min(Math.sqrt(PAGE_PIXELS / (width * height)), MAX_SIDE / Math.max(width, height), maxScale);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

let pdfium: Promise<PDFiumLibrary> | undefined;

async function loadPdf(bytes: Uint8Array): Promise<PDFiumDocument> {
  pdfium ??= (nodeRequire('@hyzyla/pdfium') as typeof import('@hyzyla/pdfium')).PDFiumLibrary.init();
  return (await pdfium).loadDocument(bytes).catch(({ message }: Error) => {
    // The library tells its errors apart only by their text.
    if (!/password|security/i.test(message)) throw damaged('The PDF');
    throw new Refusal('needs_password', 'The PDF needs a password. Save a copy without one, and add that.');
  });
}

interface ImageHandle {
  objectIdx: number;
  module: {
    HEAPU8: Uint8Array;
    wasmExports: { malloc(bytes: number): number; free(pointer: number): void };
    _FPDFImageObj_GetImagePixelSize(image: number, width: number, height: number): number;
  };
}

/** Asks PDFium itself, as the wrapper gives a size only with all the picture's data, and in 16 bits. */
function pixelSizeOf({ module, objectIdx }: ImageHandle): Size {
  const pointer = module.wasmExports.malloc(8);
  const isKnown = module._FPDFImageObj_GetImagePixelSize(objectIdx, pointer, pointer + 4);
  const [width = 0, height = 0] = isKnown ? new Uint32Array(module.HEAPU8.buffer, pointer, 2) : [];
  module.wasmExports.free(pointer);
  return { width, height };
}

function openPdfPage(document: PDFiumDocument, index: number) {
  const page = document.getPage(index);
  const { originalWidth: width, originalHeight: height } = page.getOriginalSize();
  if (!(width > 0 && height > 0)) throw damaged(`Page ${index + 1} of the PDF`);
  if (Math.max(width, height) > MAX_PAGE_POINTS) {
    throw new Refusal('too_large', `Page ${index + 1} is over 5 metres (200 inches) long, which is the limit.`, 413);
  }
  for (const object of page.objects()) {
    if (object.type === 'image') checkPixels(pixelSizeOf(object as unknown as ImageHandle), MAX_PIXELS_IN_PDF);
  }
  return { page, width, height };
}

async function drawPdfPage(document: PDFiumDocument, index: number): Promise<ColourImage> {
  const { page, width, height } = openPdfPage(document, index);
  const size = drawnSize({ width, height });
  const { data } = await page.render({ ...size, scale: 1, render: 'bitmap', colorSpace: 'RGBA' });
  return { ...size, data, channels: 4 };
}

export async function openPdf(bytes: Uint8Array): Promise<Source> {
  const document = await loadPdf(bytes);
  const pageCount = document.getPageCount();
  try {
    if (pageCount === 0) throw damaged('The PDF');
    checkPageCount(pageCount);
  } catch (error) {
    document.destroy();
    throw error;
  }
  return {
    pageCount,
    check: () => void openPdfPage(document, 0),
    draw: (page) => drawPdfPage(document, page),
    close: () => document.destroy(),
  };
}

function refuseDamagedPhoto(): never {
  throw damaged('The picture');
}

async function photoSize(bytes: Uint8Array, page: number) {
  const metadata = await sharp(bytes, { page, limitInputPixels: false }).metadata().catch(refuseDamagedPhoto);
  const { width, height } = metadata.autoOrient;
  checkPixels({ width, height }, MAX_PIXELS);
  // A scanner's TIFF holds many pages. In other formats they are the frames of an animation.
  return { width, height, pageCount: metadata.format === 'tiff' ? (metadata.pages ?? 1) : 1 };
}

async function drawPhoto(bytes: Uint8Array, page: number): Promise<ColourImage> {
  const size = drawnSize(await photoSize(bytes, page), 2);
  const data = await sharp(bytes, { page, autoOrient: true, failOn: 'error' })
    .resize({ ...size, fit: 'fill', kernel: 'cubic' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer()
    .catch(refuseDamagedPhoto);
  return { ...size, data, channels: 3 };
}

export async function openPhoto(bytes: Uint8Array): Promise<Source> {
  const { pageCount } = await photoSize(bytes, 0);
  checkPageCount(pageCount);
  return { pageCount, check: () => {}, draw: (page) => drawPhoto(bytes, page), close: () => {} };
}
