/** Joins the parts' measures into bars, and settles each one's length, metre, pickup and printed number. */
import type { Metre } from '../../../src/lib/score/schema';
import { Refusal } from '../../refusal';
import type { Part } from './parts';
import { placePart, SAME_MOMENT, type Placed } from './placement';
import { child, select, type XmlElement } from './xml';

export interface Bar {
  index: number;
  /** Its `<measure>` in each part. */
  elements: XmlElement[];
  items: Placed[];
  /** Quarter notes from the score's start, in written order. */
  start: number;
  quarters: number;
  barOffset: number;
  metres: [Metre, ...Metre[]];
  label: string;
  /** From 0. A movement begins where the measure numbers start again. */
  movement: number;
}

/** Room for any cadenza or unbarred piece. */
const MAX_BAR_QUARTERS = 2_000;

export const barLength = ({ beats, beatType }: Metre) => (beats * 4) / beatType;

/** Sums additive and mixed signatures, such as 3+2 over 8, in their smallest unit. */
function readMetre(time: XmlElement, beat: number): Metre | undefined {
  const units = select(time, 'beat-type').map(({ text }) => Number(text));
  const beatType = units.reduce((smallest, unit) => Math.max(smallest, unit), 0);
  const beats = select(time, 'beats').reduce((sum, { text }, index) => {
    const count = text.split('+').reduce((total, term) => total + Number(term), 0);
    return sum + (count * beatType) / (units[index] ?? beatType);
  }, 0);
  const isValid = [beats, beatType].every((value) => Number.isInteger(value) && value >= 1 && value <= 1024);
  return isValid ? { beat, beats, beatType } : undefined;
}

/** Gives one beat to elements that rounding has set slightly apart. */
function alignMoments(items: Placed[]): void {
  let moment = 0;
  for (const item of items.toSorted((a, b) => a.beat - b.beat)) {
    if (item.beat - moment >= SAME_MOMENT) moment = item.beat;
    item.beat = moment;
  }
}

function lengthOf(items: Placed[], metre: Metre): number {
  const reach = (counted: Placed[]) =>
    counted.reduce((end, { beat, length }) => (length > 0 ? Math.max(end, beat + length) : end), 0);
  // A whole-bar rest is written a full bar long even in a pickup, and a forward may only be carrying a direction.
  const isFiller = ({ element }: Placed) => child(element, 'rest')?.attributes.measure === 'yes';
  const written = items.filter((item) => !isFiller(item));
  const full = barLength(metre);
  const notes = reach(written.filter(({ element }) => element.name === 'note'));
  const length = Math.max(notes, Math.min(full, reach(written))) || reach(items) || full;
  return Math.abs(length - full) < 3 * SAME_MOMENT ? full : length;
}

export const barlines = (bar: Bar, ...path: string[]) =>
  bar.elements.flatMap((measure) => select(measure, 'barline', ...path));
const isImplicit = (bar: Bar) => bar.elements[0]?.attributes.implicit === 'yes';

export function closesSection(bar: Bar): boolean {
  return barlines(bar).some(
    (barline) =>
      barline.attributes.location !== 'left' &&
      (child(barline, 'repeat') || /^(light|heavy)-/.test(child(barline, 'bar-style')?.text ?? '')),
  );
}

/** A short bar is the end of a full one when it opens the piece or a section, or completes the bar before it. */
function offsetOf(bar: Bar, previous: Bar | undefined, isLast: boolean): number {
  const missing = barLength(bar.metres[0]) - bar.quarters;
  if (missing < SAME_MOMENT || bar.metres.length > 1) return 0;
  if (!previous) return isLast && !isImplicit(bar) ? 0 : missing;
  const opensEnding = barlines(bar, 'ending').some(({ attributes }) => attributes.type === 'start');
  if (opensEnding && closesSection(previous)) return 0;
  if (Math.abs(previous.barOffset + previous.quarters - missing) < SAME_MOMENT) return missing;
  const opensSection = isImplicit(bar) || closesSection(previous);
  return opensSection && !closesSection(bar) && !isLast ? missing : 0;
}

/** Keeps the file's numbers, counted from a pickup of 0. A bar that the file leaves unnumbered shares the one before. */
function labelBars(bars: Bar[]): void {
  const stated = bars.map((bar) => {
    const number = bar.elements[0]?.attributes.number ?? '';
    return /^\d{1,5}$/.test(number) ? Number(number) : undefined;
  });
  const isNumbered = new Set(stated).size > 1;
  // Unbarred music is often cut into measures that are all marked as not counting.
  const countsAll = !isNumbered && bars.slice(1).every(isImplicit);
  const hasPickup = (bars[0]?.barOffset ?? 0) > 0;
  const shift = hasPickup ? (stated[1] === 2 ? -1 : 0) : stated[0] === 0 ? 1 : 0;
  let label = 0;
  for (const bar of bars) {
    const number = stated[bar.index];
    if (bar.index === 0 && hasPickup) label = 0;
    else if (isNumbered && number !== undefined) label = Math.max(0, number + shift);
    else if (bar.index === 0 || countsAll || !(isImplicit(bar) || bar.barOffset > 0)) label++;
    bar.label = String(label);
    const previous = bars[bar.index - 1];
    if (previous) bar.movement = previous.movement + (label <= 1 && Number(previous.label) > 1 ? 1 : 0);
  }
}

export function readBars(parts: Part[]): Bar[] {
  const placed = parts.map(placePart);
  const count = Math.max(...parts.map(({ measures }) => measures.length));
  const bars: Bar[] = [];
  let metre: Metre = { beat: 0, beats: 4, beatType: 4 };
  let start = 0;
  for (let index = 0; index < count; index++) {
    const items = placed.flatMap((measures) => measures[index] ?? []);
    alignMoments(items);
    const changes = items
      .flatMap(({ element, beat }) => select(element, 'time').flatMap((time) => readMetre(time, beat) ?? []))
      .sort((a, b) => a.beat - b.beat)
      .filter((change, at, all) => change.beat !== all[at - 1]?.beat);
    const opening = changes[0]?.beat === 0 ? changes[0] : { ...metre, beat: 0 };
    metre = changes.at(-1) ?? metre;

    const quarters = lengthOf(items, opening);
    if (!(quarters <= MAX_BAR_QUARTERS)) {
      throw new Refusal(
        'measure_too_long',
        `Measure ${index + 1} is more than ${MAX_BAR_QUARTERS} quarter notes long.`,
      );
    }
    const metres: Bar['metres'] = [opening, ...changes.filter(({ beat }) => beat > 0 && beat < quarters - SAME_MOMENT)];
    const elements = parts.flatMap(({ measures }) => measures[index] ?? []);
    const bar = { index, elements, items, start, quarters, barOffset: 0, metres, label: '', movement: 0 };
    bar.barOffset = offsetOf(bar, bars.at(-1), index === count - 1);
    bars.push(bar);
    start += quarters;
  }
  labelBars(bars);
  return bars;
}
