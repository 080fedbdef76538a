import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { MAX_KNOWN_USERS } from '../../src/constants/account';
import { codeSchema } from '../../src/lib/account/schema';
import type { Membership, ServerContext, SignedInUser, UserSettings } from '../contracts';
import { parseFields } from '../fields';
import { bearerToken } from '../http/adminGuard';
import type { Database } from '../storage/database';
import type { DiskReserve } from '../storage/dataFolder';
import { addressSchema, shownAddress } from './address';
import { redeemCode, sendCode, sendLongCode } from './codes';
import { closeAccount, deletedAmong, eraseClosedAccounts } from './deletion';
import { openMailer } from './mail';
import { clientOf, countRequest, enforceLimit } from './requestLimits';
import { sha256 } from './secrets';
import { endTokens } from './tokens';
import { signIn } from './users';

const ERASE_AGAIN_MS = 60 * 60_000;
const IDS_RULE = `must be a list of at most ${MAX_KNOWN_USERS} user ids`;

const codeRequestSchema = z.object({ email: addressSchema }, 'must be a JSON object');
const signInSchema = codeRequestSchema.extend({
  code: codeSchema,
  knownUserIds: z.array(z.string(IDS_RULE), IDS_RULE).max(MAX_KNOWN_USERS, IDS_RULE).optional(),
});

interface AccountContext extends ServerContext {
  membership: Membership;
  settings: UserSettings;
  reserve?: DiskReserve;
  /** Erases the files that a deleted account's rows named. */
  eraseFiles(): Promise<void>;
}

export async function accountRoutes(app: FastifyInstance, context: AccountContext) {
  const { db, dataDir, membership, settings, reserve } = context;
  const { requireUser, usersOnly } = context.auth;
  const mailer = openMailer(dataDir);
  const describe = async (user: SignedInUser) => ({
    ...user,
    email: shownAddress(user.email),
    ...(await settings.of(user.id)),
    entitlement: await membership.entitlementOf(user.id),
  });

  /** A transaction that works on a full disk too. */
  async function remove(work: (trx: Database) => Promise<void>) {
    const attempt = () => db.transaction().execute(work);
    await (reserve ? reserve.spendOn(attempt).finally(() => reserve.fill()) : attempt());
  }

  const erase = (id?: string) =>
    remove((trx) => eraseClosedAccounts(trx, id)).catch((error: Error) =>
      console.error(`A deleted account's data could not be erased yet, and will be tried hourly: ${error.message}`),
    );
  await erase();
  const eraseTimer = setInterval(erase, ERASE_AGAIN_MS).unref();
  app.addHook('onClose', async () => clearInterval(eraseTimer));

  // This never looks at the users, so neither its answer nor its speed tells whether an account exists.
  app.post('/auth/code', async (request, reply) => {
    const { email } = parseFields(codeRequestSchema, request.body, 'bad_field');
    const client = clientOf(request);
    await enforceLimit(db, reply, 'codesForClient', client);
    await enforceLimit(db, reply, 'codesForAddressAndClient', `${email} ${client}`);
    // Refusing here would let strangers lock the owner out, and more short codes would let them guess one.
    const hasHadTooMany =
      (await countRequest(db, 'dailyCodesForAddressAndClient', `${email} ${client}`)) ??
      (await countRequest(db, 'dailyCodesForAddress', email));
    await (hasHadTooMany ? sendLongCode(db, mailer, email) : sendCode(db, mailer, email, client));
    return { delivery: mailer.delivery, ...(hasHadTooMany && { isLong: true }) };
  });

  app.post('/auth/signin', async (request, reply) => {
    const { email, code, knownUserIds } = parseFields(signInSchema, request.body, 'bad_field');
    const client = clientOf(request);
    await enforceLimit(db, reply, 'triesForClient', client);
    await redeemCode(db, email, client, code);
    const { token, user } = await signIn(db, email);
    const deletedUserIds = knownUserIds && (await deletedAmong(db, knownUserIds));
    return reply.header('cache-control', 'no-store').send({ token, user: await describe(user), deletedUserIds });
  });

  app.post('/auth/signout', { onRequest: usersOnly }, async (request, reply) => {
    await remove((trx) => endTokens(trx, requireUser(request).id, sha256(bearerToken(request) ?? '')));
    return reply.status(204).send();
  });

  app.post('/auth/signout-all', { onRequest: usersOnly }, async (request, reply) => {
    await remove((trx) => endTokens(trx, requireUser(request).id));
    return reply.status(204).send();
  });

  app.get('/me', { onRequest: usersOnly }, (request) => describe(requireUser(request)));

  app.patch('/me', { onRequest: usersOnly }, async (request) => {
    const user = requireUser(request);
    await settings.change(user.id, request);
    return describe(user);
  });

  app.delete('/me', { onRequest: usersOnly }, async (request, reply) => {
    const user = requireUser(request);
    await remove((trx) => closeAccount(trx, user));
    await erase(user.id);
    await context.eraseFiles();
    return reply.status(204).send();
  });
}
