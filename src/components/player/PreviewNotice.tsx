import { useState } from 'react';
import { READING } from '../../constants/strings/reading';
import { useUpgradeSheet } from '../../context/MembershipProvider';
import { NoticeBar } from '../common/NoticeBar';

/** Says why a piece that was open whole has become its preview. */
export function PreviewNotice({ isPreview }: { isPreview: boolean }) {
  const { open } = useUpgradeSheet();
  const [wasWhole, setWasWhole] = useState(!isPreview);
  if (!isPreview && !wasWhole) setWasWhole(true);
  if (!isPreview || !wasWhole) return null;
  return (
    <NoticeBar
      stays
      onDismiss={() => setWasWhole(false)}
      action={{ label: READING.seeVip, onPress: () => open('score') }}
    >
      {READING.nowPreview}
    </NoticeBar>
  );
}
