import { useState } from 'react';
import { View } from 'react-native';
import { MEMBERSHIP } from '../../constants/strings/membership';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAccount } from '../../context/AccountProvider';
import { useMembership, useShownUpgradeSheet, useUpgradeSheet } from '../../context/MembershipProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { usePurchases } from '../../hooks/upgrade/usePurchases';
import { Button } from '../common/Button';
import { Perforation } from '../common/Perforation';
import { ManageSubscription } from '../upgrade/ManageSubscription';
import { MembershipStatus } from '../upgrade/MembershipStatus';
import { PurchaseNotice } from '../upgrade/PurchaseNotice';
import { SignInSheet } from './SignInSheet';

export function MembershipCard() {
  const styles = useStyles();
  const { user } = useAccount();
  const { isVip } = useMembership();
  const { open } = useUpgradeSheet();
  const isSheetShown = useShownUpgradeSheet() !== null;
  const { busy, restore } = usePurchases();
  const [signsIn, setSignsIn] = useState(false);

  function restoreOnceSignedIn() {
    setSignsIn(false);
    if (user) void restore();
  }

  return (
    <View style={styles.card} testID="membership">
      <MembershipStatus />
      <Perforation />
      {!isSheetShown && <PurchaseNotice />}
      <View style={styles.actions}>
        {!isVip && <Button label={MEMBERSHIP.upgrade} onPress={() => open()} testID="upgrade" />}
        <ManageSubscription />
        <Button
          mode={isVip ? 'outlined' : 'text'}
          label={MEMBERSHIP.restore}
          loading={busy}
          disabled={busy}
          onPress={user ? restore : () => setSignsIn(true)}
        />
      </View>
      {signsIn && <SignInSheet onClose={restoreOnceSignedIn} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    gap: SPACE.m,
    padding: SPACE.l,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s },
}));
