/** Spells out trills, mordents, turns and tremolos. The written note keeps its beat, and these follow it. */
import { SAME_MOMENT } from './placement';
import { ACCIDENTALS, alterInKey, isOnKeyboard, naturalAt, notationsOf, type Note } from './notes';
import { toNumber, type XmlElement } from './xml';

/** An added note, in milliseconds from the written one. */
export interface OrnamentNote {
  midi: number;
  afterMs: number;
  durMs: number;
}

export const QUICK_MS = 75;
/** The shortest time between two notes of an ornament. */
const QUICKEST_MS = 45;
export const MAX_STROKES = 400;

/** The notes after the written one: 1 is its upper neighbour and -1 its lower. */
const FIGURES: Record<string, number[]> = {
  mordent: [-1, 0],
  'inverted-mordent': [1, 0],
  turn: [1, 0, -1, 0],
  'delayed-turn': [1, 0, -1, 0],
  'inverted-turn': [-1, 0, 1, 0],
  'delayed-inverted-turn': [-1, 0, 1, 0],
};

/** Follows the ornament's own accidental, then one earlier in the measure, then the key. */
function neighbour(note: Note, side: number, signs: XmlElement[], barNotes: Note[]): number {
  if (side === 0) return note.midi;
  const degree = note.degree + side;
  const accidentals = signs.filter(({ name }) => name === 'accidental-mark');
  const isTurn = signs.some(({ name }) => name.endsWith('turn'));
  const marked = accidentals.find(({ attributes }) => !isTurn || (attributes.placement === 'below') === side < 0);
  const earlier = barNotes.findLast(
    (other) => other.degree === degree && other.staff === note.staff && other.beat <= note.beat,
  );

  const alter = ACCIDENTALS.get(marked?.text.trim() ?? '') ?? earlier?.alter ?? alterInKey(degree, note.fifths);
  return note.midi + naturalAt(degree) + alter - naturalAt(note.degree) - note.alter;
}

/** `count` even strokes over `durMs`, but for the first, which is the written note. */
function strokes(count: number, durMs: number, pitchesAt: (stroke: number) => number[]): OrnamentNote[] {
  const total = Math.min(MAX_STROKES, count);
  const stepMs = durMs / total;
  return Array.from({ length: total - 1 }, (_, index) =>
    pitchesAt(index + 1).map((midi) => ({ midi, afterMs: (index + 1) * stepMs, durMs: stepMs })),
  ).flat();
}

function figure(pitches: number[], durMs: number, isDelayed: boolean): OrnamentNote[] {
  const stepMs = Math.min(QUICK_MS, durMs / (pitches.length + 1));
  const firstMs = isDelayed ? durMs - pitches.length * stepMs : stepMs;
  return pitches.map((midi, index) => {
    const afterMs = firstMs + index * stepMs;
    return { midi, afterMs, durMs: index === pitches.length - 1 ? durMs - afterMs : stepMs };
  });
}

const isLine = (a: Note, b: Note) => a.part === b.part && a.voice === b.voice && a.run === b.run && !b.isGrace;
const chordAt = (beat: number, note: Note, barNotes: Note[]) =>
  barNotes.filter((other) => isLine(note, other) && Math.abs(other.beat - beat) < SAME_MOMENT);

/** Each chord of a two-chord tremolo is written with half of the time, and alternates with the other during it. */
function tremolo(note: Note, sign: XmlElement, durMs: number, barNotes: Note[]): OrnamentNote[] {
  const { type } = sign.attributes;
  const beams = toNumber(sign.text) || 3;
  const isPair = type === 'start' || type === 'stop';
  const flags = isPair ? 0 : Math.max(0, Math.ceil(-Math.log2(note.length) - 1e-6));
  let count = Math.min(MAX_STROKES, Math.round(note.length * 2 ** (beams + flags)));
  while (count > 2 && durMs / count < QUICKEST_MS) count = Math.ceil(count / 2);
  if (!isPair) return strokes(count, durMs, () => [note.midi]);

  const partners = chordAt(note.beat + (type === 'start' ? note.length : -note.length), note, barNotes);
  // One note of the chord brings in the whole other chord.
  const others = chordAt(note.beat, note, barNotes)[0] === note ? partners.map(({ midi }) => midi) : [];
  // An odd count lets the two halves join without a repeated note.
  return strokes(count % 2 ? count : count + 1, durMs, (stroke) => (stroke % 2 ? others : [note.midi]));
}

/** Some files print the sign and play the ornament from hidden notes. */
function isSpelledOut(note: Note, barNotes: Note[]): boolean {
  return barNotes.some(
    (other) =>
      other.isHidden &&
      other !== note &&
      Math.abs(other.midi - note.midi) <= 2 &&
      other.beat > note.beat - SAME_MOMENT &&
      other.beat < note.beat + note.length - SAME_MOMENT,
  );
}

export const hasTrill = (note: Note) =>
  !note.chordMarks.some(({ name }) => name === 'tremolo') &&
  notationsOf(note, 'ornaments').some(({ name }) => name === 'trill-mark' || name === 'shake');

/** `durMs` is the note's length through its ties, and `ownMs` without them. */
export function ornamentNotesOf(note: Note, durMs: number, ownMs: number, barNotes: Note[]): OrnamentNote[] {
  const signs = notationsOf(note, 'ornaments');
  const tremoloSign = note.chordMarks.find(({ name }) => name === 'tremolo');
  if ((signs.length === 0 && !tremoloSign) || isSpelledOut(note, barNotes)) return [];

  const pitch = (side: number) => neighbour(note, side, signs, barNotes);
  const figureSign = signs.find(({ name }) => Object.hasOwn(FIGURES, name));
  let added: OrnamentNote[] = [];
  if (tremoloSign) {
    added = tremolo(note, tremoloSign, ownMs, barNotes);
  } else if (hasTrill(note)) {
    const pitches = [note.midi, pitch(1)];
    const count = 2 * Math.max(1, Math.floor(durMs / QUICK_MS / 2)) + 1;
    added = strokes(count, durMs, (stroke) => [pitches[stroke % 2] ?? note.midi]);
  } else if (figureSign) {
    const sides = FIGURES[figureSign.name] ?? [];
    const isLong = figureSign.attributes.long === 'yes';
    added = figure((isLong ? [...sides, ...sides] : sides).map(pitch), durMs, figureSign.name.startsWith('delayed'));
  }
  return added.filter(({ midi }) => isOnKeyboard(midi));
}
