import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { PLANS, PRODUCT_IDS } from '../../src/constants/membership';
import { emailSchema } from '../../src/lib/account/schema';
import { entitlementSchema, planOf, storeNameSchema } from '../../src/lib/membership/entitlement';
import { timeNow } from '../time';
import { parseFields } from '../fields';
import { Refusal } from '../refusal';
import type { BillingContext } from './membership';
import { endOfPlan } from './periods';
import { deleteGift, savePurchase } from './purchases';
import { notOurProduct } from './stores/store';

const MAX_RECEIPT_LENGTH = 20_000;
const RECEIPT_RULE = `must be text of 1 to ${MAX_RECEIPT_LENGTH} characters`;
const oneOf = (names: readonly string[]) => `must be one of ${names.join(', ')}`;

const receiptSchema = z.object(
  {
    store: z.enum(storeNameSchema.options, oneOf(storeNameSchema.options)),
    productId: z.string(oneOf(Object.values(PRODUCT_IDS))),
    receipt: z.string(RECEIPT_RULE).min(1, RECEIPT_RULE).max(MAX_RECEIPT_LENGTH, RECEIPT_RULE),
  },
  'must be a JSON object',
);

const giftSchema = z
  .strictObject(
    {
      email: emailSchema,
      plan: z.enum(entitlementSchema.shape.plan.options, oneOf([...PLANS, 'none'])),
      expiresAt: z
        .union([z.iso.datetime({ offset: true }), z.iso.date()], 'must be a time such as 2030-01-31T12:00:00Z')
        .transform((time) => new Date(time).toISOString())
        .nullish(),
    },
    'must be a JSON object',
  )
  .refine(({ plan, expiresAt }) => !expiresAt || plan !== 'lifetime', {
    path: ['expiresAt'],
    error: 'cannot go with lifetime, which never expires',
  });

export async function entitlementRoutes(app: FastifyInstance, context: BillingContext) {
  const { db, users, requireAdmin, membership } = context;
  const { requireUser, usersOnly } = context.auth;

  app.get('/stores', (_request, reply) =>
    reply
      .header('cache-control', 'no-cache')
      .send({ items: storeNameSchema.options.filter((name) => membership.stores[name]) }),
  );

  app.post('/entitlements/verify', { onRequest: usersOnly }, async (request) => {
    const { store, productId, receipt } = parseFields(receiptSchema, request.body, 'bad_field');
    const plan = planOf(productId);
    if (!plan) throw notOurProduct();
    return membership.verify(requireUser(request).id, store, plan, receipt);
  });

  for (const store of ['apple', 'google'] as const) {
    app.post(`/stores/${store}/notifications`, async (request, reply) => {
      await membership.notified(store, request);
      return reply.status(200).send();
    });
  }

  app.put('/admin/entitlements', { onRequest: requireAdmin }, async (request) => {
    const { email, plan, expiresAt } = parseFields(giftSchema, request.body, 'bad_field');
    const userId = await users.idByEmail(email);
    if (!userId) throw new Refusal('user_not_found', `${email} has no account. They must sign in once first.`, 404);
    if (plan === 'none') await deleteGift(db, userId);
    else {
      const purchase = { plan, status: 'active', expiresAt: expiresAt ?? endOfPlan(plan), renews: false } as const;
      await savePurchase(context, {
        source: 'gift',
        reference: userId,
        purchase,
        askedAt: timeNow(),
        claimantId: userId,
      });
    }
    return membership.entitlementOf(userId);
  });
}
