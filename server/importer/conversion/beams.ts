/** Stems, beams and tremolos. */
import { groupBy } from '../../scores/musicxml/lists';
import type { Dump } from '../lilypond/rows';
import { middleDegree } from './attributes';
import { branch, isNote, leaf, type Chord } from './model';

const flagsOf = (chord: Chord | undefined) => (chord ? Math.max(0, chord.duration[0] - 2) : 0);
const tremolo = (type: string, strokes: number) => branch('ornaments', leaf('tremolo', strokes, { type }));

/** The beamed groups among some chords. */
export const beamedGroups = (chords: Chord[]) =>
  groupBy(
    chords.filter(({ beam }) => beam),
    ({ beam }) => beam,
  );

/** LilyPond settles a free stem only on the page: away from the farthest note, or between the staves of its beam. */
export function settleStems(dump: Dump, chords: Chord[]): void {
  for (const group of groupBy(chords.filter(isNote), (chord) => chord.beam ?? chord)) {
    const places = group.flatMap(({ heads, at }) =>
      heads.map(({ row }) => row.degree + (row.shift ?? 0) - middleDegree(dump, row.staff, at)),
    );
    const set = group.find(({ stem }) => stem === 'up' || stem === 'down')?.stem;
    const usual = set ?? (Math.max(...places) + Math.min(...places) < 0 ? 'up' : 'down');
    const top = Math.min(...group.map(({ staff }) => staff));
    const crosses = group.some(({ staff }) => staff !== top);
    for (const chord of group) chord.stem ??= crosses && !set ? (chord.staff === top ? 'down' : 'up') : usual;
  }
}

export function addTremolos(chords: Chord[]): void {
  for (const chord of chords) {
    const strokes = chord.heads[0]?.row.strokes;
    if (strokes) chord.notations.push(tremolo('single', strokes));
  }
  for (const pair of beamedGroups(chords)) {
    const value = pair[0]?.heads[0]?.row.alternates;
    if (!value || pair.length !== 2) continue;
    pair.forEach((chord, index) => {
      chord.notations.push(tremolo(index === 0 ? 'start' : 'stop', Math.log2(value) - 2));
      Object.assign(chord, { alternates: true, beam: undefined });
    });
  }
}

function beamAt(level: number, before: Chord | undefined, after: Chord | undefined): string {
  const [comes, goes] = [flagsOf(before) >= level, flagsOf(after) >= level];
  if (comes) return goes ? 'continue' : 'end';
  return goes ? 'begin' : before ? 'backward hook' : 'forward hook';
}

/** For the chords of one voice in one measure. A beam that crosses a barline is broken there. */
export function addBeams(chords: Chord[]): void {
  for (const chord of chords) if (flagsOf(chord) === 0) chord.beam = undefined;
  for (const group of beamedGroups(chords)) {
    group.forEach((chord, index) => {
      if (group.length === 1) chord.beam = undefined;
      for (let level = 1; chord.beam && level <= flagsOf(chord); level++) {
        chord.beams.push(leaf('beam', beamAt(level, group[index - 1], group[index + 1]), { number: `${level}` }));
      }
    });
  }
}
