/** Checks a device's change by itself, and puts it on the server's clock. */
import { MAX_RECORD_BYTES } from '../../src/constants/library';
import { pastDates } from '../../src/lib/library/dates';
import { rulesOf } from '../../src/lib/library/kinds';
import { serverTime, type Write } from '../../src/lib/library/merge';
import { changeSchema } from '../../src/lib/library/schema';
import { parseFields } from '../fields';
import { Refusal } from '../refusal';

/** Every device must be able to parse what is stored. */
const MAX_DEPTH = 16;

const isDeeperThan = (depth: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner)));

/** Throws a refusal. A kind or a field that this release does not know is kept as it came, within the limits. */
export function checkChange(input: unknown, sentAt: number, now: number): Write {
  const change = parseFields(changeSchema, input, 'bad_field');
  const { kind, value, restores } = change;
  const madeAt = restores
    ? Math.min(now, restores.changedAt ?? restores.revision)
    : serverTime(change.madeAt, sentAt, now);
  if (!value) return { ...change, madeAt };

  if (isDeeperThan(MAX_DEPTH, value))
    throw new Refusal('too_large', `A record can be nested ${MAX_DEPTH} deep at most.`);
  if (JSON.stringify(value).length > MAX_RECORD_BYTES) {
    throw new Refusal('too_large', `A record can hold ${MAX_RECORD_BYTES / 1000} kB at most.`);
  }
  const schema = rulesOf(kind)?.schema;
  if (!schema) return { ...change, madeAt };
  // Only what the server itself reads is put in its normal form. A fallback for a newer value would replace that value.
  const checked = parseFields(schema, value, 'bad_field');
  const name = kind === 'collection' && { name: checked.name };
  return { ...change, madeAt, value: { ...value, ...name, ...pastDates(kind, checked, now, madeAt, sentAt) } };
}
