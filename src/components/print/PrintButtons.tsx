import { useState } from 'react';
import { PRINT } from '../../constants/strings/print';
import { useMembership, useUpgradeSheet } from '../../context/MembershipProvider';
import type { ScoreSummary } from '../../lib/score/schema';
import { ActionButton } from '../common/ActionButton';
import { BottomSheet } from '../common/BottomSheet';
import { Text } from '../common/Text';
import { PrintSheet } from './PrintSheet';

/** Save PDF and Print. They open the Print/Save sheet for a member, and the Upgrade sheet for anyone else. */
export function PrintButtons({ score }: { score: ScoreSummary }) {
  const { isVip } = useMembership();
  const upgrade = useUpgradeSheet();
  const [isOpen, setOpen] = useState(false);
  const open = () => (isVip ? setOpen(true) : upgrade.open('print'));
  const close = () => setOpen(false);
  const pageCount = score.printPageCount;

  return (
    <>
      <ActionButton testID="open-save-pdf" icon="file-pdf-box" label={PRINT.save} onPress={open} />
      <ActionButton testID="open-print" icon="printer-outline" label={PRINT.print} onPress={open} />
      {isOpen &&
        (pageCount ? (
          <PrintSheet score={score} pageCount={pageCount} onClose={close} />
        ) : (
          <BottomSheet title={PRINT.preparing.title} onClose={close}>
            <Text>{PRINT.preparing.hint}</Text>
          </BottomSheet>
        ))}
    </>
  );
}
