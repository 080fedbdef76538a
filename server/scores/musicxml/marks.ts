/** The places that the player can jump to: movements, sections and rehearsal marks. */
import type { Mark } from '../../../src/lib/score/schema';
import { barlines, type Bar } from './bars';
import type { Direction } from './directions';
import { readTempoWords } from './tempoWords';
import type { RoadMarks } from './unfold';
import { select } from './xml';

const SECTION =
  /^(var(iation|iazione)?|th[eè]m[ea]|tema|trio|cod(a|etta)|fug(a|e|ue|ato)|m[ei]nuet\w*|scherzo|rondo|finale|cadenza|intro\w*|outro|pr[eéä]lud\w*|interlude|verse|chorus|refrain|bridge|maggiore|minore|alternativo|double)\b(?! (time|tempo|da capo|d\. ?c))/i;
const MAX_LENGTH = 40;

const shorten = (text: string) =>
  (text.length > MAX_LENGTH ? `${text.slice(0, MAX_LENGTH - 1).trimEnd()}…` : text).replace(/[.:]$/, '');

/** The printed words that begin with a capital. */
const titlesIn = (directions: Direction[]) =>
  directions
    .filter(({ marks, words }) => /^\p{Lu}/u.test(words) && marks[0]?.attributes['print-object'] !== 'no')
    .map(({ words }) => words);

/** A heading names a section, or gives a new tempo. */
function headingOf(texts: string[]): string | undefined {
  const setsTempo = (words: string) =>
    readTempoWords(words).some(({ kind }) => kind !== 'gradual' && kind !== 'aTempo');
  return texts.find((words) => SECTION.test(words)) ?? texts.find(setsTempo);
}

/** Measure numbers start again, or a new tempo and time signature follow a final barline. */
function opensMovement(bar: Bar, previous: Bar, heading: string | undefined): boolean {
  const isClosed = barlines(previous, 'bar-style').some(({ text }) => text === 'light-heavy');
  const hasTime = bar.elements.some((measure) => select(measure, 'attributes', 'time').length > 0);
  const isNew = isClosed && barlines(previous, 'repeat').length === 0 && hasTime && !SECTION.test(heading ?? '');
  return bar.movement > previous.movement || (isNew && heading !== undefined);
}

/** By measure index. A piece's only heading, at its start, is left out. */
export function readMarks(bars: Bar[], directions: Direction[], road: RoadMarks[]): Mark[][] {
  const byBar = Map.groupBy(directions, ({ bar }) => bar);
  const titles = bars.map((bar) => titlesIn(byBar.get(bar) ?? []));
  const headings = titles.map(headingOf);
  const openings = bars.filter(
    (bar, index) => index > 0 && opensMovement(bar, bars[index - 1] as Bar, headings[index] ?? titles[index]?.[0]),
  );
  const movements = openings.length > 0 ? [bars[0], ...openings] : [];
  const hasSections = headings.filter(Boolean).length > 1;

  return bars.map((bar) => {
    const heading = headings[bar.index] ?? (road[bar.index]?.jumps.coda && 'Coda');
    const movement = movements.indexOf(bar) + 1;
    const rehearsal = (byBar.get(bar) ?? [])
      .flatMap(({ marks }) => marks)
      .find(({ name, text }) => name === 'rehearsal' && text.trim());
    const marks: Mark[] = [];
    if (movement)
      marks.push({ kind: 'movement', text: shorten(heading ?? titles[bar.index]?.[0] ?? `Movement ${movement}`) });
    else if (heading && (hasSections || bar.index > 1)) marks.push({ kind: 'section', text: shorten(heading) });
    if (rehearsal) marks.push({ kind: 'rehearsal', text: shorten(rehearsal.text.replace(/\s+/g, ' ').trim()) });
    return marks;
  });
}
