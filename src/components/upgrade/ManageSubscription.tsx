import { Linking } from 'react-native';
import { SUBSCRIPTION_PAGES } from '../../constants/membership';
import { MEMBERSHIP } from '../../constants/strings/membership';
import { useMembership } from '../../context/MembershipProvider';
import { Button } from '../common/Button';

/** Opens the page of the store that sold the subscription, if there is one. */
export function ManageSubscription() {
  const { plan, source } = useMembership().entitlement ?? {};
  if (plan === 'lifetime' || (source !== 'apple' && source !== 'google')) return null;
  return (
    <Button label={MEMBERSHIP.manage} icon="open-in-new" onPress={() => Linking.openURL(SUBSCRIPTION_PAGES[source])} />
  );
}
