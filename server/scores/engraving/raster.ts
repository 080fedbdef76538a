/** From a drawing to pictures: black ink on a transparent ground. */
import { renderAsync } from '@resvg/resvg-js';
import sharp from 'sharp';
import { nodeRequire } from '../nodeRequire';
import type { Block, Drawing, Graphic, TextRun } from './drawing';
import { pixelSize, type Format } from './formats';
import { shapeRun } from './text/typeset';

const { default: pLimit } = nodeRequire('p-limit') as typeof import('p-limit');

/** Pages drawn at once: enough to fill Node's thread pool, and few enough to bound memory. */
const PAGES_AT_ONCE = 4;
/** 16 levels of ink look as smooth as 256, in far fewer bytes. */
const INK_STEP = 17;

/** As outlines, so that the picture needs no font and matches the PDF. */
function textSvg(run: TextRun): string {
  const { shaped, unit } = shapeRun(run);
  let pen = 0;
  const glyphs = shaped.positions.map(({ xAdvance, xOffset, yOffset }, index) => {
    const at = `translate(${pen + xOffset} ${yOffset})`;
    pen += xAdvance;
    return `<path transform="${at}" d="${shaped.glyphs[index]?.path.toSVG()}"/>`;
  });
  return `<g transform="matrix(${unit} 0 0 ${-unit} ${run.x} ${run.y})">${glyphs.join('')}</g>`;
}

function graphicSvg(graphic: Graphic, outlines: Drawing['outlines']): string {
  if (graphic.kind === 'text') return textSvg(graphic);
  if (graphic.kind === 'sign')
    return `<path transform="matrix(${graphic.matrix.join(' ')})" d="${outlines[graphic.code]}"/>`;
  const { path, strokeWidth, isFilled, isRound, dashes } = graphic;
  return (
    `<path d="${path}" stroke="#000" stroke-width="${strokeWidth}"${isFilled ? '' : ' fill="none"'}` +
    `${isRound ? ' stroke-linecap="round" stroke-linejoin="round"' : ''}` +
    `${dashes ? ` stroke-dasharray="${dashes.join(' ')}"` : ''}/>`
  );
}

function roundInk(pixels: Uint8Array): void {
  for (let index = 3, { length } = pixels; index < length; index += 4) {
    const alpha = pixels[index];
    if (alpha) pixels[index] = Math.round(alpha / INK_STEP) * INK_STEP;
  }
}

async function drawPage(page: Block[], outlines: Drawing['outlines'], format: Format): Promise<Uint8Array> {
  const { width, height } = pixelSize(format);
  const blocks = page.map(({ x, y, scale, marks }) => {
    const drawn = marks.map((graphic) => graphicSvg(graphic, outlines)).join('');
    return `<g transform="translate(${x} ${y}) scale(${scale})">${drawn}</g>`;
  });
  const size = `width="${width}" height="${height}" viewBox="0 0 ${format.width} ${format.height}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${blocks.join('')}</svg>`;
  const { pixels } = await renderAsync(svg, { font: { loadSystemFonts: false }, logLevel: 'off' });
  roundInk(pixels);
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .webp({ lossless: true, effort: 1, quality: 30, exact: true })
    .toBuffer();
}

/** A WebP for each page. */
export function rasterise({ pages, outlines }: Drawing, format: Format): Promise<Uint8Array[]> {
  return pLimit(PAGES_AT_ONCE).map(pages, (page) => drawPage(page, outlines, format));
}
