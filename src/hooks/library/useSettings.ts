import { useLibrary } from '../../context/LibraryProvider';
import { useLibraryView } from './useLibraryView';

/** The settings that follow the account. */
export function useSettings() {
  const library = useLibrary();
  return { ...useLibraryView(({ settings }) => settings()), setSetting: library.setSetting };
}
