import { progressSchema } from '../../learn/lesson';
import { displaySchema, pieceSchema, playerSettingsSchema, weakMeasureSchema } from '../../reading/memory';
import { kind } from './kind';

export const PLAYER_KINDS = {
  /** Under `pieceId`. A merge keeps the furthest step, and that the piece has been learnt. */
  lesson: kind(progressSchema, {
    merge: (earlier, later) => ({
      ...(earlier.step / earlier.of > later.step / later.of ? earlier : later),
      learnt: earlier.learnt || later.learnt,
    }),
  }),
  /** Where and how a piece was left, under `pieceId`. */
  piece: kind(pieceSchema),
  /** Under `SCORE.MEASURE`, so that each measure keeps its own latest result. Mending it removes the record. */
  weakMeasure: kind(weakMeasureSchema),
  // These suit one screen and one loudspeaker, so they stay on their device.
  display: kind(displaySchema, { deviceOnly: true, isSetting: true, initial: displaySchema.parse({}) }),
  playerSettings: kind(playerSettingsSchema, {
    deviceOnly: true,
    isSetting: true,
    initial: playerSettingsSchema.parse({}),
  }),
};
