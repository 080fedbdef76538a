/** Adds a user's own scores to a test server, and makes files to add. */
import { readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import type { UserScore, UserScoreList } from '../../src/lib/userScores/schema';
import { caller, signIn } from './accounts';
import type { TestServer } from './server';

const POLL_MS = 25;

export type SentFiles = Record<string, Uint8Array | string>;

/** Page n is blank but for a black block, n tenths as wide as it is high, so that a picture tells its page. */
export async function blockPdf(pageCount: number) {
  const pdf = await PDFDocument.create();
  for (let page = 1; page <= pageCount; page++) {
    pdf.addPage([595, 842]).drawRectangle({ x: 60, y: 300, width: 40 * (((page - 1) % 10) + 1), height: 400 });
  }
  return Buffer.from(await pdf.save());
}

/** The number that `blockPdf` drew on a page, read from its untouched picture. */
export async function blockNumber(picture: Uint8Array) {
  const { info } = await sharp(picture).trim({ threshold: 100 }).toBuffer({ resolveWithObject: true });
  return Math.round((info.width / info.height) * 10);
}

export const blockPhoto = (number: number) =>
  sharp({ create: { width: 20 * number, height: 200, channels: 3, background: 'black' } })
    .extend({ left: 40, top: 100, right: 260 - 20 * number, bottom: 100, background: 'white' })
    .jpeg()
    .toBuffer();

export function formOf(files: SentFiles, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, String(value));
  for (const [name, bytes] of Object.entries(files)) form.append('file', new Blob([Buffer.from(bytes)]), name);
  return form;
}

/** A signed-in user's calls on their own scores. */
export function ownerOn<User extends { token: string }>(server: TestServer, user: User) {
  const headers = { authorization: `Bearer ${user.token}` };
  const get = (path: string) => fetch(server.origin + path, { headers });
  const list = async (): Promise<UserScoreList> => (await get('/my-scores')).json();
  const listed = async (id: string) => (await list()).items.find((item) => item.id === id) as UserScore;

  async function send(files: SentFiles, fields = {}) {
    const reply = await fetch(`${server.origin}/my-scores`, { method: 'POST', headers, body: formOf(files, fields) });
    return { status: reply.status, ...(await reply.json()) };
  }

  /** Resolves to the score's entry in the list, once the work on it is over. */
  async function settled(id: string) {
    while ((await listed(id)).status === 'working') await sleep(POLL_MS);
    return listed(id);
  }

  async function add(files: SentFiles, fields = {}) {
    const { id, error } = await send(files, fields);
    if (error) throw new Error(error.message);
    return settled(id);
  }

  const bytes = async (path: string) => Buffer.from(await (await get(path)).arrayBuffer());
  const document = async (id: string, query = '') => (await get(`/scores/${id}${query}`)).json();
  return { ...user, call: caller(server, user.token), headers, get, bytes, document, list, listed, send, settled, add };
}

export const newOwner = async (server: TestServer) => ownerOn(server, await signIn(server));

/** The users' files that the server holds on its disk while it works on them. */
export const scratchFiles = ({ dataDir }: TestServer) =>
  readdirSync(dataDir, { recursive: true, encoding: 'utf8' }).filter((path) =>
    /^scratch.*\.(original|sheets|part)$/.test(path),
  );
