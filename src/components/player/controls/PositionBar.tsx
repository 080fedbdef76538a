import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAYER } from '../../../constants/strings/player';
import { SPACE } from '../../../constants/theme';
import { useOpenScore } from '../../../context/PlayerProvider';
import type { LoopPicker } from '../../../hooks/player/useLoopPicker';
import { useTurn } from '../../../hooks/player/usePageTurns';
import { useReading } from '../../../hooks/player/useReader';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import { turnedAwayTo, type Reader } from '../../../lib/reading/reader';
import { adjustable } from '../../common/adjustable';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { Slider } from '../../common/Slider';
import { Tappable } from '../../common/Tappable';
import { Text } from '../../common/Text';
import { OptionsSheet } from '../options/OptionsSheet';

/** Names the measure and page being read, and opens Go to. Screen readers take swipes, so they turn pages here. */
function Counter({ reader }: { reader: Reader }) {
  const turn = useTurn(reader);
  const [goesTo, setGoesTo] = useState(false);
  const { measure, page } = useReading(reader, (reading) => (turnedAwayTo(reading) ?? reading.current).fragment);
  const pageCount = useReading(reader, (reading) => reading.viewport.sheet.pageImageUrls.length);
  const folio = { min: 1, max: pageCount, now: page, text: PLAYER.page(page, pageCount) };
  return (
    <>
      <Tappable
        role={undefined}
        {...adjustable(PLAYER.pages, folio, turn)}
        onPress={() => setGoesTo(true)}
        style={styles.counter}
        testID="page-number"
      >
        <Text variant="number">{PLAYER.measureShort(measure.label)}</Text>
        <Text variant="number" tone="muted">
          {PLAYER.pageShort(page, pageCount)}
        </Text>
      </Tappable>
      {goesTo && <OptionsSheet reader={reader} opensOnGoTo onClose={() => setGoesTo(false)} />}
    </>
  );
}

function Position({ reader }: { reader: Reader }) {
  const { player, score } = useOpenScore();
  const progress = usePlayerState((state) => state.progress);
  const label = usePlayerState((state) => state.step.measure.label);
  function restart() {
    player.restart();
    reader.showMusic();
  }
  return (
    <>
      <IconButton icon="skip-previous" label={PLAYER.restart} onPress={restart} testID="restart" />
      <Slider
        label={PLAYER.position}
        valueText={PLAYER.measure(label)}
        value={progress}
        max={Math.max(1, score.playOrder.length - 1)}
        step={1}
        onChange={(step) => step !== player.getState().progress && player.seekStep(step)}
      />
      <Counter reader={reader} />
    </>
  );
}

/** The seek slider, which gives way to an instruction while a loop is being picked. */
export function PositionBar({ reader, loopPicker }: { reader: Reader; loopPicker: LoopPicker }) {
  const { picking } = loopPicker;
  const instruction = picking && (picking.from === undefined ? PLAYER.pickLoopStart : PLAYER.pickLoopEnd);
  return (
    <View style={styles.bar}>
      {instruction ? (
        <Text variant="strong" tone="accent" role="alert" numberOfLines={2} style={styles.notice}>
          {instruction}
        </Text>
      ) : (
        <Position reader={reader} />
      )}
      {picking && <Button mode="text" label={PLAYER.cancel} onPress={loopPicker.toggle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 2, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.xs },
  counter: {
    minWidth: 76,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: SPACE.s,
    paddingRight: SPACE.m,
  },
  notice: { flex: 1, paddingLeft: SPACE.m },
});
