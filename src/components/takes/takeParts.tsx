/** What the list of takes and a take's screen share. */
import { StyleSheet } from 'react-native';
import { TAKES } from '../../constants/strings/takes';
import { formatDay, formatTimeOfDay } from '../../lib/dates';
import type { Take } from '../../lib/takes/take';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';

export const whenOf = ({ startedAt }: Take) => TAKES.when(formatDay(startedAt), formatTimeOfDay(startedAt));

export function StarButton({ take, onChange }: { take: Take; onChange(changes: Pick<Take, 'starred'>): void }) {
  const starred = take.starred === true;
  return (
    <Tappable
      role="checkbox"
      aria-label={TAKES.star}
      aria-checked={starred}
      onPress={() => onChange({ starred: !starred })}
      style={styles.button}
      testID="star-take"
    >
      <Icon name={starred ? 'star' : 'star-outline'} tone={starred ? 'accent' : 'ink'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
