import type { onRequestAsyncHookHandler } from 'fastify';
import type { Catalogue } from '../catalogue/catalogue';
import type { Database } from '../storage/database';

/** The options of each subject's Fastify plugin. */
export interface ServerContext {
  db: Database;
  dataDir: string;
  catalogue: Catalogue;
  /** The `onRequest` hook of every route under `/admin`. */
  requireAdmin: onRequestAsyncHookHandler;
}
