/** From one printed score of LilyPond to MusicXML. */
import { serializeXml } from '../../scores/musicxml/xml';
import type { Dump, NoteRow } from '../lilypond/rows';
import { readAttributes } from './attributes';
import { readBarlines } from './barlines';
import { addTremolos, settleStems } from './beams';
import { readChords, splitAtBarlines } from './chords';
import { assignHands } from './hands';
import { readHairpins, readOctaveLines, readPedals } from './lines';
import { measureAt, readMeasures } from './measures';
import { branch, byTime, leaf } from './model';
import { addNoteMarks } from './noteMarks';
import { respell } from './respell';
import { addSlurs } from './slurs';
import { readStaves } from './staves';
import { readTempos, type TempoChoices } from './tempo';
import { readTexts } from './texts';
import { writeMeasure } from './writeMeasure';

export interface Conversion {
  xml: string;
  /** Notes that LilyPond plays and that are left out on purpose. */
  omitted: NoteRow[];
}

/** Corrections to the edition, from the list in catalogue/editions/. */
export interface Choices extends TempoChoices {
  words?: Record<string, string>;
  fine?: number;
}

export function convert(printed: Dump, choices: Choices): Conversion {
  const dump = respell(printed, choices.words ?? {});
  const staves = readStaves(dump);
  const chords = readChords(dump, staves);
  const measures = readMeasures(dump, chords);
  assignHands(dump, chords, staves);
  settleStems(dump, chords);
  addTremolos(chords);
  addNoteMarks(dump, chords, staves);
  addSlurs(dump, chords, measures);

  const byMeasure = <Item extends { at: number; closes?: boolean }>(items: Item[]) =>
    Map.groupBy(items, ({ at, closes }) => measureAt(measures, at, closes));
  const written = byMeasure(chords.flatMap((chord) => splitAtBarlines(chord, measures)).sort(byTime));
  const attributes = byMeasure(readAttributes(dump, measures, staves));
  const directions = byMeasure([
    ...readTempos(dump, measures, choices),
    ...readTexts(dump, chords, measures, staves, choices.fine),
    ...readHairpins(dump, staves),
    ...readPedals(dump, staves),
    ...readOctaveLines(chords),
  ]);
  const barRests = byMeasure(dump.barRest.filter(({ hidden }) => !hidden));
  const barlines = readBarlines(dump, measures, staves);

  const body = measures.map((measure, index) => {
    const content = {
      ...measure,
      index,
      chords: written.get(index) ?? [],
      attributes: attributes.get(index) ?? [],
      directions: directions.get(index) ?? [],
      barlines: barlines[index] ?? [],
      resting: (barRests.get(index) ?? []).flatMap(({ staff }) => staves.numbers.get(staff) ?? []),
    };
    return writeMeasure(content, staves.count);
  });
  const list = branch('part-list', branch('score-part', leaf('part-name', 'Piano'), { id: 'P1' }));
  const score = branch('score-partwise', [list, branch('part', body, { id: 'P1' })], { version: '4.0' });
  return { xml: `<?xml version="1.0" encoding="UTF-8"?>\n${serializeXml(score)}\n`, omitted: staves.omitted };
}
