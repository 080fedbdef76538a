/** What is attached to notes: articulations, ornaments, fingering and rolls. */
import { element, serializeXml } from '../../scores/musicxml/xml';
import { runsOf, wordsOf, type Run } from '../lilypond/markup';
import type { Drawn, Dump } from '../lilypond/rows';
import { branch, isNote, leaf, placementOf, type Chord } from './model';
import { accidentalNameOf, noteSignOf } from './noteSigns';
import type { Staves } from './staves';

type FindChord = (row: Drawn) => Chord | undefined;

/** "3", or a change such as "4-5". */
export const isFingering = (text: string) => /^[([]?[1-5](\s*[-–~‿⁀,/]?\s*[1-5]){0,3}[)\]]?$/.test(text);
const shown = <Row extends Drawn>(rows: Row[]) => rows.filter(({ hidden }) => !hidden);

/** A mark may be attached to an unprinted rest in a voice of its own. It then goes to what is sounding on its staff. */
function chordFinder(chords: Chord[], { placeOf }: Staves): FindChord {
  const printed = chords.filter(({ hidden }) => !hidden);
  const byMoment = Map.groupBy(printed, ({ at }) => at);
  return (row) => {
    const [staff] = placeOf(row, 1) ?? [];
    const together = (byMoment.get(row.at) ?? []).filter(({ grace }) => grace === row.grace);
    const sounding = (isOwn: (chord: Chord) => boolean) =>
      printed.findLast((chord) => chord.at <= row.at && row.at < chord.end && isOwn(chord));
    return (
      together.find(({ voice }) => voice === row.voice) ??
      sounding(({ voice }) => voice === row.voice) ??
      together.find((chord) => chord.staff === staff && isNote(chord)) ??
      sounding((chord) => chord.staff === staff && chord.stem !== 'down') ??
      sounding((chord) => chord.staff === staff)
    );
  };
}

function addSigns(dump: Dump, find: FindChord): void {
  const glyphsIn = (runs: Run[]) => runs.flatMap(({ kind, text }) => (kind === 'glyph' ? text : []));
  const marks = [
    ...shown(dump.script).map((row) => ({ row, names: row.drawn ? glyphsIn(runsOf(row.drawn)) : [row.type ?? ''] })),
    ...shown(dump.trill).map((row) => ({ row, names: ['trill'] })),
    ...shown(dump.text).map((row) => ({ row, names: row.staff ? glyphsIn(runsOf(row.text)) : [] })),
  ].flatMap((mark) => (mark.names.length > 0 ? { ...mark, chord: find(mark.row) } : []));

  for (const { row, names, chord } of marks) {
    for (const name of names) {
      const sign = chord && noteSignOf(name, row.side, chord.at < row.at);
      if (!sign || (!isNote(chord) && sign.name !== 'fermata')) continue;
      // An ornament over a chord is its top note's.
      const top = sign.name === 'ornaments' ? chord.heads.at(row.side === -1 ? 0 : -1) : undefined;
      const { notations } = top ?? chord;
      if (!notations.some((other) => serializeXml(other) === serializeXml(sign))) notations.push(sign);
    }
  }
  for (const { names, chord } of marks) {
    const ornaments = chord?.heads.flatMap(({ notations }) => notations).find(({ name }) => name === 'ornaments');
    const signAt = names.findIndex((name) => name.startsWith('scripts.'));
    names.forEach((name, index) => {
      const accidental = accidentalNameOf(name);
      const placement = signAt >= 0 && index > signAt ? 'below' : 'above';
      if (accidental) ornaments?.children.push(leaf('accidental-mark', accidental, { placement }));
    });
  }
}

function addFingering(dump: Dump, find: FindChord): void {
  const typed = dump.text.filter(({ type, text }) => type === 'TextScript' && isFingering(wordsOf(text)));
  const rows: Dump['finger'] = shown([...dump.finger, ...typed]);
  for (const [chord, fingers] of Map.groupBy(rows, find)) {
    fingers.forEach(({ text, head: id, side }, index) => {
      const digits = wordsOf(text).replace(/\s*[~‿⁀]\s*/g, '-');
      if (!chord || !isFingering(digits)) return;
      // Fingers given to a whole chord stack outwards from it.
      const nth = side === -1 ? fingers.length - 1 - index : index - fingers.length;
      const head = chord.heads.find(({ row }) => row.id === id) ?? chord.heads.at(nth) ?? chord.heads[0];
      const placement = placementOf(side || (chord.staff > 1 ? -1 : 1));
      head?.notations.push(branch('technical', leaf('fingering', digits, { placement })));
    });
  }
}

function addRolls(dump: Dump, chords: Chord[]): void {
  const byMoment = Map.groupBy(chords, ({ at, grace }) => `${at} ${grace}`);
  for (const [moment, rolls] of Map.groupBy(dump.arpeggio, ({ at, grace }) => `${at} ${grace}`)) {
    // A roll through several voices is drawn once, over their own unprinted ones.
    const isDrawn = shown(rolls).some(({ bracket }) => !bracket);
    for (const { voice, joined, arrow, bracket } of isDrawn ? rolls : []) {
      const chord = byMoment.get(moment)?.find((candidate) => candidate.voice === voice);
      const attributes = {
        number: `${joined ? 1 : chord?.staff}`,
        direction: arrow ? (arrow > 0 ? 'up' : 'down') : undefined,
      };
      for (const head of bracket ? [] : (chord?.heads ?? [])) head.notations.push(element('arpeggiate', attributes));
    }
  }
}

export function addNoteMarks(dump: Dump, chords: Chord[], staves: Staves): void {
  const find = chordFinder(chords, staves);
  addSigns(dump, find);
  addFingering(dump, find);
  addRolls(dump, chords);
}
