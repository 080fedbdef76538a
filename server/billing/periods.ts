import { DAY_MS } from '../../src/constants/membership';
import type { Plan } from '../../src/lib/membership/entitlement';
import { timeIn } from '../time';

const DAYS = { monthly: 31, yearly: 366 };

/** When a plan that starts now ends, where no store says so. */
export const endOfPlan = (plan: Plan) => (plan === 'lifetime' ? undefined : timeIn(DAYS[plan] * DAY_MS));
