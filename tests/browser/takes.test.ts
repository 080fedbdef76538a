import { readFileSync } from 'node:fs';
import { midiNotes } from '../../scripts/following/midiNotes';
import { readWav } from '../../scripts/hearing/wav';
import { wholeTimeline } from '../../src/lib/timeline/timeline';
import {
  appUnderTest,
  boxOf,
  countOf,
  labelOf,
  reload,
  sounds,
  tap,
  textOf,
  untilIdle,
  untilLabel,
  untilPlayer,
} from '../support/app';
import { installAudioSpy } from '../support/audioSpy';
import { asMicrophone, recordPiece } from '../support/hearing/microphoneFile';
import { notes, read } from '../support/musicxml';
import { AMATEUR, perform } from '../support/pianist';
import { at120, bothHands, left } from '../support/pieces';
import { expectSoon } from '../support/wait';
import { plugIn, sendNotes, withMidi } from '../support/webMidi';

const TUNES = ['C5 D5 E5 F5', 'G5 E5 C5 G4', 'A4 B4 C5 E5', 'D5 B4 G4 F5', 'E5 G5 D5 A4', 'F4 A4 D5 C5'];
const BASSES = ['C3', 'E3', 'F3', 'G3', 'A2', 'D3'];
const measuresOf = (count) =>
  at120(
    Array.from({ length: count }, (_, at) =>
      bothHands(notes(TUNES[at % 6]), left(BASSES[(at + Math.floor(at / 6)) % 6])),
    ),
  );
const [SHORT, LONG] = [measuresOf(4), measuresOf(30)];
const [short, long] = [SHORT, LONG].map((file) => wholeTimeline(read(file)));

const app = appUnderTest({
  scores: { 'Song: <b>1</b>': SHORT, long: LONG },
  browserArgs: () => asMicrophone(recordPiece(short, 1, 'right')),
});

async function following(title = 'Song: <b>1</b>', options = {}) {
  const page = await app.openPlayer(title, { ...withMidi, ...options });
  await plugIn(page);
  await tap(page, 'follow');
  return page;
}

/** The second measure's E is played as an F sharp, and the third measure's bass is left out. */
const slipping = (steps = undefined) =>
  perform(short, { tempo: 2, rubato: 0.1, spreadMs: 20, startMs: 0, steps })
    .strokes.filter(({ midi }) => midi !== 53)
    .map((stroke) => (stroke.note.step === 1 && stroke.midi === 76 ? { ...stroke, midi: 78 } : stroke));

const faultsOn = (page, id) =>
  page
    .getByTestId(id)
    .getByTestId(/^(wrong|missed|replaced)-note$/)
    .evaluateAll((all) => all.map((each) => each.ariaLabel));
const FAULTS = ['E5 not played in measure 2', 'Wrong note F♯5 in measure 2', 'F3 not played in measure 3'];
const middleOf = ({ y, height }) => y + height / 2;

