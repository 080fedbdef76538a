import { grantVip, signIn, signInMember } from '../support/accounts';
import { appUnderTest, reload, tap, visit } from '../support/app';
import { published, withdraw } from '../support/catalogue';
import {
  afterDoubleTapTime,
  button,
  doubleTap,
  download,
  openSegment,
  storedFiles,
  titles,
  untilDownloaded,
} from '../support/libraryPage';
import { plainScore } from '../support/plainScore';
import { startSignedIn } from '../support/signInScreen';
import { expectSoon } from '../support/wait';

const app = appUnderTest({
  scores: {
    Air: plainScore(),
    Bourrée: plainScore({ measures: 5 }),
    Courante: plainScore({ measures: 6 }),
    Rhapsody: [plainScore({ measures: 12 }), { vip: 'true' }],
  },
});
const THREE = ['Air', 'Bourrée', 'Courante'];
const detail = (title) => `/score/${app.scores[title].id}`;

async function openCollection(pieces, prepare = () => undefined) {
  const user = await signIn(app.server);
  const { id } = (await user.call('POST', '/collections', { name: 'Recital' })).body;
  for (const title of pieces) await user.call('PUT', `/collections/${id}/items/${app.scores[title].id}`);
  const page = await app.open(`/library/${id}`, {
    prepare: (blank) => Promise.all([startSignedIn(user)(blank), prepare(blank)]),
  });
  await expectSoon(() => titles(page)).toEqual(pieces);
  return [page, user];
}

describe('a double tap', () => {
  test('on a heart in the list removes one favourite, though the next row slides under the finger', async () => {
    const user = await signIn(app.server);
    for (const title of THREE) await user.call('PUT', `/favorites/${app.scores[title].id}`);
    const page = await app.open('/library', { prepare: startSignedIn(user) });
    await doubleTap(page, button(page, 'Remove Courante from favourites'));
    expect(await titles(page)).toEqual(['Bourrée', 'Air']);
    await button(page, 'Remove Bourrée from favourites').click();
    await expectSoon(() => titles(page)).toEqual(['Air']);
  });

  test('in a collection moves a piece one place, and removes one piece', async () => {
    const [page] = await openCollection(THREE);
    await doubleTap(page, button(page, 'Reorder'));
    await doubleTap(page, button(page, 'Move Bourrée down'));
    expect(await titles(page)).toEqual(['Air', 'Courante', 'Bourrée']);
    await button(page, 'Done').click();
    await button(page, 'Remove Air from this collection').dblclick();
    await page.getByText('Removed Air').waitFor();
    expect(await titles(page)).toEqual(['Courante', 'Bourrée']);
  });

  test("on a piece's Favourite, Collection and Download does each once", async () => {
    const page = await app.open(detail('Air'));
    await doubleTap(page, page.getByTestId('favourite'));
    expect(await page.getByTestId('favourite').getAttribute('aria-checked')).toBe('true');

    await doubleTap(page, page.getByTestId('add-to-collection'));
    await page.getByTestId('collection-name').fill('Exam');
    await doubleTap(page, page.getByTestId('collection-save'));
    expect(await page.getByRole('dialog').getByRole('alert').count()).toBe(0);
    await doubleTap(page, page.getByRole('checkbox', { name: 'Exam' }));
    expect(await page.getByRole('checkbox', { name: 'Exam' }).getAttribute('aria-checked')).toBe('false');
    await button(page, 'Done').click();

    const { promise: tapped, resolve } = Promise.withResolvers();
    await page.route('**/media/*', (route) => tapped.then(() => route.continue()));
    await doubleTap(page, page.getByTestId('download'));
    resolve();
    await untilDownloaded(page);
  });

  test('on a bin deletes one download', async () => {
    const [page] = await openCollection(THREE);
    await tap(page, 'download-all');
    await page.getByText('All downloaded').waitFor();
    await visit(page, '/library');
    await openSegment(page, 'Downloads');
    await doubleTap(page, button(page, 'Delete the download of Courante'));
    await page.getByText('Deleted the download of Courante').waitFor();
    expect(await titles(page)).toEqual(['Bourrée', 'Air']);
  });
});

describe('deleting a download', () => {
  test('can be undone offline, and otherwise outlasts a restart', async () => {
    const page = await app.open('/');
    await download(page, app.scores.Air);
    await visit(page, '/library');
    await openSegment(page, 'Downloads');
    await page.context().setOffline(true);
    await button(page, 'Delete the download of Air').click();
    await page.getByText('No downloads yet').waitFor();
    await button(page, 'Undo').click();
    await button(page, /^Air.*kB/).waitFor();
    expect(await storedFiles(page)).toHaveLength(6);

    await page.context().setOffline(false);
    await reload(page);
    await openSegment(page, 'Downloads');
    await button(page, 'Delete the download of Air').click();
    await button(page, 'Undo').waitFor();
    await reload(page);
    await openSegment(page, 'Downloads');
    await page.getByText('No downloads yet').waitFor();
  });

  test("can be undone on the piece's own screen", async () => {
    const page = await app.open('/');
    await download(page, app.scores.Air);
    await afterDoubleTapTime(page);
    await tap(page, 'download');
    await page.context().setOffline(true);
    await doubleTap(page, button(page, 'Delete download'));
    await button(page, 'Undo').click();
    await untilDownloaded(page);
  });

  test("asks first if it was withdrawn, or is a lapsed member's whole score", async () => {
    const member = await signInMember(app.server);
    const gone = await published(app.server, 'a.musicxml', plainScore({ title: 'Gigue', measures: 3 }));
    const page = await app.open('/', { prepare: startSignedIn(member) });
    for (const score of [gone, app.scores.Rhapsody]) await download(page, score);
    await withdraw(app.server, gone.id);
    await grantVip(app.server, member.email, 'none');
    await visit(page, '/library');
    await openSegment(page, 'Downloads');
    await button(page, /^Gigue.*No longer available/).waitFor();
    await button(page, /^Rhapsody.*Preview only/).waitFor();

    await doubleTap(page, button(page, 'Delete the download of Rhapsody'));
    await page.getByText(/only its preview can be downloaded/).waitFor();
    await button(page, 'Cancel').click();
    await button(page, 'Delete the download of Gigue').click();
    await page.getByText(/cannot be downloaded again/).waitFor();
    await button(page, 'Delete download').click();
    await expectSoon(() => titles(page)).toEqual(['Rhapsody']);
    await afterDoubleTapTime(page);
    await button(page, 'Undo').click();
    await expectSoon(() => titles(page)).toEqual(['Rhapsody', 'Gigue']);
  });
});

