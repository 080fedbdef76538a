/** Chooses which engraving to show on a screen, and how large. */
import { LEAST_SIDEWAYS_WIDTH, NOTE_SIZES, TABLET_SIDE, USUAL_NOTE_SIZE } from '../../constants/reading';
import type { Layout, ScoreSummary } from '../score/schema';

export interface Size {
  width: number;
  height: number;
}

export interface Format {
  layout: Layout;
  columns: number;
  /** A system's width as a share of its column's. Above 1, systems are cut into lines. */
  scale: number;
  /** The size of the notes, as a multiple of their usual size on this screen. */
  zoom: number;
  isTablet: boolean;
}

/** How large a layout's notes are when its systems fill a given width. */
const NOTE_SIZE: Record<Layout, number> = { page: 1, phone: 1.75 };

export const isSideways = ({ width, height }: Size) => width > height && width >= LEAST_SIDEWAYS_WIDTH;

/** Such a piece keeps its usual layout at every note size, and a tablet shows it larger. */
export const isShortPiece = ({ pageCount }: Pick<ScoreSummary, 'pageCount'>) => pageCount === 1;

/**
 * A tablet takes the phone layout for larger notes. A phone on its side does not: its height limits the notes, and
 * a measure may be in a taller system there. `only` forces a layout, for when the best one is not loaded.
 */
export function chooseFormat(screen: Size, noteSize: number, only?: Layout): Format {
  const isTablet = Math.min(screen.width, screen.height) >= TABLET_SIDE;
  const sideways = isSideways(screen);
  const zoom = noteSize / USUAL_NOTE_SIZE;
  const usual = isTablet || sideways ? 'page' : 'phone';
  const layout = only ?? (isTablet && zoom > 1 ? 'phone' : usual);
  const scale = (zoom * NOTE_SIZE[usual]) / NOTE_SIZE[layout];
  return { layout, columns: isTablet && sideways ? 2 : 1, scale, zoom, isTablet };
}

export const zoomed = (format: Format, by: number): Format => ({
  ...format,
  scale: format.scale * by,
  zoom: format.zoom * by,
});

export const atUsualSize = (format: Format): Format => ({ ...format, scale: format.scale / format.zoom, zoom: 1 });

/** The size that a pinch by `factor` comes nearest to. */
export function pinchedNoteSize(noteSize: number, factor: number): (typeof NOTE_SIZES)[number] {
  const distance = (size: number) => Math.abs(Math.log(size / (noteSize * factor)));
  return NOTE_SIZES.reduce((best, size) => (distance(size) < distance(best) ? size : best));
}
