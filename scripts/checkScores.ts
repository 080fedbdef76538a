/** Runs an outside score checker against a scratch server: `checkScores.ts CHECKER FOLDER…`. */
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { startServer } from '../tests/support/server';

/** Faults that the checker reports where its answer key is wrong, word for word, and why. */
const KNOWN_DISAGREEMENTS = new Map([
  [
    'chopin-ballade-no-1-in-g-minor-op-23.mxl: 1 missing notes, first [measure, beat, midi] [7,0,62]',
    "the key plays the ossia's D together with the main text's E flat",
  ],
]);
const CLOSING_COUNT = /^[1-9]\d* passed, \d+ failed$/;

async function main([checker = '', ...folders]: string[]): Promise<void> {
  const server = await startServer();
  const env = { ...process.env, ADMIN_TOKEN: server.token };
  const { stdout } = spawn(process.execPath, [checker, server.origin, ...folders], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const unexplained: string[] = [];
  for await (const line of createInterface(stdout)) {
    const reason = KNOWN_DISAGREEMENTS.get(line);
    console.log(reason ? `${line} (known: ${reason})` : line);
    if (!reason) unexplained.push(line);
  }
  await server.stop();
  process.exitCode = CLOSING_COUNT.test(unexplained.join('\n')) ? 0 : 1;
}

void main(process.argv.slice(2));
