/** Who is calling. */
import type { FastifyReply, FastifyRequest } from 'fastify';
import { bearerToken } from '../http/adminGuard';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { userByToken, type SignedInUser } from './users';

declare module 'fastify' {
  interface FastifyInstance {
    db: Database;
  }
}

const users = new WeakMap<FastifyRequest, SignedInUser | undefined>();

/** Undefined for a guest, and for a token that has ended. A token is looked up only when asked for, and once. */
export async function userOf(request: FastifyRequest): Promise<SignedInUser | undefined> {
  const token = bearerToken(request);
  if (token && !users.has(request)) users.set(request, await userByToken(request.server.db, token));
  return users.get(request);
}

/** For routes behind `usersOnly`. */
export function requireUser(request: FastifyRequest): SignedInUser {
  const user = users.get(request);
  if (!user) throw new Refusal('unauthorized', 'Sign in, and send the token as "Authorization: Bearer TOKEN".', 401);
  return user;
}

/** The `onRequest` hook of a user's own routes: refuses a guest before the body is read, and keeps caches out. */
export async function usersOnly(request: FastifyRequest, reply: FastifyReply) {
  reply.header('cache-control', 'no-store');
  if (!(await userOf(request))) reply.header('www-authenticate', 'Bearer');
  requireUser(request);
}
