import { once } from 'node:events';
import { createServer } from 'node:http';
import { startServer } from '../../tests/support/server';
import { objectStore } from './objectStore';

/** Each request takes the next answer. One that finds none hangs. */
let answers;
let url;
const standIn = createServer((request, reply) => {
  const [status, code] = answers.shift() ?? [];
  request.resume();
  if (status) reply.writeHead(status).end(code && `<Error><Code>${code}</Code></Error>`);
});
beforeAll(async () => {
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${standIn.address().port}`;
});
afterAll(() => standIn.close().closeAllConnections());

function storeThatAnswers(given, timeoutMs) {
  answers = given;
  return objectStore({ url: `${url}/scores`, accessKey: 'key', secretKey: 'secret' }, timeoutMs);
}

test('a missing file is nothing, and a missing bucket a failure', async () => {
  expect(await storeThatAnswers([[404, 'NoSuchKey']]).get('a')).toBeUndefined();
  await expect(storeThatAnswers([[404, 'NoSuchBucket']]).get('a')).rejects.toThrow('404 NoSuchBucket to GET a');
});

test('a passing failure is retried, and a lasting one reported', async () => {
  await storeThatAnswers([[503, 'SlowDown'], [200]]).put('a', Buffer.from('bytes'));
  expect(answers).toEqual([]);
  const failing = storeThatAnswers(Array(3).fill([500, 'InternalError']));
  await expect(failing.put('a', Buffer.from('bytes'))).rejects.toThrow('500 InternalError to PUT a');
});

test('a store that hangs is given up on', () =>
  expect(storeThatAnswers([], 100).get('a')).rejects.toMatchObject({ name: 'TimeoutError' }));

test('a server whose keys are refused says so and does not start', async () => {
  answers = [[403, 'SignatureDoesNotMatch']];
  const env = { S3_ENDPOINT: url, S3_BUCKET: 'scores', S3_ACCESS_KEY: 'key', S3_SECRET_KEY: 'wrong' };
  await expect(startServer({ env })).rejects.toThrow(/S3_BUCKET at .* cannot be opened: .*403 SignatureDoesNotMatch/);
});
