import { FlatList, View } from 'react-native';
import { PRINT } from '../../constants/strings/print';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { useScore } from '../../hooks/catalogue/useScore';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { isPictureScore } from '../../lib/userScores/document';
import { Icon } from '../common/Icon';
import { PageImage } from '../common/PageImage';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

interface Props {
  id: string;
  pageCount: number;
  chosen: number[];
  onToggle(page: number): void;
}

/** The printed pages, with those in the range marked. A tap adds a page or takes it out. */
export function Thumbnails({ id, pageCount, chosen, onToggle }: Props) {
  const styles = useStyles();
  const { score } = useScore(id, 'page');
  const height = useIsShortScreen() ? 88 : 150;
  const shapeOf = (page: number) => score && (isPictureScore(score) ? score.pages[page - 1] : score.pageSize);
  return (
    <FlatList
      horizontal
      data={Array.from({ length: pageCount }, (_, index) => index + 1)}
      extraData={chosen}
      keyExtractor={String}
      initialNumToRender={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.pages}
      renderItem={({ item: page }) => {
        const on = chosen.includes(page);
        const shape = shapeOf(page);
        const size = { height, width: height * (shape ? shape.width / shape.height : Math.SQRT1_2) };
        return (
          <Tappable role="checkbox" aria-checked={on} aria-label={PRINT.page(page)} onPress={() => onToggle(page)}>
            <View style={[styles.sheet, on ? styles.on : styles.off]}>
              <View style={size}>
                {score && <PageImage path={score.pageImageUrls[page - 1]} accessibilityLabel="" style={size} />}
              </View>
            </View>
            <View style={styles.caption}>
              <Icon name={on ? 'checkbox-marked' : 'checkbox-blank-outline'} size={16} tone={on ? 'accent' : 'muted'} />
              <Text variant="number" tone={on ? 'accent' : 'muted'}>
                {page}
              </Text>
            </View>
          </Tappable>
        );
      }}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  pages: { gap: SPACE.s },
  sheet: { borderWidth: 2, borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colours.paper },
  on: { borderColor: colours.accent },
  off: { borderColor: colours.rule, opacity: 0.5 },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, marginTop: SPACE.xs },
}));
