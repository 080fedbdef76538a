import { createHash } from 'node:crypto';
import { clamp } from '../../../src/lib/numbers';

/** A name-based UUID (RFC 9562, version 8): the same text always gives the same one. */
export function uuidOf(name: string): string {
  const hex = createHash('sha256').update(name).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/**
 * Recognises a file by its XML, whatever its name, packing, encoding, line ends or indentation. A score's id is the
 * fingerprint of its first file. Changing this rule would stop every published file from being recognised.
 */
export function fingerprintOf(xml: string): string {
  const withoutDeclaration = xml.replace(/^\s*<\?xml\s[^>]*>/, '');
  return uuidOf(withoutDeclaration.replace(/\s+/g, '').normalize());
}

/** The owner is part of the name, so two scores share no address even where they share a picture. */
export const mediaName = (owner: string, bytes: Uint8Array, extension: string) =>
  `${createHash('sha256').update(owner).update(bytes).digest('hex')}.${extension}`;

const PHRASE_NOTES = 5;
const LEAST_SHARED = 0.6;

/**
 * Whether one file could be a correction of the other: most runs of notes in the shorter are in the longer too.
 * In a piece of a few bars one note would spoil most runs, so there they are shorter.
 */
export function isSameMusic(first: string, second: string): boolean {
  const scores = [first, second].map((xml) =>
    Array.from(
      xml.matchAll(/<step>\s*([A-G])\s*<\/step>.{0,200}?<octave>\s*(\d)/gs),
      ([, step, octave]) => `${step}${octave}`,
    ),
  );
  const length = clamp(Math.floor(Math.min(...scores.map((notes) => notes.length)) / 5), 1, PHRASE_NOTES);
  const [a = new Set(), b = new Set()] = scores.map(
    (notes) => new Set(notes.slice(length - 1).map((_, at) => notes.slice(at, at + length).join())),
  );
  return a.intersection(b).size >= LEAST_SHARED * Math.max(Math.min(a.size, b.size), 1);
}
