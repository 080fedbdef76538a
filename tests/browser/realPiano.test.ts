import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chordsOf } from '../../src/lib/timeline/chords';
import { wholeTimeline } from '../../src/lib/timeline/timeline';
import {
  appUnderTest,
  boxOf,
  countOf,
  isOnScreen,
  reload,
  sounds,
  tap,
  tapTimes,
  textOf,
  untilIdle,
  untilLabel,
  untilPlayer,
  untilSamples,
  visit,
} from '../support/app';
import { asMicrophone, recordPiece } from '../support/hearing/microphoneFile';
import { note } from '../support/musicxml';
import { at120, bothHands, left } from '../support/pieces';
import { starter } from '../support/playerRig';
import { expectSoon } from '../support/wait';
import { fakeMidi } from '../support/webMidi';

const ode = wholeTimeline(starter('ode-to-joy'));
const keysOf = (hands) => chordsOf(ode, hands).map(({ keys }) => [...keys.keys()]);

const app = appUnderTest({
  scores: {
    ode: [readFileSync(join(__dirname, '../../catalogue/ode-to-joy.musicxml')), { difficulty: 1 }],
    widest: at120([bothHands(note('C8', 4), left('A0', 4))]),
    wide: at120([bothHands(note('C4', 2) + note('E4', 2), left('C2', 2) + left('G2', 2))]),
  },
  browserArgs: () => asMicrophone(recordPiece(ode, 1.5, 'right')),
});

function watchMicrophone() {
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  window.tracks = [];
  window.worklets = 0;
  const { addModule } = AudioWorklet.prototype;
  AudioWorklet.prototype.addModule = function (...args) {
    window.worklets++;
    return addModule.apply(this, args);
  };
  navigator.mediaDevices.getUserMedia = async (wanted) => {
    const stream = await open(wanted);
    window.tracks.push(...stream.getTracks());
    return stream;
  };
}

const running = (script) => ({ prepare: (page) => page.addInitScript(script) });
const untilStatus = (page, text) => page.getByTestId('input-status').getByText(text).waitFor();
const untilMicrophone = (page, on) =>
  page.waitForFunction((wanted) => window.tracks.some((track) => track.readyState === 'live') === wanted, on);
const untilHits = (page, count) => page.getByTestId('hit-count').getByText(String(count), { exact: true }).waitFor();

async function strike(page, keys, channel = 0) {
  await page.waitForFunction(() => window.isHeard());
  await page.evaluate(
    ([all, status]) => [80, 0].forEach((velocity) => all.forEach((key) => window.send(status, key, velocity))),
    [keys, 0x90 + channel],
  );
}

async function chooseMidi(page, name) {
  await tap(page, 'player-options', 'input-midi');
  await untilStatus(page, 'No keyboard found');
  await page.evaluate((keyboard) => window.plug(keyboard), name);
  await untilStatus(page, `Connected: ${name}`);
}

test('Ode to Joy is played through from a sound file given as the microphone', async () => {
  const page = await app.openPlayer('ode', { permissions: ['microphone'], ...running(watchMicrophone) });
  await tapTimes(page, 'tempo-up', 10);
  await tap(page, 'hand-right', 'player-options');
  await page.getByTestId('input-microphone').waitFor();
  await untilIdle(page);
  expect(await page.evaluate(() => window.tracks)).toEqual([]);
  await tap(page, 'input-microphone');
  await page.waitForFunction(() => document.querySelector('[data-testid="input-level"]')?.ariaValueNow > 6);
  expect(await page.evaluate(() => window.tracks[0].getSettings())).toMatchObject({
    echoCancellation: false,
    noiseSuppression: false,
  });
  await tap(page, 'player-options-done');
  await untilMicrophone(page, false);

  await tap(page, 'play-along');
  await page.getByTestId('summary').waitFor({ timeout: 100_000 });
  expect(await textOf(page, 'summary')).toMatch(new RegExp(`hits\\s+${keysOf('right').flat().length}\\s`, 'i'));
  await reload(page);
  await untilPlayer(page);
  await tap(page, 'play-along');
  await untilMicrophone(page, true);
  await tap(page, 'play-along');
  await untilMicrophone(page, false);
}, 150_000);

