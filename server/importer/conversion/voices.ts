/** Sorts a measure's chords into MusicXML voices: four to a staff, so that a voice's number names its hand. */
import { groupBy } from '../../scores/musicxml/lists';
import { restAt } from './chords';
import { fill } from './durations';
import { isNote, type Chord, type Measure } from './model';

export interface Voice {
  number: number;
  staff: number;
  /** From the measure's start, with no gaps. */
  chords: Chord[];
}

const VOICES_TO_A_STAFF = 4;

/** A staff's fifth voice and beyond take numbers that name no staff. */
const numberOf = (staff: number, index: number) =>
  index < VOICES_TO_A_STAFF ? (staff - 1) * VOICES_TO_A_STAFF + index + 1 : staff * 20 + index;

const startOf = (line: Chord[]) => line[0]?.at ?? 0;
const endOf = (line: Chord[]) => line.at(-1)?.end ?? 0;

/** The stretches of one LilyPond voice that stay in one hand and never overlap. */
function linesOf(voice: Chord[]): Chord[][] {
  const lines: Chord[][] = [];
  voice.forEach((chord, index) => {
    const before = voice.slice(0, index).findLast(({ grace }) => !grace);
    // Grace notes that close a note are timed inside it by LilyPond, and follow it in MusicXML.
    if (chord.grace && before && before.end > chord.at) {
      Object.assign(chord, { at: before.end, end: before.end, owner: before.owner });
    }
    const line = lines.findLast((open) => open[0]?.owner === chord.owner && endOf(open) <= chord.at);
    if (line) line.push(chord);
    else lines.push([chord]);
  });
  return lines;
}

/** Upper voices first: stems up, then free, then down. Unprinted ones come last. */
function rankOf(line: Chord[]): number {
  if (line.every(({ hidden }) => hidden)) return 2;
  const stems = line.filter((chord) => isNote(chord) && !chord.grace);
  return (
    stems.reduce((sum, { stem }) => sum + Number(stem === 'down') - Number(stem === 'up'), 0) / (stems.length || 1)
  );
}

const heightOf = (line: Chord[]) => line.find(isNote)?.heads.at(-1)?.row.degree ?? 0;

const overlap = (a: Chord[], b: Chord[]) =>
  (startOf(a) < endOf(b) && startOf(b) < endOf(a)) || startOf(a) === startOf(b);

function withoutGaps(chords: Chord[], staff: number, from: number, to = from): Chord[] {
  const gap = (at: number, end: number) => fill(at, end).map((time) => restAt(time, staff));
  const filled = chords.flatMap((chord, index) => [...gap(chords[index - 1]?.end ?? from, chord.at), chord]);
  return [...filled, ...gap(chords.at(-1)?.end ?? from, to)];
}

/** Every staff gets at least one voice, which lasts the whole measure. */
export function assignVoices(chords: Chord[], measure: Measure, staves: number): Voice[] {
  const lines = groupBy(chords, ({ voice }) => voice).flatMap(linesOf);
  lines.sort((a, b) => rankOf(a) - rankOf(b) || heightOf(b) - heightOf(a));
  return Array.from({ length: staves }, (_, index) => index + 1).flatMap((staff) => {
    const voices: Chord[][][] = [[]];
    for (const line of lines.filter(([first]) => first?.owner === staff)) {
      const free = voices.find((voice) => voice.every((other) => !overlap(line, other)));
      if (free) free.push(line);
      else voices.push([line]);
    }
    return voices.map((voice, index) => {
      const own = voice.sort((a, b) => startOf(a) - startOf(b)).flat();
      const filled = withoutGaps(own, staff, measure.at, index === 0 ? measure.end : undefined);
      return { number: numberOf(staff, index), staff, chords: filled };
    });
  });
}
