/** Moves off-beats later, from a mark of swing until one of straight time. */
import type { Bar } from './bars';
import type { Direction } from './directions';
import { lastAtOrBefore } from './lists';
import { child, numberOf, select, textOf } from './xml';

interface Feel {
  position: number;
  /** Quarter notes in a pair, and the first note's share of them. */
  pair: number;
  share: number;
}

const STRAIGHT = 1 / 2;
const TWO_TO_ONE = 2 / 3;
const STRAIGHT_WORDS = /\b(straight|even (8ths|eighths|quavers)|(no|end|senza|ohne|sans|without) swing|swing off)\b/i;
/** Not a lyric such as "Swing low". */
const SWING_WORDS =
  /\b(swing(ing)?|swung|shuffle)\b(?! (?!feel|time|tempo|rhythm|style|eighth|quaver|sixteenth|the)[a-z]{2})/i;

function feelOf({ element, marks, words, position }: Direction): Feel[] {
  const swing = child(element.name === 'sound' ? element : child(element, 'sound'), 'swing');
  if (swing) {
    const [first = 0, second = 0] = [numberOf(swing, 'first'), numberOf(swing, 'second')];
    const share = first > 0 && second > 0 ? first / (first + second) : STRAIGHT;
    return [{ position, pair: textOf(swing, 'swing-type') === '16th' ? 0.5 : 1, share }];
  }
  if (STRAIGHT_WORDS.test(words)) return [{ position, pair: 1, share: STRAIGHT }];
  // The printed equation: two eighths equal a triplet.
  const isEquation = marks.some((mark) => select(mark, 'metronome-note', 'metronome-tuplet').length > 0);
  const pair = /16th|sixteenth|semiquaver/i.test(words) ? 0.5 : 1;
  return isEquation || SWING_WORDS.test(words) ? [{ position, pair, share: TWO_TO_ONE }] : [];
}

const isMultiple = (value: number, unit: number) => Math.abs(value / unit - Math.round(value / unit)) < 1e-4;

/** Gives the beat of a measure at which a written beat is played. Tuplets, quicker runs and 6/8 are played as written. */
export function readSwing(directions: Direction[]): (bar: Bar, beat: number) => number {
  const feels = directions.flatMap(feelOf);
  return (bar, beat) => {
    const feel = feels[lastAtOrBefore(feels, bar.start + beat + 1e-6, ({ position }) => position)];
    if (!feel || feel.share === STRAIGHT || bar.metres[0].beatType * feel.pair > 4) return beat;
    const { pair, share } = feel;
    const phase = ((bar.barOffset + beat) / pair + 1e-6) % 1;
    if (phase < 0.5 || !isMultiple(phase, 1 / 16)) return beat;
    const pairStart = beat - (phase - 1e-6) * pair;
    const isRun = bar.items.some(({ element, beat: other }) => {
      const within = (other - pairStart) / pair;
      return element.name === 'note' && within > 0.01 && within < 0.3;
    });
    return isRun ? beat : pairStart + pair * (1 - 2 * (1 - phase + 1e-6) * (1 - share));
  };
}
