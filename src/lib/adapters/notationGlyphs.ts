/** Written by `scripts/notationGlyphs.ts`. Lengths are hundredths of a staff space, from each sign's own origin. */
export const GLYPHS: Record<
  'brace' | 'treble' | 'alto' | 'bass' | 'whole' | 'flat' | 'sharp',
  { path: string; width: number }
> =
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The file is built, so a checkout may lack it.
  require('../../../assets/notation/glyphs.json');
