import { Snackbar } from 'react-native-paper';
import { LIBRARY } from '../../constants/strings/library';
import type { Removal } from '../../hooks/library/useRemoval';

export function UndoBar({ removal: { last, forget } }: { removal: Removal }) {
  if (!last) return null;
  return (
    <Snackbar key={last.id} visible onDismiss={forget} action={{ label: LIBRARY.undo, onPress: last.undo }}>
      {LIBRARY.removed(last.title)}
    </Snackbar>
  );
}
