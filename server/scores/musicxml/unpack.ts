/** From an uploaded file, plain or compressed, to the text of its score. The content tells the format. */
import AdmZip from 'adm-zip';
import { decodeBuffer } from 'encoding-sniffer';
import { MAX_UNPACKED_BYTES } from '../../limits';
import { Refusal } from '../../refusal';
import { parseXml, select } from './xml';

const FOREIGN_SIGNATURES: [RegExp, string][] = [
  [/^%PDF/, 'a PDF'],
  [/^MThd/, 'a MIDI file'],
  [/^(.PNG|GIF8|\xff\xd8\xff)/, 'a picture'],
  [/^.SIBELIUS/s, 'a Sibelius file'],
  [/^ENIGMA/, 'a Finale file'],
  [/^\s*<(!doctype )?html/i, 'a web page'],
];

export function notMusicXml(what: string): Refusal {
  return new Refusal('not_musicxml', `The file is ${what}, not MusicXML. Export the score as .musicxml or .mxl.`, 415);
}

const decode = (bytes: Buffer) => decodeBuffer(bytes, { defaultEncoding: 'utf-8' }).trimStart();

/** The library inflates no further than the declared size, so a header that lies fails as damage. */
function inflate(entry: AdmZip.IZipEntry): string {
  if (entry.header.size > MAX_UNPACKED_BYTES) {
    throw new Refusal('too_large', `The file unpacks to more than ${MAX_UNPACKED_BYTES / 2 ** 20} MB.`, 413);
  }
  return decode(entry.getData());
}

function scoreInArchive(bytes: Buffer): string {
  const entries = new AdmZip(bytes).getEntries();
  const named = (path?: string) => entries.find(({ entryName }) => entryName === path);
  if (entries.some(({ entryName }) => entryName.endsWith('.mscx'))) throw notMusicXml('a MuseScore file');

  const container = named('META-INF/container.xml');
  const [rootFile] = container ? select(parseXml(inflate(container)), 'rootfiles', 'rootfile') : [];
  const score =
    named(rootFile?.attributes['full-path']) ??
    entries.find(({ entryName }) => /^(?!META-INF|__MACOSX).*\.(music)?xml$/i.test(entryName));
  if (!score) throw notMusicXml('a zip archive with no score in it');
  return inflate(score);
}

export function unpack(file: Uint8Array): string {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  const head = bytes.toString('latin1', 0, 64);
  const foreign = FOREIGN_SIGNATURES.find(([signature]) => signature.test(head));
  if (foreign) throw notMusicXml(foreign[1]);
  if (!head.startsWith('PK')) return decode(bytes);
  try {
    return scoreInArchive(bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('damaged_file', 'The compressed file is truncated or damaged, or is larger than it declares.');
  }
}
