import { memo } from 'react';
import { useSession } from '../../../context/PlayerProvider';
import { useIsLoading } from '../../../hooks/catalogue/useImage';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import type { View } from '../../../lib/reading/lookAhead';
import { firstPageShown } from '../../../lib/reading/reader';
import { staged } from '../../../lib/reading/staged';
import type { Stand } from '../../../lib/reading/stand';
import { Strip } from './Strip';

interface Props {
  stand: Stand;
  view: View;
  /** False for the first paint, which draws what shows and no more. */
  settled: boolean;
}

/** The notation. What may show next is already drawn off screen, so a turn only moves it. */
export const Strips = memo(function Strips({ stand, view, settled }: Props) {
  const { score } = useSession();
  const loop = usePlayerState((state) => state.loop);
  const order = loop ? [...score.playOrder, loop.to, loop.from] : score.playOrder;
  const waits = useIsLoading(firstPageShown({ stand, view }));
  const strips = settled && !waits ? staged(stand, view, order) : view.slots.map((slot) => ({ slot, side: 0 }));
  return strips.map(({ slot, side }) => (
    <Strip
      key={slot.passage.index}
      {...{ stand, slot, side }}
      namesPage={slot === view.slots.find(({ passage }) => passage.page === slot.passage.page)}
    />
  ));
});
