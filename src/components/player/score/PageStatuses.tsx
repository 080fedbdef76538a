import { StyleSheet, View } from 'react-native';
import { pageAreas } from '../../../lib/reading/geometry';
import type { Slot } from '../../../lib/reading/screens';
import type { Viewport } from '../../../lib/reading/viewport';
import { PageStatus } from '../../common/PageStatus';
import { boxStyle } from './boxStyle';

/** One spinner or Retry over all that shows of a page, while it is slow or has failed. */
export function PageStatuses({ viewport, slots }: { viewport: Viewport; slots: Slot[] }) {
  return pageAreas(viewport, slots).map(({ page, box }, index) => (
    <View key={`${page}:${index}`} style={[styles.area, boxStyle(box)]}>
      <PageStatus path={viewport.sheet.pageImageUrls[page - 1]} />
    </View>
  ));
}

const styles = StyleSheet.create({ area: { pointerEvents: 'box-none' } });
