import * as z from 'zod';
import { PRODUCT_IDS } from '../../constants/membership';
import type { ApiClient } from '../api/client';
import { entitlementSchema, type StoreName } from './entitlement';
import type { Receipt } from './storeFront';

const storesSchema = z.object({ items: z.array(z.string()) });
/** `remaining` is null for a member, who has no limit. `scoreIds` are the pieces that have today's session. */
const countSchema = z.object({ remaining: z.number().nullable(), scoreIds: z.array(z.string()).optional() });

export type SessionCount = z.infer<typeof countSchema>;

const timeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const membershipCalls = ({ request }: ApiClient) => ({
  stores: () => request({ path: '/stores', parse: storesSchema.parse }),
  verify(token: string, store: StoreName, receipt: Receipt) {
    const body = { store, productId: PRODUCT_IDS[receipt.plan], receipt: receipt.token };
    return request({ method: 'POST', path: '/entitlements/verify', body, token, parse: entitlementSchema.parse });
  },
  sessionsLeft: (token: string) =>
    request({ path: '/playalong', params: { timeZone: timeZone() }, token, parse: countSchema.parse }),
  claimSession(token: string, scoreId: string, signal?: AbortSignal) {
    const body = { scoreId, timeZone: timeZone() };
    return request({ method: 'POST', path: '/playalong/claim', body, token, signal, parse: countSchema.parse });
  },
});
