import { element, type XmlElement } from '../../scores/musicxml/xml';
import { addBeams } from './beams';
import { branch, leaf, type Chord, type Measure, type Sign } from './model';
import { addTuplets } from './tuplets';
import { assignVoices, type Voice } from './voices';
import { DIVISIONS, durationOf, writeChord } from './writeNote';

export interface MeasureContent extends Measure {
  index: number;
  chords: Chord[];
  attributes: Sign[];
  directions: Sign[];
  barlines: [left?: XmlElement, right?: XmlElement];
  /** The staves on which the edition prints a whole-bar rest. */
  resting: number[];
}

function writeBarRest({ at, end }: Measure, { number, staff }: Voice): XmlElement {
  const rest = element('rest', { measure: 'yes' });
  return branch('note', [rest, durationOf(at, end), leaf('voice', number), leaf('staff', staff)]);
}

export function writeMeasure(measure: MeasureContent, staves: number): XmlElement {
  const { at, end, index, number, chords, attributes, directions, barlines, resting } = measure;
  const opening = attributes.filter((sign) => sign.at === at).map(({ xml }) => xml);
  const clefs = new Set(attributes.filter((sign) => sign.at > at));
  const body = opening.length > 0 ? [branch('attributes', [index === 0 && leaf('divisions', DIVISIONS), opening])] : [];

  let now = at;
  function moveTo(time: number) {
    if (time !== now)
      body.push(branch(time < now ? 'backup' : 'forward', durationOf(Math.min(now, time), Math.max(now, time))));
    now = time;
  }

  for (const voice of assignVoices(chords, measure, staves)) {
    moveTo(at);
    if (resting.includes(voice.staff) && !chords.some(({ staff, owner }) => [staff, owner].includes(voice.staff))) {
      body.push(writeBarRest(measure, voice));
      now = end;
      continue;
    }
    addBeams(voice.chords);
    addTuplets(voice.chords);
    for (const chord of voice.chords) {
      for (const clef of clefs) {
        if (clef.at !== chord.at || clef.xml.attributes.number !== `${chord.staff}` || chord.staff !== voice.staff)
          continue;
        body.push(branch('attributes', clef.xml));
        clefs.delete(clef);
      }
      body.push(...writeChord(chord, voice.number));
      now = chord.end;
    }
  }

  const lateClefs = [...clefs].map((clef) => ({ ...clef, xml: branch('attributes', clef.xml) }));
  for (const sign of [...lateClefs, ...directions].sort((a, b) => a.at - b.at)) {
    moveTo(Math.min(sign.at, end));
    body.push(sign.xml);
  }
  const isImplicit = !number;
  return branch('measure', [barlines[0], body, barlines[1]], {
    number: `${number ?? `X${index}`}`,
    implicit: isImplicit ? 'yes' : undefined,
  });
}
