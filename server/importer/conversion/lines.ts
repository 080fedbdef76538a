/** Directions that last: hairpins, pedalling and octave lines. */
import { groupBy } from '../../scores/musicxml/lists';
import { element } from '../../scores/musicxml/xml';
import type { Dump } from '../lilypond/rows';
import { direction, isNote, leaf, type Chord, type Sign } from './model';
import type { Staves } from './staves';

const WEDGE_NUMBERS = 6;
const PEDAL_WORDS = { soft: ['tre corde', 'una corda'], sostenuto: ['', 'sost. ped.'] };

export function readHairpins(dump: Dump, { placeOf }: Staves): Sign[] {
  const drawn = dump.hairpin.filter(({ hidden, at, end = at }) => !hidden && end > at);
  const distinct = groupBy(drawn, (row) => [row.at, row.end, row.grows, placeOf(row, -1)].join());
  return distinct.flatMap(([row], index) => {
    const place = row && placeOf(row, -1);
    if (!place) return [];
    const wedge = (type: string) =>
      direction(...place, [element('wedge', { type, number: `${(index % WEDGE_NUMBERS) + 1}` })]);
    return [
      { at: row.at, xml: wedge(row.grows ? 'crescendo' : 'diminuendo') },
      { at: row.end ?? row.at, xml: wedge('stop'), closes: true },
    ];
  });
}

export function readPedals(dump: Dump, { count }: Staves): Sign[] {
  const moments = groupBy(
    dump.pedal.filter(({ type }) => type === 'sustain'),
    ({ at }) => at,
  );
  let isDown = false;
  const moves = moments.flatMap((moment) => {
    const [lifts, presses] = [isDown && moment.some(({ down }) => !down), moment.some(({ down }) => down)];
    isDown = presses || (isDown && !lifts);
    const at = moment[0]?.at ?? 0;
    return lifts || presses ? { at, type: lifts ? (presses ? 'change' : 'stop') : 'start' } : [];
  });
  // The signs for a release and a press would be printed over each other, so an edition with changes gets lines.
  const line = moves.some(({ type }) => type === 'change') ? 'yes' : 'no';
  const damper = moves.map(({ at, type }) => ({
    at,
    xml: direction(count, -1, [element('pedal', { type, line })]),
    closes: type === 'stop',
  }));
  const others = dump.pedal.flatMap(({ at, type, down }) => {
    const words = type !== 'sustain' && PEDAL_WORDS[type][down ? 1 : 0];
    return words ? { at, xml: direction(count, -1, [leaf('words', words, { 'font-style': 'italic' })]) } : [];
  });
  return [...damper, ...others];
}

export function readOctaveLines(chords: Chord[]): Sign[] {
  return groupBy(chords.filter(isNote), ({ staff }) => staff).flatMap((onStaff) => {
    const staff = onStaff[0]?.staff ?? 1;
    const lines: { at: number; end: number; shift: number }[] = [];
    let shift = 0;
    for (const moment of groupBy(onStaff, ({ at }) => at)) {
      const [{ at }] = moment as [Chord];
      const main = moment.some(({ grace }) => !grace) ? moment.filter(({ grace }) => !grace) : moment;
      const next = main.map(({ heads }) => heads[0]?.row.shift).find(Boolean) ?? 0;
      const open = shift ? lines.at(-1) : undefined;
      const end = Math.max(...moment.map((chord) => chord.end));
      if (open) open.end = next === shift ? Math.max(end, open.end) : Math.min(at, open.end);
      if (next && next !== shift) lines.push({ at, end, shift: next });
      shift = next;
    }
    return lines.flatMap(({ at, end, shift: steps }) => {
      const sign = (type: string) =>
        direction(staff, -Math.sign(steps), [
          element('octave-shift', { type, size: `${Math.abs(steps) + 1}`, number: `${staff}` }),
        ]);
      if (end <= at || steps % 7 !== 0) return [];
      return [
        { at, xml: sign(steps < 0 ? 'down' : 'up') },
        { at: end, xml: sign('stop'), closes: true },
      ];
    });
  });
}
