/** From a page's SVG to black ink on a transparent ground. */
import { renderAsync } from '@resvg/resvg-js';
import sharp from 'sharp';
import { PAGE_PIXELS } from './page';

const TEXT_STYLES = ['400Regular', '400Regular_Italic', '700Bold', '700Bold_Italic'];

/** Tinos has the widths of Times, by which Verovio measures text. Leipzig draws the music signs within text. */
const FONTS = {
  loadSystemFonts: false,
  defaultFontFamily: 'Tinos',
  serifFamily: 'Tinos',
  fontFiles: [
    ...TEXT_STYLES.map((style) => require.resolve(`@expo-google-fonts/tinos/${style}/Tinos_${style}.ttf`)),
    require.resolve('@vexflow-fonts/leipzig/leipzig.otf'),
  ],
};

/** 16 levels of ink look as smooth as 256, in far fewer bytes. */
const INK_STEP = 17;

export async function rasterise(svg: string): Promise<Uint8Array> {
  const { pixels, width, height } = await renderAsync(svg, {
    font: FONTS,
    fitTo: { mode: 'width', value: PAGE_PIXELS.width },
    logLevel: 'off',
  });
  for (let index = 3; index < pixels.length; index += 4) {
    const alpha = pixels[index];
    if (alpha) pixels[index] = Math.round(alpha / INK_STEP) * INK_STEP;
  }
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .webp({ lossless: true, effort: 2 })
    .toBuffer();
}
