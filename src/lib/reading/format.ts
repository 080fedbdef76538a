/** Chooses which engraving to show on a screen, and how large. */
import { LEAST_SIDEWAYS_WIDTH, NOTE_SIZES, TABLET_SIDE, USUAL_NOTE_SIZE } from '../../constants/reading';
import type { Layout } from '../score/schema';

export interface Size {
  width: number;
  height: number;
}

export interface Format {
  layout: Layout;
  columns: number;
  /** A system's width as a share of its column's. Above 1, systems are cut at barlines to fit. */
  scale: number;
}

/** How large a layout's notes are when its systems fill a given width. */
const NOTE_SIZE: Record<Layout, number> = { page: 1, phone: 1.75 };
/** Notes this much smaller than asked for are better than a system cut in two. */
const NEAR_ENOUGH = 0.9;

type Choice = Omit<Format, 'scale'>;

/** From the smallest notes to the largest. */
const CHOICES: Choice[] = [
  { layout: 'page', columns: 2 },
  { layout: 'phone', columns: 2 },
  { layout: 'page', columns: 1 },
  { layout: 'phone', columns: 1 },
];

const sizeOf = ({ layout, columns }: Choice) => NOTE_SIZE[layout] / columns;

export const isSideways = ({ width, height }: Size) => width > height && width >= LEAST_SIDEWAYS_WIDTH;

function usualChoice(screen: Size): Choice {
  const isTablet = Math.min(screen.width, screen.height) >= TABLET_SIDE;
  const sideways = isSideways(screen);
  return { layout: isTablet || sideways ? 'page' : 'phone', columns: isTablet && sideways ? 2 : 1 };
}

/** `only` forces a layout, for when the best one is not loaded. */
export function chooseFormat(screen: Size, noteSize: number, only?: Layout): Format {
  const usual = usualChoice(screen);
  const wanted = (sizeOf(usual) * noteSize) / USUAL_NOTE_SIZE;
  const choices = CHOICES.filter(({ layout, columns }) => columns <= usual.columns && layout === (only ?? layout));
  const whole = choices.find((choice) => sizeOf(choice) >= wanted * NEAR_ENOUGH);
  const choice = whole ?? choices.at(-1) ?? usual;
  return { ...choice, scale: Math.min(whole ? 1 : Infinity, wanted / sizeOf(choice)) };
}

/** The size that a pinch by `factor` comes nearest to. */
export function pinchedNoteSize(noteSize: number, factor: number): (typeof NOTE_SIZES)[number] {
  const distance = (size: number) => Math.abs(Math.log(size / (noteSize * factor)));
  return NOTE_SIZES.reduce((best, size) => (distance(size) < distance(best) ? size : best));
}
