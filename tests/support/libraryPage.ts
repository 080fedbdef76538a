/** Shorthands for browser tests of the Library and of downloads. */
import { tap, untilIdle, visit } from './app';

export const button = (page, name) => page.getByRole('button', { name }).filter({ visible: true });
export const untilDownloaded = (page) => page.getByLabel(/^Downloaded, \d+ kB$/).waitFor();

export async function download(page, { id }) {
  await visit(page, `/score/${id}`);
  await tap(page, 'download');
  await untilDownloaded(page);
}

/** From any tab, with no reload. */
export async function openSegment(page, name) {
  await page.getByLabel('Library', { exact: true }).click();
  await page.getByRole('tab', { name, exact: true }).click();
}

/** The titles of the pieces on show, in order. */
export const titles = (page) =>
  button(page, /Difficulty \d of 5/).evaluateAll((pieces) => pieces.map((piece) => piece.ariaLabel.split(',')[0]));

/** Two touches 150 ms apart by their own times, the second once the screen has answered the first. */
export async function doubleTap(page, control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const session = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const at of [0, 1]) {
    const timestamp = start + at * 0.15;
    const touchPoints = [{ x: x + width / 2 + at * 3, y: y + height / 2 - at * 2 }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: timestamp + 0.04 });
    await untilIdle(page);
    await page.waitForTimeout(150);
  }
  await afterDoubleTapTime(page);
}

/** A test could otherwise tap one place twice so quickly that it counts as one tap. */
export const afterDoubleTapTime = (page) => page.waitForTimeout(400);

/** The paths of the downloads' files, without their folders. */
export const storedFiles = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await done(indexedDB.open('downloads'));
    const paths = await done(db.transaction('files').objectStore('files').getAllKeys());
    return paths.map((path) => path.split('/')[1]);
  });
