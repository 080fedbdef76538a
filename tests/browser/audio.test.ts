import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { launchChromium } from '../../scripts/chromium';
import { START_DELAY_MS } from '../../src/constants/playback';
import { backup, direction, note, read } from '../support/musicxml';
import { A_SECTION_REPEAT, at120, chord } from '../support/pieces';

const SAMPLES = join(__dirname, '../../assets/piano');
let browser;
let page;

beforeAll(async () => {
  const entryPoints = [join(__dirname, 'offlineRender.ts')];
  const { outputFiles } = await build({ entryPoints, bundle: true, write: false, globalName: 'offline' });
  browser = await launchChromium();
  page = await browser.newPage();
  await page.route('**/', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.route('**/*.flac', (route) => route.fulfill({ path: join(SAMPLES, basename(route.request().url())) }));
  await page.goto('http://localhost/');
  await page.addScriptTag({ content: outputFiles[0].text });
});
afterAll(() => browser?.close());

const inPage = (name, ...args) => page.evaluate(([method, values]) => window.offline[method](...values), [name, args]);

function render(file, seconds, script) {
  const { measures, playOrder, events, tracks } = read(file);
  return inPage('render', { measures, playOrder, events, tracks }, seconds, script);
}

test('the right pitches sound at the right times', async () => {
  // Each is on a sample, or a semitone above or below one.
  const keys = { A3: 57, C4: 60, 'C#4': 61, D4: 62, G4: 67, B4: 71, 'F#5': 78, E6: 88 };
  await render(at120(Object.keys(keys).map((pitch) => note(pitch, 1) + note('r', 3))), 16, [[0, 'play']]);
  const onsets = await inPage('onsets');
  expect(onsets).toHaveLength(8);
  for (const [index, midi] of Object.values(keys).entries()) {
    const dueMs = START_DELAY_MS + index * 2000;
    expect(Math.abs(onsets[index] - dueMs)).toBeLessThan(5);
    expect(await inPage('soundingKey', dueMs + 50, dueMs + 450)).toBe(midi);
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
  expect(await inPage('peak', 5300)).toBe(0);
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
  await render(at120([measure, measure]), 4, [
    [0, 'setMetronome', true],
    [0, 'play'],
  ]);
  const peak = await inPage('peak');
  expect(peak).toBeGreaterThan(0.5);
  // The loudest real pieces peak about a quarter higher than this one.
  expect(peak).toBeLessThan(0.8);
});
