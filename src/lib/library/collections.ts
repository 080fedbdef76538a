import { byPosition, byText } from './order';
import type { Entry } from './kinds';

export interface Collection extends Entry<'collection'> {
  items: Entry<'item'>[];
}

/** Newest first, each with its items in order. The items of a deleted collection appear nowhere. */
export function joinCollections(collections: Entry<'collection'>[], items: Entry<'item'>[]): Collection[] {
  const joined = new Map<string, Collection>(collections.map((each) => [each.id, { ...each, items: [] }]));
  for (const item of [...items].sort(byPosition)) joined.get(item.collectionId)?.items.push(item);
  return newestFirst([...joined.values()], 'createdAt');
}

export const newestFirst = <Field extends string, T extends Record<Field | 'id', string>>(entries: T[], time: Field) =>
  entries.sort((a, b) => byText(b[time], a[time]) || byText(a.id, b.id));
