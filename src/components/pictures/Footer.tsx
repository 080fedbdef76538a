import { StyleSheet, View } from 'react-native';
import { FOOTER_HEIGHT } from '../../constants/pictures';
import { PICTURES } from '../../constants/strings/pictures';
import { SPACE } from '../../constants/theme';
import { Text } from '../common/Text';

interface Props {
  words?: string;
  /** What a turn will bring. */
  upNext?: string;
  pages?: { first: number; last: number; count: number };
}

/** The quiet line under the music in full screen. */
export function Footer({ words, upNext, pages }: Props) {
  return (
    <View style={styles.footer}>
      <Text variant="caption" tone="muted" numberOfLines={1} aria-live="polite" style={styles.words} testID="footer">
        {words}
      </Text>
      {upNext && (
        <Text variant="caption" tone="accent" numberOfLines={1} style={styles.upNext} testID="up-next">
          {upNext}
        </Text>
      )}
      {pages && (
        <Text variant="caption" tone="muted" testID="page-number">
          {PICTURES.pagesShort(pages.first, pages.last, pages.count)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    height: FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
  },
  words: { flex: 1 },
  upNext: { maxWidth: '45%' },
});
