import type { FastifyInstance } from 'fastify';
import { entitlementRoutes } from './entitlementRoutes';
import type { BillingContext } from './membership';
import { playAlongRoutes } from './playAlongRoutes';

export async function billingPlugin(app: FastifyInstance, context: BillingContext) {
  await app.register(entitlementRoutes, context);
  await app.register(playAlongRoutes, context);
}
