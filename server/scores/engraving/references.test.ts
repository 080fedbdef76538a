/** Compares small scores with pictures of them. `UPDATE_REFERENCES=1` writes the pictures: look at each that changes. */
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { engraved, SAMPLES } from '../../../tests/support/engraving';
import { nodeRequire } from '../nodeRequire';
import { FORMATS } from './formats';
import { rasterise } from './raster';

const { default: pixelmatch } = nodeRequire('pixelmatch');
const FOLDER = join(__dirname, '../../../tests/fixtures/engraving');
const FAILURES = join(tmpdir(), 'engraving-failures');
/** Allows for another processor's smoothing. A staccato dot has more pixels. */
const TOLERANCE = 20;
const ALSO_PRINTED = ['broken-tuplet', 'empty-third-staff', 'repeats-and-endings'];

const pixelsOf = (image) => image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });

test.each([...Object.keys(SAMPLES).map((name) => [name, 'phone']), ...ALSO_PRINTED.map((name) => [name, 'page'])])(
  '%s looks as it should in the %s layout',
  async (name, layout) => {
    const { drawing, findings } = (await engraved(SAMPLES[name]))[layout];
    const [page, ...others] = await rasterise(drawing, FORMATS[layout]);
    const drawn = sharp(page).flatten({ background: '#fff' });
    const file = `${name}.${layout}.png`;
    const save = (folder) => drawn.clone().png({ palette: true, colours: 16, dither: 0 }).toFile(join(folder, file));
    if (process.env.UPDATE_REFERENCES) await save(FOLDER);

    const [{ data, info }, reference] = await Promise.all([drawn.clone(), sharp(join(FOLDER, file))].map(pixelsOf));
    const differing = pixelmatch(data, reference.data, null, info.width, info.height, { threshold: 0.3 });
    if (differing > TOLERANCE) {
      mkdirSync(FAILURES, { recursive: true });
      await save(FAILURES);
    }
    expect(differing).toBeLessThanOrEqual(TOLERANCE);
    expect([findings, others]).toEqual([[], []]);
  },
);
