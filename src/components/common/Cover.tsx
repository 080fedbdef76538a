import { Image } from 'expo-image';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useDownloads } from '../../hooks/downloads/useDownloads';
import { themedStyles } from '../../hooks/themedStyles';
import { useImage } from '../../hooks/catalogue/useImage';
import { Icon } from './Icon';

/** The note behind the picture shows until it loads, and if it never does. */
export function Cover({ url, size }: { url: string; size: number }) {
  const styles = useStyles();
  const path = useDownloads((state) => state.covers.get(url)) ?? url;
  const { status, attempt, imageProps } = useImage(path);
  const square = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.cover, square]}>
      <Icon name="music-note" size={size / 3} tone="rule" />
      {!!path && (
        <Image
          key={`${attempt} ${path}`}
          {...imageProps}
          accessibilityLabel=""
          contentPosition="top"
          style={[styles.picture, square, status === 'failed' && styles.hidden]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colours.surface,
  },
  picture: { position: 'absolute' },
  hidden: { opacity: 0 },
}));
