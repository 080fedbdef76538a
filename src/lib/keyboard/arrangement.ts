/** Chooses, once for a piece, how many stretches of keyboard to show and how wide their keys are. */
import { KEY_WIDTH, LEAST_UNSTACKED_WIDTH, STRETCH_GAP } from '../../constants/keyboard';
import { heldKeys } from './heldKeys';
import { WHITE_KEYS } from './keys';
import { fits, longestRun, stretchOf, type KeyChord, type Room } from './stretches';

/** One stretch, or two side by side, or two in rows with the higher keys on top. */
export type Form = 'single' | 'beside' | 'stacked';

export interface Arrangement extends Room {
  form: Form;
}

/** Penalties for an arrangement. For scale, keys of the least width cost 1. */
const COST = {
  form: { single: 0, beside: 0.4, stacked: 0.6 },
  /** For moving on every chord. */
  moves: 12,
  /** For moving on every chord while a key is held, on top of that. */
  movesWhileHeld: 36,
  /** For any chord that cannot be shown without narrowing the keys, and for all of them. */
  anyTooWide: 2,
  allTooWide: 40,
  /** For a chord that is too wide even for keys of the least width. */
  anyUnplayable: 100,
};

export function stretchWidth(form: Form, width: number): number {
  return form === 'beside' ? (width - STRETCH_GAP) / 2 : width;
}

/** Whether to reserve the height of two rows for these keys. It is quick, unlike `arrange`. */
export function needsTwoRows(keys: readonly number[], width: number): boolean {
  return width < LEAST_UNSTACKED_WIDTH && keys.length > 0 && stretchOf(keys).span * KEY_WIDTH.least > width;
}

/** The cost of following these chords. It gives up on reaching `limit`. */
function costOfFollowing(chords: readonly KeyChord[], room: Room, narrowest: Room, limit: number): number {
  const held = heldKeys(chords);
  let cost = 0;
  let tooWide = 0;
  let unplayable = 0;
  for (let index = 0; index < chords.length && cost < limit;) {
    const { length } = longestRun(chords, index, false, room).chords;
    if (length === 0) {
      cost += COST.allTooWide / chords.length + (tooWide++ === 0 ? COST.anyTooWide : 0);
      if (!fits(chords[index] as KeyChord, narrowest) && unplayable++ === 0) cost += COST.anyUnplayable;
    } else if (index > 0) cost += (COST.moves + (held[index]?.length ? COST.movesWhileHeld : 0)) / chords.length;
    // The next move comes early if that lets it happen with every finger lifted.
    let lifted = index + length;
    while (lifted > index && held[lifted]?.length) lifted--;
    index = lifted > index ? lifted : index + (length || 1);
  }
  return cost;
}

/** The user's choice of key width, in points. */
export interface Zoom {
  keyWidth: number;
  /** Whether the keyboard may grow by a row. Otherwise it keeps the rows that it has without the zoom. */
  mayAddRow: boolean;
}

const ONE_ROW: Form[] = ['single', 'beside'];

function formsFor(chords: readonly KeyChord[], width: number, zoom?: Zoom): Form[] {
  if (width >= LEAST_UNSTACKED_WIDTH) return ONE_ROW;
  // Rows come first: they fit most, which soon rules the others out.
  if (!zoom || zoom.mayAddRow) return ['stacked', ...ONE_ROW];
  // A second row in the same height would make larger keys half as tall.
  return arrange(chords, width).form === 'stacked' ? ['stacked'] : ONE_ROW;
}

export function arrange(chords: readonly KeyChord[], width: number, zoom?: Zoom): Arrangement {
  let best: Arrangement = { form: 'single', count: 1, span: WHITE_KEYS };
  let least = Infinity;
  for (const form of formsFor(chords, width, zoom)) {
    const withKeys = (each: number): Arrangement => ({
      form,
      count: form === 'single' ? 1 : 2,
      span: Math.min(WHITE_KEYS, stretchWidth(form, width) / each),
    });
    const narrowest = withKeys(KEY_WIDTH.least);
    for (const each of zoom ? [zoom.keyWidth] : KEY_WIDTH.opening) {
      const fixed = COST.form[form] + KEY_WIDTH.least / each;
      const cost = fixed + costOfFollowing(chords, withKeys(each), narrowest, least - fixed);
      if (cost < least) [best, least] = [withKeys(each), cost];
    }
  }
  return best;
}
