import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { PLAYER } from '../../../constants/strings/player';
import { boxOf } from '../../../lib/reading/geometry';
import type { Staged } from '../../../lib/reading/staged';
import type { Viewport } from '../../../lib/reading/viewport';
import { PageImage } from '../../common/PageImage';
import { boxStyle } from './boxStyle';

interface Props extends Staged {
  viewport: Viewport;
  /** Only one tile of a page is labelled for screen readers. */
  namesPage: boolean;
}

/** One tile, cut from its page. Every tile lays the picture out at one size, so that a phone decodes it once. */
export const TileImage = memo(function TileImage({ viewport, slot, side, namesPage }: Props) {
  const { pageSize, pageImageUrls } = viewport.sheet;
  const { page, box } = slot.tile;
  const drawn = boxOf(viewport, slot);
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
      style={[styles.window, boxStyle({ ...drawn, x: drawn.x + side * viewport.size.width })]}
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
