/** Every mode, and what each does. Code outside a mode asks its traits, and never compares its name. */
import { FollowMe } from '../practice/followMe';
import type { Mode, ModeContext } from '../practice/mode';
import { PlayAlong } from '../practice/playAlong';
import { Listening } from './listening';

export interface ModeTraits {
  /** The user plays and is judged. Time is strict, the free limit applies, and it stops in the background. */
  takesNotes: boolean;
  /** The lit keys are to be played, and the music waits for them. */
  waitsForKeys: boolean;
  /** The user sets the pace and the place, on a real piano. */
  follows: boolean;
}

interface ModeEntry {
  traits: ModeTraits;
  create(context: ModeContext): Mode;
}

export const MODES = {
  listen: {
    traits: { takesNotes: false, waitsForKeys: false, follows: false },
    create: (context) => new Listening(context),
  },
  playAlong: {
    traits: { takesNotes: true, waitsForKeys: true, follows: false },
    create: (context) => new PlayAlong(context),
  },
  follow: {
    traits: { takesNotes: true, waitsForKeys: false, follows: true },
    create: (context) => new FollowMe(context),
  },
} satisfies Record<string, ModeEntry>;

export type ModeName = keyof typeof MODES;

export const traitsOf = (mode: ModeName): ModeTraits => MODES[mode].traits;
