/** Ways to wait for a condition, so that no test depends on how fast the machine is. */
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 25;

/** Runs `check` until it no longer throws. When time is up, its last failure is the test's. */
export async function eventually(check, timeoutMs = 20_000) {
  for (const end = Date.now() + timeoutMs; ; await sleep(POLL_MS)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > end) throw error;
    }
  }
}

/**
 * `expect` for a value that is on its way: `await expectSoon(() => read()).toBe(1)`. It cannot show that something
 * stays as it is, or is absent from a screen that is still being drawn.
 */
export const expectSoon = (read) =>
  new Proxy(
    {},
    {
      get:
        (_, matcher) =>
        (...expected) =>
          eventually(async () => expect(await read())[matcher](...expected)),
    },
  );

/** Waits for a condition that may take as long as engraving does. */
export async function until(condition) {
  for (const end = Date.now() + 120_000; !(await condition()); await sleep(POLL_MS)) {
    if (Date.now() > end) throw new Error(`This never came true: ${condition}`);
  }
}
