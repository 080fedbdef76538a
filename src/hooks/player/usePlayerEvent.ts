import { useEffect, useEffectEvent } from 'react';
import { useOpenScore } from '../../context/PlayerProvider';
import type { PlayerEvents } from '../../lib/playback/player';

/** `handler` need not be memoised. It also gets the `stop` that leaving the Player causes. */
export function usePlayerEvent<Name extends keyof PlayerEvents>(
  name: Name,
  handler: (event: PlayerEvents[Name]) => void,
): void {
  const { player } = useOpenScore();
  const handle = useEffectEvent(handler);
  useEffect(() => player.on(name, (event) => handle(event)), [player, name]);
}
