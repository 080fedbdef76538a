import type { Migration } from 'kysely/migration';
import { accountsMigration } from '../accounts/tables';
import { billingMigration } from '../billing/tables';
import { editionsMigration } from '../catalogue/store/editionsMigration';
import { firstMigration } from '../catalogue/store/firstMigration';
import { libraryMigration } from '../library/tables';

/** Run in order of name. Add to the end, and never edit one that has been released. */
export const migrations: Record<string, Migration> = {
  '001-catalogue': firstMigration,
  '002-editions': editionsMigration,
  '003-accounts': accountsMigration,
  '004-library': libraryMigration,
  '005-billing': billingMigration,
};
