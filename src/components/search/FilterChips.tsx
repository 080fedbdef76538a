import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

interface Props<T> {
  label: string;
  options: readonly T[];
  nameOf(option: T): string;
  chosen: T | undefined;
  onChoose(option: T | undefined): void;
}

/** One option at most. Tapping the chosen one clears it. */
export function FilterChips<T extends string | number | boolean>({
  label,
  options,
  nameOf,
  chosen,
  onChoose,
}: Props<T>) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const on = option === chosen;
        return (
          <Tappable
            key={String(option)}
            role="checkbox"
            aria-checked={on}
            onPress={() => onChoose(on ? undefined : option)}
            style={styles.target}
          >
            <View style={[styles.chip, on && styles.on]}>
              <Text variant="strong" tone={on ? 'onAccent' : 'ink'}>
                {nameOf(option)}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  chips: { flexDirection: 'row', gap: SPACE.s },
  target: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACE.m,
    paddingVertical: 6,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.rule,
  },
  on: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
