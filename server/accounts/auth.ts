import type { FastifyRequest } from 'fastify';
import type { Auth, SignedInUser } from '../contracts';
import { bearerToken } from '../http/adminGuard';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { isTokenOfDeletedAccount, userByToken } from './tokens';
import { accountGone } from './users';

/** A request's token is looked up only when its user is asked for, and once. */
export function tokenAuth(db: Database): Auth {
  const users = new WeakMap<FastifyRequest, SignedInUser | undefined>();

  async function userOf(request: FastifyRequest) {
    const token = bearerToken(request);
    if (token && !users.has(request)) users.set(request, await userByToken(db, token));
    return users.get(request);
  }

  function requireUser(request: FastifyRequest) {
    const user = users.get(request);
    if (!user) throw new Refusal('unauthorized', 'Sign in, and send the token as "Authorization: Bearer TOKEN".', 401);
    return user;
  }

  return {
    userOf,
    requireUser,
    async usersOnly(request, reply) {
      reply.header('cache-control', 'no-store');
      if (await userOf(request)) return;
      reply.header('www-authenticate', 'Bearer');
      const token = bearerToken(request);
      if (token && (await isTokenOfDeletedAccount(db, token))) throw accountGone();
      requireUser(request);
    },
  };
}
