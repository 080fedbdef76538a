/** What words such as "Andante", "rit." and "plus vite" say about the tempo. */

export type TempoWord =
  /** A usual number of beats a minute. */
  | { kind: 'named'; bpm: number }
  /** At once, this many times as fast. */
  | { kind: 'relative'; factor: number }
  /** Little by little, up to this many times as fast. */
  | { kind: 'gradual'; factor: number }
  | { kind: 'aTempo' }
  | { kind: 'tempoPrimo' };

/** Patterns see text in lower case and without accents. The earliest in the text wins, then the first listed. */
const NAMED: [RegExp, number][] = [
  [/\bprestissimo\b/, 192],
  [/\bpresto\b|\b(tres (vite|vif|rapide)|sehr (schnell|rasch)|very fast)\b/, 168],
  [/\ballegro moderato\b/, 112],
  [/\ballegretto\b/, 108],
  [/\b(vivace|allegro vivace|vivo|vif|lebhaft|lively)\b/, 144],
  [/\ballegro\b|^(assez |ziemlich )?(schnell|rasch|geschwind|fast|quick(ly)?|vite|rapide|anime)\b/, 128],
  [/\bandantino\b/, 88],
  [/\bandante\b|^(gehend|ruhig|allant)\b/, 76],
  [/\bmoderato\b|^(moderate(ly)?|modere(ment)?|massig|not (too )?fast|nicht (zu )?schnell|pas (trop )?vite)\b/, 100],
  [/\b(larghetto|adagietto)\b/, 64],
  [/\badagi(ssim|osissim)?o\b/, 58],
  [/\blento\b|^(tres |assez |sehr |ziemlich |very |rather )?(lent(ement)?|langsam|slow(ly)?)\b/, 56],
  [/\blargo\b/, 48],
  [/^grave\b/, 40],
  [/^(tempo di )?(marcia|march)\b/, 108],
  [/^tempo di (minuetto|menuetto)\b/, 112],
  [/^tempo di valse\b/, 150],
];
/** In lower case these describe a mood. */
const MOODS = /^(vivo|vivace|lively|lebhaft|ruhig|anime|grave)\b/;

const QUICK = 'mosso|moto|allegro|presto|vivo|vivace|animato|stretto|vite|vif|anime|rapide|allant|bewegt|schnell|fast';
const SLOW = 'lento|adagio|largo|tranquillo|sostenuto|moderato|lent|calme|langsam|slow(ly)?';
const [MORE, LESS] = ['piu|plus|more', 'meno|moins|weniger|less'];
const FASTER = new RegExp(
  `\\b((${MORE}) (${QUICK})|(${LESS}) (${SLOW})|schneller|rascher|bewegter|lebhafter|faster|quicker)\\b`,
);
const SLOWER = new RegExp(`\\b((${LESS}) (${QUICK})|(${MORE}) (${SLOW})|langsamer|ruhiger|breiter|slower)\\b`);
const BY_DEGREES =
  /\b(sempre|poco a poco|immer|nach und nach|allmahlich|werdend|peu a peu|de plus en plus|gradually)\b/;
const SLOWING =
  /\b(rit|riten\w*|ritard\w*|rall\w*|allarg\w*|smorz\w*|calando|morendo|slentando|cedez|reten(u|ez|ant)|ralenti\w*|zuruckhaltend|zogernd|slowing|slow down)\b/;
const HURRYING =
  /\b(accel\w*|stretto|string|stringendo|affrett\w*|pressez|serrez|en (animant|pressant)|eilend|drangend)\b/;
const TEMPO_PRIMO =
  /\b(tempo (i|1|primo|1mo|imo|1o|io)|(primo|1mo|1er|premier|erstes|first|original) (tempo|mouv\w*|mvt|zeitmass)|come prima|wie (zu|am|im) anfang|mouvement du debut)\b/;
const A_TEMPO = /\b((a|in|im) (tempo|zeitmass)|au (mouv\w*|mvt)|in time)\b(?! (di|de|of)\b)/;
/** With these, a tempo word refers to another section, as in "attacca l'Allegro". */
const POINTS_AWAY = /\b(attacca|segue|da capo|d\. ?[cs]\.)/;

const STEP = { relative: 1.22, gradual: 1.4 };

const plain = (words: string) => words.normalize('NFKD').replace(/\p{M}/gu, '').replace(/ß/g, 'ss').trim();

/** A step that "poco" halves and "molto" widens. */
function factorOf(text: string, step: number, isFaster: boolean): number {
  const qualifiers = text.replace(BY_DEGREES, '');
  const slight = /\b(poco|pochiss\w*|etwas|peu|little|slightly)\b/.test(qualifiers);
  const strong = /\b(molto|assai|viel|sehr|beaucoup|tres|much)\b/.test(qualifiers);
  return step ** ((slight ? 0.5 : strong ? 1.5 : 1) * (isFaster ? 1 : -1));
}

function namedBpm(text: string): number | undefined {
  const affirmed = text.replace(/\bnon (troppo |tanto )?\w+/g, '');
  const found = NAMED.flatMap(([pattern, bpm]) =>
    pattern.test(affirmed) ? { at: affirmed.search(pattern), bpm } : [],
  );
  return found.sort((a, b) => a.at - b.at)[0]?.bpm;
}

/** The steady tempo that the words give, if any, and then their gradual change: "a tempo, accel." has both. */
export function readTempoWords(words: string): TempoWord[] {
  const written = plain(words);
  const text = written.toLowerCase();
  if (!text || POINTS_AWAY.test(text)) return [];
  const [faster, slower] = [FASTER.test(text), SLOWER.test(text)];
  const isGradual = BY_DEGREES.test(text);
  const bpm = faster || slower || MOODS.test(written) ? undefined : namedBpm(text);

  const found: TempoWord[] = [];
  if (TEMPO_PRIMO.test(text)) found.push({ kind: 'tempoPrimo' });
  else if (A_TEMPO.test(text)) found.push({ kind: 'aTempo' });
  else if (/\b(doppio movimento|doppelt so schnell|double (time|tempo)|twice as fast)\b/.test(text))
    found.push({ kind: 'relative', factor: 2 });
  else if ((faster || slower) && !isGradual)
    found.push({ kind: 'relative', factor: factorOf(text, STEP.relative, faster) });
  else if (bpm) found.push({ kind: 'named', bpm });

  const hurries = (HURRYING.test(text) && !faster) || (faster && isGradual);
  const slows = SLOWING.test(text) || (slower && isGradual);
  if ((hurries || slows) && !/\b(senza|non|sans|ohne|nicht|no)\b/.test(text))
    found.push({ kind: 'gradual', factor: factorOf(text, hurries ? STEP.relative : STEP.gradual, hurries) });
  return found;
}
