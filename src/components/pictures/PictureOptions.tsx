import { useState } from 'react';
import { BEATS_IN_BAR, CLICK_BPM } from '../../constants/pictures';
import { PICTURES } from '../../constants/strings/pictures';
import { PLAYER } from '../../constants/strings/player';
import { useLibrary } from '../../context/LibraryProvider';
import type { ClickControls } from '../../hooks/pictures/useClick';
import type { PictureReading } from '../../hooks/pictures/usePictureReading';
import { TapTempo } from '../../lib/pictures/tapTempo';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { NoteSizeRow } from '../player/options/NoteSizeRow';
import { OptionGroup, SliderRow, StepperRow } from '../player/options/OptionRows';
import { TypedStepperRow } from '../player/options/TypedStepperRow';
import { HalfTurnsRow } from './HalfTurnsRow';
import { lineName } from './lineName';
import { PlaceRow } from './PlaceRow';

function ClickOptions({ click }: { click: ClickControls }) {
  const [tapTempo] = useState(() => new TapTempo());
  const volumePct = Math.round(click.volume * 100);
  return (
    <OptionGroup title={PLAYER.metronome}>
      <TypedStepperRow
        label={PLAYER.beatsAMinute}
        {...CLICK_BPM}
        step={1}
        value={click.bpm}
        set={click.setBpm}
        testID="tempo-bpm"
      />
      <Button
        icon="gesture-tap"
        label={PICTURES.tapTempo}
        onPress={() => click.setBpm(tapTempo.tap(Date.now()) ?? click.bpm)}
        testID="tap-tempo"
      />
      <StepperRow
        label={PICTURES.beatsInBar}
        hint={click.beats > 1 ? PICTURES.beatsInBarHint : undefined}
        {...BEATS_IN_BAR}
        value={click.beats}
        onStep={(by) => click.setBeats(click.beats + by)}
      >
        {String(click.beats)}
      </StepperRow>
      <SliderRow
        label={PLAYER.metronomeVolume}
        valueText={`${volumePct}%`}
        value={volumePct}
        max={100}
        step={5}
        onChange={(pct) => click.setVolume(pct / 100)}
      />
    </OptionGroup>
  );
}

interface Props {
  reading: PictureReading;
  click: ClickControls;
  onAddJump(): void;
  onClose(): void;
}

/** Practice options for a score made of pictures. */
export function PictureOptions({ reading, click, onAddJump, onClose }: Props) {
  const library = useLibrary();
  const { lines, jumps } = reading;
  return (
    <BottomSheet title={PLAYER.options} onClose={onClose} doneTestID="player-options-done">
      <OptionGroup title={PLAYER.reading}>
        <NoteSizeRow />
        <HalfTurnsRow />
      </OptionGroup>
      {lines.length > 1 && (
        <OptionGroup title={PICTURES.repeats}>
          {jumps.all.length === 0 && (
            <Text variant="small" tone="muted">
              {PICTURES.repeatsHint}
            </Text>
          )}
          {jumps.all.map(({ id, from, to }, index) => (
            <PlaceRow
              key={id}
              label={`${index + 1}. ${PICTURES.jump(lineName(lines, from), lineName(lines, to))}`}
              onPress={() => {
                reading.goTo(from);
                onClose();
              }}
              onRemove={() => library.remove('jump', id)}
              testID="jump"
            />
          ))}
          <Button once icon="arrow-u-left-top" label={PICTURES.addJump} onPress={onAddJump} testID="add-jump" />
        </OptionGroup>
      )}
      <ClickOptions click={click} />
    </BottomSheet>
  );
}
