import { PLAYER } from '../../../constants/strings/player';
import { useOpenScore } from '../../../context/PlayerProvider';
import { useDisplay } from '../../../hooks/player/useDisplay';
import { useKeyboardParts } from '../../../hooks/player/useKeyboardParts';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import { Icon } from '../../common/Icon';
import { Tappable } from '../../common/Tappable';
import { NoteSizeRow } from './NoteSizeRow';
import { OptionGroup, OptionRow, SwitchRow } from './OptionRows';
import { TurnsAsPlayedRow } from './TurnsAsPlayedRow';

export function ReadingOptions({ onGoTo }: { onGoTo(): void }) {
  const { score } = useOpenScore();
  const [{ keyboard, showsPlace }, change] = useDisplay();
  const parts = useKeyboardParts();
  const follows = usePlayerState((state) => state.follows);
  return (
    <OptionGroup title={PLAYER.reading}>
      <Tappable aria-label={PLAYER.goTo} onPress={onGoTo} testID="go-to">
        <OptionRow label={PLAYER.goTo} hint={PLAYER.goToHint}>
          <Icon name="chevron-right" />
        </OptionRow>
      </Tappable>
      <NoteSizeRow />
      <SwitchRow
        label={PLAYER.keyboard}
        hint={parts.isPlayedOn ? PLAYER.keyboardHint : undefined}
        on={keyboard}
        onChange={(on) => change({ keyboard: on })}
        testID="show-keyboard"
      />
      {score.playable && parts.keyboard && (
        <SwitchRow
          label={PLAYER.fallingNotes}
          hint={PLAYER.fallingNotesHint}
          on={parts.fallingNotes}
          onChange={(on) => change({ fallingNotes: on })}
          testID="show-falling-notes"
        />
      )}
      {follows && (
        <SwitchRow
          label={PLAYER.showsPlace}
          hint={PLAYER.showsPlaceHint}
          on={showsPlace}
          onChange={(on) => change({ showsPlace: on })}
          testID="show-place"
        />
      )}
      <TurnsAsPlayedRow />
    </OptionGroup>
  );
}