test('one audio context serves every use of the microphone', async () => {
  const page = await app.openPlayer('wide', { permissions: ['microphone'], ...running(watchMicrophone) });
  for (let use = 0; use < 3; use++) {
    await tap(page, 'player-options', 'input-microphone');
    await page.waitForFunction(() => document.querySelector('[data-testid="input-level"]')?.ariaValueNow > 6);
    await tap(page, 'player-options-done');
    await untilMicrophone(page, false);
  }
  expect(await page.evaluate(() => [window.tracks.length, window.worklets])).toEqual([3, 1]);
});

test.each([
  { width: 360, height: 640 },
  { width: 844, height: 390 },
])('at %j a refusal brings the full keys back, covers none of them, and is told once', async (viewport) => {
  const page = await app.openPlayer('widest', { permissions: [], viewport });
  const fullKey = await boxOf(page, 'key-21');
  await tap(page, 'play-along', 'player-options', 'input-microphone');
  await untilStatus(page, 'is not allowed');
  await tap(page, 'player-options-done');
  const notice = page.getByRole('button', { name: 'Dismiss' });
  await expectSoon(() => boxOf(page, 'key-21')).toEqual(fullKey);
  const [cross, score] = [await notice.boundingBox(), await boxOf(page, 'score-page')];
  expect([cross.y >= score.y, cross.y + cross.height <= score.y + score.height]).toEqual([true, true]);

  await visit(page, `/play/${app.scores.wide.id}`);
  await untilPlayer(page);
  await tap(page, 'play-along', 'key-36', 'key-60');
  await untilHits(page, 2);
  expect([await notice.count(), await countOf(page, 'zoom-in')]).toEqual([0, 1]);
});

test('beside a real piano an easy piece keeps its falling notes, and the score no more room than before', async () => {
  const page = await app.openPlayer('ode', running(fakeMidi));
  const before = await boxOf(page, 'score-page');
  await tap(page, 'player-options', 'input-midi', 'player-options-done');
  await expectSoon(() => countOf(page, 'zoom-in')).toBe(0);
  expect(await countOf(page, 'falling-notes')).toBe(1);
  expect((await boxOf(page, 'score-page')).height).toBeLessThanOrEqual(before.height);
});

test("the guide's octave labels are whole, even on 88 keys", async () => {
  const page = await app.openPlayer('widest', { viewport: { width: 360, height: 640 }, ...running(fakeMidi) });
  await tap(page, 'player-options', 'input-midi', 'player-options-done');
  await page.getByTestId('player-options-done').waitFor({ state: 'detached' });
  await page.addStyleTag({ content: '[data-testid^="key-"] * { pointer-events: auto !important }' });
  for (let octave = 1; octave <= 8; octave++) {
    const label = page.getByTestId('keyboard').getByText(`C${octave}`, { exact: true });
    const isWhole = await label.evaluate((node) => {
      const { left, right, top, bottom } = node.getBoundingClientRect();
      return [left + 1, right - 1].every((x) => document.elementFromPoint(x, (top + bottom) / 2) === node);
    });
    expect({ octave, isWhole }).toEqual({ octave, isWhole: true });
  }
});

test('play-along says when no keyboard is connected, and when the cable is out', async () => {
  const page = await app.openPlayer('wide', running(fakeMidi));
  await tap(page, 'player-options', 'input-midi', 'player-options-done', 'play-along');
  await page.getByTestId('player-options-done').waitFor({ state: 'detached' });
  await page.getByText('No keyboard found').waitFor();
  await page.evaluate(() => window.plug('Digital Piano'));
  await page.getByText('No keyboard found').waitFor({ state: 'detached' });
  await page.evaluate(() => window.plug('Digital Piano', 'disconnected'));
  await page.getByText('cable is out').waitFor();
  await page.getByRole('button', { name: 'Use screen' }).click();
  await page.getByTestId('zoom-in').waitFor();
});

