import { nameKey } from '../library/names';
import type { UserScore } from './schema';

const wordsOf = (text: string) =>
  nameKey(text)
    .normalize('NFD')
    .replace(/\p{M}|['’]/gu, '')
    .match(/\p{L}+|\p{N}+/gu) ?? [];

/** The scores whose title, composer or file name has every typed word, in any order, case and accents aside. */
export function searchUserScores(scores: UserScore[], text: string): UserScore[] {
  const typed = wordsOf(text);
  if (typed.length === 0) return [];
  return scores.filter(({ title, composer, originals, isReadable }) => {
    const words = ` ${wordsOf(`${title} ${composer} ${originals[0]?.name ?? ''}`).join(' ')}`;
    // A number must match from its start, or "2" would find every "Op. 12".
    return isReadable && typed.every((word) => words.includes(/^\d/.test(word) ? ` ${word}` : word));
  });
}
