import type { Migrations } from './database';

/** What a subject tells storage of the data that it keeps. Backups and moves find its tables by themselves. */
export interface SubjectData {
  /** Those of all subjects run in order of name. Take the next free number, and never edit a released one. */
  migrations: Migrations;
  /** The columns that name its files in the media store. With `ownedBy`, only rows where that column is set count. */
  mediaColumns?: { table: string; column: string; ownedBy?: string }[];
}

export const migrationsOf = (subjects: SubjectData[]): Migrations =>
  Object.assign({}, ...subjects.map(({ migrations }) => migrations));
