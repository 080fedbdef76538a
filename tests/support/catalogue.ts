/** Shorthands for tests that talk to a running server. */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { scratchFolder } from './server';

export const getJson = async (server, path) => (await fetch(server.origin + path)).json();

export const listedTitles = async (server, query = '') =>
  (await getJson(server, `/scores?${query}`)).items.map(({ title }) => title);

export const asEditor = (server, path, options = {}) =>
  fetch(server.origin + path, { ...options, headers: { authorization: `Bearer ${server.token}`, ...options.headers } });

export const withdraw = (server, id) => asEditor(server, `/admin/scores/${id}`, { method: 'DELETE' });
export const purge = (server, id) => withdraw(server, `${id}?purge=true`);
export const restore = (server, id) => asEditor(server, `/admin/scores/${id}/restore`, { method: 'POST' });

/** PUTs details, a file as `file`, or both. */
export function correct(server, id, { file = undefined, ...details }) {
  const body = new FormData();
  for (const [name, value] of Object.entries(details)) body.set(name, String(value));
  if (file) body.set('file', new Blob([file]), 'corrected.xml');
  return asEditor(server, `/admin/scores/${id}`, { method: 'PUT', body });
}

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
