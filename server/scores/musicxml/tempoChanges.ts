/** Follows the numbers and words that set the tempo through a piece. Gradual changes are left to expression. */
import { clamp } from '../../../src/lib/numbers';
import { byMoment, type Direction } from './directions';
import { inMetre, statedBpm } from './tempoMarks';
import { readTempoWords, type TempoWord } from './tempoWords';

export interface TempoChange {
  position: number;
  bpm: number;
  /** The words, when no number gave the tempo. */
  guessedFrom?: string;
}

/** MusicXML's own default. */
export const DEFAULT_BPM = 120;
const SLOWEST_BPM = 4;
const FASTEST_BPM = 1_000;
/** A "rit." this many measures after another belongs to the same slowing. */
const SAME_SLOWING_BARS = 4;

const isPrinted = ({ marks }: Direction) =>
  marks.some(
    ({ name, text, attributes }) => attributes['print-object'] !== 'no' && (name === 'metronome' || text.trim()),
  );

/** A number wins over words at its moment. Without one, a word means what it last meant in this movement. */
export function readTempoChanges(directions: Direction[]): TempoChange[] {
  const changes: TempoChange[] = [];
  let current = DEFAULT_BPM;
  /** The movement's opening tempo, and the last one given outright. */
  let first: number | undefined;
  let main = current;
  /** Where "a tempo" returns: to before a rit. or accel., or else to before a passing change. */
  let beforeGradual: { bpm: number; bar: number } | undefined;
  let settled = current;
  let named = new Map<number, number>();
  let movement = 0;

  for (const moment of byMoment(directions)) {
    const { position, bar } = moment.at(-1) ?? moment[0];
    if (bar.movement !== movement) [movement, first, named] = [bar.movement, undefined, new Map()];
    const said = moment.flatMap(({ words }) => readTempoWords(words).map((word) => ({ ...word, words })));
    const steady = said.find(({ kind }) => kind !== 'gradual');
    const isGradual = said.some(({ kind }) => kind === 'gradual');
    const stated = moment.map(statedBpm).findLast(Boolean);

    const meaningOf = (word: TempoWord) => {
      if (word.kind === 'named') return named.get(word.bpm) ?? inMetre(word.bpm, bar.metres[0]);
      if (first === undefined) return undefined;
      if (word.kind === 'relative') return clamp((beforeGradual?.bpm ?? current) * word.factor, main / 2, main * 2);
      return word.kind === 'aTempo' ? (beforeGradual?.bpm ?? settled) : first;
    };
    const bpm = stated ?? (steady && meaningOf(steady));
    const before = current;
    if (bpm !== undefined) {
      current = clamp(bpm, SLOWEST_BPM, FASTEST_BPM);
      changes.push({ position, bpm: current, guessedFrom: stated ? undefined : steady?.words });
      // Programs spell out a rit. or a fermata with numbers that are not printed.
      const isPassing = !steady && (isGradual || !moment.some((mark) => statedBpm(mark) && isPrinted(mark)));
      if (first === undefined || !isPassing) {
        beforeGradual = undefined;
        if (steady?.kind !== 'relative' || first === undefined) main = settled = current;
      }
      if (steady?.kind === 'named') named.set(steady.bpm, current);
      first ??= current;
    }
    if (isGradual) {
      const goesOn = beforeGradual && bar.index - beforeGradual.bar <= SAME_SLOWING_BARS ? beforeGradual : undefined;
      beforeGradual = { bpm: goesOn?.bpm ?? (steady || changes.length === 1 ? current : before), bar: bar.index };
    }
  }
  return changes;
}
