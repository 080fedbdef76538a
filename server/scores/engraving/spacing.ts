/** How much room each measure needs, from a draft of the whole score on one line, and where it could be broken. */
import type { Bar } from '../musicxml/bars';
import type { Note } from '../musicxml/notes';
import { SAME_MOMENT } from '../musicxml/placement';
import { child, numberOf, select, type XmlElement } from '../musicxml/xml';
import { SPACE } from './formats';
import type { System } from './system';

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

export function readSpacing(bars: Bar[], notes: Note[], draft: System): MeasureSpacing[] {
  const notesByBar = Map.groupBy(notes, ({ bar }) => bar);
  let accidentals = 0;
  return bars.map((bar) => {
    const keys = bar.elements.flatMap((measure) => select(measure, 'attributes', 'key'));
    if (keys.length > 0) accidentals = Math.max(...keys.map((key) => Math.abs(numberOf(key, 'fifths') ?? 0)));
    const { left = 0, right = 0 } = draft.measures[bar.index] ?? {};
    const xOf = ({ element }: Note) => {
      const head = draft.heads.get(element.attributes.id ?? '');
      return head && head.left - SPACE - left;
    };
    let cuts: Cut[] | undefined;
    return {
      width: right - left,
      header: CLEF_WIDTH + accidentals * ACCIDENTAL_WIDTH,
      cuts: () => (cuts ??= cutsIn(bar, notesByBar.get(bar) ?? [], xOf)),
    };
  });
}
