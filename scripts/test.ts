/** Every check, cheapest first. With arguments it runs only Jest, and passes them on. */
import { spawnSync } from 'node:child_process';
import { buildAssets, buildWeb } from './build';
import { ensureChromium } from './chromium';

function check(command: string, ...args: string[]): void {
  console.log(`\n> ${command} ${args.join(' ')}`);
  if (spawnSync(command, args, { stdio: 'inherit' }).status !== 0) process.exit(1);
}

async function main(jestArgs: string[]): Promise<void> {
  const everything = jestArgs.length === 0;
  if (everything) {
    await buildAssets();
    check('prettier', '--check', '--log-level=warn', '.');
    check('eslint', '--max-warnings=0', '.');
    check('tsc', '--noEmit');
  }
  ensureChromium();
  await buildWeb();
  check('jest', ...jestArgs, '--ignoreProjects', 'services');
  if (!everything) return;

  // React Native ships no Hermes compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  check('expo', 'export', '--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/native', ...bytecode);
}

void main(process.argv.slice(2));
