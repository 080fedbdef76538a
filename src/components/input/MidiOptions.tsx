import { KEYBOARD_SIZES } from '../../constants/input';
import { INPUT } from '../../constants/strings/input';
import { useAudio } from '../../context/AudioProvider';
import { useInputChoice } from '../../hooks/input/useInputChoice';
import { useMidiListening, useMidiStatus } from '../../hooks/input/useMidi';
import { Button } from '../common/Button';
import { OptionRow, StepperRow, SwitchRow } from '../player/options/OptionRows';
import { BluetoothKeyboards } from './BluetoothKeyboards';

/** Holds MIDI open while it shows, so that the user sees their keyboard connect. */
export function MidiOptions({ isOpen }: { isOpen: boolean }) {
  const { midi } = useAudio()().inputs;
  const [{ soundsMidi }, change] = useInputChoice();
  const { size, semitones } = useMidiStatus();
  useMidiListening(true, () => [() => undefined]);
  const place = KEYBOARD_SIZES.indexOf(size);
  if (!isOpen) return null;
  return (
    <>
      {midi.bluetooth && <BluetoothKeyboards bluetooth={midi.bluetooth} />}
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
      {semitones !== 0 && (
        <OptionRow label={INPUT.transposed} hint={INPUT.interval(semitones)}>
          <Button compact label={INPUT.reset} onPress={() => midi.transpose(0)} testID="reset-transposition" />
        </OptionRow>
      )}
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
