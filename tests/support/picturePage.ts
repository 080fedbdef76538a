/** Shorthands for browser tests of the reader for pictures, and of Perform. */
import { untilIdle } from './app';

export const TABLET = { width: 820, height: 1180 };

/** The parts of pages that are on screen, from the top down: each one's box, and how wide its whole page is drawn. */
export const partsOnShow = (page) =>
  page.getByTestId('score-page').evaluate((area) =>
    [...area.querySelectorAll('img')]
      .map((image) => {
        let frame = image.parentElement;
        while (frame.parentElement !== area) frame = frame.parentElement;
        const { x, y, width, height } = frame.getBoundingClientRect();
        const isPainted = image.complete && image.naturalWidth > 0;
        return { x, y, width, height, pageWidth: image.getBoundingClientRect().width, isPainted };
      })
      .filter(({ x }) => x >= 0 && x < innerWidth)
      .sort((a, b) => a.y - b.y),
  );

export const untilPainted = (page) =>
  page.waitForFunction(() => document.querySelector('[data-testid="score-page"] img[alt^="Page"]')?.naturalWidth > 0);

/** Presses a pedal, and gives the page number that follows. */
export async function pedal(page, key = 'PageDown') {
  await page.keyboard.press(key);
  await untilIdle(page);
  return page.getByTestId('page-number').innerText();
}

/** All that the line under the music says, but the page number. */
export const footerOf = async (page) => (await page.getByTestId(/^(footer|up-next)$/).allInnerTexts()).join(' | ');
