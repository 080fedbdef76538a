/** What is typed and answered at sign-in. The form and the server share these rules. */
import * as z from 'zod';
import { CODE_DIGITS, LONG_CODE_DIGITS, MAX_EMAIL_LENGTH } from '../../constants/account';
import { entitlementSchema } from '../membership/entitlement';

export const EMAIL_RULE = 'must be an address such as name@example.com';
const CODE_RULE = `must be the ${CODE_DIGITS} digits from the mail`;

/** Drops the invisible marks that pasting brings, and turns full-width characters into plain ones. */
const normalize = (text: string) => text.normalize('NFKC').replace(/\p{Cf}/gu, '');

/** A domain may be in any script. Only the server converts it, so that every device reaches the same account. */
const ADDRESS = /^[\w.!#$%&'*+/=?^`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

export const emailSchema = z
  .string(EMAIL_RULE)
  .transform((text) =>
    normalize(text.replace(/[‘’ʼ′´]/g, "'"))
      .trim()
      .replaceAll('。', '.')
      // Domains have rules of their own for the case of other letters, such as a final Σ.
      .replace(/[A-Z]/g, (letter) => letter.toLowerCase()),
  )
  .refine((text) => text.length <= MAX_EMAIL_LENGTH && ADDRESS.test(text), EMAIL_RULE);

export const codeSchema = z
  .string(CODE_RULE)
  .transform((text) => normalize(text).replace(/[\s-]/g, ''))
  .refine((text) => [CODE_DIGITS, LONG_CODE_DIGITS].includes(text.length) && /^\d+$/.test(text), CODE_RULE);

export const deliverySchema = z.object({ delivery: z.enum(['email', 'outbox']), isLong: z.boolean().optional() });
export const userSchema = z.object({ id: z.string(), email: z.string() });
export const profileSchema = userSchema.extend({ entitlement: entitlementSchema });
export const signedInSchema = z.object({
  token: z.string(),
  user: profileSchema,
  /** Those of the request's `knownUserIds` whose accounts were deleted. */
  deletedUserIds: z.array(z.string()).default([]),
});

export type Delivery = z.infer<typeof deliverySchema>['delivery'];
