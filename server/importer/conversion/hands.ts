/**
 * Decides which hand plays a voice that has left its staff. An edition moves a voice either to hand it over, as in a
 * fugue, or only to save ledger lines, so the hands' reach decides.
 */
import { groupBy } from '../../scores/musicxml/lists';
import type { Dump } from '../lilypond/rows';
import { isNote, keyOf, type Chord } from './model';
import type { Staves } from './staves';

/** A ninth, in semitones. */
const REACH = 14;

/** The staff on which a voice was created, unless most of it is written on another. */
function homeOf(voice: Chord[], madeIn: number | undefined): number {
  const [usual = []] = groupBy(voice, ({ staff }) => staff).sort((a, b) => b.length - a.length);
  const hasMoved = usual.length >= 16 && usual.length > 0.75 * voice.length;
  return madeIn && !hasMoved ? madeIn : (usual[0]?.staff ?? 1);
}

function ownerOf(group: Chord[], home: number, settled: Chord[]): number {
  const away = group.find(({ staff }) => staff !== home)?.staff ?? home;
  const held = (staff: number, { at }: Chord) =>
    settled.filter((other) => other.staff === staff && other.at <= at && other.end > at);
  const isBusy = (staff: number) => group.some((chord) => held(staff, chord).length > 0);
  const reaches = (staff: number) =>
    group.every((chord) => {
      const keys = [chord, ...held(staff, chord)].flatMap(({ heads }) => heads.map(({ row }) => keyOf(row)));
      return Math.max(...keys) - Math.min(...keys) <= REACH;
    });
  if (group.some(({ staff }) => staff === home)) return !reaches(home) && reaches(away) ? away : home;
  return reaches(away) && (isBusy(home) || !isBusy(away)) ? away : home;
}

/** A beamed group stays in one hand, and a grace note goes with the note that it leads to. */
export function assignHands(dump: Dump, chords: Chord[], { numbers }: Staves): void {
  const madeIn = new Map(dump.voice.map(({ id, home }) => [id, numbers.get(home)]));
  const voices = Map.groupBy(chords.filter(isNote), ({ voice }) => voice);
  const homes = new Map([...voices].map(([id, voice]) => [id, homeOf(voice, madeIn.get(id))]));
  const settled = chords.filter((chord) => isNote(chord) && !chord.hidden && chord.staff === homes.get(chord.voice));

  for (const [id, voice] of voices) {
    const home = homes.get(id) ?? 1;
    for (const group of groupBy(voice, (chord) => chord.beam ?? chord)) {
      if (group.every(({ staff }) => staff === home)) continue;
      const [from, to] = [group[0]?.at ?? 0, group.at(-1)?.end ?? 0];
      const near = settled.filter((other) => other.voice !== id && other.at <= to && other.end > from);
      const owner = ownerOf(group, home, near);
      for (const chord of group) chord.owner = owner;
    }
    for (let index = voice.length - 2; index >= 0; index--) {
      const [chord, next] = [voice[index], voice[index + 1]] as [Chord, Chord];
      if (chord.grace && chord.at === next.at) chord.owner = next.owner;
    }
  }
}
