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

/** In points. Notes larger than this read no better, so a wide screen shows more systems instead. */
const WIDEST_PAGE = 640;
/** A page may shrink this far to fit whole, or to show one more system. */
const LEAST_SCALE = 0.86;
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

/** Splits a page's systems into runs no taller than `room`, a share of the page, and one system at least. */
function runsOf(systems: System[], room: number) {
  const fit = (first: System, last: System) => first === last || last.bottom - first.top <= room;
  const runs = [];
  for (let start = 0; start < systems.length;) {
    const first = systems[start] as System;
    const played = systems.slice(start).filter((system) => fit(first, system));
    const last = played.at(-1) ?? first;
    start += played.length;
    // Spare room in a page's last run shows the systems before it again.
    const seen = systems.slice(0, start).filter((system) => fit(system, last));
    runs.push({
      top: (seen[0] ?? first).top,
      bottom: last.bottom,
      measures: measuresOf(played),
      visible: measuresOf(seen),
    });
  }
  return runs;
}

export function framesOf(sheet: Pick<Sheet, 'measures' | 'pageSize'>, screen: Size): Frame[] {
  const aspect = sheet.pageSize.height / sheet.pageSize.width;
  const widest = Math.min(screen.width, WIDEST_PAGE);
  const room = screen.height / (widest * LEAST_SCALE * aspect);

  return [...systemsByPage(sheet.measures)].flatMap(([page, systems]) => {
    const all = measuresOf(systems);
    const runs = room >= 1 ? [{ top: 0, bottom: 1, measures: all, visible: all }] : runsOf(systems, room);
    const tallest = Math.max(...runs.map((run) => run.bottom - run.top));
    const width = Math.min(room >= 1 ? screen.width : widest, screen.height / tallest / aspect);
    const pageSize = { width, height: width * aspect };
    return runs.map(({ top, bottom, ...shown }) => ({
      ...shown,
      page,
      pageSize,
      top: top * pageSize.height,
      height: (bottom - top) * pageSize.height,
    }));
  });
}

/** The frame in which each measure is played, by measure number. */
export function frameIndexByMeasure(frames: readonly Frame[]): Map<number, number> {
  return new Map(frames.flatMap((frame, index) => frame.measures.map((measure) => [measure.number, index])));
}
