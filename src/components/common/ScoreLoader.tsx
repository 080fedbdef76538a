import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FAILURES } from '../../constants/strings/common';
import { DETAIL } from '../../constants/strings/detail';
import { SPACE } from '../../constants/theme';
import { useScore } from '../../hooks/catalogue/useScore';
import type { Score } from '../../lib/score/parse';
import type { Layout } from '../../lib/score/schema';
import { isPictureScore, type PictureScore } from '../../lib/userScores/document';
import type { RootNavigation } from '../navigation/routes';
import { BackButton } from './BackButton';
import { Button } from './Button';
import { FailureMessage, Message } from './Message';
import { Screen } from './Screen';
import { Spinner } from './Spinner';

interface Props {
  id: string;
  layout?: Layout;
  followsDownload?: boolean;
  /** For a score of pictures. A screen that needs notes leaves it out, and such a score is then not found. */
  pictures?(score: PictureScore): ReactNode;
  children(score: Score): ReactNode;
}

/** A screen about one score, with the states that come before the score or in its place. */
export function ScoreLoader({ id, layout, followsDownload, pictures, children }: Props) {
  const navigation = useNavigation<RootNavigation>();
  const { score, failure, retry } = useScore(id, layout, followsDownload);

  const title = score?.title;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (score && !isPictureScore(score)) return <Screen>{children(score)}</Screen>;
  if (score && pictures) return <Screen>{pictures(score)}</Screen>;
  return (
    <Screen>
      <View style={styles.bar}>
        <BackButton />
      </View>
      {!failure && !score && <Spinner />}
      {score || failure === 'notFound' ? (
        <Message icon="music-note-off-outline" {...FAILURES.notFound}>
          <Button label={DETAIL.browse} onPress={() => navigation.popToTop()} />
        </Message>
      ) : (
        failure && <FailureMessage failure={failure} onRetry={retry} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', padding: SPACE.xs } });
