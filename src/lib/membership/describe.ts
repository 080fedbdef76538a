import { MEMBERSHIP } from '../../constants/strings/membership';
import type { Entitlement } from './entitlement';

function detailForMember({ status, expiresAt, renews }: Entitlement): string {
  if (!expiresAt) return MEMBERSHIP.forGood;
  const date = new Date(expiresAt).toLocaleDateString(undefined, { day: 'numeric', month: 'long', year: 'numeric' });
  if (status === 'grace') return MEMBERSHIP.grace(date);
  return renews ? MEMBERSHIP.renews(date) : MEMBERSHIP.ends(date);
}

/** `isVip` can be false with an active entitlement, when the device has been offline for too long. */
export function describeMembership(entitlement: Entitlement | undefined, isVip: boolean) {
  if (!entitlement || entitlement.plan === 'none') return { name: MEMBERSHIP.free, detail: MEMBERSHIP.freeHint };
  if (isVip) return { name: MEMBERSHIP.plans[entitlement.plan], detail: detailForMember(entitlement) };
  return {
    name: MEMBERSHIP.free,
    detail: entitlement.status === 'expired' ? MEMBERSHIP.ended : MEMBERSHIP.unconfirmed,
  };
}
