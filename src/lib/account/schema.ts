/** What is typed and answered at sign-in. The form and the server share these rules. */
import * as z from 'zod';
import { CODE_DIGITS, MAX_EMAIL_LENGTH } from '../../constants/account';
import { entitlementSchema } from '../membership/entitlement';

const EMAIL_RULE = 'must be an address such as name@example.com';
const CODE_RULE = `must be the ${CODE_DIGITS} digits from the mail`;

/** Drops the spaces and invisible marks that pasting brings, and turns full-width characters into plain ones. */
const compact = (text: string) => text.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');

export const emailSchema = z
  .string(EMAIL_RULE)
  .transform((text) => compact(text).toLowerCase())
  .refine(
    (text) => text.length <= MAX_EMAIL_LENGTH && z.regexes.html5Email.test(text) && /@.+\./.test(text),
    EMAIL_RULE,
  );

export const codeSchema = z
  .string(CODE_RULE)
  .transform((text) => compact(text).replaceAll('-', ''))
  .refine((text) => text.length === CODE_DIGITS && /^\d+$/.test(text), CODE_RULE);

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
