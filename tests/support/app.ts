/** The browser build on the real server, in Chromium, for the tests of one file. */
import { launchChromium } from '../../scripts/chromium';
import { installAudioSpy } from './audioSpy';
import { published } from './catalogue';
import { startServer } from './server';

export const PORTRAIT = { width: 390, height: 844 };
export const LANDSCAPE = { width: 844, height: 390 };

/** `scores` maps each title to its MusicXML, or to `[MusicXML, fields]`. Their documents appear in `app.scores`. */
export function appUnderTest({ scores = {}, starterDir = '', env = {}, browserArgs = async () => [] } = {}) {
  let browser;
  let errors = [];
  const app = {
    server: undefined,
    scores: {},
    /** Opens an address in a fresh profile. `prepare` gets the page first. */
    async open(path, { prepare = () => undefined, origin = app.server.origin, ...options } = {}) {
      // A service worker would answer requests before a test's routes see them.
      const defaults = { viewport: PORTRAIT, hasTouch: true, serviceWorkers: 'block' };
      const context = await browser.newContext({ ...defaults, ...options });
      const page = await context.newPage();
      page.setDefaultTimeout(20_000);
      page.on('pageerror', (error) => errors.push(error.message));
      await page.addInitScript(installAudioSpy);
      await prepare(page);
      await page.goto(origin + path);
      return page;
    },
    async openPlayer(title, options = {}) {
      const page = await app.open(`/play/${app.scores[title].id}`, options);
      await page.getByTestId('key-60').waitFor({ state: 'attached' });
      return page;
    },
  };

  beforeAll(async () => {
    [browser, app.server] = await Promise.all([launchChromium(await browserArgs()), startServer({ starterDir, env })]);
    for (const [title, entry] of Object.entries(scores)) {
      const [file, fields] = [entry].flat();
      app.scores[title] = await published(app.server, 'score.musicxml', file, { title, composer: 'Test', ...fields });
    }
  }, 240_000);

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    const seen = errors;
    errors = [];
    expect(seen).toEqual([]);
  });

  afterAll(() => Promise.all([browser?.close(), app.server?.stop()]));
  return app;
}

export async function tap(page, ...testIds) {
  for (const id of testIds) await page.getByTestId(id).click();
}

export const tapTimes = (page, id, times) => tap(page, ...Array(times).fill(id));
export const labelOf = (page, id) => page.getByTestId(id).getAttribute('aria-label');
export const untilLabel = (page, id, label) =>
  page.locator(`[data-testid="${id}"][aria-label="${label}"]`).waitFor({ state: 'attached' });
export const untilPage = (page, number) => page.getByTestId('score-page').getByAltText(`Page ${number} of`).waitFor();
export const colourOf = (page, id) => page.getByTestId(id).evaluate((node) => getComputedStyle(node).backgroundColor);
export const sounds = (page) => page.evaluate(() => window.audioSpy.sounds);
export const untilSounds = (page, count, isTick = false) =>
  page.waitForFunction(
    ([n, tick]) => window.audioSpy.sounds.filter((sound) => sound.isTick === tick).length >= n,
    [count, isTick],
  );
export const untilSamples = (page) => page.waitForFunction(() => window.audioSpy.decodedBytes > 0);

export const rgb = (hex) => `rgb(${[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(', ')})`;

export async function isOnScreen(page, id) {
  const { x, y, width, height } = await page.getByTestId(id).boundingBox();
  const screen = page.viewportSize();
  return x >= -1 && y >= -1 && x + width <= screen.width + 1 && y + height <= screen.height + 1;
}

/** Real touch input, which Playwright itself offers only as a single tap. */
export async function touchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    press: (points) =>
      send(
        'touchStart',
        points.map((point, id) => ({ ...point, id })),
      ),
    lift: () => send('touchEnd', []),
    async drag(from, to) {
      await send('touchStart', [from]);
      for (let step = 1; step <= 8; step++) {
        await send('touchMove', [
          { x: from.x + ((to.x - from.x) * step) / 8, y: from.y + ((to.y - from.y) * step) / 8 },
        ]);
      }
      await send('touchEnd', []);
    },
  };
}
