/** Follows the numbers and words that set the tempo through a piece. Gradual changes are left to expression. */
import { clamp } from '../../../src/lib/numbers';
import type { Bar } from './bars';
import { byMoment, type Direction } from './directions';
import { lastAtOrBefore } from './lists';
import { SAME_MOMENT } from './placement';
import { inMetre, statedBpm } from './tempoMarks';
import { readTempoWords, type TempoWord } from './tempoWords';

export interface TempoChange {
  position: number;
  bar: Bar;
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

/** A mark anywhere in a movement's first full bar opens it, pickup included. */
export const isInOpening = (bar: Bar, opening: Bar) => bar.index <= opening.index + (opening.barOffset > 0 ? 1 : 0);

/**
 * A number wins over words at its moment. Without one, a word means what it last meant in this movement.
 * `movements` holds the first measure of each.
 */
export function readTempoChanges(bars: Bar[], directions: Direction[], movements: Bar[]): TempoChange[] {
  const changes: TempoChange[] = [];
  let current = DEFAULT_BPM;
  /** The movement's opening tempo, and the last one given outright. */
  let first: number | undefined;
  let main = current;
  /** Where "a tempo" returns: to before a rit. or accel., or else to before a passing change. */
  let beforeGradual: { bpm: number; bar: number } | undefined;
  let settled = current;
  let named = new Map<number, number>();
  let movement: Bar | undefined;

  for (const moment of byMoment(directions)) {
    const { position } = moment[0];
    // A mark on a closing barline belongs to the next measure.
    const bar = bars[lastAtOrBefore(bars, position + SAME_MOMENT, ({ start }) => start)] ?? moment[0].bar;
    const opening = movements[lastAtOrBefore(movements, bar.index, ({ index }) => index)] ?? bar;
    if (opening !== movement) [movement, first, named] = [opening, undefined, new Map()];
    if (!isInOpening(bar, opening)) first ??= current;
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
    const [before, isFirst] = [current, first === undefined];
    if (bpm !== undefined) {
      current = clamp(bpm, SLOWEST_BPM, FASTEST_BPM);
      changes.push({ position, bar, bpm: current, guessedFrom: stated ? undefined : steady?.words });
      // Programs spell out a rit. or a fermata with numbers that are not printed.
      const isPassing = !steady && (isGradual || !moment.some((mark) => statedBpm(mark) && isPrinted(mark)));
      if (isFirst || !isPassing) {
        beforeGradual = undefined;
        if (steady?.kind !== 'relative' || isFirst) main = settled = current;
      }
      if (steady?.kind === 'named') named.set(steady.bpm, current);
      first ??= current;
    }
    if (isGradual) {
      const goesOn = beforeGradual && bar.index - beforeGradual.bar <= SAME_SLOWING_BARS ? beforeGradual : undefined;
      beforeGradual = { bpm: goesOn?.bpm ?? (steady || isFirst ? current : before), bar: bar.index };
    }
  }
  return changes;
}
