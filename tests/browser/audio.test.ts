import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { launchChromium } from '../../scripts/chromium';
import { METRONOME_SOUNDS, RELEASE_MS } from '../../src/constants/piano';
import { START_DELAY_MS } from '../../src/constants/playback';
import { RECORDINGS } from '../../src/lib/audio/samples';
import { backup, direction, note, read } from '../support/musicxml';
import { openOfflineAudio } from '../support/offlineAudio';
import { A_SECTION_REPEAT, at120, chord } from '../support/pieces';

const ROOT = join(__dirname, '../..');
let browser;
let audio;

beforeAll(async () => {
  browser = await launchChromium();
  audio = await openOfflineAudio(browser);
});
afterAll(() => browser?.close());

const inPage = (...args) => audio.call(...args);
const render = (file, seconds, script) => audio.render(read(file), seconds, script);
const PLAIN = [0, 'set', { expression: false }];

test('the right pitches sound at the right times', async () => {
  // Each is on a sample, or a semitone above or below one.
  const keys = { A3: 57, C4: 60, 'C#4': 61, D4: 62, G4: 67, B4: 71, 'F#5': 78, E6: 88 };
  await render(at120(Object.keys(keys).map((pitch) => note(pitch, 1) + note('r', 3))), 16, [PLAIN, [0, 'play']]);
  const onsets = await inPage('onsets');
  expect(onsets).toHaveLength(8);
  for (const [index, midi] of Object.values(keys).entries()) {
    const dueMs = START_DELAY_MS + index * 2000;
    expect(Math.abs(onsets[index] - dueMs)).toBeLessThan(5);
    expect(await inPage('soundingKey', dueMs + 50)).toBe(midi);
  }
});

test('at 50% of 120 bpm ticks are 1000 ms apart within 1 ms, with no drift after 10 minutes', async () => {
  await render(at120([note('r'), note('C4')]), 601, [
    [0, 'setTempo', 50],
    [0, 'setMetronome', true],
    [0, 'setLoop', { from: 1, to: 1 }],
    [0, 'play'],
  ]);
  const onsets = await inPage('onsets');
  expect(onsets).toHaveLength(601);
  expect(Math.max(...onsets.map((ms, beat) => Math.abs(ms - onsets[0] - beat * 1000)))).toBeLessThan(1);
  expect(await inPage('peak', 0, 500)).toBeGreaterThan(1.3 * (await inPage('peak', 1000, 1500)));
});

test('nothing sounds after a pause that follows a burst of seeks', async () => {
  const seeks = Array.from({ length: 25 }, (_, index) => [index * 0.2, 'seekStep', index % 9]);
  await render(A_SECTION_REPEAT, 8, [[0, 'setMetronome', true], [0, 'play'], ...seeks, [5, 'pause']]);
  expect(await inPage('peak', 4000, 5000)).toBeGreaterThan(0.02);
  expect(await inPage('peak', 5010 + RELEASE_MS)).toBe(0);
});

test('pedalled fff chords across the keyboard, with the metronome, leave headroom', async () => {
  const marks = direction('<dynamics><fff/></dynamics>') + direction('<pedal type="start"/>');
  const hand = (chords) =>
    chords
      .map((pitches) => chord(pitches, 0.5))
      .join('')
      .repeat(4);
  const measure =
    marks + hand(['C4 Eb4 F#4 A4 C5', 'Eb5 F#5 A5 C6 Eb6']) + backup() + hand(['C2 Eb2 F#2 A2 C3', 'A2 C3 Eb3 F#3 A3']);
  await render(at120([measure, measure]), 4, [PLAIN, [0, 'setMetronome', true], [0, 'play']]);
  const peak = await inPage('peak');
  expect(peak).toBeGreaterThan(0.5);
  // The loudest real pieces peak about a quarter higher than this one.
  expect(peak).toBeLessThan(0.8);
});

test('the three metronome sounds differ in tone and length, and are all well heard', async () => {
  const measured = [];
  for (const sound of METRONOME_SOUNDS) {
    await inPage('renderTick', sound);
    measured.push({ key: await inPage('soundingKey', 0), lateDb: await inPage('levelDb', [[40, 60]]) });
    expect(await inPage('peak')).toBeGreaterThan(0.15);
  }
  const [click, wood, beep] = measured;
  expect(click.key - wood.key).toBeGreaterThan(3);
  expect(beep.lateDb - wood.lateDb).toBeGreaterThan(15);
});

describe('the piano', () => {
  test.each([36, 48, 60, 72, 84])('is at least 20%% brighter at velocity 115 than at 30, on key %i', async (midi) => {
    expect(await audio.brightening(midi)).toBeGreaterThanOrEqual(1.2);
  });

  test('lets a held C5 die away over more than six seconds', async () => {
    await inPage('renderNote', 72, 80, 10);
    const levels = await Promise.all(
      [0, 1, 6, 8].map((second) => inPage('levelDb', [[second * 1000, second * 1000 + 500]])),
    );
    expect(levels).toEqual(levels.toSorted((a, b) => b - a));
    expect(levels[0] - levels[2]).toBeLessThan(45);
  });

  test('has low keys to the left and high keys to the right', async () => {
    const rightDb = async (midi) => {
      await inPage('renderNote', midi, 80, 1);
      return (await inPage('levelDb', [[0, 1000]], [1])) - (await inPage('levelDb', [[0, 1000]], [0]));
    };
    expect(await rightDb(33)).toBeLessThan(-3);
    expect(Math.abs(await rightDb(64))).toBeLessThan(0.5);
    expect(await rightDb(96)).toBeGreaterThan(3);
  });

  test('decodes to at most 96 MB, and starts on less than 300 kB', async () => {
    expect(await inPage('decodedBytes')).toBeLessThanOrEqual(96e6);
    const sizes = RECORDINGS.quick.map(({ name }) => statSync(join(ROOT, 'assets/piano', `${name}.flac`)).size);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(300e3);
  });
});

describe('with expression', () => {
  test.each(['prelude-in-e-minor', 'moonlight-sonata', 'gymnopedie-no-1'])(
    'the melody of %s is at least 2 dB louder than the rest',
    async (name) => {
      const reading = read(readFileSync(join(ROOT, 'catalogue', `${name}.musicxml`)));
      expect(await audio.melodyLead(reading, 60)).toBeGreaterThanOrEqual(2);
    },
  );

  test('a note under a fermata sounds for 1.5 to 2.5 times its length', async () => {
    await render(at120([note('C4', 1, { notations: '<fermata/>' }) + note('r', 3), note('r'), note('r')]), 3);
    const levelAt = (times) => inPage('levelDb', [[START_DELAY_MS + 500 * times - 50, START_DELAY_MS + 500 * times]]);
    expect((await levelAt(1)) - (await levelAt(1.5))).toBeLessThan(8);
    expect((await levelAt(1)) - (await levelAt(2.5))).toBeGreaterThan(25);
  });

  test('a rolled chord goes from bottom to top, 20 to 60 ms apart', async () => {
    const rolled = ['C3', 'G3', 'E4', 'C5'].map((pitch, index) =>
      note(pitch, 4, { chord: index > 0, notations: '<arpeggiate/>' }),
    );
    const reading = read(at120([rolled.join('')]));
    const starts = [];
    for (const event of reading.events) {
      await audio.render({ ...reading, events: [event] }, 1);
      starts.push((await inPage('onsets'))[0]);
    }
    const gaps = starts.slice(1).map((ms, index) => ms - starts[index]);
    expect(gaps.map((ms) => ms >= 20 && ms <= 60)).toEqual([true, true, true]);
  });
});
