export type Side = 'left' | 'right';

/** How a key is highlighted. */
export interface KeyLight {
  /** A hand's colour, paler for a key that comes `Next`. `correct` and `wrong` carry a tick and a cross. */
  tone: Side | `${Side}Next` | 'correct' | 'wrong';
  /** Named with a flat instead of a sharp. */
  flat?: boolean;
  finger?: number;
  /** It is to be touched, so a black key is drawn as wide as a finger. */
  target?: boolean;
  /** Shows its name even when the labels are off. */
  named?: boolean;
}

/** By MIDI number. */
export type KeyLights = Readonly<Record<number, KeyLight>>;
