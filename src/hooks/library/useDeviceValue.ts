import { useCallback, useMemo } from 'react';
import type { z } from 'zod';
import { useLibrary } from '../../context/LibraryProvider';
import { useLibraryReady, useLibraryView } from './useLibraryView';

/**
 * A small JSON value that belongs to the account and stays on this device. It is undefined while the device is being
 * read (`ready` is then false), if none was saved, and if the saved one does not fit the schema.
 */
export function useDeviceValue<T>(key: string, schema: z.ZodType<T>) {
  const library = useLibrary();
  const saved = useLibraryView(({ memos }) => memos.rows.get(key));
  const value = useMemo(() => schema.safeParse(saved).data, [schema, saved]);
  const save = useCallback((next: T) => library.remember(key, next), [library, key]);
  return [value, save, useLibraryReady()] as const;
}
