/** Adds what lets a browser install the web build and start it offline. */
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import sharp from 'sharp';

const ICON_SIZES = [32, 192, 512];
const NEEDED_OFFLINE = /\.(js|html|woff2|png|webmanifest)$|\/quick\d+\.[^/]*flac$/;
/** These carry their hash in their name. */
const HASHED = /^assets\//;

export async function makeInstallable(folder: string): Promise<void> {
  for (const size of ICON_SIZES) {
    await sharp(join(__dirname, '../assets/icon.png'))
      .resize(size)
      .toFile(join(folder, `icon-${size}.png`));
  }

  const hashOf = (path: string) =>
    createHash('sha256')
      .update(readFileSync(join(folder, path)))
      .digest('hex');
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((path) => path.replaceAll('\\', '/'))
    .filter((path) => NEEDED_OFFLINE.test(path))
    .map((path) => ({ url: `/${path}`, revision: HASHED.test(path) ? null : hashOf(path) }));

  await build({
    entryPoints: [join(__dirname, 'serviceWorker.ts')],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
