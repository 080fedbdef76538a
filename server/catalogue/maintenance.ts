/** The catalogue's work in the background. All that it has left to do is in the database, so a kill loses none. */
import pLimit from 'p-limit';
import { repeat } from '../repeat';
import { ENGRAVER_VERSION } from '../scores/engraverVersion';
import type { Database } from '../storage/database';
import type { Catalogue } from './catalogue';
import type { Publisher } from './publishing/publisher';
import { BACKGROUND_JOBS } from '../scores/workers/workerPool';
import { idsEngravedBefore } from './store/scoreQueries';

const FOLLOW_MS = 500;
const MAINTENANCE_MS = 60 * 60 * 1000;

/** Picks up what other servers change. */
export const followDatabase = (catalogue: Catalogue) =>
  repeat('Reading the catalogue', FOLLOW_MS, () => catalogue.catchUp());

async function refreshRenditions(db: Database, publisher: Publisher) {
  const ids = await idsEngravedBefore(db, ENGRAVER_VERSION);
  if (ids.length === 0) return;
  console.log(`Engraving ${ids.length} older renditions again.`);
  let failed = 0;
  await pLimit(BACKGROUND_JOBS).map(ids, (id) =>
    publisher.refresh(id).catch((error: Error) => {
      failed++;
      console.error(`Score ${id} keeps its older rendition: ${error.message}`);
    }),
  );
  console.log(`${ids.length - failed} renditions were brought up to date.`);
}

export const startMaintenance = (db: Database, publisher: Publisher) =>
  repeat('Maintenance', MAINTENANCE_MS, async () => {
    await publisher.store.sweep();
    await refreshRenditions(db, publisher);
  });
