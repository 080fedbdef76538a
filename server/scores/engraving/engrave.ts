/** Engraves a score's pages, and finds each measure and note on them. */
import type { Layout, MeasurePlace, NoteEvent } from '../../../src/lib/score/schema';
import { Refusal } from '../../refusal';
import type { Notation } from '../musicxml/readScore';
import type { Drawing } from './drawing';
import { FORMATS, lineWidth, type Format } from './formats';
import { checkGeometry, type Finding } from './geometry';
import { outlineOf } from './ink';
import { planLines, type Line } from './lineBreaks';
import { placeMarks } from './marks';
import { MIN_GAP, stackSystems, type PlacedSystem } from './pageBreaks';
import { measureId, opening, toMusicXml, withLines } from './source';
import { readSpacing } from './spacing';
import { readSystem, type System } from './system';
import { tidyScore } from './tidy';
import { drawSystems } from './verovio';

export interface Engraving {
  drawing: Drawing;
  /** By measure index. */
  places: MeasurePlace[];
  xOf: (event: NoteEvent) => number | undefined;
  findings: Finding[];
}

/** A box reaches this far past its system's marks, short of the next system's box. */
const PADDING = MIN_GAP * 0.45;
/** What takes no room from left to right. The draft is quicker without it. */
const WIDTHLESS = /<(direction|technical|articulations)[ >].*?<\/\1>|<slur [^>]*\/>/gs;

const fraction = (length: number, whole: number) => Math.round((length / whole) * 1e4) / 1e4;
const indexIn = (id = '') => Number(/\d+/.exec(id)?.[0]);

/** Refuses systems that do not hold each measure exactly once, in order, with `lines` telling which are broken. */
export function checkMeasures(systems: Pick<System, 'measures'>[], lines: Line[], labels: string[]): void {
  const cuts = Map.groupBy(lines, ({ measure, beat }) => beat > 0 && measure);
  const expected = labels.flatMap((_, index) => [
    measureId(index),
    ...(cuts.get(index) ?? []).map((_, piece) => `${measureId(index)}-${piece + 1}`),
  ]);
  const drawn = systems.flatMap(({ measures }) => measures.map(({ id }) => id));
  const wrong = expected.find((id, at) => drawn[at] !== id) ?? drawn[expected.length];
  if (wrong !== undefined) {
    throw new Refusal('engraving_failed', `Measure ${labels[indexIn(wrong)] ?? labels.at(-1)} could not be engraved.`);
  }
}

function locate(pages: PlacedSystem[][], lines: Line[], { width, height, margin }: Format) {
  const places: MeasurePlace[] = [];
  const xs = new Map<string | undefined, number>();
  const cuts = lines.filter(({ beat }) => beat > 0).values();
  pages.forEach((systems, index) => {
    for (const { system, scale, y, height: tall } of systems) {
      const across = (x: number) => fraction(margin.left + x * scale, width);
      const rows = { y: fraction(y - PADDING, height), h: fraction(tall + 2 * PADDING, height) };
      for (const { id, left, right } of system.measures) {
        const place = {
          page: index + 1,
          box: { x: across(left), w: fraction((right - left) * scale, width), ...rows },
        };
        const begun = places[indexIn(id)];
        if (begun) (begun.continuations ??= []).push({ beat: cuts.next().value?.beat ?? 0, ...place });
        else places.push(place);
      }
      for (const [id, { left, right }] of system.heads) xs.set(id, across((left + right) / 2));
    }
  });
  return { places, xs };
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

/** Prepares a score, which changes its tree. The function returned engraves its first `count` measures in a layout. */
export async function createEngraver(notation: Notation, warnings: string[]) {
  const { bars, notes, printedAs } = notation;
  const parts = tidyScore(notation, warnings);
  const labels = bars.map(({ label }) => label);
  const drafts = await drawSystems(toMusicXml(parts).replace(WIDTHLESS, ''), [], readSystem);
  checkMeasures(drafts, [], labels);
  const [draft] = drafts as [System];
  const spacing = readSpacing(bars, notes, draft);

  const lost = notes.find(({ element, isHidden }) => !isHidden && !draft.heads.has(element.attributes.id ?? ''));
  if (lost) warnings.push(`Some notes sound but could not be engraved, the first in measure ${lost.bar.label}.`);

  return async (layout: Layout, count: number): Promise<Engraving> => {
    const format = FORMATS[layout];
    const { size, lines } = planLines(spacing.slice(0, count), format);
    const musicXml = toMusicXml(withLines(count < bars.length ? opening(parts, count) : parts, lines));
    const systems = await drawSystems(
      musicXml,
      lines.map(({ width }) => width),
      (svg) => readSystem(svg, (ink, width) => placeMarks(ink, Math.max(width, lineWidth(format) / size))),
    );
    checkMeasures(systems, lines, labels.slice(0, count));
    const pages = stackSystems(systems, size, format);
    const { places, xs } = locate(pages, lines, format);
    return {
      drawing: drawingOf(pages, format),
      places,
      xOf: (event) => xs.get(printedAs.get(event)?.attributes.id),
      findings: checkGeometry(pages.flat(), layout, (id) => labels[indexIn(id)] ?? ''),
    };
  };
}
