import { SOUND_DELAY_MS } from '../../../constants/playback';
import { PLAYER } from '../../../constants/strings/player';
import { useOpenScore } from '../../../context/PlayerProvider';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import { OptionGroup, SliderRow, SwitchRow } from './OptionRows';

interface VolumeProps {
  label: string;
  hint?: string;
  volume: number;
  onChange(volume: number): void;
}

function Volume({ volume, onChange, ...words }: VolumeProps) {
  const pct = Math.round(volume * 100);
  return (
    <SliderRow
      {...words}
      valueText={`${pct}%`}
      value={pct}
      max={100}
      step={5}
      onChange={(value) => onChange(value / 100)}
    />
  );
}

export function SoundOptions() {
  const { player } = useOpenScore();
  const mode = usePlayerState((state) => state.mode);
  const hasBothHands = usePlayerState((state) => state.hands === 'both');
  const metronomeVolume = usePlayerState((state) => state.metronomeVolume);
  const otherHand = usePlayerState((state) => state.otherHandVolume);
  const delayMs = usePlayerState((state) => state.soundDelayMs);
  const expression = usePlayerState((state) => state.expression);
  return (
    <OptionGroup title={PLAYER.sound}>
      <Volume
        label={PLAYER.metronomeVolume}
        volume={metronomeVolume}
        onChange={(volume) => player.setMetronomeVolume(volume)}
      />
      <Volume
        label={PLAYER.otherHandVolume}
        hint={hasBothHands ? PLAYER.chooseOneHand : PLAYER.inMode[mode]}
        volume={otherHand[mode]}
        onChange={(volume) => player.set({ otherHandVolume: { ...otherHand, [mode]: volume } })}
      />
      <SliderRow
        label={PLAYER.soundDelay}
        hint={PLAYER.soundDelayHint}
        valueText={PLAYER.milliseconds(delayMs)}
        value={delayMs}
        max={SOUND_DELAY_MS.max}
        step={SOUND_DELAY_MS.step}
        onChange={(soundDelayMs) => player.set({ soundDelayMs })}
      />
      <SwitchRow
        label={PLAYER.expression}
        hint={PLAYER.expressionHint}
        on={expression}
        onChange={(on) => player.set({ expression: on })}
        testID="expression"
      />
    </OptionGroup>
  );
}
