import { memo } from 'react';
import type { View } from '../../../lib/reading/lookAhead';
import { staged } from '../../../lib/reading/staged';
import type { Viewport } from '../../../lib/reading/viewport';
import type { Loop } from '../../../lib/timeline/passes';
import { TileImage } from './TileImage';

interface Props {
  viewport: Viewport;
  view: View;
  loop?: Loop;
  /** False until the page on show and the samples have loaded, so that the next pages do not slow them. */
  drawsAhead: boolean;
}

/** The notation. What may show next is already drawn off screen, so a turn only moves it. */
export const Tiles = memo(function Tiles({ viewport, view, loop, drawsAhead }: Props) {
  const { playOrder } = viewport.sheet;
  const order = loop ? [...playOrder, loop.to, loop.from] : playOrder;
  const tiles = drawsAhead ? staged(viewport, view, order) : view.slots.map((slot) => ({ slot, side: 0 }));
  return tiles.map(({ slot, side }) => (
    <TileImage
      key={slot.tile.index}
      {...{ viewport, slot, side }}
      namesPage={slot === view.slots.find(({ tile }) => tile.page === slot.tile.page)}
    />
  ));
});
