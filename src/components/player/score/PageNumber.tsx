import { StyleSheet, View } from 'react-native';
import { PLAYER } from '../../../constants/strings';
import { SPACE } from '../../../constants/theme';
import { useSession } from '../../../context/PlayerProvider';
import { adjustable } from '../../common/adjustable';
import { Text } from '../../common/Text';

/** The folio in the corner. Screen readers, which take swipes for themselves, turn pages with it. */
export function PageNumber({ page, onTurn }: { page: number; onTurn(by: number): void }) {
  const { pageCount } = useSession().score;
  const value = { min: 1, max: pageCount, now: page, text: PLAYER.page(page, pageCount) };
  return (
    <View {...adjustable(PLAYER.pages, value, onTurn)} style={styles.folio} testID="page-number">
      <Text variant="label" tone="muted">
        {page}/{pageCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ folio: { position: 'absolute', right: SPACE.s, bottom: 0 } });
