import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { z } from 'zod';
import { readKeptToken } from '../adminToken';
import { tooLarge } from '../http/upload';
import { MAX_UPLOAD_BYTES } from '../limits';
import { originOf, readSettings, SetupError } from '../settings';

export interface Target {
  address: string;
  token: string;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const EVERY_INTERFACE: Record<string, string> = { '0.0.0.0': '127.0.0.1', '::': '::1' };

const receiptSchema = z.object({ id: z.string(), created: z.boolean(), warnings: z.array(z.string()) });
const errorSchema = z.object({ error: z.object({ message: z.string() }) });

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
  const token = adminToken ?? readKeptToken(dataDir);
  if (!token)
    throw new SetupError(`There is no admin token in ${dataDir}. Run npm start, or set ADMIN_TOKEN or DATA_DIR.`);
  return { address: url.origin + url.pathname.replace(/\/$/, ''), token };
}

/** Throws a SetupError when no other file would fare better. */
export async function sendScore({ address, token }: Target, path: string, fields: Record<string, unknown>) {
  if ((await stat(path)).size > MAX_UPLOAD_BYTES) throw tooLarge();
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== undefined) body.set(name, String(value ?? ''));
  body.set('file', new Blob([await readFile(path)]), basename(path));

  const headers = { authorization: `Bearer ${token}` };
  const reply = await fetch(`${address}/admin/scores`, { method: 'POST', headers, body, redirect: 'error' }).catch(
    (error: Error) => {
      const cause = error.cause instanceof Error ? error.cause.message : error.message;
      throw new SetupError(`No answer from ${address} (${cause}). Run npm start, or set PORT or --server.`);
    },
  );
  const answer: unknown = await reply.json().catch(() => undefined);
  const receipt = receiptSchema.safeParse(answer).data;
  if (receipt) return receipt;

  const message = errorSchema.safeParse(answer).data?.error.message;
  if (reply.status === 401) throw new SetupError(`${address} refused the admin token. Set ADMIN_TOKEN or DATA_DIR.`);
  throw new Error(message ?? `${address} answered with status ${reply.status}, and not as a catalogue server does.`);
}
