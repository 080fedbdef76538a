/** Where a test server keeps its data: in its folder, or in the services that `npm run test:services` has started. */
import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import type { Services } from './services';

type Rows = Record<string, unknown>[];

/** Set in full, so that a developer's own database is never a test's. */
const NO_SERVICES = {
  DATABASE_URL: '',
  S3_ENDPOINT: '',
  S3_BUCKET: '',
  S3_ACCESS_KEY: '',
  S3_SECRET_KEY: '',
  S3_REGION: '',
};

function inFolder(dataDir: string) {
  return {
    storage: NO_SERVICES,
    async query(statement: string) {
      const db = new Sqlite(join(dataDir, 'catalogue.sqlite'));
      try {
        const prepared = db.prepare(statement);
        if (prepared.reader) return prepared.all() as Rows;
        prepared.run();
        return [];
      } finally {
        db.close();
      }
    },
    async storedMedia() {
      const folder = join(dataDir, 'media');
      const entries = existsSync(folder) ? readdirSync(folder, { recursive: true, withFileTypes: true }) : [];
      return entries.flatMap((entry) => (entry.isFile() ? entry.name : [])).sort();
    },
  };
}

/** The folder's path names a database and a part of the bucket, so a restart on it finds the same data. */
function inServices(dataDir: string, { psql, postgresUrl, endpoint, bucket, accessKey, secretKey }: Services) {
  const name = `test_${hash('sha1', dataDir)}`;
  const input = `select 'create database ${name}' where not exists (select from pg_database where datname = '${name}') \\gexec`;
  execFileSync(psql, ['--no-psqlrc', '--set=ON_ERROR_STOP=1', `${postgresUrl}/postgres`], { input });
  const DATABASE_URL = `${postgresUrl}/${name}`;
  const keys = { S3_ACCESS_KEY: accessKey, S3_SECRET_KEY: secretKey };
  return {
    storage: { ...NO_SERVICES, DATABASE_URL, S3_ENDPOINT: endpoint, S3_BUCKET: `${bucket}/${name}`, ...keys },
    async query(statement: string): Promise<Rows> {
      pg.types.setTypeParser(pg.types.builtins.INT8, Number);
      const client = new pg.Client(DATABASE_URL);
      await client.connect();
      return (await client.query(statement).finally(() => client.end())).rows;
    },
    async storedMedia() {
      const client = new AwsClient({ accessKeyId: accessKey, secretAccessKey: secretKey, service: 's3' });
      const listing = await (await client.fetch(`${endpoint}/${bucket}?list-type=2&prefix=${name}/`)).text();
      return Array.from(listing.matchAll(/<Key>\w+\/([^<]+)/g), ([, file = '']) => file).sort();
    },
  };
}

export function backendFor(dataDir: string, local = false) {
  const services = process.env.TEST_SERVICES;
  return services && !local ? inServices(dataDir, JSON.parse(services)) : inFolder(dataDir);
}
