import { KEYBOARD_SIZES } from '../../constants/input';
import { INPUT } from '../../constants/strings/input';
import { useAudio } from '../../context/AudioProvider';
import { useInputChoice } from '../../hooks/input/useInputChoice';
import { useInputStatus } from '../../hooks/input/useInputStatus';
import { useListening } from '../../hooks/input/useListening';
import { StepperRow, SwitchRow } from '../player/options/OptionRows';

/** Holds MIDI open while it shows, so that a keyboard is seen to be found. */
export function MidiOptions() {
  const [{ soundsMidi }, change] = useInputChoice();
  const { size, failure } = useInputStatus();
  useListening(useAudio()().inputs.midi, true, () => [() => undefined]);
  const place = KEYBOARD_SIZES.indexOf(size);
  if (failure) return null;
  return (
    <>
      <StepperRow
        label={INPUT.keyCount}
        hint={INPUT.keyCountHint}
        value={place}
        min={0}
        max={KEYBOARD_SIZES.length - 1}
        names={[INPUT.fewerKeys, INPUT.moreKeys]}
        onStep={(by) => change({ size: KEYBOARD_SIZES[place + by] })}
      >
        {String(size)}
      </StepperRow>
      <SwitchRow
        label={INPUT.soundsMidi}
        hint={INPUT.soundsMidiHint}
        on={soundsMidi}
        onChange={(on) => change({ soundsMidi: on })}
        testID="midi-sound"
      />
    </>
  );
}
