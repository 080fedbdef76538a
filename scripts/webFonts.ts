/** Cuts the fonts down to what the app uses, for a browser's first visit. webBundle.ts puts them in place. */
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';

const ROOT = join(__dirname, '..');
const ICONS = join(ROOT, 'node_modules/@react-native-vector-icons/material-design-icons');

/** Latin with its accents, and punctuation. The browser draws any other letter in a font of its own. */
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x2010, 0x2027],
  [0x20ac, 0x20ac],
  [0x2212, 0x2212],
] as const;
const TEXT_FEATURES = ['kern', 'liga', 'lnum', 'tnum'];

function appSource(): string {
  return readdirSync(join(ROOT, 'src'), { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(join(ROOT, 'src', path), 'utf8'))
    .join('\n');
}

export async function writeWebFonts(folder: string): Promise<void> {
  mkdirSync(folder, { recursive: true });
  const source = appSource();
  async function write(font: string, codes: number[]) {
    const options = { targetFormat: 'woff2', keepFeatures: TEXT_FEATURES, noHinting: true } as const;
    const subset = await subsetFont(readFileSync(font), String.fromCodePoint(...codes), options);
    writeFileSync(join(folder, `${basename(font, '.ttf')}.woff2`), subset);
  }

  const letters = TEXT_RANGES.flatMap(([from, to]) => Array.from({ length: to - from + 1 }, (_, at) => from + at));
  for (const [font] of source.matchAll(/@expo-google-fonts\/[\w/-]+\.ttf/g)) {
    await write(join(ROOT, 'node_modules', font), letters);
  }

  // An icon is kept if its name stands anywhere in quotes.
  const quoted = new Set(source.match(/(?<=['"])[\w-]+(?=['"])/g));
  const all: Record<string, number> = JSON.parse(
    readFileSync(join(ICONS, 'glyphmaps/MaterialDesignIcons.json'), 'utf8'),
  );
  const icons = Object.fromEntries(Object.entries(all).filter(([name]) => quoted.has(name)));
  writeFileSync(join(folder, 'MaterialDesignIcons.json'), JSON.stringify(icons));
  await write(join(ICONS, 'fonts/MaterialDesignIcons.ttf'), Object.values(icons));
}
