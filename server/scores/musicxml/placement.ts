/** Follows MusicXML's cursor through a part, and gives each element its place in its measure. */
import { clamp } from '../../../src/lib/numbers';
import type { Part } from './parts';
import { child, numberOf, select, textOf, type XmlElement } from './xml';

export interface Placed {
  element: XmlElement;
  /** Quarter notes from the measure's start. */
  beat: number;
  /** In quarter notes: how long a note or rest is, or how far a forward or backup moves. */
  length: number;
  part: number;
  /** From 0 within the part. */
  staff: number;
  /** Counts the backups before it in its measure. Notes of one voice and run were written as one line. */
  run: number;
}

/** Places closer than this many quarter notes are one moment. A 256th note is longer. */
export const SAME_MOMENT = 0.012;
const EXACT = 1e-9;

const NOTE_TYPES = [
  'maxima',
  'long',
  'breve',
  'whole',
  'half',
  'quarter',
  'eighth',
  '16th',
  '32nd',
  '64th',
  '128th',
  '256th',
  '512th',
  '1024th',
];

/** The quarter notes in a note value such as "eighth". */
export function quartersIn(type: string, dots: number): number | undefined {
  const index = NOTE_TYPES.indexOf(type);
  return index < 0 ? undefined : 2 ** (NOTE_TYPES.indexOf('quarter') - index) * (2 - 2 ** -dots);
}

/** Files round durations that their divisions cannot express; the printed value then gives the exact one. */
function exactLength(note: XmlElement, stated: number, divisions: number): number {
  const tuplet = child(note, 'time-modification');
  const ratio = (numberOf(tuplet, 'normal-notes') ?? 1) / (numberOf(tuplet, 'actual-notes') ?? 1);
  const printed = (quartersIn(textOf(note, 'type'), select(note, 'dot').length) ?? NaN) * ratio;
  if (!tuplet && Number.isInteger(printed * divisions)) return stated;
  const error = Math.abs(printed - stated);
  return error < 1.001 / divisions && error < printed / 4 ? printed : stated;
}

/** Where a direction sounds, relative to where it is written. Most offsets only move the print. */
function soundOffset(direction: XmlElement): number {
  const offset = child(direction, 'offset');
  const own = numberOf(child(direction, 'sound'), 'offset');
  return own ?? (offset?.attributes.sound === 'yes' ? (numberOf(direction, 'offset') ?? 0) : 0);
}

/** A move may be a sum of rounded durations, so it snaps to a note within the rounding error. */
function snapToNote(target: number, stops: number[], rounding: number): number {
  const miss = (stop: number) => Math.abs(stop - target);
  const nearest = rounding > EXACT ? stops.reduce((best, stop) => (miss(stop) < miss(best) ? stop : best)) : target;
  return miss(nearest) <= rounding + EXACT ? nearest : target;
}

/** The elements of each of a part's measures. */
export function placePart({ measures, staves }: Part, part: number): Placed[][] {
  let divisions = 1;
  return measures.map((measure) => {
    const placed: Placed[] = [];
    const stops = [0];
    let cursor = 0;
    let chordBeat = 0;
    let rounding = 0;
    let run = 0;

    for (const element of measure.children) {
      const { name } = element;
      const stated = Math.max(0, numberOf(element, 'duration') ?? 0) / divisions;
      let beat = cursor;
      let length = 0;
      if (name === 'attributes') {
        divisions = Math.max(0, numberOf(element, 'divisions') ?? 0) || divisions;
      } else if (name === 'note') {
        if (!child(element, 'grace')) length = exactLength(element, stated, divisions);
        if (child(element, 'chord')) beat = chordBeat;
        else if (length === 0) chordBeat = beat;
        else {
          chordBeat = beat;
          cursor += length;
          rounding += Math.abs(stated - length);
          stops.push(cursor);
        }
      } else if (name === 'backup' || name === 'forward') {
        length =
          snapToNote(Math.max(0, name === 'backup' ? cursor - stated : cursor + stated), stops, rounding) - cursor;
        cursor += length;
        if (length < -EXACT) run++;
      } else if (name === 'direction') {
        beat = Math.max(0, beat + soundOffset(element) / divisions);
      }
      const staff = clamp(Math.floor(numberOf(element, 'staff') ?? 1), 1, staves) - 1;
      placed.push({ element, beat, length, part, staff, run });
    }
    return placed;
  });
}
