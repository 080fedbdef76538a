/** Does the work that users' scores have left. All of it is in the database, so a kill loses none. */
import pLimit from 'p-limit';
import { repeat } from '../../repeat';
import { ENGRAVER_VERSION } from '../../scores/engraverVersion';
import { BACKGROUND_JOBS } from '../../scores/workers/workerPool';
import { timeIn, timeNow } from '../../time';
import { WORK } from '../store/listing';
import { findScore } from '../store/queries';
import { engraveScore } from './engraving';
import { prepareNextPages } from './pages';
import type { Tools } from './tools';

const LOOK_MS = 1_000;
/** A dead process's score waits this long for another. Work that is done twice is stored once. */
const LEASE_MS = 9_000;

/** Users take turns, with one step each at a time: a batch of pages, or one engraving. */
export class Runner {
  /** The users who have a step under way in this process. */
  private readonly busy = new Set<string>();
  private readonly looks = pLimit(1);

  constructor(private readonly tools: Tools) {}

  /** `isAlone` tells that no other process can hold a lease. */
  async start(isAlone: boolean): Promise<void> {
    const scores = this.tools.db.updateTable('user_scores');
    if (isAlone) await scores.set({ leased_until: '' }).where('work_left', 'is not', null).execute();
    await scores
      .set({ work_left: WORK.reengraving })
      .where('engraver_version', '<', ENGRAVER_VERSION)
      .where('work_left', 'is', null)
      .execute();
    repeat("Working on users' scores", LOOK_MS, () => this.look());
  }

  /** Starts what can be started now. A failure is left for the regular look to report. */
  wake(): Promise<void> {
    return this.look().catch(() => {});
  }

  private look(): Promise<void> {
    return this.looks(async () => {
      await this.tools.scratch.removeUnneeded();
      while (this.busy.size < BACKGROUND_JOBS) {
        const next = await this.nextScore();
        if (!next) return;
        const { numUpdatedRows } = await this.lease(next.id).where('leased_until', '<', timeNow()).executeTakeFirst();
        if (numUpdatedRows > 0) void this.takeTurn(next.user_id, next.id);
      }
    });
  }

  /** The shortest work of the user who has waited longest. */
  private async nextScore() {
    const due = this.tools.db.selectFrom('user_scores').where('work_left', '>=', 0);
    const users = await due
      .select('user_id')
      .groupBy('user_id')
      .having(({ fn }) => fn.max('leased_until'), '<', timeNow())
      // Engraving again for a newer engraver waits for everybody's new scores.
      .orderBy((row) => row(row.fn.min('work_left'), '>=', WORK.reengraving))
      .orderBy(({ fn }) => fn.max('turn_at'))
      .limit(BACKGROUND_JOBS)
      .execute();
    const user = users.find(({ user_id }) => !this.busy.has(user_id));
    if (!user) return undefined;
    const own = due.select(['id', 'user_id']).where('user_id', '=', user.user_id);
    return own.orderBy('work_left').orderBy('created_at').limit(1).executeTakeFirst();
  }

  private lease(id: string, until = timeIn(LEASE_MS)) {
    return this.tools.db.updateTable('user_scores').set({ leased_until: until }).where('id', '=', id);
  }

  private async takeTurn(userId: string, id: string) {
    const { db } = this.tools;
    this.busy.add(userId);
    const renew = () => this.lease(id).execute();
    const renewal = setInterval(() => renew().catch(() => {}), LEASE_MS / 3);
    try {
      const own = db.updateTable('user_scores').where('user_id', '=', userId).where('work_left', 'is not', null);
      await own.set({ turn_at: timeNow() }).execute();
      const { record } = (await findScore(db, userId, id)) ?? {};
      if (record) await (record.kind === 'musicxml' ? engraveScore : prepareNextPages)(this.tools, record);
      clearInterval(renewal);
      await this.lease(id, '').execute();
    } catch (error) {
      // The lease stays, and is the pause before the next try.
      console.error(`Work on the user's score ${id} failed, and will be tried again:`, error);
    } finally {
      clearInterval(renewal);
      this.busy.delete(userId);
      void this.wake();
    }
  }
}
