import { TEMPO_PCT } from '../../../constants/playback';
import { PLAYER } from '../../../constants/strings/player';
import { useOpenScore } from '../../../context/PlayerProvider';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import { writtenBpm } from '../../../lib/playback/playerState';
import { OptionGroup, SwitchRow } from './OptionRows';
import { TypedStepperRow } from './TypedStepperRow';

interface TempoRowProps {
  label: string;
  /** What this row's unit reads at 100%. */
  original: number;
  step: number;
  testID: string;
}

/** Shows and sets the tempo in one unit. */
function TempoRow({ label, original, step, testID }: TempoRowProps) {
  const { player } = useOpenScore();
  const inUnit = (pct: number) => Math.round((original * pct) / TEMPO_PCT.original);
  const value = inUnit(usePlayerState((state) => state.tempoPct));
  const [min, max] = [inUnit(TEMPO_PCT.min), inUnit(TEMPO_PCT.max)];
  const set = (figure: number) => player.setTempo((figure * TEMPO_PCT.original) / original);
  return <TypedStepperRow {...{ label, value, min, max, step, set, testID }} />;
}

export function TempoOptions() {
  const { player } = useOpenScore();
  const originalBpm = usePlayerState((state) => writtenBpm(state.step));
  const countIn = usePlayerState((state) => state.countIn);
  return (
    <OptionGroup title={PLAYER.tempo}>
      <TempoRow label={PLAYER.beatsAMinute} original={originalBpm} step={1} testID="tempo-bpm" />
      <TempoRow label={PLAYER.percent} original={TEMPO_PCT.original} step={TEMPO_PCT.step} testID="tempo-percent" />
      <SwitchRow
        label={PLAYER.countIn}
        hint={PLAYER.countInHint}
        on={countIn}
        onChange={(on) => player.set({ countIn: on })}
        testID="count-in"
      />
    </OptionGroup>
  );
}
