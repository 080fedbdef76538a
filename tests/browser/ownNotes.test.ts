/** A user's own MusicXML score does all that a catalogue score does. */
import { readFileSync } from 'node:fs';
import { wholeTimeline } from '../../src/lib/timeline/timeline';
import { grantVip } from '../support/accounts';
import { appUnderTest, labelOf, reload, tap, textOf, untilPlayer, visit } from '../support/app';
import { afterDoubleTapTime, untilDownloaded } from '../support/libraryPage';
import { read } from '../support/musicxml';
import { storedIn } from '../support/ownScoresPage';
import { pageContents } from '../support/pdf';
import { perform } from '../support/pianist';
import { plainScore } from '../support/plainScore';
import { startSignedIn } from '../support/signInScreen';
import { newOwner } from '../support/userScores';
import { expectSoon } from '../support/wait';
import { plugIn, sendNotes, withMidi } from '../support/webMidi';

const XML = plainScore({ title: 'Tune' });
const app = appUnderTest();

async function openOwnScore({ isMember = false } = {}) {
  const owner = await newOwner(app.server);
  if (isMember) await grantVip(app.server, owner.email);
  const { id } = await owner.add({ 'tune.musicxml': XML });
  const prepare = (page) => Promise.all([startSignedIn(owner)(page), withMidi.prepare(page)]);
  return { owner, id, page: await app.open(`/score/${id}`, { prepare }) };
}

test('a member saves its PDF, from the server and from its download', async () => {
  const { owner, id, page } = await openOwnScore({ isMember: true });
  const pages = await pageContents(await owner.bytes(`/scores/${id}/pdf`));
  async function save() {
    await tap(page, 'open-save-pdf');
    const thumbnail = page.getByTestId('print-sheet').locator('img').first();
    await expectSoon(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    await afterDoubleTapTime(page);
    const [file] = await Promise.all([page.waitForEvent('download'), tap(page, 'save-pdf')]);
    return [file.suggestedFilename(), await pageContents(readFileSync(await file.path()))];
  }
  expect(await save()).toEqual(['Tune.pdf', pages]);

  await reload(page);
  await tap(page, 'download');
  await untilDownloaded(page);
  await page.route(/\/(my-scores|scores|score-lookup|sync)\b/, (route) => route.abort());
  await reload(page);
  expect(await save()).toEqual(['Tune.pdf', pages]);
});

test('Follow me judges a try and keeps it as a take, which is erased with the score', async () => {
  const { id, page } = await openOwnScore();
  await tap(page, 'open-player');
  await untilPlayer(page);
  await plugIn(page);
  await tap(page, 'follow');
  const { strokes } = perform(wholeTimeline(read(XML)), { tempo: 2, rubato: 0.1, spreadMs: 20, startMs: 0 });
  const withSlip = strokes.filter(({ note, midi }) => !(note.step === 2 && midi === 53));
  await sendNotes(page, withSlip);
  await page.getByText('You reached the end').waitFor();
  expect(await textOf(page, 'summary')).toMatch(/hits\s+23\s+misses\s+1\s/i);
  await tap(page, 'replay-take');
  await page.getByTestId('replay-page').getByLabel('F3 not played in measure 3').waitFor();
  await expectSoon(() => storedIn(page, 'takes')).toContain(id);

  await visit(page, `/score/${id}`);
  await tap(page, 'own-delete');
  await afterDoubleTapTime(page);
  await tap(page, 'confirm-delete-score');
  await expectSoon(() => storedIn(page, 'takes')).toBe('');
});

test('its lesson goes on by the lit keys, and keeps its place', async () => {
  const { page } = await openOwnScore();
  await tap(page, 'learn-piece');
  await untilPlayer(page);
  await tap(page, 'lesson-next');
  await expectSoon(() => labelOf(page, 'lesson-step')).toMatch(/^Step 2 of.*Right hand/);
  const litKeys = page.locator('[data-testid^="key-"][aria-label$="hand"]');
  while ((await labelOf(page, 'lesson-step')).startsWith('Step 2 of')) {
    for (const key of await litKeys.evaluateAll((keys) => keys.map(({ dataset }) => dataset.testid))) {
      await page.getByTestId(key).tap({ force: true });
    }
    await page.waitForTimeout(50);
  }
  await reload(page);
  await expectSoon(() => labelOf(page, 'lesson-step')).toMatch(/^Step 3 of/);
});
