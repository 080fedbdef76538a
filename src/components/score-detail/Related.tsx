import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { PATH_SET } from '../../constants/learn';
import { DETAIL } from '../../constants/strings/detail';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { formatTitle } from '../../lib/format';
import type { ScoreSummary } from '../../lib/score/schema';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import type { RootNavigation } from '../navigation/routes';

function Link({ label, title, onPress }: { label?: string; title: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <Tappable role="link" onPress={onPress} style={styles.link}>
      <View style={styles.words}>
        {label && (
          <Text variant="label" tone="muted">
            {label}
          </Text>
        )}
        <Text variant="strong">{formatTitle(title)}</Text>
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Tappable>
  );
}

/** Leads to the rest of the score's set, and to its composer. */
export function Related({ score: { set, setPosition, composer } }: { score: ScoreSummary }) {
  const navigation = useNavigation<RootNavigation>();
  return (
    <View>
      {!!set && (
        <Link
          label={DETAIL.inSet(setPosition)}
          title={set}
          onPress={() =>
            set === PATH_SET ? navigation.navigate('Path') : navigation.navigate('Set', { composer, set })
          }
        />
      )}
      <Link title={DETAIL.moreBy(composer)} onPress={() => navigation.navigate('Composer', { composer })} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
    borderBottomColor: colours.rule,
  },
  words: { flex: 1 },
}));
