import { z } from 'zod';
import { UNKNOWN_COMPOSER } from '../../scores/rendition/rendition';
import { summaryOf, type ScoreRecord } from '../store/scoreRecord';

/** The answer to a publish or a correction. */
export const receiptSchema = z.object({
  id: z.string(),
  /** False when a known score was sent again. */
  created: z.boolean(),
  title: z.string(),
  composer: z.string(),
  withdrawn: z.boolean(),
  /** The fields whose values were passed over for the editor's. */
  kept: z.array(z.string()),
  /** The editor's details that new ones took the place of. */
  replaced: z.record(z.string(), z.unknown()),
  warnings: z.array(z.string()),
  /** What the geometry check found. */
  findings: z.array(z.object({ kind: z.string(), layout: z.string(), measure: z.string(), message: z.string() })),
});

export type Receipt = z.infer<typeof receiptSchema>;

export function receiptFor(
  score: ScoreRecord,
  outcome: Pick<Receipt, 'created' | 'withdrawn' | 'kept' | 'replaced'>,
): Receipt {
  const { id, title, composer } = summaryOf(score);
  const { found, findings } = score.rendition;
  const warnings = [...score.rendition.warnings];
  if (!score.choices.title?.value && !found.title)
    warnings.push(`The file gives no title, so it is listed as "${title}".`);
  if (composer === UNKNOWN_COMPOSER) warnings.push(`No composer is named, so it is listed as "${UNKNOWN_COMPOSER}".`);
  return { id, title, composer, ...outcome, warnings, findings };
}
