/** Cuts the few signs that the app draws out of the Leipzig font, so that the app loads no music font. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { nodeRequire } from '../server/scores/nodeRequire';

/** SMuFL's code points. */
const SIGNS = { brace: 0xe000, treble: 0xe050, alto: 0xe05c, bass: 0xe062, whole: 0xe0a2, flat: 0xe260, sharp: 0xe262 };

/** SMuFL makes an em four staff spaces. The outlines count hundredths of a space, with y running down. */
export function writeNotationGlyphs(folder: string): void {
  const font = nodeRequire('fontkit').openSync(require.resolve('@vexflow-fonts/leipzig/leipzig.otf'));
  const scale = 400 / font.unitsPerEm;
  const glyphs = Object.entries(SIGNS).map(([name, codePoint]) => {
    const { path, bbox } = font.glyphForCodePoint(codePoint);
    return [name, { path: path.scale(scale, -scale).toSVG(), width: Math.round(bbox.maxX * scale) }];
  });
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'glyphs.json'), JSON.stringify(Object.fromEntries(glyphs)));
}
