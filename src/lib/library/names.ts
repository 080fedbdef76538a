/** The rules for a collection's name, for the form and the server alike. */
import { MAX_NAME_LENGTH } from '../../constants/library';
import { oneLine } from '../text';

export type NameFault = 'empty' | 'tooLong' | 'taken';

/** Names with one key are one name: case, spacing, Unicode form and invisible marks do not tell them apart. */
export const nameKey = (name: string) =>
  oneLine(name.replace(/\p{Cf}/gu, '').normalize('NFKC'))
    .toLowerCase()
    .toUpperCase()
    .normalize();

export function nameFault(name: string, others: readonly string[] = []): NameFault | undefined {
  const key = nameKey(name);
  if (key === '') return 'empty';
  if ([...oneLine(name)].length > MAX_NAME_LENGTH) return 'tooLong';
  return others.some((other) => nameKey(other) === key) ? 'taken' : undefined;
}

/** The name itself if its key is not taken, or else "Name (2)", "Name (3)" and so on, cut to fit. */
export function freeName(name: string, takenKeys: ReadonlySet<string>): string {
  let candidate = name;
  for (let number = 2; takenKeys.has(nameKey(candidate)); number++) {
    const suffix = ` (${number})`;
    candidate = oneLine([...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix);
  }
  return candidate;
}
