/** Finds opus and catalogue numbers in titles, and spells them one way. */

const OPUS =
  /\b(?:opus|op)\.?\s?(posth\b\.?\s?)?(\d{1,3}[a-c]?)\b(?:\s?\/\s?(\d+)|\D{0,30}?\b(?:no|nr|n[°º])\.?\s?(\d+))?/i;

/** Each catalogue's pattern, and how it is written. Single letters must be capitals, as they are common. */
const CATALOGUES: [RegExp, string][] = [
  [/\bBWV\.?\s?Anh(?:ang)?\.?\s?(?:I+\s)?(\d+)/i, 'BWV Anh.'],
  [/\bBWV\.?\s?(\d+[a-z]?)\b/i, 'BWV'],
  [/\bHWV\.?\s?(\d+)/i, 'HWV'],
  [/\bWoO\.?\s?(\d+)/i, 'WoO'],
  [/\bHob\.?\s?([IVX]+[a-z]?[:/]\s?\d+)/, 'Hob.'],
  [/\b(?:K|KV|Kk|K\.V)\.?\s?(\d+[a-z]?)\b/, 'K.'],
  [/\bWq\.?\s?(\d+(?:\/\d+)?)/, 'Wq.'],
  ...[...'DLSHB'].map((letter): [RegExp, string] => [
    // With one digit and no stop it is more likely a chord or a note.
    new RegExp(`\\b${letter}(?:\\.\\s?|\\s?(?=\\d\\d))(\\d+[a-z]?)\\b`),
    `${letter}.`,
  ]),
];

function opusOf(text: string): string | undefined {
  const [, posthumous, opus, slashed, number = slashed] = OPUS.exec(text) ?? [];
  if (opus) return `Op. ${posthumous ? 'posth. ' : ''}${opus}${number ? ` No. ${number}` : ''}`;
  for (const [pattern, name] of CATALOGUES) {
    const entry = pattern.exec(text)?.[1];
    if (entry) return `${name} ${entry}`;
  }
}

/** From the first text that has one. */
export function opusIn(texts: string[]): string | undefined {
  return texts.map(opusOf).find(Boolean);
}
