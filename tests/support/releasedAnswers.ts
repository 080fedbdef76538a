/** Beside each of 0.2.0's server fixtures lie the answers that 0.2.0 itself gave from it, for each of its tokens. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { caller } from './accounts';
import { expectImages } from './catalogue';

export const fixture = (name) => join(__dirname, '../fixtures', name);

/** A later release may add fields. It may also engrave a score again, which gives it other pictures. */
const REDRAWN = ['coverUrl', 'pageImageUrls', 'revision', 'box', 'x'];
const lasting = (key, value) => (REDRAWN.includes(key) ? undefined : value);

export async function expectReleasedAnswers(server, name) {
  const callers = JSON.parse(readFileSync(fixture(`${name}.answers.json`), 'utf8'), lasting);
  for (const { token, answers } of callers) {
    for (const [path, answer] of Object.entries(answers)) {
      const { body } = await caller(server, token)('GET', path);
      expect({ path, body }).toMatchObject({ path, body: answer });
      if (!path.startsWith('/scores/')) continue;
      await expectImages(server, body);
      expect((await caller(server, token)('GET', `${path}/pdf`)).body).toMatch(/^%PDF/);
    }
  }
}
