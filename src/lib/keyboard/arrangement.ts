/** Chooses, once for a piece, how many stretches of keyboard to show and how wide their keys are. */
import { KEY_WIDTH, LEAST_UNSTACKED_WIDTH, STRETCH_GAP } from '../../constants/keyboard';
import { WHITE_KEYS } from './keys';
import { fits, longestRun, stretchOf, type KeyChord, type Room } from './stretches';

/** One stretch, or two side by side, or two in rows with the higher keys on top. */
export type Form = 'single' | 'beside' | 'stacked';

export interface Arrangement extends Room {
  form: Form;
}

/** What makes a keyboard worse to play on. Its keys being of the least width costs 1. */
const COST = {
  form: { single: 0, beside: 0.4, stacked: 0.6 },
  /** For moving on every chord. */
  moves: 12,
  /** For any chord that cannot be shown without narrowing the keys, and for all of them. */
  anyTooWide: 2,
  allTooWide: 40,
  /** For a chord that is too wide even for keys of the least width. */
  anyUnplayable: 100,
};

export function stretchWidth(form: Form, width: number): number {
  return form === 'beside' ? (width - STRETCH_GAP) / 2 : width;
}

/** Whether these keys may well be shown in two rows, which want more height. It is quick, unlike `arrange`. */
export function needsTwoRows(keys: readonly number[], width: number): boolean {
  return width < LEAST_UNSTACKED_WIDTH && keys.length > 0 && stretchOf(keys).span * KEY_WIDTH.least > width;
}

/** The cost of following these chords. It gives up on reaching `limit`. */
function costOfFollowing(chords: readonly KeyChord[], room: Room, narrowest: Room, limit: number): number {
  let cost = 0;
  let tooWide = 0;
  let unplayable = 0;
  for (let index = 0; index < chords.length && cost < limit;) {
    const { length } = longestRun(chords, index, false, room).chords;
    if (length === 0) {
      cost += COST.allTooWide / chords.length + (tooWide++ === 0 ? COST.anyTooWide : 0);
      if (!fits(chords[index] as KeyChord, narrowest) && unplayable++ === 0) cost += COST.anyUnplayable;
    } else if (index > 0) cost += COST.moves / chords.length;
    index += length || 1;
  }
  return cost;
}

/** `keyWidth` is the user's own zoom, in points. */
export function arrange(chords: readonly KeyChord[], width: number, keyWidth?: number): Arrangement {
  // Rows come first on a narrow screen: they fit most, which soon rules the others out.
  const forms: Form[] = width < LEAST_UNSTACKED_WIDTH ? ['stacked', 'single', 'beside'] : ['single', 'beside'];
  let best: Arrangement = { form: 'single', count: 1, span: WHITE_KEYS };
  let least = Infinity;
  for (const form of forms) {
    const withKeys = (each: number): Arrangement => ({
      form,
      count: form === 'single' ? 1 : 2,
      span: Math.min(WHITE_KEYS, stretchWidth(form, width) / each),
    });
    const narrowest = withKeys(KEY_WIDTH.least);
    for (const each of keyWidth ? [keyWidth] : KEY_WIDTH.opening) {
      const fixed = COST.form[form] + KEY_WIDTH.least / each;
      const cost = fixed + costOfFollowing(chords, withKeys(each), narrowest, least - fixed);
      if (cost < least) [best, least] = [withKeys(each), cost];
    }
  }
  return best;
}
