/** Signs users in to a test server that has no SMTP_URL, as the app would. */
import { randomInt, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestServer } from './server';

/** Makes `call(method, path, body)`, which resolves to `{ status, headers, body }`. */
export function caller(server: TestServer, token?: string, extraHeaders = {}) {
  return async (method: string, path: string, body?: unknown) => {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...extraHeaders,
    };
    const reply = await fetch(server.origin + path, { method, headers, body: JSON.stringify(body) });
    const isJson = method !== 'HEAD' && reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, headers: reply.headers, body: await (isJson ? reply.json() : reply.text()) };
  };
}

/** A guest behind the proxy, with an address and therefore limits of its own. */
export const newClient = (server: TestServer) =>
  caller(server, undefined, { 'x-forwarded-for': `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}` });

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export const codeIn = (mail: string) => /^(\d{6}|\d{4} \d{4} \d{4})\r?$/m.exec(mail)?.[1] ?? '';

/** The code in the latest mail to an address. */
export function outboxCode(server: TestServer, email: string) {
  const outbox = join(server.dataDir, 'outbox');
  const mails = readdirSync(outbox)
    .sort()
    .map((name) => readFileSync(join(outbox, name), 'utf8'));
  return codeIn(mails.findLast((mail) => mail.includes(`To: ${email}`)) ?? '');
}

/** Asks for an address's code that many times, each from another client. */
export const askAsStrangers = (server: TestServer, email: string, count: number) =>
  Promise.all(Array.from({ length: count }, () => newClient(server)('POST', '/auth/code', { email })));

export async function signIn(server: TestServer, email = newEmail()) {
  const guest = newClient(server);
  await guest('POST', '/auth/code', { email });
  const { body } = await guest('POST', '/auth/signin', { email, code: outboxCode(server, email) });
  return { token: body.token, user: body.user, email, call: caller(server, body.token) };
}

export const grantVip = (server: TestServer, email: string, plan = 'lifetime', expiresAt?: string) =>
  caller(server, server.token)('PUT', '/admin/entitlements', { email, plan, expiresAt });

export async function signInMember(server: TestServer, email = newEmail()) {
  const member = await signIn(server, email);
  await grantVip(server, email);
  return member;
}
