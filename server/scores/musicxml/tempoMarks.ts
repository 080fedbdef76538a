/** What one direction says about the tempo, in quarter notes a minute. */
import type { Metre } from '../../../src/lib/score/schema';
import type { Direction } from './directions';
import { quartersIn } from './placement';
import { element, select, textOf, toNumber, type XmlElement } from './xml';

/** The first that matches wins, so diminutives and compounds come before their stems. */
const TEMPO_WORDS: [RegExp, number][] = [
  [/\bprestissimo\b/, 192],
  [/\bpresto\b|très vite|sehr (schnell|rasch)/, 168],
  [/\ballegro moderato\b/, 112],
  [/\ballegretto\b/, 108],
  [/\bvivace\b|\b(vivo|vif|lebhaft|lively)\b/, 144],
  [/\ballegro\b|^(schnell|rasch|fast|vite|animé)/, 128],
  [/\bandantino\b/, 88],
  [/\bandante\b|^(gehend|ruhig)/, 76],
  [/\bmoderato\b|^(moderately|modéré|mä(ß|ss)ig|not (too )?fast|nicht (zu )?schnell)/, 100],
  [/\b(larghetto|adagietto)\b/, 64],
  [/\badagio\b/, 58],
  [/\blento\b|^(lent\b|(sehr )?langsam\b|(very )?slow(ly)?\b|très lent)/, 56],
  [/\blargo\b/, 48],
  [/^grave\b/, 40],
  [/^(tempo di )?(marcia|march)\b/, 108],
  [/^tempo di (minuetto|menuetto)\b/, 112],
  [/^tempo di valse\b/, 150],
];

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

/** A usual tempo for words such as "Andante". Pieces in 3/8 count eighths, and those in 6/8 or 2/2 a longer beat. */
export function impliedBpm(words: string, { beats, beatType }: Metre): number | undefined {
  const lower = words.toLowerCase();
  if (/^(un )?(poco )?(più|piu|meno)\b/.test(lower)) return undefined;
  const bpm = TEMPO_WORDS.find(([pattern]) => pattern.test(lower))?.[1];
  const scale = beatType === 2 ? 1.4 : beatType >= 8 && beats <= 4 ? 0.7 : 1;
  return bpm && Math.round(bpm * scale);
}
