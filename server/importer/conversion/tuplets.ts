/** The engraver spaces notes by their written values, so every scaled note is put in a tuplet, if only an unseen one. */
import { element } from '../../scores/musicxml/xml';
import { beamedGroups } from './beams';
import { fractionOf } from './durations';
import { branch, leaf, placementOf, type Chord } from './model';

/** The chords of a tremolo are each written with the length of both. */
const scaleOf = ({ duration: [, , numerator, denominator], alternates }: Chord) =>
  ((alternates ? 2 : 1) * numerator) / denominator;

function runsOf(chords: Chord[], belong: (before: Chord, chord: Chord) => boolean): Chord[][] {
  const runs: Chord[][] = [];
  chords.forEach((chord, index) => {
    const before = chords[index - 1];
    if (before && belong(before, chord)) runs.at(-1)?.push(chord);
    else runs.push([chord]);
  });
  return runs;
}

/** A tuplet must lie inside a beam or hold it whole, so it is cut where a beam that leaves it begins or ends. */
function nested(run: Chord[], beams: Chord[][]): Chord[][] {
  const leaving = beams.filter((beam) => beam.some((chord) => !run.includes(chord)));
  const beamOver = ({ at }: Chord) => leaving.find((beam) => (beam[0]?.at ?? 0) <= at && at <= (beam.at(-1)?.at ?? 0));
  return runsOf(run, (before, chord) => beamOver(before) === beamOver(chord));
}

function mark(run: Chord[], isWhole: boolean): void {
  const [first] = run as [Chord];
  const { tuplet } = first;
  const count = tuplet?.count ?? 0;
  const normal = fractionOf(count * scaleOf(first));
  const isShown = isWhole && tuplet?.numbered && count > 1 && normal[1] === 1 && run.some(({ hidden }) => !hidden);
  const [inTimeOf, actual] = isShown ? [normal[0], count] : fractionOf(scaleOf(first));
  const isBeamed = run.every(({ beam }) => beam && beam === first.beam);
  const hasBracket = isShown && !tuplet.hidden && (tuplet.bracket === true || (tuplet.bracket && !isBeamed));
  const ratio = [
    branch('tuplet-actual', leaf('tuplet-number', actual)),
    branch('tuplet-normal', leaf('tuplet-number', inTimeOf)),
  ];
  first.notations.push(
    branch('tuplet', ratio, {
      type: 'start',
      bracket: hasBracket ? 'yes' : 'no',
      'show-number': isShown ? undefined : 'none',
      placement: placementOf(tuplet?.side),
    }),
  );
  run.at(-1)?.notations.push(element('tuplet', { type: 'stop' }));
}

/** For the chords of one voice in one measure. */
export function addTuplets(voice: Chord[]): void {
  const chords = voice.filter(({ grace }) => !grace);
  const beams = beamedGroups(chords);
  const belong = (a: Chord, b: Chord) =>
    scaleOf(a) === scaleOf(b) && (a.tuplet?.numbered || b.tuplet?.numbered ? a.tuplet === b.tuplet : a.beam === b.beam);
  for (const run of runsOf(chords, belong)) {
    if (scaleOf(run[0] as Chord) === 1) continue;
    const parts = nested(run, beams);
    const longest = parts.reduce((best, part) => (part.length > best.length ? part : best));
    for (const part of parts) mark(part, part === longest && 2 * part.length >= (part[0]?.tuplet?.columns.length ?? 0));
  }
}
