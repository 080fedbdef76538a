import { PixelRatio, StyleSheet, View } from 'react-native';
import type { Size } from '../../lib/reading/format';
import type { Box } from '../../lib/score/schema';
import { PageImage } from './PageImage';

interface Props {
  path: string | undefined;
  /** In pixels. */
  pageSize: Size;
  /** In fractions of the page. */
  box: Box;
  /** In points, within the parent. */
  drawn: Box;
  /** Without one, screen readers pass over it. */
  label: string | undefined;
}

/** A part of a page. Every part lays the picture out at one size, so that a phone decodes it once. */
export function PageCrop({ path, pageSize, box, drawn, label }: Props) {
  const [width, height] = [pageSize.width / PixelRatio.get(), pageSize.height / PixelRatio.get()];
  const transform = [
    { scaleX: drawn.w / box.w / width },
    { scaleY: drawn.h / box.h / height },
    { translateX: -box.x * width },
    { translateY: -box.y * height },
  ];
  return (
    <View
      aria-hidden={!label}
      style={[styles.window, { left: drawn.x, top: drawn.y, width: drawn.w, height: drawn.h }]}
    >
      <View style={[styles.page, { width, height, transform }]}>
        <PageImage path={path} accessibilityLabel={label ?? ''} style={StyleSheet.absoluteFill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  page: { position: 'absolute', transformOrigin: 'left top' },
});
