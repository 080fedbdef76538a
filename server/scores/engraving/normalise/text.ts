/** Keeps the words and tempo marks that are meant for a reader, in characters that the fonts have. */
import { byMoment, type Direction } from '../../musicxml/directions';
import type { Part } from '../../musicxml/parts';
import type { Notation } from '../../musicxml/readScore';
import { impliedBpm, statedBpm, typedMetronome } from '../../musicxml/tempoMarks';
import { child, element, toNumber, walk, type XmlElement } from '../../musicxml/xml';
import { holding, marksOf, removeMarks } from './markup';
import { printable } from '../text/typeset';

/** Metronome marks this few measures apart are a ritardando written out for playback. */
const RUN_OF_MARKS = 2;

/** Characters that fit over one measure. Longer words that end at its barline could run off the page. */
const MAX_CLOSING_WORDS = 20;

const isWordy = (text: string) => /\p{L}{3}/u.test(text);

function addMark({ element: direction }: Direction, mark: XmlElement): void {
  direction.children.unshift(holding('direction-type', mark));
}

/** Verovio sets a direction in the style of a tempo when it carries one. */
function restyleTempo(direction: Direction): void {
  const { words, bar, marks } = direction;
  const typed = !marks.some(({ name }) => name === 'metronome') && typedMetronome(words);
  if (typed) {
    removeMarks(direction.element, ({ name }) => name === 'words');
    addMark(direction, typed.metronome);
    if (typed.rest) addMark(direction, element('words', {}, typed.rest));
  }
  const implied = /^\p{Lu}/u.test(words) && impliedBpm(words, bar.metres[0]);
  if (implied && !child(direction.element, 'sound'))
    direction.element.children.push(element('sound', { tempo: String(implied) }));
}

function thinTempoMarks(directions: Direction[]): void {
  const tempos = directions.filter((direction) => direction.marks.length > 0 && statedBpm(direction) !== undefined);
  let printed: number | undefined;
  tempos.forEach((direction, index) => {
    const { bar, words } = direction;
    const isNear = (other?: Direction) => other && Math.abs(other.bar.index - bar.index) <= RUN_OF_MARKS;
    const isInRun = printed !== undefined && (isNear(tempos[index - 1]) || isNear(tempos[index + 1]));
    const bpm = statedBpm(direction);
    if (isInRun || bpm === printed || /^[\d.]+$/.test(words)) {
      removeMarks(direction.element, ({ name }) => name === 'metronome' || (name === 'words' && !isWordy(words)));
    } else printed = bpm;
  });
}

/** A song gives its tempo to singer and pianist alike. Where the singer's staff is hidden, the two would be stacked. */
function dropRepeatedWords(directions: Direction[], parts: Part[]): void {
  for (const moment of byMoment(directions)) {
    const sung = moment.filter(({ part }) => parts[part]?.isSoloist).map(({ words }) => words);
    for (const { element: direction, part, words } of moment) {
      const isRepeated = !parts[part]?.isSoloist && /^\p{Lu}/u.test(words) && sung.includes(words);
      if (isRepeated) removeMarks(direction, ({ name }) => name === 'words');
    }
  }
}

/** Verovio would use the staff of whichever note it read last. */
function giveStaff({ element: direction, marks, part }: Direction, parts: Part[]): void {
  const staff = marks.some(({ name }) => name === 'pedal') ? parts[part]?.staves : 1;
  if (!child(direction, 'staff')) direction.children.push(element('staff', {}, String(staff)));
}

/** Some programs give only a height. Left so, Verovio would put "Fine" or "D.C." between the staves. */
function placeWords({ element: direction, marks, words: text, beat, bar }: Direction): void {
  const words = marks.find(({ name }) => name === 'words');
  if (!words) return;
  direction.attributes.placement ??= (toNumber(words.attributes['default-y']) ?? 0) < 0 ? 'below' : 'above';
  // Words on a closing barline end there, or they would seem to belong to the next measure.
  if (beat >= bar.quarters && text.length <= MAX_CLOSING_WORDS) words.attributes.halign = 'right';
}

/** Verovio joins a direction's words to its dynamics, its metronome mark or its next phrase with no space. */
function spaceWords(direction: XmlElement): void {
  const isSign = (mark?: XmlElement) => mark?.name === 'dynamics' || mark?.name === 'metronome';
  marksOf(direction).forEach((mark, index, marks) => {
    if (mark.name !== 'words') return;
    if (isSign(marks[index - 1])) mark.text = mark.text.replace(/^\s*(?=[\p{L}(])/u, ' ');
    const next = marks[index + 1];
    if (isSign(next) || (next?.name === 'words' && /^\p{Lu}/u.test(next.text) && isWordy(mark.text)))
      mark.text = mark.text.replace(/(?<=[^\s(])\s*$/, ' ');
  });
}

export function normaliseText({ parts, bars, directions }: Notation, warnings: string[]): void {
  for (const direction of directions) {
    removeMarks(direction.element, ({ attributes }) => attributes['print-object'] === 'no');
    giveStaff(direction, parts);
    placeWords(direction);
    restyleTempo(direction);
    spaceWords(direction.element);
  }
  thinTempoMarks(directions);
  dropRepeatedWords(directions, parts);

  let firstLoss: string | undefined;
  for (const { elements, label } of bars) {
    const respell = (leaf: XmlElement) => {
      if (leaf.text) leaf.text = printable(leaf.text, () => (firstLoss ??= label));
    };
    for (const measure of elements) walk(measure, respell);
  }
  if (firstLoss)
    warnings.push(`The page's fonts lack some characters, which are left out, the first in measure ${firstLoss}.`);
}
