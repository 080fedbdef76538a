import { useLibrary } from '../../context/LibraryProvider';
import { ONLY_ID } from '../../lib/library/ids';
import { rulesOf, type Found, type Kind, type Value } from '../../lib/library/kinds';
import { useDeviceValue } from './useDeviceValue';

type Next<K extends Kind> = Value<K> | null | ((current: Found<K>) => Value<K> | null | undefined);

/** One of the user's records, and a way to save it. */
export function useRecord<K extends Kind>(kind: K, id: string = ONLY_ID): [Found<K>, (next: Next<K>) => void] {
  const library = useLibrary();
  const key = `${kind}:${id.replace('.', ':')}`;
  const { schema, initial } = rulesOf(kind) as NonNullable<ReturnType<typeof rulesOf>>;
  const [value] = useDeviceValue(key, schema);
  const isSaved = () => Boolean(library.memos.rows.get(key));
  const current = () => ((isSaved() && schema.safeParse(library.memos.rows.get(key)).data) || initial) as Found<K>;
  return [
    (isSaved() ? (value ?? initial) : initial) as Found<K>,
    (next) => library.remember(key, (typeof next === 'function' ? next(current()) : next) ?? null),
  ];
}
