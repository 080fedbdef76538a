import { RAMP_STEP_PCT, TEMPO_PCT } from '../../../constants/playback';
import { PLAYER } from '../../../constants/strings/player';
import { useOpenScore } from '../../../context/PlayerProvider';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import type { Loop } from '../../../lib/timeline/passes';
import type { Ramp } from '../../../lib/playback/settings';
import { nextMultiple } from '../../../lib/stepping';
import { Button } from '../../common/Button';
import { OptionGroup, StepperRow, SwitchRow } from './OptionRows';

/** Where a ramp begins when the tempo has not been slowed already. */
const USUAL_RAMP_START_PCT = 60;

function LoopEnds({ loop }: { loop: Loop }) {
  const { player, score } = useOpenScore();
  const end = (name: 'from' | 'to', label: string, min: number, max: number) => (
    <StepperRow
      {...{ label, min, max }}
      value={loop[name]}
      names={[PLAYER.earlier(label), PLAYER.later(label)]}
      onStep={(by) => player.setLoop({ ...loop, [name]: loop[name] + by })}
    >
      {score.measures[loop[name] - 1]?.label}
    </StepperRow>
  );
  return (
    <>
      {end('from', PLAYER.loopFrom, 1, loop.to)}
      {end('to', PLAYER.loopTo, loop.from, score.measures.length)}
    </>
  );
}

function RampEnds({ ramp }: { ramp: Ramp }) {
  const { player } = useOpenScore();
  const end = (name: keyof Ramp, label: string, min: number, max: number) => (
    <StepperRow
      {...{ label, min, max }}
      value={ramp[name]}
      onStep={(by) => player.set({ ramp: { ...ramp, [name]: nextMultiple(ramp[name], TEMPO_PCT.step, by) } })}
    >
      {`${Math.round(ramp[name])}%`}
    </StepperRow>
  );
  return (
    <>
      {end('fromPct', PLAYER.rampFrom, TEMPO_PCT.min, ramp.toPct - TEMPO_PCT.step)}
      {end('toPct', PLAYER.rampTo, ramp.fromPct + TEMPO_PCT.step, TEMPO_PCT.max)}
    </>
  );
}

export function LoopOptions() {
  const { player } = useOpenScore();
  const loop = usePlayerState((state) => state.loop);
  const loopRest = usePlayerState((state) => state.loopRest);
  const ramp = usePlayerState((state) => state.ramp);
  const takesNotes = usePlayerState((state) => state.takesNotes);
  const hasWeakMeasures = usePlayerState((state) => state.weakMeasures.length > 0);

  function toggleLoop() {
    const { number } = player.getState().step.measure;
    player.setLoop(loop ? undefined : { from: number, to: number });
  }
  function switchRamp(on: boolean) {
    const { tempoPct } = player.getState();
    const fromPct = tempoPct < TEMPO_PCT.original ? tempoPct : USUAL_RAMP_START_PCT;
    player.set({ ramp: on ? { fromPct, toPct: Math.max(tempoPct, TEMPO_PCT.original) } : undefined });
  }

  return (
    <OptionGroup title={PLAYER.loop}>
      {loop && <LoopEnds loop={loop} />}
      <Button label={loop ? PLAYER.endLoop : PLAYER.loopHere} onPress={toggleLoop} />
      <SwitchRow
        label={PLAYER.loopRest}
        hint={PLAYER.loopRestHint}
        on={loopRest}
        onChange={(on) => player.set({ loopRest: on })}
        testID="loop-rest"
      />
      <SwitchRow
        label={PLAYER.ramp}
        hint={PLAYER.rampHint(RAMP_STEP_PCT, takesNotes)}
        on={ramp !== undefined}
        onChange={switchRamp}
        testID="speed-ramp"
      />
      {ramp && <RampEnds ramp={ramp} />}
      {hasWeakMeasures && (
        <Button label={PLAYER.clearWeak} onPress={() => player.clearWeakMeasures()} testID="clear-weak" />
      )}
    </OptionGroup>
  );
}
