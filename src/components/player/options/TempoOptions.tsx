import { useState } from 'react';
import { TEMPO_PCT } from '../../../constants/playback';
import { PLAYER } from '../../../constants/strings/player';
import { useOpenScore } from '../../../context/PlayerProvider';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import { clamp } from '../../../lib/numbers';
import { writtenBpm } from '../../../lib/playback/playerState';
import { nextMultiple, typedNumber } from '../../../lib/stepping';
import { NumberField } from './NumberField';
import { OptionGroup, StepperRow, SwitchRow } from './OptionRows';

interface TempoRowProps {
  label: string;
  /** What this row's unit reads at 100%. */
  original: number;
  step: number;
  testID: string;
}

/** Shows and sets the tempo in one unit. A typed figure applies at once if it is in range, and is clamped when typing ends. */
function TempoRow({ label, original, step, testID }: TempoRowProps) {
  const { player } = useOpenScore();
  const [draft, setDraft] = useState<string>();
  const inUnit = (pct: number) => Math.round((original * pct) / TEMPO_PCT.original);
  const value = inUnit(usePlayerState((state) => state.tempoPct));
  const [min, max] = [inUnit(TEMPO_PCT.min), inUnit(TEMPO_PCT.max)];
  const set = (figure: number) => player.setTempo((figure * TEMPO_PCT.original) / original);
  const isInRange = (figure?: number): figure is number => figure !== undefined && figure === clamp(figure, min, max);
  const typed = typedNumber(draft ?? '');

  function type(text: string) {
    setDraft(text);
    const figure = typedNumber(text);
    if (isInRange(figure)) set(figure);
  }
  function finish() {
    if (typed !== undefined) set(typed);
    setDraft(undefined);
  }
  function onStep(by: 1 | -1) {
    setDraft(undefined);
    set(nextMultiple(value, step, by));
  }

  const hint = draft && !isInRange(typed) ? PLAYER.between(min, max) : undefined;
  return (
    <StepperRow {...{ label, hint, value, min, max, onStep }}>
      <NumberField
        aria-label={label}
        value={draft ?? String(value)}
        onChangeText={type}
        onSubmitEditing={finish}
        onBlur={finish}
        testID={testID}
      />
    </StepperRow>
  );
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
