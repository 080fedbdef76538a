import { View } from 'react-native';
import { PLANS } from '../../constants/membership';
import { MEMBERSHIP, UPGRADE } from '../../constants/strings/membership';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import type { Plan } from '../../lib/membership/entitlement';
import type { Prices } from '../../lib/membership/storeFront';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

interface Props {
  prices: Prices;
  chosen: Plan;
  onChoose(plan: Plan): void;
}

export function PlanPicker({ prices, chosen, onChoose }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={UPGRADE.plan} style={styles.plans}>
      {PLANS.filter((plan) => prices[plan]).map((plan) => (
        <Tappable
          key={plan}
          role="radio"
          aria-checked={plan === chosen}
          onPress={() => onChoose(plan)}
          style={[styles.plan, plan === chosen && styles.chosen]}
          testID={`plan-${plan}`}
        >
          <View style={[styles.slot, plan === chosen && styles.punched]} />
          <Text variant="title" style={styles.name}>
            {MEMBERSHIP.plans[plan]}
          </Text>
          <Text variant="title" style={styles.price}>
            {prices[plan]}{' '}
            <Text variant="small" tone="muted">
              {UPGRADE.periods[plan]}
            </Text>
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  plans: { gap: SPACE.s },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.rule,
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.paper },
  slot: { width: 24, height: 12, borderRadius: 6, borderWidth: 1, borderColor: colours.muted },
  punched: { borderColor: colours.accent, backgroundColor: colours.accent },
  name: { flexGrow: 1 },
  price: { flexShrink: 1, textAlign: 'right' },
}));
