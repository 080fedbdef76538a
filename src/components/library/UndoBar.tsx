import { LIBRARY } from '../../constants/strings/library';
import type { Removal } from '../../hooks/library/useRemoval';
import { NoticeBar } from '../common/NoticeBar';

export function UndoBar({ removal: { last, forget } }: { removal: Removal }) {
  if (!last) return null;
  const undo = () => {
    last.undo();
    forget();
  };
  return (
    <NoticeBar key={last.id} inSafeArea onDismiss={forget} action={{ label: LIBRARY.undo, onPress: undo }}>
      {LIBRARY.removed(last.title)}
    </NoticeBar>
  );
}
