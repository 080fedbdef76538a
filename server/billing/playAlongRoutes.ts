import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { parseFields } from '../fields';
import type { BillingContext } from './membership';
import { claimSession, sessionsLeft } from './playAlongClaims';
import { isTimeZone } from './timeZones';

const ZONE_RULE = 'must name a time zone, such as Europe/Vienna';
const ID_RULE = 'must be 1 to 64 letters, digits or hyphens, such as a UUID';

const daySchema = z.object({ timeZone: z.string(ZONE_RULE).refine(isTimeZone, ZONE_RULE) }, 'must be a JSON object');
const idSchema = z.string(ID_RULE).regex(/^[\w-]{1,64}$/, ID_RULE);
const scoreClaimSchema = daySchema.extend({ scoreId: idSchema });
const idClaimSchema = daySchema.extend({ id: idSchema });

const namesScore = (body: unknown) => typeof body === 'object' && body !== null && 'scoreId' in body;

const NO_LIMIT = { remaining: null };

export async function playAlongRoutes(app: FastifyInstance, { db, auth, users, membership }: BillingContext) {
  const { requireUser, usersOnly } = auth;
  app.addHook('onRequest', usersOnly);

  app.get('/playalong', async (request) => {
    const { timeZone } = parseFields(daySchema, request.query, 'bad_parameter');
    return (await membership.isMember(request)) ? NO_LIMIT : sessionsLeft(db, requireUser(request).id, timeZone);
  });

  app.post('/playalong/claim', async (request) => {
    const { body } = request;
    const claim = namesScore(body)
      ? parseFields(scoreClaimSchema, body, 'bad_field')
      : parseFields(idClaimSchema, body, 'bad_field');
    return (await membership.isMember(request)) ? NO_LIMIT : claimSession(users, requireUser(request).id, claim);
  });
}
