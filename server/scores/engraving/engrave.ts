/** Engraves a score's pages in both layouts, and finds each measure and note on them. */
import type { Layout, MeasurePlace } from '../../../src/lib/score/schema';
import { Refusal } from '../../refusal';
import { drawUncrowded } from './layout/crowding';
import type { Drawing } from './drawing';
import { FORMATS, lineWidth, SPACE, type Format } from './formats';
import { checkGeometry, type Finding } from './geometry';
import { outlineOf, type Ink } from './ink/ink';
import { planLines, type Plan } from './layout/lineBreaks';
import { lineStarts } from './layout/lineStarts';
import { placeMarks } from './ink/marks';
import { mendMei } from './verovio/mei';
import { pullBackWords } from './verovio/overhang';
import { MIN_GAP, shortPages, sizeToFill, stackSystems, type PlacedSystem } from './layout/pageBreaks';
import { segmentsOf, type Segment } from './layout/segments';
import { gatherRests } from './ink/rests';
import { flattenStubs } from './ink/slurEnds';
import { toMusicXml, type Source } from './verovio/source';
import { staffGaps } from './layout/staffGaps';
import { readSpacing, type MeasureSpacing } from './layout/spacing';
import { readSystem, type System } from './ink/system';
import { drawSystems } from './verovio/toolkit';

export interface Engraving {
  drawing: Drawing;
  /** By measure index. */
  places: MeasurePlace[];
  /** The centre of each note's head as fractions of the page, by id. */
  heads: Map<string | undefined, { x: number; y: number }>;
  findings: Finding[];
}

/** A box reaches this far past its system's ink, short of the next system's box. */
const PADDING = MIN_GAP * 0.45;
/** What takes no room from left to right. The draft is quicker without it. */
const WIDTHLESS = /<(direction|technical|articulations)[ >].*?<\/\1>|<slur [^>]*\/>/gs;

const DRAFT_MEASURES = 100;

const fraction = (length: number, whole: number) => Math.round((length / whole) * 1e4) / 1e4;

/** Refuses systems that do not hold each segment of each measure exactly once, in order and as planned. */
export function checkMeasures(systems: Pick<System, 'measures'>[], segments: Segment[]): void {
  const drawn = systems.flatMap(({ measures }, line) => measures.map(({ id }) => `${line} ${id}`));
  const wrong =
    segments.find(({ line, id }, at) => drawn[at] !== `${line} ${id}`) ??
    (drawn.length > segments.length && segments.at(-1));
  if (wrong) throw new Refusal('engraving_failed', `Measure ${wrong.bar.label} could not be engraved.`);
}

function locate(source: Source, pages: PlacedSystem[][], segments: Segment[], { width, height, margin }: Format) {
  const startsOf = lineStarts(source, segments);
  const places: MeasurePlace[] = [];
  const heads: Engraving['heads'] = new Map();
  let next = 0;
  pages.forEach((systems, index) => {
    for (const { system, scale, y, height: tall } of systems) {
      const across = (x: number) => fraction(margin.left + x * scale, width);
      const rows = { y: fraction(y - PADDING, height), h: fraction(tall + 2 * PADDING, height) };
      const down = (within: number) => fraction(y + (within - system.top) * scale, height);
      const starts = startsOf(system, { across, down });
      for (const { id, left, right } of system.measures) {
        const { bar, from } = segments[next++] as Segment;
        const place = {
          page: index + 1,
          box: { x: across(left), w: fraction((right - left) * scale, width), ...rows },
          space: fraction(SPACE * scale, height),
          ...starts.get(id),
        };
        const begun = places[bar.index];
        if (begun) (begun.continuations ??= []).push({ beat: from, ...place });
        else places.push(place);
      }
      for (const [id, { left, right, top, bottom }] of system.heads) {
        heads.set(id, { x: across((left + right) / 2), y: down((top + bottom) / 2) });
      }
    }
  });
  return { places, heads };
}

