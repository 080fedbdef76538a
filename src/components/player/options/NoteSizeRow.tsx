import { NOTE_SIZES } from '../../../constants/reading';
import { PLAYER } from '../../../constants/strings/player';
import { useDisplay } from '../../../hooks/player/useDisplay';
import { StepperRow } from './OptionRows';

export function NoteSizeRow() {
  const [{ noteSize }, change] = useDisplay();
  const sizeIndex = NOTE_SIZES.indexOf(noteSize);
  return (
    <StepperRow
      label={PLAYER.noteSize}
      value={sizeIndex}
      min={0}
      max={NOTE_SIZES.length - 1}
      names={[PLAYER.smallerNotes, PLAYER.largerNotes]}
      onStep={(by) => change({ noteSize: NOTE_SIZES[sizeIndex + by] ?? noteSize })}
    >
      {`${noteSize}%`}
    </StepperRow>
  );
}
