import { ScrollView, useWindowDimensions, View } from 'react-native';
import { LIBRARY } from '../../constants/strings/library';
import { SPACE, TYPE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

/** Below these widths the five names need smaller type, then a shorter last name, then the smallest type. */
const NEEDS = { small: 430, shortName: 375, smallest: 350 };

export type Segment = keyof typeof LIBRARY.segments;

/** Scrolls sideways when large text makes it wider than the screen. */
export function SegmentBar({ chosen, onChoose }: { chosen: Segment; onChoose(segment: Segment): void }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { fontSize } = width < NEEDS.smallest ? TYPE.caption : width < NEEDS.small ? TYPE.small : TYPE.strong;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bar} contentContainerStyle={styles.row}>
      <View role="tablist" style={styles.row}>
        {(Object.keys(LIBRARY.segments) as Segment[]).map((segment) => (
          <Tappable
            key={segment}
            role="tab"
            aria-label={LIBRARY.segments[segment]}
            aria-selected={segment === chosen}
            onPress={() => onChoose(segment)}
            style={styles.segment}
          >
            <Text variant="strong" tone={segment === chosen ? 'accent' : 'muted'} style={[styles.name, { fontSize }]}>
              {segment === 'own' && width < NEEDS.shortName ? LIBRARY.ownShort : LIBRARY.segments[segment]}
            </Text>
            <View style={[styles.slot, segment === chosen && styles.punched]} />
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: SPACE.l },
  row: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.xs },
  segment: { justifyContent: 'center', gap: SPACE.xs, paddingTop: SPACE.s },
  name: { textAlign: 'center' },
  slot: { height: 4, borderRadius: 2 },
  punched: { backgroundColor: colours.accent },
}));
