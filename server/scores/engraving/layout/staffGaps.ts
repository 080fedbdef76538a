/** Verovio leaves no room for a beam that runs between two staves, and draws it through its own heads. */
import { groupBy } from '../../musicxml/lists';
import type { Note } from '../../musicxml/notes';
import { child } from '../../musicxml/xml';
import type { Source } from '../verovio/source';
import { holds, type Segment } from './segments';

/** In steps of the scale, two to a space: a staff's height, and what a beam needs with a stem on either side. */
const STAFF = 8;
const BEAM_AND_STEMS = 12;

function beamsIn(notes: Note[]): Note[][] {
  let beam = 0;
  let isBeamed = false;
  const keyOf = ({ element }: Note) => {
    if (!child(element, 'chord')) {
      const role = child(element, 'beam')?.text;
      if (!isBeamed || !role || role === 'begin') beam++;
      isBeamed = role !== undefined;
    }
    return isBeamed && beam;
  };
  return [...Map.groupBy(notes, keyOf)].flatMap(([key, beamed]) => (key ? [beamed] : []));
}

/** The gap between the staves that each system's beams ask for, in steps. */
export function staffGaps({ notes, steps }: Source, segments: Segment[]): number[] {
  const byBar = Map.groupBy(notes, ({ bar }) => bar);
  const stepOf = ({ element }: Note) => steps.get(element.attributes.id) ?? 0;
  const gapFor = (beamed: Note[]) => {
    const [upper, lower] = groupBy(
      beamed.toSorted((a, b) => a.staff - b.staff),
      ({ staff }) => staff,
    );
    return upper && lower
      ? Math.max(...lower.map(stepOf)) - STAFF - Math.min(...upper.map(stepOf)) + BEAM_AND_STEMS
      : 0;
  };
  return groupBy(segments, ({ line }) => line).map((line) => {
    const own = line.flatMap((segment) => byBar.get(segment.bar)?.filter(({ beat }) => holds(segment, beat)) ?? []);
    return Math.max(0, ...beamsIn(own.filter(({ isGrace }) => !isGrace)).map(gapFor));
  });
}
