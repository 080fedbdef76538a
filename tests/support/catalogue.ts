/** Shorthands for tests that talk to a running server. */
import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { scratchFolder } from './server';

export const getJson = async (server, path) => (await fetch(server.origin + path)).json();

export const listedTitles = async (server, query = '') =>
  (await getJson(server, `/scores?${query}`)).items.map(({ title }) => title);

export const asEditor = (server, path, options = {}) =>
  fetch(server.origin + path, { ...options, headers: { authorization: `Bearer ${server.token}`, ...options.headers } });

export const withdraw = (server, id) => asEditor(server, `/admin/scores/${id}`, { method: 'DELETE' });

/** Publishes a score and returns its document, with the receipt's fields added. */
export async function published(server, name, bytes, fields) {
  const reply = await server.publish(name, bytes, fields);
  const receipt = await reply.json();
  expect({ status: reply.status, error: receipt.error }).toEqual({ status: 201 });
  return { ...receipt, ...(await getJson(server, `/scores/${receipt.id}`)) };
}

export async function expectRefusal(request, status, message) {
  const reply = await request;
  expect(await reply.json()).toEqual({ error: { code: expect.any(String), message: expect.stringMatching(message) } });
  expect(reply.status).toBe(status);
}

export async function expectImages(server, { coverUrl, pageImageUrls }) {
  for (const url of [coverUrl, ...pageImageUrls]) {
    const image = Buffer.from(await (await fetch(server.origin + url)).arrayBuffer());
    expect(image.toString('latin1', 8, 12)).toBe('WEBP');
    expect(image.readUInt32LE(4) + 8).toBe(image.length);
  }
}

export function storedMedia(dataDir) {
  const folder = join(dataDir, 'media');
  const entries = existsSync(folder) ? readdirSync(folder, { recursive: true, withFileTypes: true }) : [];
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

/** Returns a maker of scratch folders, filled from `{ path: content }` and deleted after the file's tests. */
export function scratchFolders() {
  const folders = [];
  afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));
  return (files = {}) => {
    const folder = scratchFolder();
    folders.push(folder);
    for (const [path, content] of Object.entries(files)) {
      mkdirSync(dirname(join(folder, path)), { recursive: true });
      writeFileSync(join(folder, path), content);
    }
    return folder;
  };
}
