import { Linking, StyleSheet, View } from 'react-native';
import { LEGAL_PAGES, PLANS } from '../../constants/membership';
import { COMMON } from '../../constants/strings/common';
import { ACCOUNT } from '../../constants/strings/account';
import { MEMBERSHIP, UPGRADE } from '../../constants/strings/membership';
import { SPACE } from '../../constants/theme';
import { useAccount } from '../../context/AccountProvider';
import { usePurchases } from '../../hooks/upgrade/usePurchases';
import type { Plan } from '../../lib/membership/entitlement';
import { Button } from '../common/Button';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import { Note } from './Note';
import { PlanPicker } from './PlanPicker';
import { PurchaseNotice } from './PurchaseNotice';

interface Props {
  chosen?: Plan;
  onChoose(plan: Plan): void;
  onSignIn(next?: 'restore'): void;
}

function LegalLinks() {
  return (['terms', 'privacy'] as const).map((page) => {
    const url = LEGAL_PAGES[page];
    return (
      url && <Button key={page} mode="text" label={UPGRADE.legalPages[page]} onPress={() => Linking.openURL(url)} />
    );
  });
}

/** The plans and their prices, or why there are none. */
export function Offer({ chosen, onChoose, onSignIn }: Props) {
  const { user } = useAccount();
  const { offer, busy, storeName, loadOffer, buy, restore } = usePurchases();

  if (offer === 'loading') return <Spinner />;
  if (offer === 'unreachable') {
    return (
      <Note icon="cloud-off-outline" {...UPGRADE.unreachable}>
        <Button label={COMMON.retry} onPress={loadOffer} />
      </Note>
    );
  }
  if (offer === 'closed') {
    return (
      <>
        <Note icon="store-off-outline" {...(storeName === 'test' ? UPGRADE.noStore : UPGRADE.closed)} />
        {!user && <Button label={ACCOUNT.signIn} onPress={() => onSignIn()} />}
      </>
    );
  }

  const plan = [chosen, ...PLANS].find((each) => each && offer[each]) ?? 'lifetime';
  const action = plan === 'lifetime' ? UPGRADE.buy : UPGRADE.subscribe;
  const price = `${offer[plan]} ${UPGRADE.periods[plan]}`;
  return (
    <>
      <PlanPicker prices={offer} chosen={plan} onChoose={onChoose} />
      <PurchaseNotice />
      <View style={styles.order}>
        <Button
          mode="contained"
          label={user ? action : UPGRADE.signInFirst}
          loading={busy}
          disabled={busy}
          onPress={() => (user ? buy(plan) : onSignIn())}
          testID="buy"
        />
        <Text variant="small" tone="muted" style={styles.terms}>
          {plan === 'lifetime' ? UPGRADE.lifetimeTerms : UPGRADE.renewalTerms(price, storeName)}
        </Text>
        <View style={styles.links}>
          <Button
            mode="text"
            label={MEMBERSHIP.restore}
            disabled={busy}
            onPress={user ? restore : () => onSignIn('restore')}
            testID="restore"
          />
          <LegalLinks />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  order: { gap: SPACE.s },
  terms: { textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
