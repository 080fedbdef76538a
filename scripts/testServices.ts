/** The tests that need other programs. With arguments, it passes them on to Jest. */
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { startServices } from '../tests/support/services';

/** Debian's packages, by a program that each brings. */
const PACKAGES = { lilypond: ['lilypond'], fluidsynth: ['fluidsynth', 'fluid-soundfont-gm'], git: ['git'] };

function installPackages() {
  const missing = Object.entries(PACKAGES).flatMap(([program, names]) =>
    spawnSync(program, ['--version']).error ? names : [],
  );
  if (missing.length === 0) return;
  console.log(`Installing ${missing.join(', ')} with apt-get.`);
  const sudo = process.getuid?.() === 0 ? '' : 'sudo ';
  const command = `${sudo}apt-get update -qq && ${sudo}apt-get install -y -qq --no-install-recommends ${missing.join(' ')}`;
  if (spawnSync(command, { shell: true, stdio: 'inherit' }).status !== 0) {
    throw new Error(`Install ${missing.join(', ')}, and run this again.`);
  }
}

async function main(args: string[]) {
  installPackages();
  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopping.abort());
  const { services, stop } = await startServices();
  try {
    // The server's own tests run again, now on PostgreSQL and the object store. Reading and engraving use neither.
    const selection = ['--selectProjects', 'server', 'services'];
    const tests = args.length > 0 ? args : ['^(?!.*/server/scores/)|\\.services\\.test\\.ts$'];
    const env = { ...process.env, TEST_SERVICES: JSON.stringify(services) };
    const jest = spawn('jest', [...tests, ...selection], { env, stdio: 'inherit', signal: stopping.signal });
    const [code] = await once(jest, 'exit');
    process.exitCode = code ?? 1;
  } finally {
    await stop();
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
