import * as z from 'zod';
import { INPUT_SOURCES, KEYBOARD_SIZES } from '../../constants/input';

/** What the user plays on. A damaged value falls back by itself. */
export const choiceSchema = z.object({
  source: z.enum(INPUT_SOURCES).catch('screen'),
  soundsMidi: z.boolean().catch(false),
  /** Unset, it goes by the keyboard's name. */
  size: z.literal(KEYBOARD_SIZES).optional().catch(undefined),
  /** The Bluetooth keyboard to reconnect to. Its id means nothing on another device. */
  bluetooth: z.object({ id: z.string(), name: z.string() }).optional().catch(undefined),
});

export type InputChoice = z.infer<typeof choiceSchema>;
