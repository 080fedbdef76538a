/** The rules for fields that several kinds of record have. Their messages follow the field's name in an error. */
import * as z from 'zod';
import { MAX_NAME_LENGTH } from '../../constants/library';
import { oneLine } from '../text';
import { nameFault } from './names';

export const oneOf = <const T extends readonly string[]>(options: T) =>
  z.enum(options, `must be one of ${options.join(', ')}`);

export function within({ min, max }: { min: number; max: number }, number: (rule: string) => z.ZodNumber = z.int) {
  const rule = `must be a ${number === z.int ? 'whole ' : ''}number from ${min} to ${max}`;
  return number(rule).min(min, rule).max(max, rule);
}

export const tallySchema = within({ min: 0, max: 1e9 });

const ID_RULE = 'must be 1 to 64 letters, digits or hyphens';
export const idSchema = z.string(ID_RULE).regex(/^[\w-]{1,64}$/, ID_RULE);

/** Always given back in UTC to the millisecond, so that times sort as text. */
export const timeSchema = z.iso
  .datetime({ offset: true, error: 'must be a time such as 2027-01-31T18:00:00Z' })
  .overwrite((time) => (/\.\d{3}Z$/.test(time) ? time : (new Date(time).toJSON() ?? time)));

const NAME_RULE = `must have 1 to ${MAX_NAME_LENGTH} characters`;
export const nameSchema = z
  .string(NAME_RULE)
  .overwrite(oneLine)
  .refine((name) => !nameFault(name), NAME_RULE);