function drawingOf(pages: PlacedSystem[][], { margin }: Format): Drawing {
  const outlines: Drawing['outlines'] = {};
  const blockOf = ({ system, scale, y }: PlacedSystem) => {
    const marks = system.ink.map(({ mark }) => mark);
    for (const mark of marks) if (mark.kind === 'sign') outlines[mark.code] = outlineOf(mark.code);
    return { x: margin.left, y: y - system.top * scale, scale, marks };
  };
  return { pages: pages.map((page) => page.map(blockOf)), outlines };
}

/** Draws the score with its natural spacing, in stretches that bound the memory it takes. */
async function draft(source: Source): Promise<MeasureSpacing[]> {
  const lines = source.bars.flatMap(({ index }) => (index % DRAFT_MEASURES === 0 ? { measure: index, beat: 0 } : []));
  const segments = segmentsOf(source.bars, lines);
  const musicXml = toMusicXml(source, segments).replace(WIDTHLESS, '');
  const job = { musicXml, mend: (mei: string) => mendMei(mei, source, segments) };
  const onlyHeads = (ink: Ink[]) => ink.filter(({ group }) => group.kind === 'notehead');
  const systems = await drawUncrowded(source, () => drawSystems(job, (svg) => readSystem(svg, onlyHeads)));
  checkMeasures(systems, segments);
  return readSpacing(source, systems);
}

async function layOut(source: Source, spacing: MeasureSpacing[], { size, lines }: Plan, format: Format) {
  const segments = segmentsOf(source.bars, lines);
  // Verovio leaves no space before a hidden barline, so each cut is drawn with one, which is then removed.
  const cut = new Set<string | undefined>(segments.filter(({ to }) => to < Infinity).map(({ id }) => id));
  const finish = (drawn: Ink[], width: number) => {
    const ink = drawn.filter(({ group }) => group.kind !== 'barLine' || !cut.has(group.parent?.id));
    flattenStubs(ink, width);
    gatherRests(ink);
    placeMarks(ink, Math.max(width, lineWidth(format) / size));
    return ink;
  };
  const job = {
    musicXml: toMusicXml(source, segments),
    mend: (mei: string) => mendMei(pullBackWords(mei, segments, spacing, lines), source, segments),
    widths: lines.map(({ width }) => width),
    gaps: staffGaps(source, segments),
  };
  const systems = await drawUncrowded(source, () => drawSystems(job, (svg) => readSystem(svg, finish)));
  checkMeasures(systems, segments);
  return { segments, pages: stackSystems(systems, size, format) };
}

/** Heights are known only after engraving. Where they leave pages short, a smaller size is tried once. */
async function fillPages(source: Source, spacing: MeasureSpacing[], format: Format) {
  const plan = planLines(spacing, format);
  const first = await layOut(source, spacing, plan, format);
  const size = sizeToFill(first.pages, plan.size, format);
  if (size === plan.size) return first;
  const second = await layOut(source, spacing, planLines(spacing, { ...format, sizes: [size] }), format);
  const faults = ({ pages }: typeof first) => pages.length + shortPages(pages, format).length;
  return faults(second) < faults(first) ? second : first;
}

async function engraveLayout(source: Source, spacing: MeasureSpacing[], layout: Layout): Promise<Engraving> {
  const format = FORMATS[layout];
  const { segments, pages } = await fillPages(source, spacing, format);
  const labels = new Map<string | undefined, string>(segments.map(({ id, bar }) => [id, bar.label]));
  return {
    drawing: drawingOf(pages, format),
    ...locate(source, pages, segments, format),
    findings: checkGeometry(pages.flat(), layout, (id) => labels.get(id) ?? ''),
  };
}

export async function engrave(source: Source): Promise<Record<Layout, Engraving>> {
  const spacing = await draft(source);
  return { phone: await engraveLayout(source, spacing, 'phone'), page: await engraveLayout(source, spacing, 'page') };
}
