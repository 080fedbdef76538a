/** Letters that Unicode does not take apart into a plain letter and an accent, and the signs in names of keys. */
const SPELLINGS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '♯': ' sharp ',
  '♭': ' flat ',
};
const RESPELLED = new RegExp(`[${Object.keys(SPELLINGS).join('')}]`, 'g');
const APOSTROPHES = /[‘’`´ʼʹ]/g;

/** Scripts written without spaces, where each character counts as a word. */
const UNSPACED = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Thai}`;
const LETTER = String.raw`[^\P{L}${UNSPACED}]`;
const WORD = new RegExp(String.raw`${LETTER}+|\p{N}+|\p{L}`, 'gu');
const COMPOUND = new RegExp(String.raw`${LETTER}+(?:['\p{Pd}]${LETTER}+)+`, 'gu');

const fold = (text: string) =>
  text
    .replace(APOSTROPHES, "'")
    .replace(/[º°]/g, 'o')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}|\p{Cf}/gu, '')
    .replace(RESPELLED, (letter) => SPELLINGS[letter] ?? letter)
    .replace(/\b([a-g])#/g, '$1 sharp ')
    .replace(/(?<!\d)0+(?=\d)/g, '');

const split = (folded: string): string[] => folded.replaceAll("'", '').match(WORD) ?? [];

/** Words without case, accents or punctuation. Digits stand apart from letters, so "BWV846" is two words. */
export const wordsOf = (text: string) => split(fold(text));

/** A text's words, and the terms that find it: "L'isle" is also found by "isle", "Saint-Saëns" by "saintsaens". */
export function analyse(text: string): { words: string[]; terms: string[] } {
  const folded = fold(text);
  const words = split(folded);
  const compounds = /['\p{Pd}]/u.test(folded) ? (folded.match(COMPOUND) ?? []) : [];
  const parts = compounds.map((compound) => compound.split(/\P{L}/u));
  return { words, terms: [...words, ...parts.flatMap((part) => [...part, part.join('')])] };
}

export const isNumber = (word: string) => /^\p{N}/u.test(word);

const SMALL_WORDS = new Set('an and by de for from in no nr number of on the to van von with'.split(' '));
const KEY_WORDS = new Set(['major', 'minor', 'flat', 'sharp']);

/** Drops stop words, unless nothing else is left. "A" is kept where it names a key. */
export function withoutSmallWords(words: string[]): string[] {
  const isArticle = (at: number) =>
    words[at] === 'a' && at < words.length - 1 && words[at - 1] !== 'in' && !KEY_WORDS.has(words[at + 1] ?? '');
  const others = words.filter((word, at) => !SMALL_WORDS.has(word) && !isArticle(at));
  return others.length > 0 ? others : words;
}

/** The words of a search that a score must match. */
export const requiredWords = (words: string[]) => [...new Set(withoutSmallWords(words))];

/** The index term for a difficulty. The "#" keeps typed words from matching it. */
export const levelTerm = (difficulty: number) => `#${difficulty}`;

const levels = (words: string, ...difficulties: number[]) =>
  words.split(' ').map((word): [string, string[]] => [word, difficulties.map(levelTerm)]);

/** The terms that a typed word matches besides itself. */
export const SYNONYMS = new Map([
  ...levels('easy simple beginner beginners', 1, 2),
  ...levels('intermediate', 3),
  ...levels('advanced hard difficult', 4, 5),
  ['opus', ['op']],
  ['kv', ['k']],
]);