async function download(page, click) {
  const [file] = await Promise.all([page.waitForEvent('download'), click()]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

test('a pause shows the notes on the page and opens nothing; its summary is a tap away, and the try goes on', async () => {
  const page = await following();
  await sendNotes(page, slipping([0, 1, 2]));
  expect(await countOf(page, 'note-verdicts')).toBe(0);
  await tap(page, 'play-pause');
  await expectSoon(() => faultsOn(page, 'score-page')).toEqual(FAULTS);
  expect(await countOf(page, 'summary')).toBe(0);
  const [wrong, meant, bass] = await Promise.all(
    [FAULTS[1], FAULTS[0], FAULTS[2]].map(async (label) => middleOf(await page.getByLabel(label).boundingBox())),
  );
  const { measures, pageSize } = app.scores['Song: <b>1</b>'];
  const pageWidth = (await boxOf(page, 'measure-2')).width / measures[1].box.w;
  expect(meant - wrong).toBeCloseTo((measures[1].space * pageWidth * pageSize.height) / pageSize.width / 2, 0);
  expect(bass).toBeGreaterThan(meant + 30);

  await tap(page, 'show-summary');
  expect(await textOf(page, 'summary')).toMatch(
    /hits\s+13\s+misses\s+2\s[^]*1 wrong note, 1 note missed\. You played measures 1–3/i,
  );
  expect(await textOf(page, 'tempo-reading')).toMatch(/^(1[89]|2[012])\d–(1[89]|2[012])\d% of written$/);
  await page.getByTestId('tempo-chart').click({ position: { x: 50, y: 30 } });
  await expectSoon(() => textOf(page, 'tempo-reading')).toMatch(/^m\. 2 · \d+%$/);
  await page.getByRole('button', { name: 'Go on' }).click();
  await untilLabel(page, 'play-pause', 'Pause');
  expect(await countOf(page, 'note-verdicts')).toBe(0);
  await sendNotes(page, slipping([3]));
  await page.getByText('You reached the end').waitFor();
  expect(await textOf(page, 'summary')).toMatch(/hits\s+18\s+misses\s+2\s/i);
  await page.getByRole('button', { name: /^Loop measures 2–3/ }).waitFor();
});

test('a take outlasts a reload, is shared as MIDI, starred, and deleted once by a double tap with Undo', async () => {
  const page = await following();
  const requests = [];
  page.on('request', (request) => requests.push(request.postData() ?? ''));
  await sendNotes(page, slipping([0]));
  await tap(page, 'restart');
  const strokes = slipping();
  await sendNotes(page, strokes);
  await tap(page, 'replay-take');
  await expectSoon(() => faultsOn(page, 'replay-page')).toEqual(FAULTS);
  const takeId = page.url().split('/').at(-1);
  await reload(page);
  await expectSoon(() => faultsOn(page, 'replay-page')).toEqual(FAULTS);
  const { name, bytes } = await download(page, () => tap(page, 'share-take'));
  expect(name).toMatch(/^Song b 1 b \d{4}-\d\d-\d\d \d\d\.\d\d\.mid$/);
  expect(midiNotes(bytes).map(({ midi }) => midi)).toEqual(strokes.map(({ midi }) => midi));
  await tap(page, 'star-take');
  await page.getByRole('checkbox', { name: 'Star', checked: true }).waitFor();

  await page.goto(page.url().replace(/\/takes\/.*/, ''));
  await untilPlayer(page);
  await tap(page, 'player-options', 'takes');
  const counts = () => page.getByTestId('verdict-counts').evaluateAll((all) => all.map((each) => each.ariaLabel));
  const both = ['18 right, 1 wrong, 1 missed', '5 right, 0 wrong, 0 missed'];
  await expectSoon(counts).toEqual(both);
  await page.getByTestId('delete-take').first().dblclick();
  await page.getByText('Take deleted').waitFor();
  await untilIdle(page);
  expect(await counts()).toEqual(both.slice(1));
  await page.getByRole('button', { name: 'Undo' }).press('Enter');
  await expectSoon(counts).toEqual(both);
  expect(await page.getByRole('checkbox', { name: 'Star', checked: true }).count()).toBe(1);

  await page.getByTestId('delete-take').last().click();
  await page.getByText('Take deleted').waitFor();
  await tap(page, 'player-options-done');
  await page.getByTestId('player-options').press('Enter');
  await tap(page, 'takes');
  await expectSoon(counts).toEqual(both.slice(0, 1));
  expect(await page.getByText('Take deleted').count()).toBe(0);
  expect(requests.filter((body) => body.includes(takeId))).toEqual([]);
});

test("an amateur's take is replayed with its sound, turning the pages, also when the tab was killed in the middle", async () => {
  const page = await following('long', { viewport: { width: 360, height: 420 } });
  const { strokes } = perform(long, {
    ...AMATEUR,
    tempo: 5,
    hesitation: 0,
    driftMs: 10,
    spreadMs: 10,
    startMs: 0,
    seed: 2,
  });
  await sendNotes(
    page,
    strokes.filter(({ note }) => note.step < 29),
  );
  const address = page.url();
  const again = await page.context().newPage();
  await page.close();
  await again.addInitScript(installAudioSpy);
  await again.goto(address);
  await untilPlayer(again);
  await tap(again, 'player-options', 'takes');
  expect(await textOf(again, 'take')).toMatch(/Cut short/);
  await again.getByLabel(/^Replay the take/).click();

  const replayed = again.getByTestId('replay-page');
  await replayed.getByLabel('Replay from measure 1', { exact: true }).waitFor();
  expect(await replayed.getByLabel('Replay from measure 22', { exact: true }).count()).toBe(0);
  expect(await labelOf(again, 'verdict-counts')).toMatch(/^1\d\d right, [1-9] wrong, [1-9] missed$/);
  await tap(again, 'next-fault');
  await replayed
    .getByTestId(/^(wrong|missed|replaced)-note$/)
    .first()
    .waitFor();
  await tap(again, 'replay-pause');
  await untilLabel(again, 'current-measure', 'Measure 22');
  await untilLabel(again, 'replay-pause', 'Play');
  expect((await sounds(again)).length).toBeGreaterThan(60);
  await again.getByRole('button', { name: 'Back' }).last().click();
  await again.getByTestId('take').waitFor();
});

test('a score with no heights of notes, as 0.2.0 engraved it, still names each fault at its beat', async () => {
  const withoutHeights = (page) =>
    page.route(/\/scores\/[\w-]+(\?.*)?$/, async (route) => {
      const body = await (await route.fetch()).json();
      const measures = body.measures.map((measure) => ({ ...measure, space: undefined }));
      await route.fulfill({
        json: { ...body, measures, events: body.events.map((event) => ({ ...event, y: undefined })) },
      });
    });
  const page = await following(undefined, {
    prepare: (opened) => Promise.all([withMidi.prepare(opened), withoutHeights(opened)]),
  });
  await sendNotes(page, slipping([0, 1, 2]));
  await tap(page, 'play-pause');
  await expectSoon(() => faultsOn(page, 'score-page')).toEqual(FAULTS);
  expect(await page.getByTestId(/^(missed|replaced)-note$/).allInnerTexts()).toEqual(['E5', 'F3']);
});

test('a recording shows that it runs, replays against the score, is shared as WAV, and leaves nothing once deleted', async () => {
  const page = await app.openPlayer('Song: <b>1</b>', { permissions: ['microphone'] });
  await tap(page, 'hand-right', 'player-options', 'record-take');
  await page.getByTestId('recording').getByText('0:01').waitFor();
  await page.getByText(/A microphone cannot tell/).waitFor({ timeout: 60_000 });
  await page.getByTestId('recording').waitFor({ state: 'detached' });
  await tap(page, 'replay-take', 'replay-pause');
  await page.getByTestId('replay-page').getByLabel('Measure 3', { exact: true }).waitFor();
  await tap(page, 'share-take');
  const { name, bytes } = await download(page, () => page.getByRole('button', { name: 'Recording (WAV)' }).click());
  const { samples, sampleRate } = readWav(bytes);
  expect([name.slice(-4), samples.length / sampleRate > 8, samples.some((sample) => sample > 0.02)]).toEqual([
    '.wav',
    true,
    true,
  ]);

  await page.goBack();
  await tap(page, 'takes');
  await page.getByTestId('take').filter({ hasText: 'Recording' }).getByTestId('delete-take').click();
  await page.getByRole('button', { name: 'Done' }).click();
  const storedBytes = () =>
    page.evaluate(async () => {
      const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const values = await settled(
        (await settled(indexedDB.open('takes'))).transaction('entries').objectStore('entries').getAll(),
      );
      return values.reduce((sum, value) => sum + (value.byteLength ?? 0), 0);
    });
  await expectSoon(storedBytes).toBe(0);
});

test('a refused microphone records nothing, and says so', async () => {
  const refuse = () =>
    (navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError')));
  const page = await following(undefined, {
    prepare: (opened) => Promise.all([withMidi.prepare(opened), opened.addInitScript(refuse)]),
  });
  await tap(page, 'player-options', 'record-take');
  await page.getByText(/^Nothing was recorded/).waitFor();
  expect(await countOf(page, 'recording')).toBe(0);
});
