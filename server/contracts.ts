/** What subjects need of one another. One subject implements each interface, and `app.ts` hands it to the others. */
import type { FastifyReply, FastifyRequest, onRequestAsyncHookHandler } from 'fastify';
import type { Settings } from '../src/lib/library/kinds';
import type { Entitlement } from '../src/lib/membership/entitlement';
import type { ScoreSummary } from '../src/lib/score/schema';
import type { Refusal } from './refusal';
import type { View } from './scores/rendition/rendition';
import type { Database } from './storage/database';

export interface SignedInUser {
  id: string;
  email: string;
  createdAt: string;
}

/** Who is calling. From `accounts`. */
export interface Auth {
  /** Undefined for a guest, and for a token that has ended. */
  userOf(request: FastifyRequest): Promise<SignedInUser | undefined>;
  /** The `onRequest` hook of a user's own routes: refuses a guest before the body is read, and keeps caches out. */
  usersOnly(request: FastifyRequest, reply: FastifyReply): Promise<void>;
  /** For routes behind `usersOnly`. */
  requireUser(request: FastifyRequest): SignedInUser;
}

/** Finding a user, and writing as one. From `accounts`. */
export interface Users {
  idByEmail(email: string): Promise<string | undefined>;
  /** A transaction that changes one user's data, with no other such under way in any process. */
  writeAs<Result>(id: string, write: (trx: Database) => Promise<Result>): Promise<Result>;
  /** Takes the lock of `writeAs` in a transaction already open. Resolves to the id, if the account still exists. */
  lock(trx: Database, id: string): Promise<string | undefined>;
  /** The answer to a request whose account was deleted after its token had been accepted. */
  accountGone(): Refusal;
}

/** From `billing`. */
export interface Membership {
  entitlementOf(userId: string): Promise<Entitlement>;
  isMember(request: FastifyRequest): Promise<boolean>;
}

/** From `library`. */
export interface UserSettings {
  of(userId: string): Promise<Settings>;
  /** Applies the settings in the request's body. */
  change(userId: string, request: FastifyRequest): Promise<void>;
}

export interface Listing {
  summary: ScoreSummary;
  withdrawn: boolean;
}

/** From `catalogue`. */
export interface ScoreLookup {
  /** Leaves out the ids that no score has. */
  lookUp(ids: string[]): Listing[];
  /** Resolves once every change committed before the call, by any server, shows in `lookUp`. */
  catchUp(): Promise<void>;
  /** Changes whenever any score does, and is the same on every server that has caught up. */
  version(): string;
}

/** From `userScores`. To anyone but its owner, such a score does not exist. */
export interface OwnScores {
  /** Those of these that are the caller's own. */
  lookUp(request: FastifyRequest, ids: string[]): Promise<Listing[]>;
  /** Answers with a document or the PDF. Resolves to false, having sent nothing, unless the score is the caller's own. */
  send(reply: FastifyReply, id: string, part: View | 'pdf'): Promise<boolean>;
}

/** What every subject's plugin is given. */
export interface ServerContext {
  db: Database;
  dataDir: string;
  auth: Auth;
  users: Users;
  /** The `onRequest` hook of every route under `/admin`. */
  requireAdmin: onRequestAsyncHookHandler;
}
