import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApiClient, isTemporary } from './client';

/** Answers /STATUS with that status, the token that it was sent and the query as headers, and /hang never. */
const server = createServer((request, reply) => {
  if (request.url === '/hang') return;
  const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
  reply.writeHead(Number(pathname.slice(1)), {
    'content-type': 'application/json',
    ...Object.fromEntries(searchParams),
  });
  reply.end(JSON.stringify({ error: { code: 'code', message: request.headers.authorization ?? 'none' } }));
});
let api;
const call = (path, options = {}) => api.request({ path, parse: (json) => json.error.message, ...options });

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => void (api = createApiClient(`http://127.0.0.1:${server.address().port}`)));
afterAll(() => server.close().closeAllConnections());

test.each([
  [400, 'rejected', false],
  [401, 'unauthorized', false],
  [403, 'forbidden', false],
  [404, 'notFound', false],
  [409, 'conflict', false],
  [429, 'rateLimited', true],
  [503, 'server', true],
])('%i is %s', async (status, error, temporary) => {
  expect(await call(`/${status}`)).toEqual({ error, detail: { code: 'code', message: 'none' } });
  expect(isTemporary(error)).toBe(temporary);
});

test('a hang is a timeout, and an answer that cannot be read is a fault of the server', async () => {
  expect(await call('/hang', { timeout: 50 })).toEqual({ error: 'timeout' });
  expect(await call('/200', { parse: (json) => json.missing.field })).toEqual({ error: 'server' });
});

test("a call's own token replaces the current one, and a 401 names the token refused", async () => {
  const refused = [];
  api.onUnauthorized((token) => refused.push(token));
  api.setToken('current');
  expect(await call('/200')).toEqual({ data: 'Bearer current' });
  expect(await call('/200', { token: null })).toEqual({ data: 'none' });
  await call('/401', { token: 'earlier' });
  await call('/401', { token: null });
  expect(refused).toEqual(['earlier']);
});

test('the clock follows the date of the answers that are meant to set it', async () => {
  const serverTime = Date.parse('2020-01-01T00:00:00Z');
  const date = new Date(serverTime).toUTCString();
  await call('/200', { params: { date } });
  expect(api.clock.offset).toBe(0);
  await call('/200', { params: { date }, setsClock: true });
  expect(api.clock.now() - serverTime).toBeLessThan(60_000);
  await call('/200', { setsClock: true });
  expect(api.clock.offset).toBe(0);
});
