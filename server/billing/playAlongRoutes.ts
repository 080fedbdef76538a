import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { parseFields } from '../fields';
import type { BillingContext } from './membership';
import { claimSession, sessionsLeft } from './playAlongClaims';
import { isTimeZone } from './timeZones';

const ZONE_RULE = 'must name a time zone, such as Europe/Vienna';
const ID_RULE = 'must be 1 to 64 letters, digits or hyphens, such as a UUID';

const daySchema = z.object({ timeZone: z.string(ZONE_RULE).refine(isTimeZone, ZONE_RULE) }, 'must be a JSON object');
const claimSchema = daySchema.extend({ id: z.string(ID_RULE).regex(/^[\w-]{1,64}$/, ID_RULE) });

export async function playAlongRoutes(app: FastifyInstance, { db, auth, users, membership }: BillingContext) {
  const { requireUser, usersOnly } = auth;
  app.addHook('onRequest', usersOnly);

  app.get('/playalong', async (request) => {
    const { timeZone } = parseFields(daySchema, request.query, 'bad_parameter');
    return {
      remaining: (await membership.isMember(request))
        ? null
        : await sessionsLeft(db, requireUser(request).id, timeZone),
    };
  });

  app.post('/playalong/claim', async (request) => {
    const { id, timeZone } = parseFields(claimSchema, request.body, 'bad_field');
    return {
      remaining: (await membership.isMember(request))
        ? null
        : await claimSession(users, requireUser(request).id, id, timeZone),
    };
  });
}
