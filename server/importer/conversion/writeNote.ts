import { ACCIDENTALS } from '../../scores/musicxml/notes';
import { element, type XmlElement } from '../../scores/musicxml/xml';
import { typeOf } from './durations';
import { branch, leaf, type Chord, type Head } from './model';

/**
 * Divisions per quarter note. Times are rounded to it, and lengths are their differences, so rounding never adds up.
 */
export const DIVISIONS = 20_160;

export const durationOf = (at: number, end: number) =>
  leaf('duration', Math.round(end * DIVISIONS) - Math.round(at * DIVISIONS));

function pitchOf({ row: { degree, alter } }: Head): XmlElement {
  const step = leaf('step', 'CDEFGAB'.charAt(degree % 7));
  return branch('pitch', [step, alter !== 0 && leaf('alter', alter), leaf('octave', Math.floor(degree / 7))]);
}

function accidentalOf({ row: { accidental, alter, hidden } }: Head): XmlElement | undefined {
  const name = accidental && !hidden && [...ACCIDENTALS].find(([, value]) => value === alter)?.[0];
  return name ? leaf('accidental', name, { parentheses: accidental === 'cautionary' ? 'yes' : undefined }) : undefined;
}

function writeHead(chord: Chord, voice: number, head: Head | undefined, index: number): XmlElement {
  const [, dots, normal, actual] = chord.duration;
  const isFirst = index === 0;
  const isSmall = !chord.grace && (head?.row.size ?? 0) <= -2;
  const ties = [...(head?.tiedFrom ? ['stop'] : []), ...(head?.tiedOn ? ['start'] : [])];
  const notations = [
    ...ties.map((type) => element('tied', { type })),
    ...(isFirst ? chord.notations : []),
    ...(head?.notations ?? []),
  ];
  const content = [
    chord.grace < 0 && element('grace', { slash: head?.row.slash ? 'yes' : undefined }),
    !isFirst && element('chord'),
    head ? pitchOf(head) : element('rest'),
    !chord.grace && durationOf(chord.at, chord.end),
    ties.map((type) => element('tie', { type })),
    leaf('voice', voice),
    leaf('type', typeOf(chord.duration), { size: isSmall ? 'cue' : undefined }),
    Array.from({ length: dots }, () => element('dot')),
    head && accidentalOf(head),
    !chord.grace &&
      normal !== actual &&
      branch('time-modification', [leaf('actual-notes', actual), leaf('normal-notes', normal)]),
    chord.stem && leaf('stem', chord.stem),
    !chord.hidden && head?.row.hidden && leaf('notehead', 'none'),
    leaf('staff', head?.staff ?? chord.staff),
    isFirst && chord.beams,
    notations.length > 0 && branch('notations', notations),
  ];
  return branch('note', content, { 'print-object': chord.hidden ? 'no' : undefined });
}

export function writeChord(chord: Chord, voice: number): XmlElement[] {
  const heads = chord.heads.length > 0 ? chord.heads : [undefined];
  return heads.map((head, index) => writeHead(chord, voice, head, index));
}
