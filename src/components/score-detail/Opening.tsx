import { StyleSheet, View } from 'react-native';
import { DETAIL } from '../../constants/strings/detail';
import type { Score } from '../../lib/score/parse';
import { PageImage } from '../common/PageImage';
import { PageStatus } from '../common/PageStatus';

/** The first system of the music, cut from the first page. Showing it also loads that page for the Player. */
export function Opening({ score }: { score: Score }) {
  const { y = 0, h = 1 } = score.measures[0]?.box ?? {};
  const pageRatio = score.pageSize.width / score.pageSize.height;
  return (
    <View style={[styles.window, { aspectRatio: pageRatio / (y + h) }]}>
      <PageImage
        path={score.pageImageUrls[0]}
        accessibilityLabel={DETAIL.opening}
        style={{ width: '100%', aspectRatio: pageRatio }}
      />
      <PageStatus path={score.pageImageUrls[0]} />
    </View>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
