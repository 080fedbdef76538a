import { Linking, StyleSheet } from 'react-native';
import { DETAIL } from '../../constants/strings/detail';
import type { ScoreSummary } from '../../lib/score/schema';
import { Button } from '../common/Button';
import { Fact } from '../common/Fact';

const isWebAddress = (url: string | undefined): url is string => /^https?:\/\//i.test(url ?? '');

/** Where the edition comes from, and on what terms. */
export function Credit({ score: { source, sourceUrl, typesetter, licence } }: { score: ScoreSummary }) {
  return (
    <>
      {!!source && <Fact label={DETAIL.source} value={source} />}
      {!!typesetter && <Fact label={DETAIL.typesetter} value={typesetter} />}
      <Fact label={DETAIL.licence} value={licence} />
      {isWebAddress(sourceUrl) && (
        <Button
          icon="open-in-new"
          label={DETAIL.openSource}
          onPress={() => void Linking.openURL(sourceUrl)}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
