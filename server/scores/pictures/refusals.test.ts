import { PDFDocument } from '@cantoo/pdf-lib';
import AdmZip from 'adm-zip';
import sharp from 'sharp';
import { plainScore } from '../../../tests/support/plainScore';
import { inspectFile, preparePage } from './pictures';

async function pdf({ pages = 1, size = [595, 842], security = undefined } = {}) {
  const document = await PDFDocument.create();
  for (let page = 0; page < pages; page++) document.addPage(size).drawText('Sonata', { x: 100, y: 100 });
  if (security) document.encrypt(security);
  return Buffer.from(await document.save());
}

function zip(name, text) {
  const archive = new AdmZip();
  archive.addFile(name, Buffer.from(text));
  return archive.toBuffer();
}

const photo = () =>
  sharp({ create: { width: 400, height: 300, channels: 3, noise: { type: 'gaussian', mean: 200, sigma: 20 } } });

/** The size is in the frame header. Nothing reads further. */
async function hugeJpeg() {
  const jpeg = await photo().jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  return jpeg.fill(Buffer.from([0x75, 0x30]), frame + 5, frame + 9);
}

async function pdfOfHugeJpeg() {
  const document = await PDFDocument.create();
  document.addPage().drawImage(await document.embedJpg(Uint8Array.from(await hugeJpeg())), { width: 500, height: 500 });
  return document.save();
}

const cut = (bytes) => bytes.subarray(0, bytes.length / 2);
const answer = (promise) =>
  promise.then(
    ({ kind, pageCount }) => `${kind} ${pageCount}`,
    ({ status, code, message }) => `${status} ${code} ${message}`,
  );

test.each([
  ['a PDF', () => pdf({ pages: 3 }), /^pdf 3$/],
  ['a PDF after a mail header', async () => Buffer.concat([Buffer.from('From: me\n\n'), await pdf()]), /^pdf 1$/],
  ['600 pages', () => pdf({ pages: 600 }), /^pdf 600$/],
  ['601 pages', () => pdf({ pages: 601 }), /^413 too_many_pages .*601.*600/],
  ['a PDF that forbids printing', () => pdf({ security: { ownerPassword: 'a', permissions: {} } }), /^pdf 1$/],
  ['a PDF with a password', () => pdf({ security: { userPassword: 'a' } }), /^422 needs_password .*password/],
  ['half a PDF', async () => cut(await pdf()), /^422 damaged_file/],
  ['a page of ten metres', () => pdf({ size: [595, 28_000] }), /^413 too_large Page 1/],
  ...['jpeg', 'png', 'webp', 'tiff'].map((format) => [format, () => photo().toFormat(format).toBuffer(), /^photo 1$/]),
  ['a huge photo', hugeJpeg, /^413 too_large .*30000 × 30000/],
  ['a huge picture in a PDF', pdfOfHugeJpeg, /^413 too_large .*30000 × 30000/],
  ['the first bytes of a JPEG', async () => (await photo().jpeg().toBuffer()).subarray(0, 30), /^422 damaged_file/],
  ['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), /^415 .*HEIC.*JPEG/],
  ['MIDI', () => Buffer.from('MThd\0\0\0\x06'), /^415 .*MIDI.*MuseScore.*Export > MusicXML/],
  ['.mscz', () => zip('song.mscx', '<museScore/>'), /^415 .*MuseScore file.*Export > MusicXML/],
  ['.mscx', () => Buffer.from('<?xml version="1.0"?>\n<museScore version="4.20">'), /^415 .*MuseScore file/],
  ['MusicXML', () => Buffer.from(plainScore({})), /^musicxml/],
  ['MusicXML in UTF-16', () => Buffer.from(`\ufeff${plainScore({})}`, 'utf16le'), /^musicxml/],
  ['.mxl', () => zip('score.xml', plainScore({})), /^musicxml/],
  ['text', () => Buffer.from('Dear pupil'), /^415 .*not a PDF/],
  ['nothing', () => Buffer.alloc(0), /^422 empty_file/],
])('answers %s', async (_, make, expected) => {
  expect(await answer(inspectFile(await make()))).toMatch(expected);
});

test('refuses a photo that is cut off, and not half a page of it', async () => {
  expect(await answer(preparePage(cut(await photo().jpeg().toBuffer()), 0))).toMatch(/^422 damaged_file/);
});

test('gives a page for a picture of one pixel', async () => {
  const dot = await photo().resize(1, 1).png().toBuffer();
  expect((await preparePage(dot, 0)).pages).toMatchObject([{ systems: [] }]);
});
