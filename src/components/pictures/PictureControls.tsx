import { StyleSheet, View } from 'react-native';
import { CLICK_BPM } from '../../constants/pictures';
import { PICTURES } from '../../constants/strings/pictures';
import { PLAYER } from '../../constants/strings/player';
import { SPACE } from '../../constants/theme';
import type { ClickControls } from '../../hooks/pictures/useClick';
import type { PictureReading } from '../../hooks/pictures/usePictureReading';
import { firstLineOn } from '../../lib/pictures/lines';
import type { Direction } from '../../lib/reading/handTurns';
import { nextMultiple } from '../../lib/stepping';
import { adjustable } from '../common/adjustable';
import { IconButton } from '../common/IconButton';
import { Slider } from '../common/Slider';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { Toggle } from '../player/controls/Toggle';

interface ControlsProps {
  click: ClickControls;
  showsOriginal: boolean;
  onOriginal(): void;
  onBookmarks(): void;
}

export function PictureControls({ click, showsOriginal, onOriginal, onBookmarks }: ControlsProps) {
  const { bpm, setBpm } = click;
  const { min, max, step } = CLICK_BPM;
  return (
    <View style={styles.controls}>
      <Toggle
        icon="metronome"
        label={PLAYER.metronome}
        caption={PLAYER.metronomeShort}
        on={click.isOn}
        onPress={click.toggle}
        testID="metronome"
      />
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label={PLAYER.slower}
          disabled={bpm <= min}
          onPress={() => setBpm(nextMultiple(bpm, step, -1))}
          testID="tempo-down"
        />
        <View accessible aria-label={PLAYER.bpm(bpm)} style={styles.tempo} testID="tempo">
          <Text variant="number">{bpm}</Text>
          <Text variant="caption" tone="muted">
            {PICTURES.bpm}
          </Text>
        </View>
        <IconButton
          icon="plus"
          label={PLAYER.faster}
          disabled={bpm >= max}
          onPress={() => setBpm(nextMultiple(bpm, step, 1))}
          testID="tempo-up"
        />
      </View>
      <Toggle
        once
        role="button"
        aria-checked={undefined}
        icon="bookmark-outline"
        label={PICTURES.bookmarks}
        on={false}
        onPress={onBookmarks}
        testID="bookmarks"
      />
      <Toggle
        icon="file-image-outline"
        label={PICTURES.original}
        on={showsOriginal}
        onPress={onOriginal}
        testID="original"
      />
    </View>
  );
}

interface CounterProps {
  pages: PictureReading['pages'];
  onTurn(by: Direction): void;
  onPress(): void;
}

/** Names the pages on show, and opens Go to. Screen readers take swipes, so they turn pages here. */
export function PageCounter({ pages: { first, last, count }, onTurn, onPress }: CounterProps) {
  const folio = { min: 1, max: count, now: first, text: PLAYER.page(first, count) };
  return (
    <Tappable
      role={undefined}
      {...adjustable(PLAYER.pages, folio, onTurn)}
      onPress={onPress}
      style={styles.counter}
      testID="page-number"
    >
      <Text variant="number">{PICTURES.pagesShort(first, last, count)}</Text>
    </Tappable>
  );
}

export function PageSlider({ reading: { lines, line, pages, goTo } }: { reading: PictureReading }) {
  const page = line?.page ?? 1;
  return (
    <>
      <IconButton icon="skip-previous" label={PLAYER.restart} onPress={() => goTo(lines[0])} testID="restart" />
      {pages.count > 1 ? (
        <Slider
          label={PLAYER.position}
          valueText={PLAYER.page(page, pages.count)}
          value={page}
          min={1}
          max={pages.count}
          step={1}
          onChange={(to) => to !== page && goTo(firstLineOn(lines, to))}
        />
      ) : (
        <View style={styles.spacer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', gap: SPACE.xs },
  row: { flexDirection: 'row' },
  tempo: { minWidth: 32, alignItems: 'center', justifyContent: 'center' },
  counter: { minWidth: 104, alignItems: 'flex-end', justifyContent: 'center', paddingRight: SPACE.m },
  spacer: { flex: 1 },
});
