import { execFile } from 'node:child_process';
import { join } from 'node:path';

/** Runs a command of `server/cli`, and resolves to its exit code and all that it printed. */
export const runCommand = (name: string, args: string[], env = {}) =>
  new Promise((resolve) => {
    const options = { cwd: join(__dirname, '..', '..'), env: { ...process.env, ...env } };
    execFile(
      process.execPath,
      ['--import', 'tsx', `server/cli/${name}.ts`, ...args],
      options,
      (error, stdout, stderr) => resolve([error?.code ?? 0, stdout + stderr]),
    );
  });
