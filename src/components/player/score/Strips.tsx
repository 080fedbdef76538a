import { memo } from 'react';
import { useSession } from '../../../context/PlayerProvider';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import type { View } from '../../../lib/reading/lookAhead';
import { staged } from '../../../lib/reading/staged';
import type { Stand } from '../../../lib/reading/stand';
import { Strip } from './Strip';

interface Props {
  stand: Stand;
  view: View;
  /** False while something else needs the line more than the next pages do. */
  drawsAhead: boolean;
}

/** The notation. What may show next is already drawn off screen, so a turn only moves it. */
export const Strips = memo(function Strips({ stand, view, drawsAhead }: Props) {
  const { score } = useSession();
  const loop = usePlayerState((state) => state.loop);
  const order = loop ? [...score.playOrder, loop.to, loop.from] : score.playOrder;
  const strips = drawsAhead ? staged(stand, view, order) : view.slots.map((slot) => ({ slot, side: 0 }));
  return strips.map(({ slot, side }) => (
    <Strip
      key={slot.passage.index}
      {...{ stand, slot, side }}
      namesPage={slot === view.slots.find(({ passage }) => passage.page === slot.passage.page)}
    />
  ));
});
