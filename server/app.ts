/** Joins the subjects. To add one, list its stored data in `SUBJECTS` and register its plugin in `buildApp`. */
import { tokenAuth } from './accounts/auth';
import { accountRoutes } from './accounts/routes';
import { accountData } from './accounts/tables';
import { usersIn } from './accounts/users';
import { Memberships } from './billing/membership';
import { billingPlugin } from './billing/plugin';
import { openStores } from './billing/stores/openStores';
import { billingData } from './billing/tables';
import type { Catalogue } from './catalogue/catalogue';
import { cataloguePlugin } from './catalogue/plugin';
import type { Publisher } from './catalogue/publishing/publisher';
import { catalogueData } from './catalogue/store/tables';
import type { ServerContext } from './contracts';
import { adminGuard } from './http/adminGuard';
import { createServer } from './http/server';
import { libraryPlugin } from './library/plugin';
import { userSettings } from './library/settings';
import { libraryData } from './library/tables';
import type { WorkerPool } from './scores/workers/workerPool';
import type { Settings } from './settings';
import type { Storage } from './storage/storage';
import type { SubjectData } from './storage/subjectData';
import { userScoreData } from './userScores/store/tables';
import { openUserScores } from './userScores/userScores';

export const SUBJECTS: SubjectData[] = [catalogueData, accountData, libraryData, billingData, userScoreData];

interface AppOptions extends Settings {
  adminToken: string;
  storage: Storage;
  catalogue: Catalogue;
  publisher: Publisher;
  workers: WorkerPool;
  /** Resolves once the starter scores are in. */
  ready: Promise<void>;
}

export async function buildApp(options: AppOptions) {
  const { adminToken, dataDir, storage, catalogue, publisher, workers, ready } = options;
  const { db, media, reserve } = storage;
  const auth = tokenAuth(db);
  const users = usersIn(db);
  const context: ServerContext = { db, dataDir, auth, users, requireAdmin: adminGuard(adminToken, ready) };
  const membership = new Memberships(context, await openStores());
  const userScores = openUserScores({ ...context, membership, storage, workers, isAlone: !options.databaseUrl });
  const { ownScores, erase: eraseFiles } = userScores;

  const app = await createServer(options);
  await app.register(accountRoutes, { ...context, membership, reserve, eraseFiles, settings: userSettings(context) });
  await app.register(billingPlugin, { ...context, membership });
  await app.register(libraryPlugin, { ...context, catalogue, ownScores });
  await app.register(cataloguePlugin, { ...context, membership, media, catalogue, publisher, ownScores });
  await app.register(userScores.plugin);
  return app;
}
