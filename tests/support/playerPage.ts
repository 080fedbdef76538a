/** What the browser tests of the Player share. */
import { tap, untilIdle } from './app';

/** The numbers of the measures on show. */
export const shown = (page) =>
  page
    .locator('[data-testid^="measure-"]')
    .evaluateAll((nodes) => nodes.map((node) => Number(node.dataset.testid.slice(8))));

/** Keys reach the Player again only after the sheet has gone. */
export async function inOptions(page, ...ids) {
  await tap(page, 'player-options', ...ids, 'player-options-done');
  await page.getByTestId('player-options-done').waitFor({ state: 'detached' });
  await untilIdle(page);
}
