import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { PageImage } from '../common/PageImage';

interface Props {
  path: string | undefined;
  size: number;
  /** Degrees clockwise. */
  turn?: number;
  isChosen?: boolean;
}

/** Square, so that a page fits whichever way it is turned. */
export function PageThumbnail({ path, size, turn = 0, isChosen }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isChosen && styles.chosen, { width: size, height: size }]}>
      {path && (
        <PageImage
          key={path}
          path={path}
          accessibilityLabel=""
          contentFit="contain"
          // Unlike a page, a thumbnail has paper behind its ink.
          tintColor={undefined}
          style={[styles.page, { transform: [{ rotate: `${turn}deg` }] }]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: colours.rule,
    overflow: 'hidden',
    backgroundColor: colours.paper,
  },
  chosen: { borderColor: colours.accent },
  page: { flex: 1 },
}));
