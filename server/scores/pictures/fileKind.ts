/** Tells what a file is by its first bytes, whatever it is called. */
import AdmZip from 'adm-zip';
import { Refusal } from '../../refusal';

export type FileKind = 'pdf' | 'photo' | 'musicxml';

/** PDF readers accept this much before the header, and mail programs do put text there. */
const PDF_HEADER_WITHIN = 1024;
const PHOTO = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|II\*\0|MM\0\*|.{4}ftypavif)/s;
const HEIC = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;
const MIDI = /^(MThd|RIFF.{4}RMID)/s;
const FROM_MUSESCORE = 'Open it in MuseScore, which is free, choose File > Export > MusicXML, and add that file.';

const unsupported = (message: string) => new Refusal('unsupported_file', message, 415);

function isMuseScoreArchive(bytes: Buffer): boolean {
  try {
    return new AdmZip(bytes).getEntries().some(({ entryName }) => entryName.endsWith('.mscx'));
  } catch {
    throw new Refusal('damaged_file', 'The compressed file is truncated or damaged.');
  }
}

/** Zip archives and XML count as MusicXML: `readScore` tells whether they hold a score. */
export function fileKind(file: Uint8Array): FileKind {
  if (file.length === 0) throw new Refusal('empty_file', 'The file is empty.');
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  const head = bytes.toString('latin1', 0, PDF_HEADER_WITHIN);
  const isArchive = head.startsWith('PK');
  // Without its zero bytes, UTF-16 reads as ASCII.
  const text = head.replaceAll('\0', '');

  if (PHOTO.test(head)) return 'photo';
  if (HEIC.test(head)) throw unsupported('This is a HEIC photo. Save or share it as a JPEG, and add that.');
  if (MIDI.test(head)) throw unsupported(`This is a MIDI file, which holds no printed score. ${FROM_MUSESCORE}`);
  if (isArchive ? isMuseScoreArchive(bytes) : text.includes('<museScore')) {
    throw unsupported(`This is a MuseScore file. ${FROM_MUSESCORE}`);
  }
  if (isArchive || /^(\xef\xbb\xbf|\xff\xfe|\xfe\xff)?\s*</.test(text)) return 'musicxml';
  if (head.includes('%PDF-')) return 'pdf';
  throw unsupported('This is not a PDF, a photo (JPEG, PNG, WebP or TIFF) or a MusicXML file.');
}
