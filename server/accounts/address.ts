/** An international domain is stored and mailed in its ASCII form, so that every spelling of it is one account. */
import { domainToASCII, domainToUnicode } from 'node:url';
import { z } from 'zod';
import { MAX_EMAIL_LENGTH } from '../../src/constants/account';
import { EMAIL_RULE, emailSchema } from '../../src/lib/account/schema';

const withDomain = (email: string, convert: (domain: string) => string) => email.replace(/[^@]+$/, convert);

export const storedAddress = (email: string) => (/\P{ASCII}/u.test(email) ? withDomain(email, domainToASCII) : email);

export const shownAddress = (email: string) =>
  withDomain(email, (domain) => (domain.includes('xn--') && domainToUnicode(domain)) || domain);

export const addressSchema = emailSchema
  .transform(storedAddress)
  .refine((email) => email.length <= MAX_EMAIL_LENGTH && z.regexes.html5Email.test(email), EMAIL_RULE);