describe('Download all', () => {
  test('goes on after a restart, without the piece that was stopped', async () => {
    const [page] = await openCollection(THREE);
    await page.route(`**/scores/${app.scores.Bourrée.id}`, () => undefined);
    await tap(page, 'download-all');
    await page.getByText('Downloading 2 of 3').waitFor();
    await visit(page, '/library');
    await openSegment(page, 'Downloads');
    await button(page, 'Stop downloading Courante').click();
    await expectSoon(() => titles(page)).toEqual(['Bourrée', 'Air']);
    await page.unrouteAll();
    await reload(page);
    await openSegment(page, 'Downloads');
    await page.getByText(/^2 scores/).waitFor();
    expect(await titles(page)).toEqual(['Bourrée', 'Air']);
  });

  test('goes on when the connection is back', async () => {
    const [page] = await openCollection(THREE);
    await page.context().setOffline(true);
    await tap(page, 'download-all');
    await page.getByText('Retry 3 downloads').waitFor();
    await page.context().setOffline(false);
    await page.getByText('All downloaded').waitFor();
  });

  test('counts a preview as one, until the user is a member', async () => {
    const [page, user] = await openCollection(['Air', 'Rhapsody']);
    await tap(page, 'download-all');
    await page.getByText('1 of 2 downloaded, 1 preview').waitFor();
    await grantVip(app.server, user.email);
    await reload(page);
    await page.getByText('All downloaded').waitFor();
  });
});

test('History joins a sitting, and gives its time of day, tempo and accuracy', async () => {
  const user = await signIn(app.server);
  const stretch = { scoreId: app.scores.Air.id, mode: 'playAlong', track: 'right', durationSec: 90 };
  for (const [time, tempoPct, notesHit, notesMissed] of [
    ['08:00', 100, 5, 5],
    ['17:05', 60, 10, 6],
    ['17:08', 80, 22, 2],
  ]) {
    await user.call('POST', '/sessions', {
      ...stretch,
      id: `at-${tempoPct}`,
      startedAt: `2026-03-02T${time}:00Z`,
      tempoPct,
      notesHit,
      notesMissed,
    });
  }
  const page = await app.open('/library', {
    prepare: startSignedIn(user),
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
  });
  await openSegment(page, 'History');
  await expectSoon(() => page.getByTestId('session').allInnerTexts()).toEqual([
    expect.stringMatching(
      /Played along · Right hand[^]*Tempo\s60–80%[^]*Accuracy\s80%[^]*32 hits, 8 misses\s+18:05\s+3 min/,
    ),
    expect.stringMatching(/Tempo\s100%[^]*Accuracy\s50%[^]*9:00/),
  ]);
});

describe("a collection's name", () => {
  test('that is in use adds the piece to that collection, by the button or by Done', async () => {
    const [page, user] = await openCollection(['Air']);
    for (const [title, control] of [
      ['Bourrée', 'Add to collection'],
      ['Courante', 'Done'],
      ['Air', 'Done'],
    ]) {
      await visit(page, detail(title));
      await tap(page, 'add-to-collection');
      await page.getByTestId('collection-name').fill(' recital ');
      await button(page.getByRole('dialog'), control).click();
    }
    await expectSoon(async () => (await user.call('GET', '/collections')).body.items).toMatchObject([
      { name: 'Recital', items: THREE.map((title) => ({ scoreId: app.scores[title].id })) },
    ]);
  });

  test('is forgotten on Cancel and Escape, and kept after a stray tap outside', async () => {
    const [page] = await openCollection(['Air']);
    const field = page.getByTestId('collection-name');
    async function typedThen(opener, close) {
      await afterDoubleTapTime(page);
      await opener.click();
      await field.fill('Typo');
      await afterDoubleTapTime(page);
      await close();
      await field.waitFor({ state: 'detached' });
      await opener.click();
      const shown = await field.inputValue();
      await field.fill('');
      await button(page, /^(Cancel|Done)$/).click();
      return shown;
    }
    const cancel = () => button(page, 'Cancel').click();

    expect(await typedThen(button(page, 'Rename collection'), cancel)).toBe('Recital');
    await visit(page, '/library');
    await openSegment(page, 'Collections');
    expect(await typedThen(page.getByTestId('new-collection'), cancel)).toBe('');
    expect(await typedThen(page.getByTestId('new-collection'), () => page.mouse.click(20, 20))).toBe('Typo');
    await visit(page, detail('Bourrée'));
    expect(await typedThen(page.getByTestId('add-to-collection'), () => page.keyboard.press('Escape'))).toBe('');
    await afterDoubleTapTime(page);
    await tap(page, 'add-to-collection');
    await page.getByRole('checkbox', { name: 'Recital' }).waitFor();
    expect(await page.getByRole('checkbox', { name: 'Typo' }).count()).toBe(0);
  });
});
