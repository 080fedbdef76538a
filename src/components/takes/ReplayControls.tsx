import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { TAKES } from '../../constants/strings/takes';
import { SPACE } from '../../constants/theme';
import { useAudio } from '../../context/AudioProvider';
import { useReplayState, type OpenTake } from '../../hooks/takes/useReplay';
import type { Replay } from '../../lib/takes/replay';
import { isFaulty } from '../../lib/takes/review';
import { IconButton } from '../common/IconButton';
import { Slider } from '../common/Slider';
import { Text } from '../common/Text';
import { RoundPlayButton } from '../player/controls/PlayButton';

/** While it plays, a step back skips a measure that began less than this long ago. */
const JUST_BEGUN_MS = 1000;

/** Play, between the steps to the measures that have a fault. */
export function ReplayButtons({ replay, visits }: OpenTake) {
  const { device } = useAudio()();
  const playing = useReplayState(replay, (state) => state.playing);
  const starting = useReplayState(replay, (state) => state.starting);
  const faults = useMemo(() => visits.filter(isFaulty).map(({ atMs }) => atMs), [visits]);
  const previous = useReplayState(replay, () =>
    faults.findLast((atMs) => atMs < replay.positionMs - (playing ? JUST_BEGUN_MS : 0)),
  );
  const next = useReplayState(replay, () =>
    faults.find((atMs) => atMs > Math.max(replay.positionMs, visits[0]?.atMs ?? 0)),
  );

  function toggle() {
    if (playing) return replay.pause();
    device.wake();
    void replay.play();
  }
  const stepTo = (atMs: number | undefined) => ({
    disabled: atMs === undefined,
    onPress: () => replay.seek(atMs ?? 0),
  });
  return (
    <>
      {faults.length > 0 && (
        <IconButton
          icon="chevron-double-left"
          label={TAKES.previousFault}
          {...stepTo(previous)}
          testID="previous-fault"
        />
      )}
      <RoundPlayButton playing={playing} loading={starting} onPress={toggle} testID="replay-pause" />
      {faults.length > 0 && (
        <IconButton icon="chevron-double-right" label={TAKES.nextFault} {...stepTo(next)} testID="next-fault" />
      )}
    </>
  );
}

export function ReplayPosition({ replay }: { replay: Replay }) {
  const seconds = useReplayState(replay, (state) => state.seconds);
  const length = Math.max(1, Math.floor(replay.durationMs / 1000));
  return (
    <>
      <Slider
        label={TAKES.position}
        valueText={TAKES.minutes(seconds)}
        value={seconds}
        max={length}
        step={1}
        onChange={(to) => to !== replay.getState().seconds && replay.seek(to * 1000)}
      />
      <Text variant="number" style={styles.time}>
        {TAKES.minutes(seconds)}
        <Text variant="number" tone="muted">{`/${TAKES.minutes(length)}`}</Text>
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ time: { marginLeft: SPACE.s } });
