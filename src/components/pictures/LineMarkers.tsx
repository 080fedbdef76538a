import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import type { PictureReading } from '../../hooks/pictures/usePictureReading';
import { themedStyles } from '../../hooks/themedStyles';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { boxStyle } from '../player/score/boxStyle';

function Marker({ icon, number, testID }: { icon: IconName; number?: number; testID: string }) {
  const styles = useStyles();
  return (
    <View style={styles.marker} testID={testID}>
      <Icon name={icon} size={16} tone="accent" />
      {number !== undefined && (
        <Text variant="caption" tone="accent" allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

/** Bookmarks and both ends of each jump, in the corners of their lines, and an outline where a jump has led. */
export function LineMarkers({ reading: { view, bookmarks, jumps } }: { reading: PictureReading }) {
  const styles = useStyles();
  return view.slots.map((slot, index) => {
    const { line, part, endsLine } = slot.tile;
    const isLanding = slot === view.landing;
    return (
      <View
        key={index}
        aria-hidden
        style={[styles.line, isLanding && styles.landing, boxStyle(slot.drawn)]}
        testID={isLanding ? 'landing' : undefined}
      >
        <View style={styles.marker}>
          {part === 0 && bookmarks.all.some((bookmark) => bookmark.line === line) && (
            <Marker icon="bookmark" testID="bookmark-marker" />
          )}
          {jumps.all.map(
            ({ id, to }, at) =>
              part === 0 && to === line && <Marker key={id} icon="location-enter" number={at + 1} testID="jump-end" />,
          )}
        </View>
        <View style={styles.marker}>
          {jumps.all.map(({ id, from, to }, at) => {
            const icon = to.index > from.index ? 'arrow-u-right-bottom' : 'arrow-u-left-top';
            return endsLine && from === line && <Marker key={id} icon={icon} number={at + 1} testID="jump-start" />;
          })}
        </View>
      </View>
    );
  });
}

const useStyles = themedStyles((colours) => ({
  line: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', pointerEvents: 'none' },
  landing: { borderRadius: RADIUS, borderWidth: 2, borderStyle: 'dashed', borderColor: colours.accent },
  marker: { flexDirection: 'row', alignItems: 'center' },
}));
