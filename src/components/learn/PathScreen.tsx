import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import { LESSON, PATH } from '../../constants/strings/learn';
import { usePath, type PathPiece } from '../../hooks/learn/usePath';
import { Cover } from '../common/Cover';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { FailureMessage, Message } from '../common/Message';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import { TitledScreen } from '../common/TitledScreen';
import type { RootNavigation } from '../navigation/routes';

export function PathScreen() {
  const { pieces, learnt, next, failure, retry } = usePath();
  return (
    <TitledScreen title={PATH.title} subtitle={pieces?.length ? PATH.progress(learnt, pieces.length) : undefined}>
      {!pieces && (failure ? <FailureMessage failure={failure} onRetry={retry} /> : <Spinner />)}
      {pieces?.length === 0 && <Message icon="school-outline" title={PATH.none} />}
      {!!pieces?.length && (
        <FlatList
          data={pieces}
          keyExtractor={({ score }) => score.id}
          renderItem={({ item }) => <Piece piece={item} isNext={item === next} />}
        />
      )}
    </TitledScreen>
  );
}

function Piece({ piece: { score, number, progress }, isNext }: { piece: PathPiece; isNext: boolean }) {
  const navigation = useNavigation<RootNavigation>();
  const underWay = progress?.step ? LESSON.step(progress.step + 1, progress.of) : undefined;
  const status = progress?.learnt ? PATH.learnt : (underWay ?? (isNext ? PATH.upNext : undefined));
  return (
    <ListRow
      aria-label={[number, score.title, status, score.note].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Player', { id: score.id, lesson: true })}
    >
      <View style={styles.number}>
        {progress?.learnt ? (
          <Icon name="check-bold" size={20} tone="accent" />
        ) : (
          <Text variant="number" tone={isNext ? 'accent' : 'muted'}>
            {number}
          </Text>
        )}
      </View>
      <Cover url={score.coverUrl} size={64} />
      <View style={styles.words}>
        <Text variant="strong">{score.title}</Text>
        <Text variant="small" tone="muted">
          {score.note ?? score.composer}
        </Text>
        {status && (
          <Text variant="label" tone="accent">
            {status}
          </Text>
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 20, alignItems: 'center' },
  words: { flex: 1, gap: 2 },
});
