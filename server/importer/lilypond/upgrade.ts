/** Writes a source's files to disk in the syntax of LilyPond 2.24. */
import { isUtf8 } from 'node:buffer';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { run } from '../programs';
import type { SourceFiles } from '../repositories';

const VERSION = /^[^%\n]*\\version\s*"(\d+)\.(\d+)(?:\.(\d+))?[^"]*"/m;

/** Old spellings that convert-ly leaves, or turns into something that no longer exists. */
const MISSED: [RegExp, string][] = [
  [/#\(set-octavation\s+(-?\d)\s*\)/g, '\\ottava #$1 '],
  [/\\ottava #-?\d(?=\S)/g, '$& '],
  [/\\applyMusic\s+#unfold-repeats/g, '\\unfoldRepeats'],
  [/#\(\/ obsolete-[\w-]+ staff-space\)/g, '#1'],
  [/\\deprecated(cresc|dim)\b/g, '\\$1'],
  [/'MarkEvent\b([^)]*)'label\b/g, "'AdHocMarkEvent$1'text"],
  // Beams that end at every so many notes have a new form. Finer rules give way to LilyPond's usual beaming.
  [
    /#\(override-auto-beam-setting\s+'\(end \* \* \* \*\)\s+(\d+)\s+(\d+)[^)]*\)/g,
    "{ \\set Staff.beamExceptions = #'() \\set Staff.baseMoment = #(ly:make-moment $1/$2) \\set Staff.beatStructure = #'(1) }",
  ],
  [/#\((override|revert)-auto-beam-setting\s+'\([^)]*\)[^)]*\)/g, ''],
  // A setting can no longer be the whole music of a context.
  [/\\(?:new|context)\s+Voice\s*=\s*"\w+"(?=\s+\\(?:override|set)\b)/g, '$& {}'],
];

const decode = (bytes: Buffer) => bytes.toString(isUtf8(bytes) ? 'utf8' : 'latin1');

function versionOf(text: string | undefined): string | undefined {
  const [, major, minor, patch = '0'] = VERSION.exec(text ?? '') ?? [];
  return major && `${major}.${minor}.${patch}`;
}

export async function writeUpgraded(files: SourceFiles, root: string, folder: string): Promise<void> {
  const texts = new Map([...files].map(([path, bytes]) => [path, decode(bytes)]));
  for (const [path, text] of texts) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), text);
  }
  // An included file seldom states a version, and is as old as its root.
  const rootVersion = versionOf(texts.get(root));
  const scores = [...texts.keys()].filter((path) => !path.endsWith('.scm'));
  for (const [version, paths] of Map.groupBy(scores, (path) => versionOf(texts.get(path)) ?? rootVersion)) {
    if (!version || Number(version.split('.')[1]) >= 24) continue;
    // convert-ly fails when a rule needs a manual edit, yet converts the rest. LilyPond's own errors then decide.
    const args = ['--edit', `--from=${version}`, ...paths.map((path) => `./${path}`)];
    await run('convert-ly', args, { cwd: folder, timeout: 60_000 }).catch(() => {});
    for (const path of paths) {
      const text = await readFile(join(folder, path), 'utf8');
      await writeFile(
        join(folder, path),
        MISSED.reduce((mended, [old, current]) => mended.replace(old, current), text),
      );
    }
  }
}
