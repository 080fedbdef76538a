import { memo } from 'react';
import { PLAYER } from '../../../constants/strings/player';
import { boxOf } from '../../../lib/reading/geometry';
import type { Staged } from '../../../lib/reading/staged';
import type { Viewport } from '../../../lib/reading/viewport';
import type { Box } from '../../../lib/score/schema';
import { PageCrop } from '../../common/PageCrop';
import { LineHeader } from './LineHeader';

interface Props extends Staged {
  viewport: Viewport;
  /** Only one tile of a page is labelled for screen readers. */
  namesPage: boolean;
}

const lessLeft = (box: Box, share: number) => ({ ...box, x: box.x + box.w * share, w: box.w * (1 - share) });

/** One tile, cut from its page. */
export const TileImage = memo(function TileImage({ viewport, slot, side, namesPage }: Props) {
  const { pageSize, pageImageUrls } = viewport.sheet;
  const { page, box, header } = slot.tile;
  const onScreen = boxOf(viewport, slot);
  const drawn = { ...onScreen, x: onScreen.x + side * viewport.size.width };
  const share = (header?.w ?? 0) / box.w;
  return (
    <>
      {header && <LineHeader tile={slot.tile} {...{ header, pageSize }} drawn={{ ...drawn, w: drawn.w * share }} />}
      <PageCrop
        path={pageImageUrls[page - 1]}
        pageSize={pageSize}
        box={lessLeft(box, share)}
        drawn={lessLeft(drawn, share)}
        label={namesPage ? PLAYER.page(page, pageImageUrls.length) : undefined}
      />
    </>
  );
});
