/** Small pieces that the playback and browser tests share. All are in 4/4 at 120, so a measure lasts 2 s. */
import { backup, direction, ending, note, notes, REPEAT_END, REPEAT_START, score, tempo } from './musicxml';

export const [C3, G3, C4, D4, E4, F4, G4, A4] = [48, 55, 60, 62, 64, 65, 67, 69];

export const left = (pitch, quarters = 4, options = {}) => note(pitch, quarters, { staff: 2, ...options });
export const bothHands = (right, low = left('C3')) => right + backup() + low;
export const chord = (pitches, quarters) =>
  pitches
    .split(' ')
    .map((pitch, index) => note(pitch, quarters, { chord: index > 0 }))
    .join('');
export const at120 = ([first, ...rest], options = {}) => score([tempo(120) + first, ...rest], options);
export const firstEnding = (content) => ending('1') + content + ending('1', 'stop') + REPEAT_END;
export const secondEnding = (content) => ending('2') + content + ending('2', 'stop');

/** Played 1 2 3 4 1 2 3 4 5, one right-hand note a measure from C4 up, over C3. */
export const A_SECTION_REPEAT = at120([
  REPEAT_START + bothHands(note('C4')),
  bothHands(note('D4')),
  bothHands(note('E4')),
  bothHands(note('F4')) + REPEAT_END,
  bothHands(note('G4')),
]);

/** Played 1 2 3 2 4 5, one note a measure from C4 up. */
export const TWO_ENDINGS = at120([
  note('C4'),
  REPEAT_START + note('D4'),
  firstEnding(note('E4')),
  secondEnding(note('F4')),
  note('G4'),
]);

/** E F G A in the right hand over C3, then the same over G3. */
export const MELODY_OVER_BASS = at120([bothHands(notes('E4 F4 G4 A4')), bothHands(notes('E4 F4 G4 A4'), left('G3'))]);

/** Eight quavers over C3. */
export const BUSY_MEASURE = bothHands(notes('C5 D5 E5 F5 G5 F5 E5 D5', 0.5));

/** Several pages, played 1–40 twice and then 41–70. Measure 50 has the rehearsal mark B. */
export const LONG_WITH_REPEAT = at120([
  ...Array(39).fill(BUSY_MEASURE),
  BUSY_MEASURE + REPEAT_END,
  ...Array(9).fill(BUSY_MEASURE),
  direction('<rehearsal>B</rehearsal>') + BUSY_MEASURE,
  ...Array(20).fill(BUSY_MEASURE),
]);

/** Sixteen crotchets over eight minims, with no two measures alike. */
export const DUET = at120(
  [
    ['C4 D4 E4 F4', 'C3', 'G3'],
    ['G4 A4 B4 C5', 'E3', 'D3'],
    ['E5 C5 G4 E4', 'A2', 'B2'],
    ['F4 A4 D5 B4', 'F2', 'G2'],
  ].map(([tune, first, second]) => bothHands(notes(tune), left(first, 2) + left(second, 2))),
);

export const SCALE_UP = at120([notes('C4 D4 E4 F4'), notes('G4 A4 B4 C5')]);
