/** Names a piece's key. Files seldom state the mode, and often state it wrongly. */
import { modulo } from '../../../src/lib/numbers';
import { alterInKey, type Note } from './notes';

/** Tonics by their major key's fifths, from 7 flats. The relative minor's tonic is three places later. */
const TONICS = 'C♭ G♭ D♭ A♭ E♭ B♭ F C G D A E B F♯ C♯ G♯ D♯ A♯'.split(' ');
const IN_TITLE = /\b(?:[Ii]n ([a-g])|([A-G]))(?:[ -]?([Ss]harp|[Ff]lat|[#♯b♭]))?[ -]([Mm]ajor|[Mm]inor)\b/;
/** Music with a larger share of notes outside its signature has no key to name. */
const MOST_CHROMATIC = 1 / 3;

function keyInTitle(title: string): string | undefined {
  const [, small, letter = small, sign, mode] = IN_TITLE.exec(title) ?? [];
  const accidental = !sign ? '' : /^[s#♯]/i.test(sign) ? '♯' : '♭';
  return letter && mode && `${letter.toUpperCase()}${accidental} ${mode.toLowerCase()}`;
}

/**
 * The signature's major or its relative minor: whichever has its tonic in the bass at the end, or else at the start.
 */
function keyOfNotes(notes: Note[], lastBar: number): string | undefined {
  const chromatic = notes.filter(({ degree, alter, fifths }) => alter !== alterInKey(degree, fifths));
  if (chromatic.length > notes.length * MOST_CHROMATIC) return undefined;
  const barOf = (note: Note | undefined) => notes.filter(({ bar }) => bar === note?.bar);
  const opening = barOf(notes.find(({ bar }) => bar.barOffset === 0));
  const fifths = opening[0]?.fifths ?? 0;
  const closing = barOf(notes.findLast(({ bar }) => bar.index <= lastBar)).filter((note) => note.fifths === fifths);
  const lastBeat = closing.reduce((latest, { beat }) => Math.max(latest, beat), 0);
  const lastChord = closing.filter(({ beat, length }) => beat + length > lastBeat);

  const major = modulo(7 * fifths, 12);
  const minor = modulo(major - 3, 12);
  const tonic = [closing, lastChord, opening]
    .map((among) => among.reduce((lowest, { midi }) => Math.min(lowest, midi), Infinity) % 12)
    .find((bass) => bass === major || bass === minor);
  const name = TONICS[fifths + (tonic === minor ? 10 : 7)];
  return tonic === undefined || !name ? undefined : `${name} ${tonic === minor ? 'minor' : 'major'}`;
}

/** `lastBar` is the index of the measure that is played last. */
export function readKey(titles: (string | undefined)[], notes: Note[], lastBar: number): string | undefined {
  return keyInTitle(titles.join('; ')) ?? keyOfNotes(notes, lastBar);
}
