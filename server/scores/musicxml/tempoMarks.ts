/** What one direction says about the tempo, in quarter notes a minute. */
import type { Metre } from '../../../src/lib/score/schema';
import type { Direction } from './directions';
import { quartersIn } from './placement';
import { readTempoWords } from './tempoWords';
import { element, select, textOf, toNumber, type XmlElement } from './xml';

/** Note signs as typed in text: Unicode, SMuFL, and the letters of Sibelius's and Finale's fonts. */
const TYPED_UNITS: [RegExp, string][] = [
  [/[♩q\ueca5\ue1d5]|\u{1d15f}/u, 'quarter'],
  [/[♪e\ueca7\ue1d7]|\u{1d160}/u, 'eighth'],
  [/[h\ueca3\ue1d3]|\u{1d15e}/u, 'half'],
];
const TYPED_MARK =
  /(?:^|[\s(])(?:\(\s*)?(\S)\s*([.\uecb7\ue1e7]?)\s*=\s*((?:ca?\.?\s*)?\d+(?:\.\d+)?(?:\s*[-–]\s*\d+)?)\s*\)?/u;

const positive = (bpm: number | undefined) => (bpm !== undefined && bpm > 0 ? bpm : undefined);

/** A mark typed as text, such as "Allegro q = 120", as a `<metronome>` and the words around it. */
export function typedMetronome(words: string): { metronome: XmlElement; rest: string } | undefined {
  const [typed = '', sign = '', dot, count] = TYPED_MARK.exec(words) ?? [];
  const unit = TYPED_UNITS.find(([pattern]) => pattern.test(sign))?.[1];
  if (!unit) return undefined;
  const children = [
    element('beat-unit', {}, unit),
    ...(dot ? [element('beat-unit-dot')] : []),
    element('per-minute', {}, count),
  ];
  return {
    metronome: { ...element('metronome'), children },
    rest: words
      .replace(typed, ' ')
      .replace(/\(\s*$/, '')
      .trim(),
  };
}

function metronomeBpm({ marks, words }: Direction): number | undefined {
  const metronome = marks.find(({ name }) => name === 'metronome') ?? typedMetronome(words)?.metronome;
  const unit = quartersIn(textOf(metronome, 'beat-unit'), select(metronome, 'beat-unit-dot').length);
  return positive(Number(/\d+(\.\d+)?/.exec(textOf(metronome, 'per-minute'))?.[0]) * (unit ?? NaN));
}

/** A tempo given as a number. */
export function statedBpm(direction: Direction): number | undefined {
  return positive(toNumber(direction.sound.tempo)) ?? metronomeBpm(direction);
}

/** Beats a minute as quarter notes. Pieces in 3/8 count eighths, and those in 2/2 a longer beat. */
export function inMetre(bpm: number, { beats, beatType }: Metre): number {
  return Math.round(bpm * (beatType === 2 ? 1.4 : beatType >= 8 && beats <= 4 ? 0.7 : 1));
}

/** A usual tempo for words such as "Andante". */
export function impliedBpm(words: string, metre: Metre): number | undefined {
  const [word] = readTempoWords(words);
  return word?.kind === 'named' ? inMetre(word.bpm, metre) : undefined;
}
