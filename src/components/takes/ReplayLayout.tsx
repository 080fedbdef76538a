import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { TAKES } from '../../constants/strings/takes';
import { COLUMN, SPACE } from '../../constants/theme';
import { useSafeSize } from '../../hooks/player/useSafeSize';
import { useReplayClock, useReplayState, type OpenTake } from '../../hooks/takes/useReplay';
import { useTakeActions } from '../../hooks/takes/useTakes';
import { themedStyles } from '../../hooks/themedStyles';
import { firstIndex } from '../../lib/numbers';
import { BAR_HEIGHT } from '../../lib/playerLayout';
import { isSideways, type Size } from '../../lib/reading/format';
import type { Score } from '../../lib/score/parse';
import { countsOf } from '../../lib/takes/review';
import type { Take } from '../../lib/takes/take';
import { BackButton } from '../common/BackButton';
import { NoticeBar } from '../common/NoticeBar';
import { Text } from '../common/Text';
import { ReplayButtons, ReplayPosition } from './ReplayControls';
import { ReplayPage } from './ReplayPage';
import { ShareTakeButton } from './ShareTakeButton';
import { StarButton, whenOf } from './takeParts';
import { TempoChart } from './TempoChart';
import { VerdictCounts } from './VerdictSign';
import { barStyles } from '../player/barStyles';

/** On a shorter screen the tempo would take a system's room. The summary has it too. */
const HEIGHT_FOR_TEMPO = 700;

function ReplayTempo({ replay, visits, sheet }: OpenTake & { sheet: Score }) {
  const reached = useReplayState(replay, () => firstIndex(visits, ({ atMs }) => atMs > replay.positionMs) - 1);
  return (
    <TempoChart
      played={visits}
      measures={sheet.measures}
      chosen={reached < 0 ? undefined : reached}
      onChoose={(index) => replay.seek(visits[index]?.atMs ?? 0)}
    />
  );
}

export function ReplayLayout({ sheet, take, ...open }: OpenTake & { sheet: Score; take: Take }) {
  const styles = useStyles();
  const { replay, visits } = open;
  const screen = useSafeSize();
  const sideways = isSideways(screen);
  const actions = useTakeActions(sheet.title);
  const isSilent = useReplayState(replay, (state) => state.failed);
  const counts = useMemo(() => countsOf(visits.flatMap(({ notes }) => notes)), [visits]);
  const [size, setSize] = useState<Size>();
  useReplayClock(replay);

  const key = visits.length > 0 && <VerdictCounts named counts={counts} />;
  const isHeardOnly = take.source === 'microphone' && !take.sound;
  return (
    <>
      <View style={barStyles.header}>
        <BackButton />
        <View style={styles.grows}>
          <Text variant="strong" role="heading" numberOfLines={1}>
            {sheet.title}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {isHeardOnly ? TAKES.heardOnly : whenOf(take)}
          </Text>
        </View>
        {sideways && key}
        <StarButton take={take} onChange={(changes) => actions.update(take, changes)} />
        <ShareTakeButton take={take} isBusy={actions.isSharing} onShare={(format) => actions.share(take, format)} />
      </View>
      <View
        style={styles.paper}
        onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      >
        {size && size.height > 0 && <ReplayPage {...{ sheet, size, ...open }} />}
        {actions.failure && (
          <NoticeBar inSafeArea onDismiss={actions.dismiss}>
            {TAKES[actions.failure]}
          </NoticeBar>
        )}
        {isSilent && (
          <NoticeBar
            stays
            inSafeArea
            action={{ label: COMMON.retry, onPress: () => void replay.play() }}
            onDismiss={replay.pause}
          >
            {TAKES.silent}
          </NoticeBar>
        )}
      </View>
      {sideways ? (
        <View style={styles.row}>
          <ReplayButtons {...open} />
          <ReplayPosition replay={replay} />
        </View>
      ) : (
        <View style={[COLUMN, styles.panel]}>
          <View style={styles.figures}>
            {key}
            {screen.height >= HEIGHT_FOR_TEMPO && <ReplayTempo {...open} sheet={sheet} />}
          </View>
          <View style={styles.row}>
            <ReplayButtons {...open} />
            <ReplayPosition replay={replay} />
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  grows: { flex: 1 },
  paper: { flex: 1, overflow: 'hidden', backgroundColor: colours.paper },
  panel: { gap: SPACE.xs, paddingTop: SPACE.s },
  figures: { gap: SPACE.s, paddingHorizontal: SPACE.l },
  row: {
    height: BAR_HEIGHT.controls,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.l,
  },
}));
