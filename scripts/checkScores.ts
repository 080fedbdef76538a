/** Runs an outside score checker against a scratch server: `checkScores.ts CHECKER FOLDER…`. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startServer } from '../tests/support/server';

async function main([checker = '', ...folders]: string[]): Promise<void> {
  const server = await startServer();
  const env = { ...process.env, ADMIN_TOKEN: server.token };
  const [status] = await once(
    spawn(process.execPath, [checker, server.origin, ...folders], { env, stdio: 'inherit' }),
    'exit',
  );
  await server.stop();
  process.exitCode = status ?? 1;
}

void main(process.argv.slice(2));
