/** The two programs that the importer needs and the server does not. */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { SetupError } from '../settings';

export const run = promisify(execFile);

const INSTALL_LILYPOND =
  'Install LilyPond 2.24: `sudo apt install lilypond` on Debian or Ubuntu, or from https://lilypond.org/download.html.';
const INSTALL_GIT = 'Install git: `sudo apt install git` on Debian or Ubuntu, or from https://git-scm.com.';

async function versionOf(program: string, advice: string): Promise<string> {
  const { stdout } = await run(program, ['--version']).catch(() => {
    throw new SetupError(`The importer needs ${program}, which is not on PATH. ${advice}`);
  });
  return /\d+\.\d+/.exec(stdout)?.[0] ?? '';
}

export async function requirePrograms(): Promise<void> {
  await versionOf('git', INSTALL_GIT);
  // The engraver reads LilyPond's internals, which change between its stable series.
  const version = await versionOf('lilypond', INSTALL_LILYPOND);
  if (version !== '2.24') throw new SetupError(`The LilyPond on PATH is ${version}. ${INSTALL_LILYPOND}`);
  await versionOf('convert-ly', INSTALL_LILYPOND);
}
