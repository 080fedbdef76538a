/** Builds what is made from the sources, when they have changed: assets and the browser build. */
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { bundleWeb, publicSettings } from './webBundle';

const ROOT = join(__dirname, '..');
const WEB_SOURCES = [
  'index.ts',
  'App.tsx',
  'package-lock.json',
  'scripts/installable.ts',
  'scripts/serviceWorker.ts',
  'scripts/webBundle.ts',
  'src',
  'public',
  'assets',
];

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesIn(join(path, name)));
}

/** The stamp is written last, so a build that was cut short is done again. */
async function buildIfStale(
  output: string,
  sources: string[],
  build: (folder: string) => Promise<void> | void,
  settings = '',
) {
  const hash = createHash('sha256').update(settings);
  const files = sources.flatMap((source) => filesIn(join(ROOT, source))).filter((file) => !/\.test\.tsx?$/.test(file));
  for (const file of files) hash.update(readFileSync(file));
  const wanted = hash.digest('hex');

  const folder = join(ROOT, output);
  const stamp = join(folder, '.built-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  console.log(`Building ${output}.`);
  rmSync(folder, { recursive: true, force: true });
  await build(folder);
  writeFileSync(stamp, wanted);
}

/** The server sends these compressed copies in place of the files. */
function compress(folder: string): void {
  for (const file of filesIn(folder).filter((name) => /\.(js|html)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes));
  }
}

async function writeWebApp(folder: string): Promise<void> {
  await bundleWeb(folder);
  const { makeInstallable } = await import('./installable');
  await makeInstallable(folder);
  compress(folder);
}

/** What the app's source imports from `assets/`. */
export async function buildAssets(): Promise<void> {
  await buildIfStale('assets/notation', ['scripts/notationGlyphs.ts'], async (folder) => {
    const { writeNotationGlyphs } = await import('./notationGlyphs');
    writeNotationGlyphs(folder);
  });
  await buildIfStale(
    'assets/piano',
    ['scripts/pianoSamples.ts', 'scripts/signal.ts', 'src/lib/audio/samples.ts'],
    async (folder) => {
      const { writePianoSamples } = await import('./pianoSamples');
      await writePianoSamples(folder);
    },
  );
}

export async function buildWeb(): Promise<void> {
  await buildAssets();
  await buildIfStale('assets/web', ['scripts/webFonts.ts', 'package-lock.json', 'src'], async (folder) => {
    const { writeWebFonts } = await import('./webFonts');
    await writeWebFonts(folder);
  });
  await buildIfStale('dist/web', WEB_SOURCES, writeWebApp, publicSettings());
}
