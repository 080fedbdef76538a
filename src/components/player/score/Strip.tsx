import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { PLAYER } from '../../../constants/strings/player';
import { boxOf } from '../../../lib/reading/geometry';
import type { Staged } from '../../../lib/reading/staged';
import type { Stand } from '../../../lib/reading/stand';
import { PageImage } from '../../common/PageImage';
import { boxStyle } from './boxStyle';

interface Props extends Staged {
  stand: Stand;
  /** One strip speaks for its page. */
  namesPage: boolean;
}

/** One passage, cut from its page. Every strip lays the picture out at one size, so that a phone decodes it once. */
export const Strip = memo(function Strip({ stand, slot, side, namesPage }: Props) {
  const { pageSize, pageImageUrls } = stand.sheet;
  const { page, box } = slot.passage;
  const drawn = boxOf(stand, slot);
  const [width, height] = [pageSize.width / PixelRatio.get(), pageSize.height / PixelRatio.get()];
  const transform = [
    { scaleX: drawn.w / box.w / width },
    { scaleY: drawn.h / box.h / height },
    { translateX: -box.x * width },
    { translateY: -box.y * height },
  ];
  return (
    <View
      aria-hidden={!namesPage}
      style={[styles.window, boxStyle({ ...drawn, x: drawn.x + side * stand.size.width })]}
    >
      <View style={[styles.page, { width, height, transform }]}>
        <PageImage
          path={pageImageUrls[page - 1]}
          accessibilityLabel={namesPage ? PLAYER.page(page, pageImageUrls.length) : ''}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'none' },
  page: { position: 'absolute', transformOrigin: 'left top' },
});
