import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { z } from 'zod';
import { scoreSummarySchema } from '../../src/lib/score/schema';
import { receiptSchema } from '../catalogue/publishing/receipt';
import { tooLarge } from '../catalogue/publishing/upload';
import { readSavedToken } from '../http/adminToken';
import { MAX_UPLOAD_BYTES } from '../limits';
import { Refusal } from '../refusal';
import { originOf, readSettings, SetupError } from '../settings';

export interface Target {
  address: string;
  token: string;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const EVERY_INTERFACE: Record<string, string> = { '0.0.0.0': '127.0.0.1', '::': '::1' };

const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
const listSchema = z.object({
  items: z.array(scoreSummarySchema.extend({ ref: z.string().optional(), withdrawnAt: z.string().optional() })),
});

/** The token kept in DATA_DIR belongs to the server on this machine, and is sent to no other. */
export function findTarget(server?: string): Target {
  const { host, port, dataDir, adminToken } = readSettings();
  const url = URL.parse(server ?? originOf(EVERY_INTERFACE[host] ?? host, port));
  if (!url || !/^https?:$/.test(url.protocol)) {
    throw new SetupError(`${server ? '--server' : 'HOST'} must give an address such as http://127.0.0.1:8080.`);
  }
  if (!adminToken && server && !LOOPBACK.test(url.hostname)) {
    throw new SetupError(`Set ADMIN_TOKEN to the token of ${url.origin}. The one in DATA_DIR stays on this machine.`);
  }
  const token = adminToken ?? readSavedToken(dataDir);
  if (!token)
    throw new SetupError(`There is no admin token in ${dataDir}. Run npm start, or set ADMIN_TOKEN or DATA_DIR.`);
  return { address: url.origin + url.pathname.replace(/\/$/, ''), token };
}

interface Call<Answer> {
  method: string;
  path: string;
  /** A form, or what to send as JSON. */
  body?: object;
  schema: z.ZodType<Answer>;
}

/** Throws a SetupError when no other call would fare better, and the server's Refusal when it gives one. */
export async function callAdmin<Answer>({ address, token }: Target, { method, path, body, schema }: Call<Answer>) {
  const isJson = body && !(body instanceof FormData);
  const reply = await fetch(address + path, {
    method,
    headers: { authorization: `Bearer ${token}`, ...(isJson && { 'content-type': 'application/json' }) },
    body: isJson ? JSON.stringify(body) : body,
    redirect: 'error',
  }).catch((error: Error) => {
    const cause = error.cause instanceof Error ? error.cause.message : error.message;
    throw new SetupError(`No answer from ${address} (${cause}). Run npm start, or set PORT or --server.`);
  });
  const answer: unknown = await reply.json().catch(() => undefined);
  const parsed = schema.safeParse(answer);
  if (reply.ok && parsed.success) return parsed.data;

  const refusal = errorSchema.safeParse(answer).data?.error;
  if (reply.status === 401) throw new SetupError(`${address} refused the admin token. Set ADMIN_TOKEN or DATA_DIR.`);
  if (refusal) throw new Refusal(refusal.code, refusal.message, reply.status);
  throw new Error(`${address} answered with status ${reply.status}, and not as a catalogue server does.`);
}

async function formOf(path: string | undefined, fields: Record<string, unknown>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== undefined) form.set(name, String(value ?? ''));
  if (!path) return form;
  if ((await stat(path)).size > MAX_UPLOAD_BYTES) throw tooLarge();
  form.set('file', new Blob([await readFile(path)]), basename(path));
  return form;
}

/** Publishes the file at `path`, or updates the score that the server knows it as. */
export const sendScore = async (target: Target, path: string | undefined, fields: Record<string, unknown>) =>
  callAdmin(target, { method: 'POST', path: '/admin/scores', body: await formOf(path, fields), schema: receiptSchema });

export const correctScore = async (
  target: Target,
  id: string,
  path: string | undefined,
  fields: Record<string, unknown>,
) =>
  callAdmin(target, {
    method: 'PUT',
    path: `/admin/scores/${encodeURIComponent(id)}`,
    body: await formOf(path, fields),
    schema: receiptSchema,
  });

/** Every score, the withdrawn ones too. */
export const listScores = async (target: Target) =>
  (await callAdmin(target, { method: 'GET', path: '/admin/scores', schema: listSchema })).items;
