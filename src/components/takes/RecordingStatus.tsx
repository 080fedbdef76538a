import { View } from 'react-native';
import { TAKES } from '../../constants/strings/takes';
import { RECORDING } from '../../constants/takes';
import { RADIUS, SPACE } from '../../constants/theme';
import { useOpenReplay } from '../../hooks/takes/useOpenReplay';
import { useRecorderState, useTakeRecorder } from '../../hooks/takes/useTakeRecorder';
import { themedStyles } from '../../hooks/themedStyles';
import { Icon } from '../common/Icon';
import { NoticeBar } from '../common/NoticeBar';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

/** In the last minute, the time counts down. */
const WARNS_SEC = 60;

/** Shows for as long as the microphone's sound is kept, in full screen too, and stops it. */
export function RecordingBar() {
  const styles = useStyles();
  const recorder = useTakeRecorder();
  const recording = useRecorderState((state) => state.recording);
  if (!recording) return null;

  const { seconds } = recording;
  const leftSec = RECORDING.mostMinutes * 60 - (seconds ?? 0);
  return (
    <Tappable
      once
      aria-label={TAKES.stopRecording}
      onPress={() => recorder.stopRecording()}
      style={styles.target}
      testID="recording"
    >
      <View style={styles.bar}>
        <Icon name="record" size={16} tone="onWrong" />
        <Text variant="strong" tone="onWrong" role="alert">
          {seconds === undefined ? TAKES.opening : TAKES.recording}
        </Text>
        {seconds !== undefined && (
          <Text variant="number" tone="onWrong">
            {leftSec <= WARNS_SEC ? TAKES.timeLeft(leftSec) : TAKES.minutes(seconds)}
          </Text>
        )}
        <View style={styles.stop}>
          <Icon name="stop" size={16} tone="onWrong" />
          <Text variant="strong" tone="onWrong">
            {TAKES.stop}
          </Text>
        </View>
      </View>
    </Tappable>
  );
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
  target: { position: 'absolute', right: SPACE.xs, bottom: 0, justifyContent: 'flex-end', paddingBottom: SPACE.xs },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    backgroundColor: colours.wrong,
  },
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.xs,
    borderLeftWidth: 1,
    borderLeftColor: colours.onWrong,
  },
}));
