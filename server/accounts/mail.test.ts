import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { caller, codeIn, newEmail } from '../../tests/support/accounts';
import { startServer } from '../../tests/support/server';
import { expectSoon } from '../../tests/support/wait';

const PASSWORD = 'p@ss/word';
const mails = [];
let acceptedPassword = PASSWORD;
let server, guest;

/** The part of an address before the plus says what the mail server does with it. */
const smtp = new SMTPServer({
  logger: false,
  disableReverseLookup: true,
  closeTimeout: 1,
  onAuth: ({ username, password }, _session, done) =>
    password === acceptedPassword ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo({ address }, _session, done) {
    if (!address.startsWith('hang+')) done(address.startsWith('refuse+') ? new Error('No such mailbox') : null);
  },
  async onData(stream, { envelope }, done) {
    mails.push({
      from: envelope.mailFrom.address,
      to: envelope.rcptTo.map(({ address }) => address),
      text: await text(stream),
    });
    done();
  },
});

// A client that gives up resets its connection.
smtp.on('error', () => undefined);

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://piano:${encodeURIComponent(PASSWORD)}@127.0.0.1:${smtp.server.address().port}`;
  server = await startServer({ env: { SMTP_URL, MAIL_FROM: 'Piano <hello@piano.example>', TRUST_PROXY: '' } });
  guest = caller(server);
});
afterAll(() => Promise.all([server.stop(), smtp.close()]));

const ask = (email, client = guest) => client('POST', '/auth/code', { email });
const enter = (email) => guest('POST', '/auth/signin', { email, code: codeIn(mails.at(-1).text) });
const FAILED = { status: 503, body: { error: { code: 'mail_failed' } } };

test('the code goes through the mail server, and nowhere else', async () => {
  const email = "o'neill+piano@example.com";
  expect((await ask(email)).body).toEqual({ delivery: 'email' });
  expect(mails).toMatchObject([{ from: 'hello@piano.example', to: [email] }]);
  expect((await enter(email)).status).toBe(200);
  expect(existsSync(join(server.dataDir, 'outbox'))).toBe(false);
  expect(server.output()).not.toMatch(codeIn(mails[0].text));
});

test('a mail server that refuses or hangs gives an error, and the log has the cause', async () => {
  expect(await Promise.all([ask('refuse+a@example.com'), ask('hang+a@example.com')])).toMatchObject([FAILED, FAILED]);
  expect((await guest('GET', '/health')).status).toBe(200);
  await expectSoon(server.output).toMatch(/No such mailbox[^]*no answer in 7 s/);
});

test('a mail that fails leaves the last code working, and the password out of the log', async () => {
  const email = newEmail();
  await ask(email);
  acceptedPassword = 'changed';
  expect(await ask(email).finally(() => (acceptedPassword = PASSWORD))).toMatchObject(FAILED);
  expect((await enter(email)).status).toBe(200);
  expect(server.output()).not.toMatch(/p(@|%40)ss/);
});

test('without TRUST_PROXY, a forwarded address does not dodge the limit, and the log says what to set', async () => {
  const from = (index) => caller(server, undefined, { 'x-forwarded-for': `10.0.0.${index}` });
  await Promise.all(Array.from({ length: 50 }, (_, index) => ask('ann@example.com', from(index))));
  expect((await ask(newEmail(), from(99))).status).toBe(429);
  await expectSoon(() => server.output().match(/TRUST_PROXY/g)).toHaveLength(1);
});

test('an SMTP_URL that is no such address stops the server', async () => {
  await expect(startServer({ env: { SMTP_URL: 'smtp.example.com:587' } })).rejects.toThrow('SMTP_URL must look like');
});
