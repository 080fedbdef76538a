import { PLAY_ALONG } from '../../constants/strings/playAlong';
import { useOpenScore } from '../../context/PlayerProvider';
import type { Loop } from '../../lib/timeline/passes';

/** Names runs of measures by their printed numbers, as in "measures 8–9, 11". */
export function useMeasureNames(): (runs: readonly Loop[]) => string {
  const { score } = useOpenScore();
  const labelOf = (number: number) => score.measures[number - 1]?.label ?? '';
  return (runs) => PLAY_ALONG.measures(runs.map(({ from, to }) => [labelOf(from), labelOf(to)]));
}
