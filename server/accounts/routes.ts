import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { codeSchema, emailSchema } from '../../src/lib/account/schema';
import type { Membership, ServerContext, SignedInUser, UserSettings } from '../contracts';
import { parseFields } from '../fields';
import { bearerToken } from '../http/adminGuard';
import { newCode, redeemCode, storeCode } from './codes';
import { codeSender } from './mail';
import { clientOf, countRequest } from './requestLimits';
import { deleteUser, signIn, signOut } from './users';

const codeRequestSchema = z.object({ email: emailSchema }, 'must be a JSON object');
const signInSchema = codeRequestSchema.extend({ code: codeSchema });

interface AccountContext extends ServerContext {
  membership: Membership;
  settings: UserSettings;
}

export async function accountRoutes(app: FastifyInstance, context: AccountContext) {
  const { db, dataDir, membership, settings } = context;
  const { requireUser, usersOnly } = context.auth;
  const sendCode = codeSender(dataDir);
  const describe = async (user: SignedInUser) => ({
    ...user,
    ...(await settings.of(user.id)),
    entitlement: await membership.entitlementOf(user.id),
  });

  // This never looks at the users, so neither its answer nor its speed tells whether an account exists.
  app.post('/auth/code', async (request, reply) => {
    const { email } = parseFields(codeRequestSchema, request.body, 'bad_field');
    await countRequest(db, reply, 'codesForClient', clientOf(request));
    await countRequest(db, reply, 'codesForAddress', email);
    await countRequest(db, reply, 'dailyCodesForAddress', email);
    const code = newCode();
    const delivery = await sendCode(email, code);
    // Stored once it is sent, so that a mail which fails leaves the last code working.
    await storeCode(db, email, code);
    return { delivery };
  });

  app.post('/auth/signin', async (request, reply) => {
    const { email, code } = parseFields(signInSchema, request.body, 'bad_field');
    await countRequest(db, reply, 'triesForClient', clientOf(request));
    await redeemCode(db, email, code);
    const { token, user } = await signIn(db, email);
    return reply.header('cache-control', 'no-store').send({ token, user: await describe(user) });
  });

  app.post('/auth/signout', { onRequest: usersOnly }, async (request, reply) => {
    await signOut(db, bearerToken(request) ?? '');
    return reply.status(204).send();
  });

  app.get('/me', { onRequest: usersOnly }, (request) => describe(requireUser(request)));

  app.patch('/me', { onRequest: usersOnly }, async (request) => {
    const user = requireUser(request);
    await settings.change(user.id, request);
    return describe(user);
  });

  app.delete('/me', { onRequest: usersOnly }, async (request, reply) => {
    await deleteUser(db, requireUser(request));
    return reply.status(204).send();
  });
}
