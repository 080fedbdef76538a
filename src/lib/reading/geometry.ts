/** Where slots are drawn on screen. */
import type { Box } from '../score/schema';
import { columnAt, endOf, type Slot } from './screens';
import type { Stand } from './stand';

/** Measures in a line may be drawn this much narrower than they are tall without looking it. */
const LEAST_STRETCH = 0.8;

/** In points from the stand's top left corner. */
export function boxOf(stand: Stand, { passage, start, length }: Slot): Box {
  if (stand.isOneLine) {
    const h = passage.height * Math.min(1, length / passage.width / LEAST_STRETCH);
    return { x: start, y: (stand.size.height - h) / 2, w: length, h };
  }
  const column = columnAt(stand, start);
  const columnWidth = stand.size.width / stand.columns;
  const x = column * columnWidth + (columnWidth - stand.systemWidth) / 2;
  return { x, y: start - column * stand.room, w: (passage.width * length) / passage.height, h: length };
}

/** Lines, of no thickness, between neighbours on screen that are not neighbours in the score. */
export function dividersOf(stand: Stand, slots: readonly Slot[]): Box[] {
  const { width, height } = stand.size;
  const w = width / stand.columns;
  return slots.flatMap((slot, index) => {
    const before = slots[index - 1];
    if (!before || before.passage.index + 1 === slot.passage.index) return [];
    const between = (endOf(before) + slot.start) / 2;
    const column = columnAt(stand, slot.start);
    if (stand.isOneLine) return { x: between, y: 0, w: 0, h: height };
    if (column > columnAt(stand, before.start)) return { x: column * w, y: 0, w: 0, h: height };
    return { x: column * w, y: between - column * stand.room, w, h: 0 };
  });
}

/** A slot's fragments with their places on screen. `xOf` takes a share of the page's width to points. */
export function fragmentsIn(stand: Stand, slot: Slot) {
  const { box, fragments } = slot.passage;
  const drawn = boxOf(stand, slot);
  const scale = drawn.w / box.w;
  const xOf = (share: number) => drawn.x + (share - box.x) * scale;
  return fragments.map((fragment) => ({
    fragment,
    xOf,
    box: { ...drawn, x: xOf(fragment.box.x), w: fragment.box.w * scale },
  }));
}

export type DrawnFragment = ReturnType<typeof fragmentsIn>[number];

/** The stretches of the screen that one page fills. */
export function pageAreas(stand: Stand, slots: readonly Slot[]): { page: number; box: Box }[] {
  const areas: { page: number; box: Box }[] = [];
  for (const slot of slots) {
    const { page } = slot.passage;
    const box = boxOf(stand, slot);
    const last = areas.at(-1);
    if (last?.page !== page) areas.push({ page, box });
    else {
      const [x, y] = [Math.min(last.box.x, box.x), Math.min(last.box.y, box.y)];
      const right = Math.max(last.box.x + last.box.w, box.x + box.w);
      const bottom = Math.max(last.box.y + last.box.h, box.y + box.h);
      last.box = { x, y, w: right - x, h: bottom - y };
    }
  }
  return areas;
}
