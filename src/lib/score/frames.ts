/** Cuts pages into what fits on the screen at once: a whole page if it can, else a run of whole systems. */
import type { Measure, Sheet } from './schema';

export interface Size {
  width: number;
  height: number;
}

export interface Frame {
  page: number;
  /** The page as drawn, in points. */
  pageSize: Size;
  /** The part of the page that shows, in points from its top. */
  top: number;
  height: number;
  /** The measures that are played in this frame, and those that can be seen in it. */
  measures: Measure[];
  visible: Measure[];
}

interface System {
  top: number;
  bottom: number;
  measures: Measure[];
}

/** A page may shrink to this share of the screen's width to fit whole. */
const LEAST_WHOLE_PAGE = 0.86;
/** Of the page's height: air above and below a system that is cut out. */
const PADDING = 0.004;

function systemsByPage(measures: readonly Measure[]): Map<number, System[]> {
  const pages = new Map<number, System[]>();
  for (const measure of measures) {
    const systems = pages.get(measure.page) ?? [];
    const top = Math.max(0, measure.box.y - PADDING);
    const last = systems.at(-1);
    if (last?.top === top) last.measures.push(measure);
    else systems.push({ top, bottom: Math.min(1, measure.box.y + measure.box.h + PADDING), measures: [measure] });
    pages.set(measure.page, systems);
  }
  return pages;
}

const measuresOf = (systems: System[]) => systems.flatMap((system) => system.measures);

function cutPage(page: number, systems: System[], aspect: number, screen: Size): Frame[] {
  const tallest = Math.max(...systems.map((system) => system.bottom - system.top));
  const width = Math.min(screen.width, screen.height / tallest / aspect);
  const pageSize = { width, height: width * aspect };
  const fits = (first: System, last: System) => (last.bottom - first.top) * pageSize.height <= screen.height + 0.5;

  const frames: Frame[] = [];
  for (let rest = systems; rest[0];) {
    const first = rest[0];
    const shown = rest.filter((system) => system === first || fits(first, system));
    const last = shown.at(-1) ?? first;
    // Spare room in a page's last frame shows the systems before it again.
    const seen = systems.slice(0, systems.indexOf(last) + 1).filter((system) => system === last || fits(system, last));
    const top = (seen[0] ?? first).top * pageSize.height;
    const height = last.bottom * pageSize.height - top;
    frames.push({ page, pageSize, top, height, measures: measuresOf(shown), visible: measuresOf(seen) });
    rest = rest.filter((system) => !shown.includes(system));
  }
  return frames;
}

export function framesOf(sheet: Pick<Sheet, 'measures' | 'pageSize'>, screen: Size): Frame[] {
  const aspect = sheet.pageSize.height / sheet.pageSize.width;
  const width = Math.min(screen.width, screen.height / aspect);
  return [...systemsByPage(sheet.measures)].flatMap(([page, systems]) => {
    if (width < screen.width * LEAST_WHOLE_PAGE) return cutPage(page, systems, aspect, screen);
    const pageSize = { width, height: width * aspect };
    const measures = measuresOf(systems);
    return { page, pageSize, top: 0, height: pageSize.height, measures, visible: measures };
  });
}

/** The frame in which each measure is played, by measure number. */
export function frameIndexByMeasure(frames: readonly Frame[]): Map<number, number> {
  return new Map(frames.flatMap((frame, index) => frame.measures.map((measure) => [measure.number, index])));
}
