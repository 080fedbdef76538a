import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<T extends string> {
  label: string;
  /** Each option's name, in the order shown. */
  names: Record<T, string>;
  chosen: T;
  onChoose(option: T): void;
  /** Each option gets this, a hyphen and its key. */
  testID?: string;
}

/** A choice of exactly one from a few. */
export function Segments<T extends string>({ label, names, chosen, onChoose, testID }: Props<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {(Object.keys(names) as T[]).map((option) => (
        <Tappable
          key={option}
          role="radio"
          testID={testID && `${testID}-${option}`}
          aria-checked={option === chosen}
          onPress={() => onChoose(option)}
          style={[styles.segment, option === chosen && styles.chosen]}
        >
          <Text variant="strong" tone={option === chosen ? 'ground' : 'ink'} style={styles.name}>
            {names[option]}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  segments: {
    flexDirection: 'row',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  segment: { flex: 1, justifyContent: 'center', padding: SPACE.xs, borderRadius: RADIUS - 1 },
  chosen: { backgroundColor: colours.ink },
  name: { textAlign: 'center' },
}));
