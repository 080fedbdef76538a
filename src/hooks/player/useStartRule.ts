import { useEffect, useEffectEvent } from 'react';
import { useOpenScore } from '../../context/PlayerProvider';
import type { StartRule } from '../../lib/playback/startGate';

/** While mounted, `rule` may delay or refuse every start of the music. It need not be memoised. */
export function useStartRule(rule: StartRule): void {
  const { player } = useOpenScore();
  const ask = useEffectEvent(rule);
  useEffect(() => player.addStartRule((request) => ask(request)), [player]);
}
