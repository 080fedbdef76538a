import { appUnderTest, countOf, reload, tap, textOf, untilIdle, untilPlayer, visit } from '../support/app';
import { afterDoubleTapTime, openSegment } from '../support/libraryPage';
import { addFiles, openOwn, ownTitles } from '../support/ownScoresPage';
import { footerOf, partsOnShow, pedal, TABLET, untilPainted } from '../support/picturePage';
import { plainScore } from '../support/plainScore';
import { musicPhoto, musicScan, SYSTEMS_A_PAGE } from '../support/sheetMusic';
import { startSignedIn } from '../support/signInScreen';
import { newOwner } from '../support/userScores';
import { eventually, expectSoon, until } from '../support/wait';

const app = appUnderTest();

const expectPainted = (page) =>
  eventually(async () => {
    const parts = await partsOnShow(page);
    expect([parts.length > 0, parts.every(({ isPainted }) => isPainted)]).toEqual([true, true]);
  });

test('a scan, three photos and MusicXML are added on a phone, and performed offline on a tablet', async () => {
  const owner = await newOwner(app.server);
  const phone = await app.open('/library', { prepare: startSignedIn(owner) });
  await addFiles(phone, {
    'Sonata.pdf': await musicScan(2),
    'Waltz 1.jpg': await musicPhoto(3),
    'Waltz 2.jpg': await musicPhoto(4),
    'Waltz 3.jpg': await musicPhoto(5),
    'Encore.musicxml': plainScore({ title: 'Encore', measures: 8 }),
  });
  await expectSoon(() => ownTitles(phone)).toHaveLength(3);
  await until(async () => (await owner.list()).items.every(({ status }) => status === 'ready'));
  const { items } = await owner.list();
  const byFile = (name) => items.find(({ originals }) => originals[0].name.startsWith(name));
  const [scan, photos, encore] = ['Sonata', 'Waltz', 'Encore'].map(byFile);

  const { id } = (await owner.call('POST', '/collections', { name: 'Recital' })).body;
  for (const score of [scan, photos, encore]) {
    await owner.call('PUT', `/collections/${id}/items/${score.id}`);
    await visit(phone, '/library');
    await openSegment(phone, 'My scores');
    await openOwn(phone, score.title);
    await tap(phone, 'open-player');
    await expectPainted(phone);
    if (score === encore) await untilPlayer(phone);
    else expect((await partsOnShow(phone)).length).toBeGreaterThan(SYSTEMS_A_PAGE);
  }

  const options = { prepare: startSignedIn(owner), viewport: TABLET, serviceWorkers: 'allow' };
  const tablet = await app.open(`/library/${id}`, options);
  await tablet.getByText(encore.title, { exact: true }).waitFor();
  await tap(tablet, 'perform');
  await expectSoon(() => textOf(tablet, 'perform-readiness')).toMatch(/^3 pieces are not downloaded/);
  await afterDoubleTapTime(tablet);
  await tablet.getByTestId('download-all').filter({ visible: true }).click();
  await tablet.getByText('Every piece is on this device').waitFor();
  await tablet.waitForFunction(() => navigator.serviceWorker.controller, undefined, { timeout: 50_000 });

  await app.server.kill();
  await tablet.context().setOffline(true);
  await tablet.goBack();
  await reload(tablet);
  await tap(tablet, 'perform');
  await untilPainted(tablet);
  await untilIdle(tablet);
  expect(await countOf(tablet, 'perform-start')).toBe(0);

  const seen = [];
  for (let turn = 0; turn < 6; turn++) {
    await expectPainted(tablet);
    seen.push(`${await textOf(tablet, 'page-number')} ${await footerOf(tablet)}`);
    await pedal(tablet);
  }
  expect(seen).toEqual([
    `p. 1/2 ${scan.title}`,
    `p. 2/2 ${scan.title} | Next: ${photos.title}`,
    `p. 1/3 ${photos.title}`,
    `p. 2/3 ${photos.title}`,
    `p. 3/3 ${photos.title} | Next: Encore`,
    'p. 1/1 Encore | End of the programme',
  ]);
  expect(await pedal(tablet, 'PageUp')).toBe('p. 3/3');
});
