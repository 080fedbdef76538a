/** How much room each measure needs, from a draft of the score, and where it could be broken. */
import type { Bar } from '../../musicxml/bars';
import { groupBy } from '../../musicxml/lists';
import type { Note } from '../../musicxml/notes';
import { SAME_MOMENT } from '../../musicxml/placement';
import { child, select, type XmlElement } from '../../musicxml/xml';
import { SPACE } from '../formats';
import type { Source } from '../verovio/source';
import type { System } from '../ink/system';

/** A place inside a measure where a system could end. */
export interface Cut {
  beat: number;
  /** From the measure's left end. */
  x: number;
  /** 0 on a strong beat that nothing is held, beamed or bracketed across. */
  penalty: number;
}

export interface MeasureSpacing {
  width: number;
  /** What the clef and key signature add when it starts a system. */
  header: number;
  cuts: () => Cut[];
}

const CLEF_WIDTH = 4.4 * SPACE;
const ACCIDENTAL_WIDTH = 1.05 * SPACE;
/**
 * The least width for each onset. Verovio lets short notes of different voices interlock more tightly than reads well.
 */
const MOMENT_WIDTH = 1.6 * SPACE;
/** The least width of a measure, so that a system of long notes does not hold too many to read. */
const MEASURE_WIDTH = 10.5 * SPACE;
const PENALTY = { offStrongBeat: 0.05, offBeat: 0.6, offHalfBeat: 1, beam: 0.15, tuplet: 0.3, held: 0.05 };

const isMultiple = (length: number, unit: number) => Math.abs(length - Math.round(length / unit) * unit) < SAME_MOMENT;

function metrePenalty({ metres: [{ beats, beatType }], barOffset }: Bar, beat: number): number {
  const pulse = (4 / beatType) * (beats % 3 === 0 && beatType >= 8 ? 3 : 1);
  const place = barOffset + beat;
  if (isMultiple(place, pulse)) return isMultiple(place, 2 * pulse) ? 0 : PENALTY.offStrongBeat;
  return isMultiple(place, Math.min(0.5, pulse / 2)) ? PENALTY.offBeat : PENALTY.offHalfBeat;
}

function cutsIn(bar: Bar, notes: Note[], xOf: (note: Note) => number | undefined): Cut[] {
  const moments = Map.groupBy(notes, ({ beat }) => beat);
  return [...moments]
    .flatMap(([beat, struck]) => {
      const x = Math.min(...struck.map((note) => xOf(note) ?? Infinity));
      if (beat === 0 || beat > bar.quarters - SAME_MOMENT || x === Infinity) return [];
      const leads = struck.map(({ element }) => element).filter((note) => !child(note, 'chord'));
      const isInBeam = (note: XmlElement) => /continue|end/.test(child(note, 'beam')?.text ?? '');
      const isInTuplet = (note: XmlElement) =>
        child(note, 'time-modification') &&
        !select(note, 'notations', 'tuplet').some(({ attributes }) => attributes.type === 'start');
      const isHeld = notes.some((note) => note.beat < beat && note.beat + note.length > beat + SAME_MOMENT);
      const penalty =
        metrePenalty(bar, beat) +
        (leads.some(isInBeam) ? PENALTY.beam : 0) +
        (leads.some(isInTuplet) ? PENALTY.tuplet : 0) +
        (isHeld ? PENALTY.held : 0);
      return { beat, x, penalty };
    })
    .sort((a, b) => a.beat - b.beat);
}

function leastWidth(notes: Note[]): number {
  const moments = groupBy(
    notes.filter(({ isHidden }) => !isHidden),
    ({ beat }) => beat,
  );
  const altered = moments.filter((struck) => struck.some(({ element }) => child(element, 'accidental')));
  return moments.length * MOMENT_WIDTH + altered.length * ACCIDENTAL_WIDTH;
}

export function readSpacing({ bars, notes, staves }: Source, draft: System[]): MeasureSpacing[] {
  const notesByBar = Map.groupBy(notes, ({ bar }) => bar);
  const drawn = draft.flatMap(({ measures, heads }) =>
    measures.map((measure, place) => ({ ...measure, place, heads })),
  );
  return bars.map((bar) => {
    const { left, right, place, heads } = drawn[bar.index] as (typeof drawn)[number];
    const accidentals = Math.max(...staves.map(({ keys }) => Math.abs(keys[bar.index] ?? 0)));
    const header = CLEF_WIDTH + accidentals * ACCIDENTAL_WIDTH;
    const start = place === 0 ? left + header : left;
    const own = notesByBar.get(bar) ?? [];

    const width = Math.max(right - start, leastWidth(own), bar.barOffset > 0 ? 0 : MEASURE_WIDTH);
    const xOf = ({ element }: Note) => {
      const head = heads.get(element.attributes.id ?? '');
      return head && ((head.left - SPACE - start) * width) / (right - start);
    };
    let cuts: Cut[] | undefined;
    return { width, header, cuts: () => (cuts ??= cutsIn(bar, own, xOf)) };
  });
}
