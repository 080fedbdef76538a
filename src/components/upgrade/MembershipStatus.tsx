import { StyleSheet, View } from 'react-native';
import { MEMBERSHIP } from '../../constants/strings/membership';
import { SPACE } from '../../constants/theme';
import { useMembership } from '../../context/MembershipProvider';
import { describeMembership } from '../../lib/membership/describe';
import { Text } from '../common/Text';
import { VipBadge } from '../common/VipBadge';

export function MembershipStatus() {
  const { isVip, entitlement } = useMembership();
  const { name, detail } = describeMembership(entitlement, isVip);
  const source = isVip && entitlement?.source && MEMBERSHIP.sources[entitlement.source];
  return (
    <View accessible style={styles.status}>
      <Text variant="label" tone="muted">
        {[MEMBERSHIP.title, source].filter(Boolean).join(' · ')}
      </Text>
      <View style={styles.name}>
        <Text variant="heading">{name}</Text>
        {isVip && <VipBadge testID="member-badge" />}
      </View>
      <Text tone={isVip && entitlement?.status === 'grace' ? 'danger' : 'muted'}>{detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACE.xs },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
