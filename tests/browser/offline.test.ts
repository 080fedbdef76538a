import { appUnderTest, reload, tap, untilLabel, untilPage, untilPlayer, untilSounds, visit } from '../support/app';
import { openLine } from '../support/line';
import { plainScore } from '../support/plainScore';

const app = appUnderTest({ scores: { Long: plainScore({ measures: 40 }) } });

let line;
beforeEach(async () => void (line = await openLine(app.server.origin)));
afterEach(() => line.close());

async function install(path) {
  const page = await app.open(path, { origin: line.origin, serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller, undefined, { timeout: 50_000 });
  return page;
}

async function flightMode(page, on) {
  line.isCut = on;
  await page.context().setOffline(on);
}

const untilPainted = (page) =>
  page.waitForFunction(() => document.querySelector('[data-testid="score-page"] img')?.naturalWidth > 0);

test('acceptance check 1: a fresh install that is offline shows a banner, empty rows and Retry', async () => {
  // Me loads no rows.
  const page = await install('/me');
  await flightMode(page, true);
  await visit(page, '/');
  await page.getByRole('alert').getByText("You're offline", { exact: true }).waitFor();
  for (const name of ['Etudes', 'Classical', 'Popular', 'Famous works']) {
    await page.getByRole('heading', { name }).waitFor();
  }
  expect(await page.getByRole('button', { name: /Difficulty/ }).count()).toBe(0);
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText("You're offline").waitFor();

  await flightMode(page, false);
  await page.getByRole('button', { name: /^Long,/ }).waitFor();
  await page.getByRole('alert').waitFor({ state: 'detached' });
});

test('acceptance check 12: in flight mode, after a reload, a downloaded score shows its pages and plays', async () => {
  const page = await app.open(`/score/${app.scores.Long.id}`, { origin: line.origin, serviceWorkers: 'allow' });
  await tap(page, 'download');
  await page.getByLabel(/^Downloaded, \d+ kB$/).waitFor({ timeout: 50_000 });
  await flightMode(page, true);
  await reload(page);

  await tap(page, 'open-player');
  await untilPage(page, 1);
  await untilPainted(page);
  await untilPlayer(page);
  await tap(page, 'play-pause');
  await untilSounds(page, 4);
  await untilLabel(page, 'play-pause', 'Pause');

  // A tablet takes the printed layout.
  await page.setViewportSize({ width: 820, height: 1180 });
  await reload(page);
  await page.getByAltText(`Page 1 of ${app.scores.Long.printPageCount}`).first().waitFor();
  await untilPainted(page);
});

test('a new release shows at the next load, and is then the one kept for offline', async () => {
  const page = await install('/me');
  line.edit = (path, text) =>
    path === '/sw.js'
      ? text.replace(/(index\.html",revision:")/, '$1next')
      : text.replace('<body>', '<body data-release="next">');
  await reload(page);
  expect(await page.locator('body').getAttribute('data-release')).toBe('next');

  await page.evaluate(async () => {
    const registration = await (await navigator.serviceWorker.ready).update();
    while (registration.installing ?? registration.waiting) await new Promise((resolve) => setTimeout(resolve, 50));
  });
  await flightMode(page, true);
  await reload(page);
  expect(await page.locator('body').getAttribute('data-release')).toBe('next');
});

test('Chromium finds the app installable', async () => {
  const page = await install('/');
  const session = await page.context().newCDPSession(page);
  const { errors, manifest } = await session.send('Page.getAppManifest');
  expect({ errors, display: manifest.display }).toEqual({ errors: [], display: 'kStandalone' });
  for (const { url } of manifest.icons) expect((await fetch(url)).headers.get('content-type')).toBe('image/png');
});
