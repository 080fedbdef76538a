/** The browser build on the real server, in Chromium, for the tests of one file. */
import { launchChromium } from '../../scripts/chromium';
import { installAudioSpy } from './audioSpy';
import { published } from './catalogue';
import { startServer } from './server';
import { installStorageSpy } from './storageSpy';

/** Engraving the starter catalogue takes minutes on a busy machine. */
const SETUP_TIMEOUT_MS = 600_000;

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
      await context.addInitScript(installStorageSpy);
      await prepare(page);
      await page.goto(origin + path);
      // Text is drawn before its font comes, and would be measured in another.
      await page.waitForFunction(() => document.fonts.size > 0);
      await page.evaluate(() => document.fonts.ready);
      return page;
    },
    async openPlayer(title, options = {}) {
      const page = await app.open(`/play/${app.scores[title].id}`, options);
      await untilPlayer(page);
      return page;
    },
  };

  beforeAll(async () => {
    [browser, app.server] = await Promise.all([launchChromium(await browserArgs()), startServer({ starterDir, env })]);
    for (const [title, entry] of Object.entries(scores)) {
      const [file, fields] = [entry].flat();
      app.scores[title] = await published(app.server, 'score.musicxml', file, { title, composer: 'Test', ...fields });
    }
  }, SETUP_TIMEOUT_MS);

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    const seen = errors;
    errors = [];
    expect(seen).toEqual([]);
  });

  afterAll(() => Promise.all([browser?.close(), app.server?.stop()]));
  return app;
}

/** Waits until the page has rendered, and run the effects of, all that has happened so far. */
export const untilIdle = (page) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestIdleCallback(done, { timeout: 1000 }))));

/** The Player is drawn in steps, and listens to keys only after the last. */
export async function untilPlayer(page) {
  for (const id of [/^measure-/, 'player-options', 'key-60']) {
    await page.getByTestId(id).first().waitFor({ state: 'attached' });
  }
  await untilIdle(page);
}

async function untilSaved(page) {
  await untilIdle(page);
  await page.waitForFunction(() => window.storageJobs === 0);
}

/** These two load the app afresh. Unlike a user, a test could do so within the milliseconds that a save takes. */
export const reload = (page) => untilSaved(page).then(() => page.reload());
export const visit = (page, path) => untilSaved(page).then(() => page.goto(new URL(path, page.url()).href));

/** For `prepare`: lets a test stop the page's timers with `stopClock`, and move them on with `page.clock`. */
export const withClock = (page) => page.clock.install();

/** The clock runs while it is asked, so it can only be stopped at a time well ahead. */
export const stopClock = async (page) => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);

/** Holds the next request for an address. Resolves to a function that waits for it, and gives its route. */
export async function holdRequest(page, url) {
  const { promise, resolve } = Promise.withResolvers();
  await page.route(url, resolve);
  return () => promise;
}

export const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

export async function tap(page, ...testIds) {
  for (const id of testIds) await page.getByTestId(id).click();
}

export const tapTimes = (page, id, times) => tap(page, ...Array(times).fill(id));
export const labelOf = (page, id) => page.getByTestId(id).getAttribute('aria-label');
export const textOf = (page, id) => page.getByTestId(id).innerText();
export const boxOf = (page, id) => page.getByTestId(id).boundingBox();
export const countOf = (page, id) => page.getByTestId(id).count();
/** Looks on every frame, as a locator looks only twice a second and would miss a short measure. */
export const untilLabel = (page, id, label) =>
  page.waitForFunction(
    (selector) => !!document.querySelector(selector),
    `[data-testid="${id}"][aria-label="${label}"]`,
  );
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
  const { x, y, width, height } = await boxOf(page, id);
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
