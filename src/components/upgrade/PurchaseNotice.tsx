import { PURCHASE_NOTICES } from '../../constants/strings/membership';
import { usePurchases } from '../../hooks/upgrade/usePurchases';
import type { Notice } from '../../lib/membership/purchases';
import type { IconName } from '../common/Icon';
import { Note } from './Note';

const ICONS: Partial<Record<Notice, IconName>> = {
  pending: 'timer-sand',
  unverified: 'timer-sand',
  restored: 'check',
  nothingToRestore: 'information-outline',
};

/** How the last purchase or restore ended, when that needs saying. */
export function PurchaseNotice() {
  const { notice } = usePurchases();
  return notice && <Note icon={ICONS[notice] ?? 'alert-outline'} hint={PURCHASE_NOTICES[notice]} />;
}
