/** Settings that load a test's own modules into the real server before it starts. */
import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

export const preload = (...names: string[]) => ({
  NODE_OPTIONS: names.map((name) => `--import ${pathToFileURL(join(__dirname, `${name}.mjs`))}`).join(' '),
});

/** For a server that preloads `clock`. */
export function serverClock(folder: string) {
  const file = join(folder, 'clock');
  let ahead = 0;
  function advance(ms: number) {
    writeFileSync(`${file}.new`, String((ahead += ms)));
    renameSync(`${file}.new`, file);
  }
  advance(0);
  const now = () => Date.now() + ahead;
  return { env: { CLOCK_FILE: file }, now, advance, advanceTo: (time: string) => advance(Date.parse(time) - now()) };
}
