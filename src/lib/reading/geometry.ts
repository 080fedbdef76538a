/** Where slots are drawn on screen. */
import type { Box } from '../score/schema';
import { columnAt, endOf, type Slot } from './screens';
import { LEAST_STRETCH, type Viewport } from './viewport';

/** In points from the viewport's top left corner. */
export function boxOf(viewport: Viewport, { tile, start, length }: Slot): Box {
  if (viewport.isOneLine) {
    const h = tile.height * Math.min(1, length / tile.width / LEAST_STRETCH);
    return { x: start, y: (viewport.size.height - h) / 2, w: length, h };
  }
  const column = columnAt(viewport, start);
  const columnWidth = viewport.size.width / viewport.columns;
  const x = column * columnWidth + (columnWidth - viewport.systemWidth) / 2;
  return { x, y: start - column * viewport.room, w: (tile.width * length) / tile.height, h: length };
}

/** Lines, of no thickness, between neighbours on screen that are not neighbours in the score. */
export function dividersOf(viewport: Viewport, slots: readonly Slot[]): Box[] {
  const { width, height } = viewport.size;
  const w = width / viewport.columns;
  return slots.flatMap((slot, index) => {
    const before = slots[index - 1];
    if (!before || before.tile.index + 1 === slot.tile.index) return [];
    const between = (endOf(before) + slot.start) / 2;
    const column = columnAt(viewport, slot.start);
    if (viewport.isOneLine) return { x: between, y: 0, w: 0, h: height };
    if (column > columnAt(viewport, before.start)) return { x: column * w, y: 0, w: 0, h: height };
    return { x: column * w, y: between - column * viewport.room, w, h: 0 };
  });
}

/** A slot's fragments with their places on screen. `xOf` takes a share of the page's width to points. */
export function fragmentsIn(viewport: Viewport, slot: Slot) {
  const { box, fragments } = slot.tile;
  const drawn = boxOf(viewport, slot);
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
export function pageAreas(viewport: Viewport, slots: readonly Slot[]): { page: number; box: Box }[] {
  const areas: { page: number; box: Box }[] = [];
  for (const slot of slots) {
    const { page } = slot.tile;
    const box = boxOf(viewport, slot);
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
