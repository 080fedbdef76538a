import { useState } from 'react';
import { INPUT } from '../../../constants/strings/input';
import { PLAYER } from '../../../constants/strings/player';
import { useOpenScore } from '../../../context/PlayerProvider';
import type { Reader } from '../../../lib/reading/reader';
import { BottomSheet } from '../../common/BottomSheet';
import { TextScaleLimit } from '../../common/Text';
import { InputChooser } from '../../input/InputChooser';
import { GoTo } from './GoTo';
import { LoopOptions } from './LoopOptions';
import { OptionGroup } from './OptionRows';
import { ReadingOptions } from './ReadingOptions';
import { SoundOptions } from './SoundOptions';
import { TempoOptions } from './TempoOptions';

interface Props {
  reader: Reader;
  opensOnGoTo?: boolean;
  onClose(): void;
}

/** Practice options, and Go to within the same sheet: iOS cannot present one sheet while it dismisses another. */
export function OptionsSheet({ reader, opensOnGoTo = false, onClose }: Props) {
  const { score } = useOpenScore();
  const [goesTo, setGoesTo] = useState(opensOnGoTo);
  return (
    <TextScaleLimit value={undefined}>
      <BottomSheet title={goesTo ? PLAYER.goTo : PLAYER.options} onClose={onClose} doneTestID="player-options-done">
        {goesTo ? (
          <GoTo reader={reader} onDone={onClose} />
        ) : (
          <>
            <ReadingOptions onGoTo={() => setGoesTo(true)} />
            {score.playable && (
              <>
                <OptionGroup title={INPUT.title}>
                  <InputChooser />
                </OptionGroup>
                <TempoOptions />
                <LoopOptions />
                <SoundOptions />
              </>
            )}
          </>
        )}
      </BottomSheet>
    </TextScaleLimit>
  );
}
