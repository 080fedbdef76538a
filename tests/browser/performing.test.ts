import { randomUUID } from 'node:crypto';
import { wholeTimeline } from '../../src/lib/timeline/timeline';
import { appUnderTest, countOf, tap, textOf, untilIdle, untilPlayer, visit } from '../support/app';
import { afterDoubleTapTime, button } from '../support/libraryPage';
import { notes, read } from '../support/musicxml';
import { perform } from '../support/pianist';
import { footerOf, partsOnShow, pedal, untilPainted } from '../support/picturePage';
import { at120, bothHands, left } from '../support/pieces';
import { plainScore } from '../support/plainScore';
import { expectSoon } from '../support/wait';
import { sendNotes, withMidi } from '../support/webMidi';

const TUNE = at120([bothHands(notes('C5 D5 E5 F5')), bothHands(notes('G5 E5 B4 G4'), left('G3'))]);
const inSet = (set, setPosition, fields = {}) => ({ set, setPosition, ...fields });
const app = appUnderTest({
  scores: {
    Prelude: [plainScore({ measures: 90 }), inSet('Suite', 1)],
    Air: [plainScore({ measures: 3 }), inSet('Suite', 2)],
    Gigue: [plainScore({ measures: 24 }), inSet('Suite', 3, { vip: 'true' })],
    ...Object.fromEntries(
      [1, 2, 3, 4].map((at) => [`Study ${at}`, [TUNE + `<!-- ${randomUUID()} -->`, inSet('Studies', at)]]),
    ),
  },
});

async function openSet(set, options = {}) {
  const page = await app.open(`/browse/sets/Test/${set}`, options);
  await tap(page, 'perform');
  await page.getByTestId('perform-start').waitFor();
  await afterDoubleTapTime(page);
  return page;
}

async function start(page) {
  await tap(page, 'perform-start');
  await untilPainted(page);
  await afterDoubleTapTime(page);
}

async function turnUntil(page, words, key = 'PageDown') {
  for (let turns = 0; turns < 12 && !words.test(await footerOf(page)); turns++) await pedal(page, key);
  expect(await footerOf(page)).toMatch(words);
}

test('says beforehand what is not downloaded or only a preview, and fetches it', async () => {
  const page = await openSet('Suite');
  expect(await textOf(page, 'perform-readiness')).toBe(
    '3 pieces are not downloaded, and will need the network. 1 piece shows only its preview.',
  );
  await tap(page, 'download-all');
  await expectSoon(() => page.getByTestId('programme-piece').allInnerTexts()).toEqual([
    expect.not.stringContaining('downloaded'),
    expect.not.stringContaining('downloaded'),
    expect.stringMatching(/Gigue\nPreview only$/),
  ]);
});

test('each piece turns into the next and back with its page already drawn, and nothing is in the way', async () => {
  const page = await openSet('Suite');
  await start(page);
  expect(await footerOf(page)).toBe('Prelude');
  for (const id of ['current-measure', 'play-pause', 'key-60']) expect(await countOf(page, id)).toBe(0);
  await turnUntil(page, /Next: Air$/);
  const lastPage = await textOf(page, 'page-number');

  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.context().setOffline(true);
  await tap(page, 'turn-on');
  expect(await footerOf(page)).toBe('Air | Next: Gigue');
  expect((await partsOnShow(page)).map(({ isPainted }) => isPainted)).toContain(true);
  expect(await pedal(page, 'PageUp')).toBe(lastPage);
  await page.context().setOffline(false);

  await turnUntil(page, /^Preview: .* End of the programme$/);
  await pedal(page);
  expect([await footerOf(page), await page.getByRole('dialog').count()]).toEqual([
    expect.stringMatching(/End of the programme$/),
    0,
  ]);

  await tap(page, 'show-controls', 'programme');
  await button(page, /Prelude/).click();
  await expectSoon(() => textOf(page, 'page-number')).toMatch(/^p\. 1\b/);
  await afterDoubleTapTime(page);
  await tap(page, 'show-controls', 'perform-leave');
  await page.getByTestId('perform').waitFor();

  await visit(page, `/play/${app.scores.Prelude.id}`);
  await untilPlayer(page);
  expect(await textOf(page, 'page-number')).toMatch(/^m\. 1\n/);
});

test('a piece that does not open says so, and can be turned past', async () => {
  const page = await openSet('Suite');
  await page.route(`**/scores/${app.scores.Air.id}*`, (route) => route.abort());
  await start(page);
  await turnUntil(page, /Next: Air$/);
  await page.keyboard.press('PageDown');
  await page.getByText("Air didn't open").waitFor();
  await tap(page, 'turn-on');
  await expectSoon(() => footerOf(page)).toMatch(/^Preview/);
});

test('Follow me turns into the next piece with no summary, and says quietly when the free sessions are over', async () => {
  const page = await openSet('Studies', withMidi);
  await page.evaluate(() => window.plug('Piano'));
  await tap(page, 'perform-follow', 'input-midi');
  await page.getByText('Connected: Piano').waitFor();
  await start(page);
  const { strokes } = perform(wholeTimeline(read(TUNE)), { tempo: 2, rubato: 0.1, spreadMs: 20, startMs: 0 });

  for (const words of ['Study 2 | Next: Study 3', 'Study 3 | Next: Study 4', 'Study 4 | End of the programme']) {
    expect(await countOf(page, 'current-measure')).toBe(0);
    await page.waitForFunction(() => window.isHeard());
    await Promise.all([sendNotes(page, strokes), page.getByTestId('current-measure').waitFor()]);
    await expectSoon(() => footerOf(page)).toBe(words);
    await untilIdle(page);
  }
  await sendNotes(page, strokes.slice(0, 3));
  await expectSoon(() => footerOf(page)).toMatch(/^No free sessions left today/);
  expect(await page.getByRole('dialog').count()).toBe(0);
});
