import { useState } from 'react';
import { View } from 'react-native';
import { PLAY_ALONG } from '../../constants/strings/playAlong';
import { SUMMARY } from '../../constants/strings/takes';
import { RADIUS, SPACE } from '../../constants/theme';
import { usePlayerState } from '../../hooks/player/usePlayerState';
import { useIsRecording, useLastResult } from '../../hooks/takes/useTakeRecorder';
import { themedStyles } from '../../hooks/themedStyles';
import type { Result } from '../../lib/practice/scorecard';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Text, TextScaleLimit } from '../common/Text';
import { RecordingButton } from '../takes/RecordingStatus';
import { SummarySheet } from './Summary';

/** The hits and misses so far. In a pause it is framed, and opens the summary. A recording shows in its place. */
export function LiveTally() {
  const styles = useStyles();
  const takesNotes = usePlayerState((state) => state.takesNotes);
  const isLesson = usePlayerState((state) => state.passage !== undefined);
  const last = useLastResult();
  const result = last && !isLesson && last.hits + last.misses > 0 ? last : undefined;
  const hits = usePlayerState((state) => (state.summary ?? result ?? state).hits);
  const misses = usePlayerState((state) => (state.summary ?? result ?? state).misses);
  const [opened, setOpened] = useState<Result>();
  if (useIsRecording()) return <RecordingButton />;
  if (!takesNotes) return null;

  const label = PLAY_ALONG.tally(hits, misses);
  const missTone = misses > 0 ? 'danger' : 'muted';
  const counts = (
    <View style={[styles.tally, result && styles.framed]}>
      <Icon name="check" size={18} />
      <Text variant="number" testID="hit-count" style={styles.hits}>
        {hits}
      </Text>
      <Icon name="close" size={18} tone={missTone} />
      <Text variant="number" tone={missTone} testID="miss-count">
        {misses}
      </Text>
    </View>
  );
  if (!result) {
    return (
      <View accessible role="group" aria-label={label}>
        {counts}
      </View>
    );
  }
  return (
    <>
      <Tappable
        once
        aria-label={`${label}. ${SUMMARY.open}`}
        onPress={() => setOpened(result)}
        style={styles.button}
        testID="show-summary"
      >
        {counts}
      </Tappable>
      {opened === result && (
        <TextScaleLimit value={undefined}>
          <SummarySheet result={result} onClose={() => setOpened(undefined)} />
        </TextScaleLimit>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  tally: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.xs - 1,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: 'transparent',
  },
  framed: { borderColor: colours.accent, backgroundColor: colours.surface },
  button: { justifyContent: 'center' },
  hits: { marginRight: SPACE.s },
}));
