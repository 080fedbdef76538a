import sanitize from 'sanitize-filename';

/** At four bytes a character, this fits every file system's 255. */
const MAX_CHARACTERS = 60;

/** A name that is safe to save and to share, whatever the title. */
export function safeFileName(title: string): string {
  // Direction marks could disguise the extension, and a leading dot would hide the file.
  const plain = title.replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '').slice(0, MAX_CHARACTERS * 2);
  const words = sanitize(plain, { replacement: ' ' }).replace(/\s+/g, ' ');
  const name = [...words.replace(/^[. ]+/, '')].slice(0, MAX_CHARACTERS).join('');
  return sanitize(name) || 'Score';
}

export const pdfFileName = (title: string) => `${safeFileName(title)}.pdf`;
