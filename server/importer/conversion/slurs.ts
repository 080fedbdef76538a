import { element } from '../../scores/musicxml/xml';
import type { Dump } from '../lilypond/rows';
import { measureAt } from './measures';
import { byTime, isNote, placementOf, type Chord, type Measure } from './model';

/** MusicXML's limit on slurs that are open at once. */
const MAX_NUMBER = 16;

/** Voices are written one after another, so a slur's number is kept for it until its last measure is over. */
export function addSlurs(dump: Dump, chords: Chord[], measures: Measure[]): void {
  const byColumn = new Map(chords.filter(isNote).map((chord) => [chord.column, chord]));
  const held: { until: number; last: Chord }[] = [];
  for (const { columns, side, hidden } of dump.slur.toSorted(byTime)) {
    const under = columns.flatMap((column) => byColumn.get(column) ?? []).sort(byTime);
    const [first, last] = [under[0], under.at(-1)];
    if (hidden || !first || !last || first === last) continue;
    const from = measureAt(measures, first.at);
    const followsOn = ({ last: before }: (typeof held)[number]) =>
      before.voice === first.voice && before.owner === first.owner && byTime(before, first) < 0;
    const over = held.findIndex(({ until }) => until < from);
    const index = over >= 0 ? over : held.length < MAX_NUMBER ? held.length : held.findIndex(followsOn);
    if (index < 0) continue;
    held[index] = { until: measureAt(measures, last.at), last };
    const number = `${index + 1}`;
    first.notations.push(element('slur', { type: 'start', number, placement: placementOf(side) }));
    last.notations.push(element('slur', { type: 'stop', number }));
  }
}
