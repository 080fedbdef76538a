import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCOUNT } from '../../constants/strings/account';
import { UPGRADE } from '../../constants/strings/membership';
import { SPACE } from '../../constants/theme';
import { useAccount } from '../../context/AccountProvider';
import {
  useMembership,
  useShownUpgradeSheet,
  useUpgradeSheet,
  type UpgradeReason,
} from '../../context/MembershipProvider';
import { usePurchases } from '../../hooks/upgrade/usePurchases';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { Plan } from '../../lib/membership/entitlement';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Perforation } from '../common/Perforation';
import { Text } from '../common/Text';
import { SignInForm } from '../me/SignInForm';
import { Benefits } from './Benefits';
import { MembershipStatus } from './MembershipStatus';
import { Note } from './Note';
import { Offer } from './Offer';

/** Signing in happens inside the one sheet, since iOS shows one modal at a time. */
function OpenSheet({ reason }: { reason?: UpgradeReason }) {
  const { close } = useUpgradeSheet();
  const { user } = useAccount();
  const { isVip, refresh } = useMembership();
  const { offer, storeName, loadOffer, restore, retryUnfinished, dismissNotice } = usePurchases();
  const [plan, setPlan] = useState<Plan>();
  const [signIn, setSignIn] = useState<{ next?: 'restore' }>();
  const signsIn = signIn && !user;
  // On a phone on its side, one column would hide the prices and the button.
  const beside = useIsShortScreen() && !signsIn && !isVip;

  useEffect(() => {
    // Nobody should pay for what they already have, or have paid for.
    void Promise.all([loadOffer(), refresh(), retryUnfinished()]);
    return dismissNotice;
  }, [loadOffer, refresh, retryUnfinished, dismissNotice]);

  useEffect(() => {
    if (user && signIn?.next === 'restore') void restore();
  }, [user, signIn, restore]);

  const title = signsIn ? ACCOUNT.signIn : isVip ? UPGRADE.welcome : UPGRADE.title;
  return (
    <BottomSheet
      title={title}
      wide={beside}
      closeLabel={isVip ? undefined : UPGRADE.notNow}
      onClose={close}
      testID="upgrade-sheet"
      doneTestID="upgrade-done"
    >
      {signsIn ? (
        <>
          <SignInForm />
          <Button mode="text" label={UPGRADE.backToPlans} onPress={() => setSignIn(undefined)} />
        </>
      ) : isVip ? (
        <>
          <MembershipStatus />
          <Perforation />
          <Benefits />
          <Button mode="contained" label={UPGRADE.carryOn} onPress={close} testID="upgrade-continue" />
        </>
      ) : (
        <View style={[styles.parts, beside && styles.beside]}>
          <View style={[styles.parts, beside && styles.half]}>
            {reason && <Text variant="strong">{UPGRADE.reasons[reason]}</Text>}
            <Benefits />
            {!beside && <Perforation />}
            {storeName === 'test' && typeof offer === 'object' && <Note icon="flask-outline" {...UPGRADE.testStore} />}
          </View>
          <View style={[styles.parts, beside && styles.half]}>
            <Offer chosen={plan} onChoose={setPlan} onSignIn={(next) => setSignIn({ next })} />
          </View>
        </View>
      )}
    </BottomSheet>
  );
}

/** Mounted once. `useUpgradeSheet().open()` shows it. */
export function UpgradeSheet() {
  const shown = useShownUpgradeSheet();
  return shown && <OpenSheet reason={shown.reason} />;
}

const styles = StyleSheet.create({
  parts: { gap: SPACE.l },
  beside: { flexDirection: 'row', gap: SPACE.xl },
  half: { flex: 1 },
});
