import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  askAsStrangers,
  caller,
  grantVip,
  newClient,
  newEmail,
  outboxCode,
  signIn,
} from '../../tests/support/accounts';
import { scratchFolders } from '../../tests/support/catalogue';
import { preload, serverClock } from '../../tests/support/preload';
import { startServer } from '../../tests/support/server';
import { expectSoon } from '../../tests/support/wait';

const MINUTE = 60_000;
const clock = serverClock(scratchFolders()());
let server, guest, email;

beforeAll(async () => {
  server = await startServer({ env: { ...clock.env, ...preload('clock') } });
});
beforeEach(() => {
  [guest, email] = [newClient(server), newEmail()];
});
afterAll(() => server.stop());

const ask = (address = email, client = guest) => client('POST', '/auth/code', { email: address });
const newCode = () => ask().then(() => outboxCode(server, email));
const enter = (code, address = email) => guest('POST', '/auth/signin', { email: address, code });
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const statuses = (replies) => replies.map(({ status }) => status).sort();

test('the first sign-in makes the account, with the code from the outbox and the terminal', async () => {
  expect((await ask()).body).toEqual({ delivery: 'outbox' });
  const code = outboxCode(server, email);
  const { token, user } = (await enter(code)).body;
  await expectSoon(server.output).toMatch(`The sign-in code for ${email} is ${code}.`);
  expect(user).toEqual({
    id: expect.stringMatching(/^[\da-f-]{36}$/),
    email,
    createdAt: expect.stringMatching(/Z$/),
    labelStyle: 'letter',
    metronomeSound: 'click',
    entitlement: { userId: user.id, plan: 'none', status: 'expired', renews: false },
  });
  const me = await caller(server, token)('GET', '/me');
  expect([me.body, me.headers.get('cache-control')]).toEqual([user, 'no-store']);
});

test('case, outer spaces and pasted marks in the address or the code do not matter', async () => {
  const { user } = await signIn(server, email);
  await ask(`\u00a0${email.toUpperCase()}\u200b `);
  const code = outboxCode(server, email);
  const reply = await enter(` ${code.slice(0, 3)} ${code.slice(3)}\n`, email.replace('@', '＠'));
  expect(reply.body.user.id).toBe(user.id);
});

test.each([
  '',
  'ann',
  'ann@example',
  'ann lee@example.com',
  'ann\u00a0lee@example.com',
  'ann@ example.com',
  'ann@-example.com',
  'änn@example.com',
  `ann@${'ü'.repeat(60)}.example`,
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  `${'a'.repeat(250)}@example.com`,
  7,
  null,
])('the address %j is refused', async (address) => {
  expect(await ask(address)).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringMatching(/^email must be/) } },
  });
});

test('a code works once, even when it is sent five times at once', async () => {
  const code = await newCode();
  expect(statuses(await times(5, () => enter(code)))).toEqual([200, 401, 401, 401, 401]);
});

test('a code allows five tries, even when they come at once', async () => {
  const first = await newCode();
  await times(4, () => enter(wrong(first)));
  expect((await enter('12345')).status).toBe(400);
  expect((await enter(first)).status).toBe(200);

  const second = await newCode();
  const replies = await times(8, () => enter(wrong(second)));
  expect(replies.filter(({ body }) => body.error.code === 'wrong_code')).toHaveLength(4);
  expect((await enter(second)).body.error.code).toBe('code_expired');
});

test('a code lasts ten minutes, serves its own address, and gives way to the next', async () => {
  const late = await newCode();
  clock.advance(10 * MINUTE);
  expect((await enter(late)).status).toBe(401);

  const [replaced, latest] = [await newCode(), await newCode()];
  clock.advance(9 * MINUTE);
  expect(statuses([await enter(replaced), await enter(latest, newEmail())])).toEqual([401, 401]);
  expect((await enter(latest)).status).toBe(200);
});

test('no answer tells whether an account exists', async () => {
  const answers = async (address) =>
    [await enter('000000', address), await ask(address), await enter(wrong(outboxCode(server, address)), address)].map(
      ({ status, body }) => [status, body],
    );
  expect(await answers((await signIn(server)).email)).toEqual(await answers(email));
});

test('a client gets five codes for an address in 15 minutes and twenty in a day, which costs the owner none', async () => {
  const stranger = newClient(server);
  for (let round = 0; round < 4; round++) {
    const replies = await times(6, () => ask(email, stranger));
    expect(statuses(replies)).toEqual([200, 200, 200, 200, 200, 429]);
    expect(Number(replies.find(({ status }) => status === 429).headers.get('retry-after'))).toBeGreaterThan(800);
    clock.advance(15 * MINUTE);
  }
  expect((await ask(email, stranger)).body.isLong).toBe(true);
  expect((await ask()).body).toEqual({ delivery: 'outbox' });
  expect((await enter(outboxCode(server, email))).status).toBe(200);
  clock.advance(23 * 60 * MINUTE);
  expect((await ask(email, stranger)).body).toEqual({ delivery: 'outbox' });
});

