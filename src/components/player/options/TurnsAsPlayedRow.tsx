import { PLAYER } from '../../../constants/strings/player';
import { useDisplay } from '../../../hooks/player/useDisplay';
import { SwitchRow } from './OptionRows';

export function TurnsAsPlayedRow() {
  const [{ turnsAsPlayed }, change] = useDisplay();
  return (
    <SwitchRow
      label={PLAYER.turnsAsPlayed}
      hint={PLAYER.turnsAsPlayedHint}
      on={turnsAsPlayed}
      onChange={(on) => change({ turnsAsPlayed: on })}
      testID="turns-as-played"
    />
  );
}
