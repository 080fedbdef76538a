/** Where each stretch of keys is drawn, in points from the keyboard's own top left corner. */
import { FELT, KEY_WIDTH } from '../../constants/keyboard';
import { stretchWidth } from './arrangement';
import { keyAt, KEYS, widened, type Key } from './keys';
import type { KeyLight, KeyLights } from './lights';
import type { Stretch } from './stretches';
import type { KeyboardView } from './strip';

export interface Pane extends Stretch {
  /** The keys' own box. Above it lie the felt, and above that `headroom` for the caller to fill. */
  box: { left: number; top: number; width: number; height: number };
  headroom: number;
  /** Of a white key. */
  keyWidth: number;
  /** Every key belongs to one pane, in view or not. */
  keys: readonly Key[];
}

export interface KeyboardLayout {
  width: number;
  height: number;
  panes: readonly Pane[];
}

/** The keyboard is `keysHeight` and `allHeadroom` high. Two rows share both. */
export function layOutKeyboard(
  { form, stretches }: KeyboardView,
  width: number,
  keysHeight: number,
  allHeadroom = 0,
): KeyboardLayout {
  const rows = form === 'stacked' ? stretches.length : 1;
  const height = keysHeight + allHeadroom;
  const [rowHeight, headroom] = [height / rows, allHeadroom / rows];
  const border = stretches[1]?.left ?? Infinity;
  const paneWidth = stretches.length > 1 ? stretchWidth(form, width) : width;

  const panes = stretches.map((stretch, index): Pane => {
    const rowTop = index === 0 ? height - rowHeight : 0;
    return {
      ...stretch,
      box: {
        left: index * (width - paneWidth),
        top: rowTop + headroom + FELT,
        width: paneWidth,
        height: rowHeight - headroom - FELT,
      },
      headroom,
      keyWidth: paneWidth / stretch.span,
      keys: KEYS.filter((key) => key.left + key.width > border === index > 0),
    };
  });
  return { width, height, panes };
}

/** Keys do not move under a finger, unless it has to stay down while the next chord is played. */
export function mayMove(touched: readonly number[], held: readonly number[] = []): boolean {
  return touched.every((midi) => held.includes(midi));
}

/** Makes every black key a finger wide, for drills, where no light says which will be touched. */
export function withWideBlackKeys(layout: KeyboardLayout): KeyboardLayout {
  const panes = layout.panes.map((pane) => ({
    ...pane,
    keys: pane.keys.map((key) => shapeOf(key, pane.keyWidth, { target: true })),
  }));
  return { ...layout, panes };
}

/** A key's shape for drawing and touching: a black key that is to be played is widened. */
export function shapeOf(key: Key, keyWidth: number, light: Partial<KeyLight> | undefined): Key {
  return key.black && light?.target ? widened(key, KEY_WIDTH.least / keyWidth) : key;
}

/** The key at a point of the keyboard. A point beyond the keys has none. */
export function keyUnder({ panes }: KeyboardLayout, lights: KeyLights, x: number, y: number): Key | undefined {
  const pane = panes.find(
    ({ box }) => x >= box.left && x < box.left + box.width && y >= box.top && y <= box.top + box.height,
  );
  if (!pane) return undefined;
  const { box, keyWidth, keys, left } = pane;
  const shapes = keys.map((key) => shapeOf(key, keyWidth, lights[key.midi]));
  return keyAt(left + (x - box.left) / keyWidth, (y - box.top) / box.height, shapes);
}
