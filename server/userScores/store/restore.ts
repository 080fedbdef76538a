import type { Database } from '../../storage/database';

const ROWS_AT_ONCE = 500;

/** Keeps the scores that were deleted after a backup out of its restore. Their files then have no owner, and stay out. */
export async function carryOverDeletedScores(newer: Database, restored: Database): Promise<void> {
  const users = new Set((await restored.selectFrom('users').select('id').execute()).map(({ id }) => id));
  const all = await newer.selectFrom('deleted_user_scores').selectAll().execute();
  const deleted = all.filter(({ user_id }) => users.has(user_id));
  for (let from = 0; from < deleted.length; from += ROWS_AT_ONCE) {
    await restored
      .insertInto('deleted_user_scores')
      .values(deleted.slice(from, from + ROWS_AT_ONCE))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await restored
    .deleteFrom('user_scores')
    .where('id', 'in', restored.selectFrom('deleted_user_scores').select('id'))
    .execute();
}
