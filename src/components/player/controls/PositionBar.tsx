import { StyleSheet, View } from 'react-native';
import { PLAYER } from '../../../constants/strings/player';
import { SPACE } from '../../../constants/theme';
import { useSession } from '../../../context/PlayerProvider';
import type { LoopPicker } from '../../../hooks/player/useLoopPicker';
import type { PageTurns } from '../../../hooks/player/usePageTurns';
import { usePlayerState } from '../../../hooks/usePlayerState';
import { adjustable } from '../../common/adjustable';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { Slider } from '../../common/Slider';
import { Text } from '../../common/Text';

interface Props {
  pages: PageTurns;
  loopPicker: LoopPicker;
}

function Position({ pages }: Pick<Props, 'pages'>) {
  const { player, score } = useSession();
  const progress = usePlayerState((state) => state.progress);
  const label = usePlayerState((state) => state.step.measure.label);
  const page = pages.frames[pages.shown]?.page ?? 1;
  const folio = { min: 1, max: score.pageCount, now: page, text: PLAYER.page(page, score.pageCount) };
  return (
    <>
      <IconButton icon="skip-previous" label={PLAYER.restart} onPress={() => player.restart()} testID="restart" />
      <Slider
        label={PLAYER.position}
        valueText={PLAYER.measure(label)}
        value={progress}
        max={Math.max(1, score.playOrder.length - 1)}
        step={1}
        onChange={(step) => step !== player.getState().progress && player.seekStep(step)}
      />
      {/* Screen readers take swipes for themselves, so they turn pages here. */}
      <View {...adjustable(PLAYER.pages, folio, pages.turn)} style={styles.place} testID="page-number">
        <Text variant="number">{PLAYER.measureShort(label)}</Text>
        <Text variant="number" tone="muted">
          {PLAYER.pageShort(page, score.pageCount)}
        </Text>
      </View>
    </>
  );
}

/** The seek slider, which gives way to an instruction while a loop is being picked. */
export function PositionBar({ pages, loopPicker }: Props) {
  const { picking } = loopPicker;
  const instruction = picking && (picking.from === undefined ? PLAYER.pickLoopStart : PLAYER.pickLoopEnd);
  return (
    <View style={styles.bar}>
      {instruction ? (
        <Text variant="strong" tone="accent" role="alert" numberOfLines={2} style={styles.notice}>
          {instruction}
        </Text>
      ) : (
        <Position pages={pages} />
      )}
      {picking && <Button mode="text" label={PLAYER.cancel} onPress={loopPicker.toggle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 2, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.xs },
  place: { minWidth: 76, alignItems: 'flex-end', paddingLeft: SPACE.s, paddingRight: SPACE.m },
  notice: { flex: 1, paddingLeft: SPACE.m },
});
