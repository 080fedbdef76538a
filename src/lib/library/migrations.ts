import * as z from 'zod';
import type { Edit } from '../device/rowStorage';
import { scoreSummarySchema } from '../score/summarySchema';
import { validItems } from '../validItems';
import type { Library } from './library';

export const FORMAT_VERSION = 2;

/** Version 1 kept one entry for everyone, in which each field is JSON of its own. */
export const VERSION_1_KEY = 'persist:saved';

function recentOfVersion1(entry: string | null) {
  try {
    const { recent } = z.object({ recent: z.string() }).parse(JSON.parse(entry ?? ''));
    return validItems(scoreSummarySchema).parse(JSON.parse(recent));
  } catch {
    return [];
  }
}

/** Brings what the device holds up to this version. A read that fails leaves it all to do at the next launch. */
export async function migrate(library: Library, readVersion1?: () => Promise<string | null>): Promise<void> {
  if (!(await library.store.settle()) || library.marks.rows.has('version')) return;
  const entry = await readVersion1?.().catch(() => undefined);
  if (readVersion1 && entry === undefined) return;

  const older = recentOfVersion1(entry ?? null).filter(({ id }) => !library.recent.table.rows.has(id));
  const edits = older.flatMap((score, at): Edit[] => [
    ...library.scores.keep(score),
    library.recent.table.put(score.id, -at),
  ]);
  library.store.write(edits);
  library.store.write([library.marks.put('version', FORMAT_VERSION)]);
}
