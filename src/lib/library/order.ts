/** A collection's order. Positions are fractions, so that a move changes one item and leaves others' changes alone. */
import type { Value } from './kinds';

type Item = Value<'item'>;

export const byText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Two devices may give one position to two items. */
export const byPosition = (a: Item, b: Item) => a.position - b.position || byText(a.scoreId, b.scoreId);

export const positionAfter = (items: readonly Item[]) => (items.at(-1)?.position ?? -1) + 1;

/** The items that must change for one of these sorted items to stand at `index`. */
export function moveItem(items: readonly Item[], scoreId: string, index: number): Item[] {
  const item = items.find((each) => each.scoreId === scoreId);
  if (!item || index < 0 || index >= items.length || items[index] === item) return [];
  const others = items.filter((each) => each !== item);
  const before = others[index - 1]?.position ?? (items[0] as Item).position - 2;
  const after = others[index]?.position ?? before + 2;
  const position = (before + after) / 2;
  if (before < position && position < after) return [{ ...item, position }];
  return [...others.slice(0, index), item, ...others.slice(index)].map((each, at) => ({ ...each, position: at }));
}
