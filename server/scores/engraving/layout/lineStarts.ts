/** Where the app may start a new line when it shows a system larger, and the clefs and keys that such a line needs. */
import type { Place, StaffPlace } from '../../../../src/lib/score/layoutSchema';
import { roundBeat } from '../../musicxml/events';
import type { Note } from '../../musicxml/notes';
import { SAME_MOMENT } from '../../musicxml/placement';
import { union } from '../drawing';
import { SPACE } from '../formats';
import { within, type Ink } from '../ink/ink';
import type { System } from '../ink/system';
import { clefAt } from '../normalise/staves';
import { shownStaves } from '../verovio/shownStaves';
import type { Source } from '../verovio/source';
import { holds, type Segment } from './segments';

/** From a system's own units to fractions of its page. */
interface Placing {
  across(x: number): number;
  down(y: number): number;
}

/** A measure up to this wide fits on a line at any size, and is never broken. */
const WIDEST_WHOLE = 14 * SPACE;
/** From a break to the ends of its measure. */
const LEAST_PART = 3 * SPACE;
/** A break leaves at most this much air before the next notes. */
const LEAD = SPACE;
/** Signs that a break must not pass through. Beams, slurs and other lines may be broken. */
const WHOLE_SIGNS = [
  'note',
  'rest',
  'mRest',
  'clef',
  'keySig',
  'meterSig',
  'arpeg',
  'dots',
  'flag',
  'accid',
  'tupletNum',
  'fing',
  'dynam',
];

const isWholeSign = ({ group }: Ink) => WHOLE_SIGNS.some((kind) => within(group, kind));

/** A place in each gap between one moment's signs and the next one's. */
function gapsIn(system: System, { id, left, right }: System['measures'][number], notes: Note[]) {
  if (right - left <= WIDEST_WHOLE) return [];
  const signs = system.ink.filter((ink) => isWholeSign(ink) && within(ink.group, 'measure')?.id === id);
  const beams = system.ink.filter(({ group }) => group.kind === 'beam');
  const moments = [...Map.groupBy(notes, ({ beat }) => roundBeat(beat))]
    .map(([beat, struck]) => ({
      beat,
      ...union(struck.flatMap(({ element }) => system.heads.get(element.attributes.id ?? '') ?? [])),
    }))
    .filter(({ left }) => left < Infinity)
    .sort((a, b) => a.beat - b.beat);
  const byNote = Map.groupBy(signs, ({ group }) => within(group, 'note')?.id);

  return moments.flatMap(({ beat }, index) => {
    if (index === 0) return [];
    const later = notes.filter((note) => roundBeat(note.beat) >= beat);
    const start = union(later.flatMap(({ element }) => byNote.get(element.attributes.id ?? '') ?? [])).left;
    const end = union(signs.filter((sign) => sign.left < start)).right;
    const x = Math.max((end + start) / 2, start - LEAD);
    const inBeam = beams.some((beam) => beam.left < x && beam.right > x);
    const isClear = end < start && moments.slice(0, index).every((moment) => moment.right < start);
    return isClear && x - left >= LEAST_PART && right - x >= LEAST_PART ? { beat, x, inBeam } : [];
  });
}

/** Returns what to add to the places of a system's segments, by their ids. */
export function lineStarts(source: Source, segments: Segment[]) {
  const shownOn = shownStaves(source, segments);
  const byId = new Map(segments.map((segment) => [segment.id, segment]));
  const notesByBar = Map.groupBy(source.notes, ({ bar }) => bar);

  return (system: System, { across, down }: Placing): Map<string, Pick<Place, 'staves' | 'breaks'>> => {
    const staffLines = system.ink.filter(
      ({ group }) => group.kind === 'staff' && within(group, 'measure')?.id === system.measures[0]?.id,
    );
    const drawn = [...Map.groupBy(staffLines, ({ group }) => group).values()].map((lines) =>
      lines.map(({ top, bottom }) => (top + bottom) / 2),
    );

    let last = '';
    function changesAt({ bar, line }: Segment, beat: number): { staves?: StaffPlace[] } {
      const shown = shownOn[line]?.flatMap((index) => source.staves[index] ?? []) ?? [];
      if (shown.length !== drawn.length) return {};
      const staves = shown.map((staff, index) => {
        const { shape, line, octaves } = clefAt(staff, bar.start + beat);
        const lines = drawn[index] ?? [];
        const [top, bottom] = [down(Math.min(...lines)), down(Math.max(...lines))];
        return {
          top,
          bottom,
          clef: shape,
          line,
          ...(octaves !== 0 && { octaves }),
          fifths: staff.keys[bar.index] ?? 0,
        };
      });
      const before = last;
      last = JSON.stringify(staves);
      return last === before ? {} : { staves };
    }

    return new Map(
      system.measures.map((measure) => {
        const segment = byId.get(measure.id) as Segment;
        const atStart = changesAt(segment, segment.from);
        const notes = notesByBar.get(segment.bar)?.filter(({ beat }) => holds(segment, beat)) ?? [];
        const breaks = gapsIn(system, measure, notes)
          .filter(({ beat }) => beat < segment.bar.quarters - SAME_MOMENT)
          .map(({ beat, x, inBeam }) => ({
            beat,
            x: across(x),
            ...(inBeam && { inBeam }),
            ...changesAt(segment, beat),
          }));
        return [measure.id, { ...atStart, ...(breaks.length > 0 && { breaks }) }];
      }),
    );
  };
}
