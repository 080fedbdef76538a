import * as z from 'zod';
import { TEMPO_PCT } from '../../../constants/playback';
import { idSchema, nameSchema, oneOf, tallySchema, timeSchema, within } from '../fields';
import { kind } from './kind';

export const LIST_KINDS = {
  collection: kind(
    z.object({
      name: nameSchema,
      createdAt: timeSchema,
      /** The name that it lost to another collection, until the user has been told. */
      renamedFrom: nameSchema.optional(),
    }),
    { dates: ['createdAt'] },
  ),
  item: kind(z.object({ collectionId: idSchema, scoreId: idSchema, position: z.number() })),
  favourite: kind(z.object({ scoreId: idSchema, addedAt: timeSchema }), { dates: ['addedAt'] }),
  /** A history entry. */
  session: kind(
    z.object({
      scoreId: idSchema,
      mode: oneOf(['listen', 'playAlong']),
      /** Follow me is stored as play-along, as 0.2.0 knows no third mode. */
      followed: z.literal(true).optional(),
      track: oneOf(['both', 'right', 'left']),
      tempoPct: within(TEMPO_PCT),
      startedAt: timeSchema,
      durationSec: tallySchema,
      notesHit: tallySchema,
      notesMissed: tallySchema,
    }),
    { dates: ['startedAt'] },
  ),
  /** When a score was last played or read, under the score's id. */
  recent: kind(z.object({ playedAt: timeSchema }), {
    dates: ['playedAt'],
    merge: (earlier, later) => (earlier.playedAt > later.playedAt ? earlier : later),
  }),
};
