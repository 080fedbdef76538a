/** Who is a VIP member. The server and the app share these rules. */
import * as z from 'zod';
import { DAY_MS, OFFLINE_MEMBERSHIP_MS, PLANS, PRODUCT_IDS } from '../../constants/membership';

export const storeNameSchema = z.enum(['apple', 'google', 'test']);

export const entitlementSchema = z.object({
  userId: z.string(),
  plan: z.enum(['none', ...PLANS]),
  status: z.enum(['active', 'expired', 'grace']),
  /** During grace, the end of the grace period. Lifetime has none. */
  expiresAt: z.iso.datetime().optional(),
  renews: z.boolean(),
  source: z.enum([...storeNameSchema.options, 'gift']).optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Plan = (typeof PLANS)[number];
export type StoreName = z.infer<typeof storeNameSchema>;

export const planOf = (productId: unknown) => PLANS.find((plan) => PRODUCT_IDS[plan] === productId);

const endOf = ({ plan, expiresAt }: Entitlement) => (plan === 'lifetime' ? Infinity : Date.parse(expiresAt ?? '') || 0);

export const isActive = (entitlement: Entitlement, now: number) =>
  entitlement.status !== 'expired' && now < endOf(entitlement);

/** Of all that a user holds, the active one that lasts longest, or else the one that ended last. */
export function bestEntitlement(userId: string, held: Entitlement[], now: number): Entitlement {
  const byEnd = [...held].sort((a, b) => endOf(b) - endOf(a) || 0);
  const active = byEnd.find((entitlement) => isActive(entitlement, now));
  return active ?? { userId, plan: 'none', ...byEnd[0], status: 'expired', renews: false };
}

/** When an entitlement that the server gave at `checkedAt` stops holding. One that renews outlasts its own date. */
export function cachedUntil(entitlement: Entitlement, checkedAt: number): number {
  if (entitlement.status === 'expired') return 0;
  const expectsRenewal = entitlement.renews && entitlement.status === 'active';
  return Math.min(checkedAt + OFFLINE_MEMBERSHIP_MS, expectsRenewal ? Infinity : endOf(entitlement));
}

/** A clock that was set back to before the check would otherwise stretch the seven days. */
export const holdsOnDevice = (entitlement: Entitlement, checkedAt: number, now: number) =>
  now > checkedAt - DAY_MS && now < cachedUntil(entitlement, checkedAt);
