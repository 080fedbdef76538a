import { StyleSheet, View } from 'react-native';
import { TAKES } from '../../constants/strings/takes';
import { RECORDING } from '../../constants/takes';
import { RADIUS, SPACE } from '../../constants/theme';
import { useOpenReplay } from '../../hooks/takes/useOpenReplay';
import { useIsRecording, useRecorderState, useTakeRecorder } from '../../hooks/takes/useTakeRecorder';
import { themedStyles } from '../../hooks/themedStyles';
import { Icon } from '../common/Icon';
import { NoticeBar } from '../common/NoticeBar';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

/** In the last minute, the time counts down. */
const WARNS_SEC = 60;

/** The time recorded, which stops the recording. It takes the tally's place, so that it covers no music. */
export function RecordingButton() {
  const styles = useStyles();
  const recorder = useTakeRecorder();
  const seconds = useRecorderState(({ recording }) => recording?.seconds);
  const leftSec = RECORDING.mostMinutes * 60 - (seconds ?? 0);
  const time = leftSec <= WARNS_SEC ? TAKES.timeLeft(leftSec) : TAKES.minutes(seconds ?? 0);
  return (
    <Tappable
      once
      aria-label={TAKES.stopRecording}
      onPress={() => recorder.stopRecording()}
      style={styles.target}
      testID="recording"
    >
      <View style={styles.button}>
        <View>
          <Text variant="caption" tone="onWrong" role="alert">
            {seconds === undefined ? TAKES.opening : TAKES.recording}
          </Text>
          <Text variant="number" tone="onWrong">
            {time}
          </Text>
        </View>
        <Icon name="stop" tone="onWrong" />
      </View>
    </Tappable>
  );
}

/** A red edge round the score for as long as sound is kept. A full screen has no header, so the button comes here. */
export function RecordingFrame({ isFullScreen }: { isFullScreen: boolean }) {
  const styles = useStyles();
  if (!useIsRecording()) return null;
  return <View style={[StyleSheet.absoluteFill, styles.frame]}>{isFullScreen && <RecordingButton />}</View>;
}

/** Says that a recording was saved, or a take was not. */
export function TakeNotice() {
  const recorder = useTakeRecorder();
  const openReplay = useOpenReplay();
  const notice = useRecorderState((state) => state.notice);
  const takeId = useRecorderState((state) => state.takeId);
  if (!notice) return null;

  const isSaved = notice === 'saved' || notice === 'full';
  const action = isSaved && takeId ? { label: TAKES.replay, onPress: () => openReplay(takeId) } : undefined;
  return (
    <NoticeBar key={notice} inSafeArea stays={notice !== 'saved'} action={action} onDismiss={recorder.dismissNotice}>
      {TAKES.notices[notice]}
    </NoticeBar>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { justifyContent: 'center' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.s,
    paddingRight: SPACE.xs,
    paddingVertical: 2,
    borderRadius: RADIUS,
    backgroundColor: colours.wrong,
  },
  frame: { alignItems: 'flex-end', borderWidth: 2, borderColor: colours.wrong, pointerEvents: 'box-none' },
}));
