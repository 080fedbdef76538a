import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { backup, direction, note, notes, read, score, tempo } from '../../../tests/support/musicxml';

const LEFT = { staff: 2 };
const chords = (pitches, count, options = {}) =>
  pitches
    .split(' ')
    .map((pitch, index) => note(pitch, 4 / count, { ...options, chord: index > 0 }))
    .join('')
    .repeat(count);
const eventsOf = (...measures) => read(score([tempo(60) + measures[0], ...measures.slice(1)])).events;
const touchOf = ({ touch, velocity }) => touch ?? velocity;

/** The pitches that are played harder than written. */
const broughtOut = (events) => [
  ...new Set(events.filter((event) => touchOf(event) > event.velocity).map(({ midi }) => midi)),
];

test.each([
  ['over repeated chords', notes('B4 C5', 2) + backup() + chords('G3 B3 E4', 8, LEFT), [71, 72]],
  ['over an inner voice', note('G#4') + backup() + notes('G#3 C#4 E4 G#3 C#4 E4 G#3 C#4', 0.5, { voice: 2 }), [68]],
  ['at the top of its chords', chords('C4 E4 G4', 1) + backup() + note('C3', 4, LEFT), [67]],
  [
    'in the left hand, under repeated chords',
    chords('E4 G4', 8) + backup() + notes('C3 D3 E3 G3', 1, LEFT),
    [48, 50, 52, 55],
  ],
  [
    'in the left hand, under a held chord',
    chords('E4 G4', 1) + backup() + notes('C3 D3 E3 G3', 1, LEFT),
    [48, 50, 52, 55],
  ],
  [
    'in the thumb, under broken chords',
    notes('C5 E5 G5 E5 C5 E5 G5 E5', 0.5) + backup() + notes('G4 A4', 2, { voice: 2 }),
    [67, 69],
  ],
  ['on repeated notes', notes('E5 E5 E5 E5') + backup() + notes('C3 G3 E3 G3 C3 G3 E3 G3', 0.5, LEFT), [76]],
])('the melody sings %s', (_, measure, pitches) => {
  expect(broughtOut(eventsOf(measure))).toEqual(pitches);
});

test('an introduction is played as softly as the accompaniment that it becomes', () => {
  const figure = notes('G3 C4 E4 G3 C4 E4 G3 C4', 0.5, { voice: 2 });
  const sung = note('G4') + backup() + figure;
  const downbeats = eventsOf(figure, sung, sung).filter(({ midi, beat }) => midi === 55 && beat === 0);
  expect(downbeats.map(touchOf)).toEqual(Array(3).fill(touchOf(downbeats[1])));
});

test('a thicker accompaniment is played more softly', () => {
  const [thin, thick] = [chords('C3', 1, LEFT), chords('C3 E3 G3', 8, LEFT)].map(
    (left) => eventsOf(note('C5') + backup() + left)[0],
  );
  expect(touchOf(thick)).toBeLessThan(touchOf(thin) - 10);
});

test('beats have a slight weight', () => {
  const [downbeat, offBeat, beat] = eventsOf(notes('C4 D4 E4 F4 G4 A4 B4 C5', 0.5)).map(touchOf);
  expect(downbeat).toBeGreaterThan(beat);
  expect(beat).toBeGreaterThan(offBeat);
  expect(downbeat - offBeat).toBeLessThan(10);
});

describe('a slur', () => {
  const slur = (type) => ({ notations: `<slur type="${type}"/>` });
  const slurred = note('C4', 1, slur('start')) + note('D4', 1) + note('E4', 1, slur('stop')) + note('F4', 1);

  test('is legato, and ends lightly', () => {
    const events = eventsOf(slurred);
    expect(events.map(({ touchMs }) => touchMs)).toEqual([1030, 1030, 880, undefined]);
    expect(touchOf(events[2])).toBeLessThan(touchOf(events[3]) - 5);
  });

  test('cuts nothing that the pedal holds', () => {
    const pedalled = direction('<pedal type="start"/>') + slurred + direction('<pedal type="stop"/>');
    expect(eventsOf(pedalled).filter(({ touchMs }) => touchMs)).toEqual([]);
  });
});

test('a tie that is struck after a jump has the touch of its note', () => {
  const held = (tie) => note('C5', 4, { tie }) + backup() + chords('C3 E3 G3', 4, LEFT);
  const { measures, events } = read(score([held('start'), held('stop')]));
  expect(measures[1].tiedOver).toMatchObject([{ touch: events.find(({ midi }) => midi === 72).touch }]);
});

test('the same score always plays the same way', () => {
  const file = readFileSync(join(__dirname, '../../../catalogue/prelude-in-e-minor.musicxml'));
  const [first, second] = [read(file), read(file)].map(({ measures, events }) => ({ measures, events }));
  expect(first).toEqual(second);
});
