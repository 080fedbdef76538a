/** Reading, changing and merging values without dropping what a later release has put in them. */
import { rulesOf, type Fields } from './kinds';

export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isSameValue = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** The part of a stored value that this release understands, if it understands it at all. */
export const readValue = (kind: string, stored: Fields | null | undefined): Fields | undefined =>
  stored ? rulesOf(kind)?.schema.safeParse(stored).data : undefined;

function carryOver(stored: unknown, understood: unknown, next: unknown): unknown {
  if (!isFields(stored) || !isFields(understood) || !isFields(next)) return next;
  const unknown = Object.entries(stored).filter(([name]) => !(name in understood) && !(name in next));
  const known = Object.entries(next).map(([name, value]) => [name, carryOver(stored[name], understood[name], value)]);
  return Object.fromEntries([...known, ...unknown]);
}

/** `next`, with the fields of `stored` that this release does not know. Lists are replaced whole. */
export const withUnknownFields = (kind: string, stored: Fields | null | undefined, next: Fields) =>
  carryOver(stored, readValue(kind, stored), next) as Fields;

/** Undefined unless the kind has a merge rule and both values can be read. */
export function mergeValues(kind: string, earlier: Fields | null, later: Fields | null): Fields | undefined {
  const merge = rulesOf(kind)?.merge;
  const [first, second] = merge ? [readValue(kind, earlier), readValue(kind, later)] : [];
  if (!merge || !first || !second) return undefined;
  return withUnknownFields(kind, earlier, withUnknownFields(kind, later, merge(first, second)));
}
