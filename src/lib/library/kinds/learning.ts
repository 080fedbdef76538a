import * as z from 'zod';
import { DRILLS, QUESTIONS, WAIT_SEC } from '../../../constants/learn';
import { drillMemorySchema, mergeDrillMemory } from '../../learn/mastery';
import { oneOf, tallySchema, timeSchema, within } from '../fields';
import { kind } from './kind';

export const LEARNING_KINDS = {
  /** A drill's settings and mastery, under the drill's name. */
  drill: kind(drillMemorySchema, { isSetting: true, initial: drillMemorySchema.parse({}), merge: mergeDrillMemory }),
  /** The result of one run of a drill. */
  quiz: kind(
    z
      .object({
        drill: oneOf(DRILLS),
        questions: within(QUESTIONS),
        correct: tallySchema,
        waitSec: within(WAIT_SEC, z.number),
        finishedAt: timeSchema,
      })
      .refine(({ correct, questions }) => correct <= questions, {
        path: ['correct'],
        error: 'must not exceed questions',
      }),
    { dates: ['finishedAt'] },
  ),
};
