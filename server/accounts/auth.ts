/** Who is calling. */
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { bearerToken } from '../http/adminGuard';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { userByToken, type SignedInUser } from './users';

declare module 'fastify' {
  interface FastifyRequest {
    user: SignedInUser | undefined;
  }
}

/** Looks up the token of each request that has one. */
export function identifyCallers(app: FastifyInstance, db: Database) {
  app.decorateRequest('user', undefined);
  app.addHook('onRequest', async (request) => {
    const token = bearerToken(request);
    if (token) request.user = await userByToken(db, token);
  });
}

/** Undefined for a guest, and for a token that has ended. */
export const userOf = (request: FastifyRequest) => request.user;

export function requireUser({ user }: FastifyRequest): SignedInUser {
  if (!user) throw new Refusal('unauthorized', 'Sign in, and send the token as "Authorization: Bearer TOKEN".', 401);
  return user;
}

/** The `onRequest` hook of a user's own routes: refuses a guest before the body is read, and keeps caches out. */
export async function usersOnly(request: FastifyRequest, reply: FastifyReply) {
  reply.header('cache-control', 'no-store');
  if (!request.user) reply.header('www-authenticate', 'Bearer');
  requireUser(request);
}
