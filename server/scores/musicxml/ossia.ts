/** Finds the ossias: alternative readings, which are printed but not played. */
import type { Direction } from './directions';
import { groupBy } from './lists';
import type { Note } from './notes';
import type { Part } from './parts';
import { child, numberOf, select, textOf, toNumber, type XmlElement } from './xml';

const OSSIA = /\b(ossia|oppure|facilit[ée]|facilitato|erleichterung|alternati(ve|f)|variante?|ou bien)(?!\p{L})/iu;

/** Runs of notes with no empty measure between them. */
function runsOf(notes: Note[]): Note[][] {
  let run = 0;
  return groupBy(notes, ({ bar }, index) => (bar.index > (notes[index - 1]?.bar.index ?? 0) + 1 ? ++run : run));
}

function detailsOf(part: Part | undefined, staff: number): XmlElement[] {
  return select(part?.element, 'measure', 'attributes', 'staff-details').filter(
    ({ attributes }) => (toNumber(attributes.number) ?? 1) === staff + 1,
  );
}

const isSmall = ({ element }: Note) => child(element, 'cue') || child(element, 'type')?.attributes.size === 'cue';

/**
 * A staff that says so is an ossia. So is a run of notes on a third staff that is labelled as one, or is printed
 * small.
 */
export function flagOssias(parts: Part[], directions: Direction[], notes: Note[]): void {
  const staves = groupBy(notes, ({ part, staff }) => `${part} ${staff}`) as [Note, ...Note[]][];
  const barsOn = (staff: Note[]) => new Set(staff.map(({ bar }) => bar)).size;
  const labels = directions.filter(({ words }) => OSSIA.test(words));
  const labelled = new Set(labels.map(({ bar }) => bar.index));
  const hasLabel = ([{ part, staff }]: [Note, ...Note[]]) =>
    labels.some((label) => label.part === part && label.staff === staff);
  // The hands have the two fullest staves. Among equals, the labelled one is the extra.
  const extras = staves.toSorted((a, b) => barsOn(b) - barsOn(a) || Number(hasLabel(a)) - Number(hasLabel(b))).slice(2);

  for (const staff of staves) {
    const part = parts[staff[0].part];
    const details = detailsOf(part, staff[0].staff);
    const isDeclared =
      OSSIA.test(part?.name ?? '') || details.some((set) => /^(ossia|alternate)$/.test(textOf(set, 'staff-type')));
    if (!isDeclared && !extras.includes(staff)) continue;
    const isReduced = details.some((set) => (numberOf(set, 'staff-size') ?? 100) < 90);
    for (const run of runsOf(staff)) {
      const from = run[0]?.bar.index ?? 0;
      const isOssia = isDeclared || isReduced || labelled.has(from) || labelled.has(from - 1) || run.every(isSmall);
      for (const note of run) note.isUnplayed = isOssia;
    }
  }
}
