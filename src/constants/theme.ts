/** The look's values. LOOK.md gives the idea behind them. */

const light = {
  ground: '#F1E4C3',
  surface: '#FAF2DC',
  paper: '#FFFCF2',
  ink: '#2A1A14',
  muted: '#66503F',
  rule: '#CDB98D',
  accent: '#7B1E22',
  onAccent: '#FAF2DC',
  danger: '#A3121F',
  pressed: 'rgba(42, 26, 20, 0.12)',
  scrim: 'rgba(28, 21, 18, 0.55)',
  measure: 'rgba(230, 184, 74, 0.3)',
  cursor: 'rgba(123, 30, 34, 0.26)',
  loop: 'rgba(123, 30, 34, 0.08)',
  right: '#0072B2',
  onRight: '#FFFFFF',
  rightNext: '#BFE0F2',
  left: '#E69F00',
  onLeft: '#2A1A14',
  leftNext: '#F9E2AE',
  wrong: '#D11A2A',
  onWrong: '#FFFFFF',
  correct: '#1B7A3D',
  onCorrect: '#FFFFFF',
  whiteKey: '#FFFCF2',
  whiteKeyDown: '#D9CBA8',
  blackKey: '#241713',
  blackKeyDown: '#66503F',
  keyEdge: '#8A7659',
  keyLabel: '#4F3C2E',
  felt: '#7B1E22',
};

export type Colours = typeof light;

const dark: Colours = {
  ...light,
  ground: '#1C1512',
  surface: '#2A211C',
  paper: '#15100E',
  ink: '#F3E7CB',
  muted: '#BBA98C',
  rule: '#4D3F34',
  accent: '#E9A08F',
  onAccent: '#2A1210',
  danger: '#FF9A94',
  pressed: 'rgba(243, 231, 203, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  measure: 'rgba(230, 184, 74, 0.2)',
  cursor: 'rgba(233, 160, 143, 0.38)',
  loop: 'rgba(233, 160, 143, 0.11)',
  right: '#56B4E9',
  onRight: '#10202B',
  rightNext: '#AECBD6',
  leftNext: '#E8CB8C',
  whiteKey: '#DDD2BA',
  whiteKeyDown: '#BFB192',
  keyEdge: '#5C4B3A',
  felt: '#8E262B',
};

export const COLOURS = { light, dark };

export const FONTS = {
  regular: 'ZillaSlab-Regular',
  semiBold: 'ZillaSlab-SemiBold',
  bold: 'ZillaSlab-Bold',
  mono: 'IBMPlexMono-Medium',
} as const;

/** Zilla Slab's own figures are old-style, which turns "C4" and "CC0" into puzzles. */
const LINING: { fontVariant: ['lining-nums'] } = { fontVariant: ['lining-nums'] };

export const TYPE = {
  display: { ...LINING, fontFamily: FONTS.bold, fontSize: 32, lineHeight: 36 },
  heading: { ...LINING, fontFamily: FONTS.bold, fontSize: 24, lineHeight: 28 },
  title: { ...LINING, fontFamily: FONTS.semiBold, fontSize: 19, lineHeight: 23 },
  strong: { ...LINING, fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 20 },
  body: { ...LINING, fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  small: { ...LINING, fontFamily: FONTS.regular, fontSize: 14, lineHeight: 18 },
  caption: { ...LINING, fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 14 },
  number: { fontFamily: FONTS.mono, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 16, letterSpacing: 0.4, textTransform: 'uppercase' },
} as const;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 4;
export const TOUCH = 44;

/** A screen's one column. It fills a usual phone on its side, and stops growing on tablets. */
export const COLUMN = { width: '100%', maxWidth: 752, alignSelf: 'center' } as const;
/** Screens this wide show larger covers. */
export const TABLET_WIDTH = 700;
export const SHORT_SCREEN = 500;
/** The Player's bars have no room for text larger than this. */
export const BAR_TEXT_SCALE = 1.2;
