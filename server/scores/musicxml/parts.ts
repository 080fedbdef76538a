/** Picks the parts that hold music, and refuses what is plainly not for one player at one keyboard. */
import { Refusal } from '../../refusal';
import { declareStaves } from './undeclaredStaves';
import { child, numberOf, select, textOf, type XmlElement } from './xml';

export interface Part {
  element: XmlElement;
  name: string;
  measures: XmlElement[];
  staves: number;
  /** A singer or another player whom the keyboard accompanies. The part is printed but not played. */
  isSoloist?: boolean;
}

export const MAX_STAVES = 4;
/** A four-part choir. */
const MAX_SOLOISTS = 4;
const KEYBOARD =
  /pian|pno|klavier|clav|keyboard|ossia|cembalo|harpsichord|organ|orgel|celest|synth|hand|\b[rl]\.?h\b|фортепиано|ピアノ|钢琴|鋼琴|피아노/i;
const OTHER_INSTRUMENT =
  /\b(viol[aio]|cello|contrabass|double bass|fl[uöû]te|flauto|piccolo|recorder|oboe|[ck]larinet|bassoon|fagott|sax|horn\b|trumpet|trombone|tuba\b|g[u]?itar|ukulele|banjo|mandolin|drum|percussion|timpani|voice$|vocal|choir|singstimme|gesang|strings\b|brass\b|wind\.)/i;
/** General MIDI's pianos, tuned percussion and organs. */
const LAST_KEYBOARD_PROGRAM = 21;

const TABLATURE = 'tablature';

const notSolo = (reason: string) => new Refusal('not_solo_keyboard', `The score is not for solo keyboard: ${reason}.`);

const hasPitch = (measure: XmlElement) => measure.children.some((note) => child(note, 'pitch'));

/** Part names are often blank or arbitrary, so only a single staff that names another instrument counts. */
function otherInstrument({ element, name, staves }: Part, entry: XmlElement | undefined): string | undefined {
  const instrument = child(entry, 'score-instrument');
  const clefs = select(element, 'measure', 'attributes', 'clef', 'sign');
  if (clefs.some(({ text }) => text === 'TAB')) return TABLATURE;
  if (staves > 1 || KEYBOARD.test(name)) return undefined;
  const program = numberOf(child(entry, 'midi-instrument'), 'midi-program') ?? 1;
  const names = [name, textOf(instrument, 'instrument-name'), textOf(instrument, 'instrument-sound')];
  const named = names.find((text) => OTHER_INSTRUMENT.test(text));
  if (named && (named === name || !KEYBOARD.test(names.join()))) return `a part for "${named.slice(0, 40)}"`;
  return program > LAST_KEYBOARD_PROGRAM ? `a part for another instrument ("${name.slice(0, 40)}")` : undefined;
}

const entryOf = (score: XmlElement, part: XmlElement) =>
  select(score, 'part-list', 'score-part').find(({ attributes }) => attributes.id === part.attributes.id);

const stavesOf = (parts: Part[]) => parts.reduce((sum, part) => sum + part.staves, 0);
const isSung = (part: Part) => part.staves === 1 && select(part.element, 'measure', 'note', 'lyric').length > 0;
/** A second part that is mostly empty holds ossias. */
const isBusy = ({ measures }: Part) => measures.filter(hasPitch).length > measures.length / 2;
const isOwnPlayer = (part: Part) =>
  isBusy(part) && (part.staves > 1 || (part.name !== '' && !KEYBOARD.test(part.name)));

function checkSoloKeyboard(score: XmlElement, parts: Part[]): void {
  const staves = stavesOf(parts);
  if (staves > MAX_STAVES) throw notSolo(`it has ${staves} staves`);
  for (const part of parts) {
    const other = otherInstrument(part, entryOf(score, part.element));
    if (other) throw notSolo(`it has ${other}`);
  }
  if (parts.length > 2 && !parts.every((part) => KEYBOARD.test(part.name))) {
    throw notSolo(`it has ${parts.length} parts`);
  }
  if (staves > 2 && parts.some(isSung)) throw notSolo('it is a song with accompaniment');
  if (staves > 2 && parts.filter(isOwnPlayer).length > 1) throw notSolo('it is a duet');
}

/** Flags the single staves that stand beside a keyboard's two, and refuses what is left unless one player can play it. */
function checkSong(score: XmlElement, parts: Part[]): void {
  const isMelodyAlone = stavesOf(parts) === 1 && parts.every(isSung);
  if (isMelodyAlone) return;
  const soloists = parts.filter((part) => {
    const other = otherInstrument(part, entryOf(score, part.element));
    const isSingerOrPlayer =
      other ||
      isOwnPlayer(part) ||
      (isSung(part) && (!KEYBOARD.test(part.name) || parts.some(({ staves }) => staves > 1)));
    return part.staves === 1 && other !== TABLATURE && isSingerOrPlayer;
  });
  const keyboard = parts.filter((part) => !soloists.includes(part));
  if (stavesOf(keyboard) < 2 || soloists.length > MAX_SOLOISTS) return checkSoloKeyboard(score, parts);
  checkSoloKeyboard(score, keyboard);
  for (const part of soloists) part.isSoloist = true;
}

/** Some files give the divisions, key and clefs only after the first notes, so they are moved to the start. */
function openWithAttributes({ measures: [first] }: Part): void {
  const opening = select(first, 'attributes').find((set) => child(set, 'divisions'));
  if (!first || !opening) return;
  const firstNote = first.children.findIndex(({ name }) => name === 'note');
  if (firstNote >= 0 && first.children.indexOf(opening) > firstNote) {
    first.children = [opening, ...first.children.filter((other) => other !== opening)];
  }
}

export function keyboardParts(score: XmlElement, allowsSong = false): Part[] {
  const elements = select(score, 'part');
  elements.forEach(declareStaves);
  if (
    elements.some((part) => select(part, 'measure', 'note', 'unpitched').length > 0 && !part.children.some(hasPitch))
  ) {
    throw notSolo('it has a percussion part');
  }
  const parts = elements
    .filter((part) => part.children.some(hasPitch))
    .map((part) => ({
      element: part,
      name: textOf(entryOf(score, part), 'part-name'),
      measures: select(part, 'measure'),
      staves: select(part, 'measure', 'attributes').reduce(
        (most, set) => Math.max(most, Math.floor(numberOf(set, 'staves') ?? 1)),
        1,
      ),
    }));
  if (parts.length === 0) throw new Refusal('no_notes', 'The score has no notes.');
  (allowsSong ? checkSong : checkSoloKeyboard)(score, parts);
  parts.forEach(openWithAttributes);
  return parts;
}
