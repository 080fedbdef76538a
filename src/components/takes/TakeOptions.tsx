import { TAKES } from '../../constants/strings/takes';
import { useOpenScore } from '../../context/PlayerProvider';
import { useInputChoice } from '../../hooks/input/useInputChoice';
import { usePlayerState } from '../../hooks/player/usePlayerState';
import { useIsRecording, useTakeRecorder } from '../../hooks/takes/useTakeRecorder';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { OptionGroup, OptionRow } from '../player/options/OptionRows';

/** The rows of Practice options that lead to the takes, and start a recording. */
export function TakeOptions({ onList, onRecord }: { onList(): void; onRecord(): void }) {
  const { player, device, inputs } = useOpenScore();
  const recorder = useTakeRecorder();
  const [{ source }, changeInput] = useInputChoice();
  const isRecording = useIsRecording();
  const isLesson = usePlayerState(({ passage }) => passage !== undefined);

  // A recording is replayed against the score, so something must follow the pianist.
  function record() {
    device.wake();
    inputs.microphone.ask();
    recorder.record();
    if (source === 'screen') changeInput({ source: 'microphone' });
    if (!player.getState().takesNotes) player.setMode('follow');
    onRecord();
  }

  return (
    <OptionGroup title={TAKES.title}>
      <Tappable once aria-label={TAKES.all} onPress={onList} testID="takes">
        <OptionRow label={TAKES.all} hint={TAKES.allHint}>
          <Icon name="chevron-right" />
        </OptionRow>
      </Tappable>
      {!isRecording && !isLesson && (
        <Tappable once aria-label={TAKES.record} onPress={record} testID="record-take">
          <OptionRow label={TAKES.record} hint={TAKES.recordHint(source === 'screen')}>
            <Icon name="record-circle-outline" tone="danger" />
          </OptionRow>
        </Tappable>
      )}
    </OptionGroup>
  );
}