test("strangers can neither replace the owner's code nor use up its tries", async () => {
  const code = await newCode();
  const guess = (client) => client('POST', '/auth/signin', { email, code: wrong(code) });
  const guesses = await times(8, () => guess(newClient(server)));
  expect(guesses.filter(({ body }) => body.error.code === 'wrong_code')).toHaveLength(4);
  expect((await newClient(server)('POST', '/auth/signin', { email, code })).status).toBe(401);
  await askAsStrangers(server, email, 3);
  expect((await enter(code)).status).toBe(200);
});

test('a code can be entered from another network than the one that asked for it', async () => {
  await ask();
  await ask(email, newClient(server));
  expect((await enter(outboxCode(server, email))).status).toBe(200);
});

test('past thirty codes in a day, an address gets one long code an hour, which outlasts wrong tries', async () => {
  const outbox = join(server.dataDir, 'outbox');
  const mails = () => readdirSync(outbox).filter((name) => readFileSync(join(outbox, name), 'utf8').includes(email));
  await askAsStrangers(server, email, 30);
  clock.advance(MINUTE);
  await askAsStrangers(server, email, 5);
  expect([(await ask()).body, mails().length]).toEqual([{ delivery: 'outbox', isLong: true }, 31]);
  const code = outboxCode(server, email);
  await times(8, () => enter('0000 0000 0000'));
  clock.advance(59 * MINUTE);
  expect(statuses(await times(2, () => enter(code)))).toEqual([200, 401]);

  const next = await newCode();
  clock.advance(60 * MINUTE);
  expect((await enter(next)).body.error.code).toBe('code_expired');
});

test('an apostrophe and an international domain are one account however they are typed', async () => {
  const stored = "o'neill@xn--bcher-kva.example";
  const users = [];
  for (const typed of [
    stored,
    'O’Neill@BÜCHER.example',
    'o‘neill@bu\u0308cher。example',
    'oʼneill@ｂüｃｈｅｒ．example',
  ]) {
    await ask(typed);
    users.push((await enter(outboxCode(server, stored), typed)).body.user);
  }
  expect(users).toEqual(Array(4).fill({ ...users[0], email: "o'neill@bücher.example" }));
  expect((await grantVip(server, 'O’Neill@Bücher.example')).body.userId).toBe(users[0].id);
});

test.each([
  ['ann@ΟΔΟΣ.example', 'ann@xn--pxavbq.example'],
  ['ann@straße.example', 'ann@xn--strae-oqa.example'],
  ['ann@例え.テスト', 'ann@xn--r8jz45g.xn--zckzah'],
])('the code for %s goes to %s', async (typed, mailed) => {
  await ask(typed);
  expect((await enter(outboxCode(server, mailed), mailed)).status).toBe(200);
});

test('a client is limited by the address that the proxy saw, and by its whole IPv6 subnet', async () => {
  const from = (index) => caller(server, undefined, { 'x-forwarded-for': `10.0.0.${index}, 2001:db8::${index}` });
  await times(50, (index) => ask(email, from(index)));
  expect((await ask(newEmail(), from(99))).status).toBe(429);
  expect((await ask(newEmail())).status).toBe(200);

  const guesses = await times(151, (index) =>
    from(index)('POST', '/auth/signin', { email: newEmail(), code: '000000' }),
  );
  expect(statuses(guesses).slice(-2)).toEqual([401, 429]);
});

test('signing out ends one token, and deleting the account ends them all', async () => {
  const [phone, tablet, laptop] = [
    await signIn(server, email),
    await signIn(server, email),
    await signIn(server, email),
  ];
  const signedIn = async () =>
    (await times(3, (index) => [phone, tablet, laptop][index].call('GET', '/me'))).map(({ status }) => status);
  expect((await phone.call('POST', '/auth/signout')).status).toBe(204);
  expect(await signedIn()).toEqual([401, 200, 200]);
  expect((await tablet.call('DELETE', '/me')).status).toBe(204);
  expect(await signedIn()).toEqual([401, 401, 401]);
  expect((await signIn(server, email)).user.id).not.toBe(phone.user.id);
});

test('PATCH /me changes one setting and leaves the other', async () => {
  const { call } = await signIn(server);
  await call('PATCH', '/me', { metronomeSound: 'wood' });
  expect((await call('PATCH', '/me', { labelStyle: 'solfege' })).body).toMatchObject({
    labelStyle: 'solfege',
    metronomeSound: 'wood',
  });
  expect((await call('PATCH', '/me', { labelStyle: 'runes' })).status).toBe(400);
});

test('the outbox keeps a mail for an hour', async () => {
  await ask();
  clock.advance(61 * MINUTE);
  await ask(newEmail());
  const outbox = join(server.dataDir, 'outbox');
  expect(readdirSync(outbox).map((name) => readFileSync(join(outbox, name), 'utf8').includes(email))).toEqual([false]);
});
