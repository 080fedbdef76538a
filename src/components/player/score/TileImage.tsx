import { memo } from 'react';
import { PLAYER } from '../../../constants/strings/player';
import { boxOf } from '../../../lib/reading/geometry';
import type { Staged } from '../../../lib/reading/staged';
import type { Viewport } from '../../../lib/reading/viewport';
import { PageCrop } from '../../common/PageCrop';

interface Props extends Staged {
  viewport: Viewport;
  /** Only one tile of a page is labelled for screen readers. */
  namesPage: boolean;
}

/** One tile, cut from its page. */
export const TileImage = memo(function TileImage({ viewport, slot, side, namesPage }: Props) {
  const { pageSize, pageImageUrls } = viewport.sheet;
  const { page, box } = slot.tile;
  const drawn = boxOf(viewport, slot);
  return (
    <PageCrop
      path={pageImageUrls[page - 1]}
      {...{ pageSize, box }}
      drawn={{ ...drawn, x: drawn.x + side * viewport.size.width }}
      label={namesPage ? PLAYER.page(page, pageImageUrls.length) : undefined}
    />
  );
});
