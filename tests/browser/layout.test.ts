import { TOUCH } from '../../src/constants/theme';
import { appUnderTest, LANDSCAPE, tap, untilSounds } from '../support/app';
import { A_SECTION_REPEAT } from '../support/pieces';
import { eventually } from '../support/wait';

const app = appUnderTest({ env: { TEST_STORE: '1' }, scores: { repeat: A_SECTION_REPEAT } });

const NOTCH = { left: 47, right: 47, bottom: 21 };

const sideways = (more = async () => undefined) => ({
  viewport: LANDSCAPE,
  async prepare(page) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: NOTCH });
    await more(page);
  },
});

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Large enough for a thumb, and wholly on a sideways screen with no scrolling, once it has grown into place. */
async function expectInReach(control) {
  await eventually(async () => {
    const { x, y, width, height } = await control.boundingBox();
    expect(Math.round(Math.min(width, height))).toBeGreaterThanOrEqual(TOUCH);
    expect(x).toBeGreaterThanOrEqual(NOTCH.left);
    expect(x + width).toBeLessThanOrEqual(LANDSCAPE.width - NOTCH.right);
    expect(y + height).toBeLessThanOrEqual(LANDSCAPE.height - NOTCH.bottom);
  });
}

test('a first-time guest hears music after three taps, with no sheet in the way', async () => {
  const page = await app.open('/');
  await page.getByRole('button', { name: /^repeat, Test/ }).tap();
  await tap(page, 'open-player', 'play-pause');
  await untilSounds(page, 2);
  expect(await page.getByRole('dialog').count()).toBe(0);
});

test("the Player's notice is clear of the notch, and its cross closes it", async () => {
  const page = await app.openPlayer(
    'repeat',
    sideways((blank) => blank.route('**/*.flac', (route) => route.abort())),
  );
  await tap(page, 'play-pause');
  for (const name of ['Retry', 'Dismiss']) await expectInReach(button(page, name));
  await button(page, 'Dismiss').click();
  await button(page, 'Retry').waitFor({ state: 'detached' });
});

test('on a phone on its side, the Upgrade sheet opens with every plan and its button in view', async () => {
  const page = await app.open(`/score/${app.scores.repeat.id}`, sideways());
  await tap(page, 'open-print');
  for (const id of ['plan-monthly', 'plan-yearly', 'plan-lifetime', 'buy']) await expectInReach(page.getByTestId(id));
});

test("the search field's cross is there only while there is text to clear", async () => {
  const page = await app.open('/search', sideways());
  await page.getByTestId('search-input').fill('zzzz');
  for (const name of ['Find', 'Clear the text']) await expectInReach(button(page, name));
  await button(page, 'Clear the text').click();
  await button(page, 'Clear the text').waitFor({ state: 'detached' });
  expect(await page.getByTestId('search-input').inputValue()).toBe('');
});

test('on a tablet, the tabs with one column share its margin', async () => {
  const page = await app.open('/', { viewport: { width: 820, height: 1180 } });
  const margins = new Set();
  for (const name of ['Search', 'Learn', 'Library', 'Me']) {
    await page.getByLabel(name, { exact: true }).click();
    const textLeft = (node) => node.getBoundingClientRect().x + parseFloat(getComputedStyle(node).paddingLeft);
    margins.add(await page.getByRole('heading', { name, exact: true }).evaluate(textLeft));
  }
  expect(margins.size).toBe(1);
});
