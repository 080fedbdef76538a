/** Shorthands for browser tests of a user's own scores. */
import { tap } from './app';
import { afterDoubleTapTime, button } from './libraryPage';

/** `files` maps names to contents. `way` is the test id of a row of the Add sheet. From the Library. */
export async function addFiles(page, files, way = 'add-files') {
  await afterDoubleTapTime(page);
  await tap(page, 'add-score');
  await chooseFiles(page, files, way);
}

export async function chooseFiles(page, files, way) {
  await afterDoubleTapTime(page);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, way)]);
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({ name, mimeType: '', buffer: Buffer.from(content) })),
  );
}

export async function dropFiles(page, files) {
  const entries = Object.entries(files).map(([name, content]) => [name, [...Buffer.from(content)]]);
  const dataTransfer = await page.evaluateHandle((given) => {
    const transfer = new DataTransfer();
    for (const [name, bytes] of given) transfer.items.add(new File([new Uint8Array(bytes)], name));
    return transfer;
  }, entries);
  await page.dispatchEvent('#root', 'dragenter', { dataTransfer });
  await page.getByText('Drop to add to your scores').waitFor();
  await page.dispatchEvent('#root', 'drop', { dataTransfer });
}

/** The user's own scores on show that are ready, as their titles in order. */
export const ownTitles = (page) =>
  button(page, /\. Your score(\. \d+ kB)?$/).evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(/[,.]/)[0]));

export const openOwn = (page, title) => button(page, new RegExp(`^${title}\\b.*Your score`)).click();

/** All keys and texts in a database, as one text. */
export const storedIn = (page, name) =>
  page.evaluate(async (database) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await done(indexedDB.open(database));
    const stores = [...db.objectStoreNames].map((store) => db.transaction(store).objectStore(store));
    const contents = await Promise.all(stores.flatMap((store) => [done(store.getAllKeys()), done(store.getAll())]));
    return contents.flat().join('\n');
  }, name);
