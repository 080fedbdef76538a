import { PICTURES } from '../../constants/strings/pictures';
import { useDisplay } from '../../hooks/player/useDisplay';
import { SwitchRow } from '../player/options/OptionRows';

export function HalfTurnsRow() {
  const [{ halfTurns }, change] = useDisplay();
  return (
    <SwitchRow
      label={PICTURES.halfTurns}
      hint={PICTURES.halfTurnsHint}
      on={halfTurns}
      onChange={(on) => change({ halfTurns: on })}
      testID="half-turns"
    />
  );
}