test('a transposed keyboard on channel 10 is followed once the offer is taken, with a clean tally', async () => {
  const page = await app.openPlayer('ode', running(fakeMidi));
  await chooseMidi(page, 'Kawai CA49');
  await tap(page, 'player-options-done', 'hand-right', 'play-along');
  await untilIdle(page);
  const tune = keysOf('right').flat();
  for (const key of tune.slice(0, 14)) await strike(page, [key + 6], 9);
  await page.getByText('Your keyboard plays 6 semitones high.').waitFor();
  await page.getByRole('button', { name: 'Follow it' }).click();
  await strike(page, [tune[0] + 6], 9);
  await untilHits(page, 1);
  expect(await textOf(page, 'miss-count')).toMatch(/\b0$/);
  await tap(page, 'player-options', 'reset-transposition');
  await expectSoon(() => countOf(page, 'reset-transposition')).toBe(0);
});

test('a refused microphone is explained, and the keys on the screen still work', async () => {
  const page = await app.openPlayer('wide', { permissions: [] });
  await tap(page, 'play-along', 'player-options', 'input-microphone');
  await untilStatus(page, 'is not allowed');
  await tap(page, 'player-options-done');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expectSoon(async () => [await isOnScreen(page, 'key-36'), await isOnScreen(page, 'key-64')]).toEqual([
    true,
    true,
  ]);
  await tap(page, 'key-36', 'key-60');
  await untilHits(page, 2);
});

test('Ode to Joy is played through on a MIDI keyboard, which the app does not double', async () => {
  const page = await app.openPlayer('ode', running(fakeMidi));
  await tapTimes(page, 'tempo-up', 20);
  await chooseMidi(page, 'Digital Piano');
  await tap(page, 'player-options-done', 'play-along');
  await untilIdle(page);
  await page.evaluate(() => window.send(0xb0, 64, 127));
  const chords = keysOf('both');
  for (const [index, keys] of chords.entries()) {
    if (index === 8) await page.evaluate(() => [window.plug('Digital Piano', 'disconnected'), window.plug('Another')]);
    if (index > 0) await untilHits(page, chords.slice(0, index).flat().length);
    await page.locator(`[data-testid="key-${keys[0]}"][aria-label*="hand"]:not([aria-label*="next"])`).waitFor();
    await strike(page, keys);
  }
  expect(await textOf(page, 'summary')).toMatch(new RegExp(`hits\\s+${chords.flat().length}\\s+misses\\s+0`, 'i'));
  expect(await sounds(page)).toEqual([]);
}, 120_000);

test("notes below a small keyboard play by themselves, and the keyboard's own sound when asked", async () => {
  const page = await app.openPlayer('wide', running(fakeMidi));
  await untilSamples(page);
  await chooseMidi(page, 'LPK25');
  await tap(page, 'midi-sound', 'player-options-done', 'play-along');
  await untilIdle(page);
  await strike(page, [60]);
  await untilLabel(page, 'key-64', 'E4, right hand');
  await strike(page, [64]);
  expect(await textOf(page, 'summary')).toMatch(/hits\s+2\s+misses\s+0/i);
  expect(await sounds(page)).toHaveLength(4);
});

test('a drill is answered on the same keyboard', async () => {
  const page = await app.open('/learn/treble', running(fakeMidi));
  await tap(page, 'input-midi', 'quiz-start');
  await untilLabel(page, 'quiz-question', 'Question 1 of 20');
  await page.evaluate(() => window.plug('Digital Piano'));
  await strike(page, [60]);
  await untilLabel(page, 'quiz-question', 'Question 2 of 20');
});
