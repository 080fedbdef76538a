import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { INPUT } from '../../../constants/strings/input';
import { PLAYER } from '../../../constants/strings/player';
import { TAKES } from '../../../constants/strings/takes';
import { useOpenScore } from '../../../context/PlayerProvider';
import type { Reader } from '../../../lib/reading/reader';
import { BottomSheet } from '../../common/BottomSheet';
import { TextScaleLimit } from '../../common/Text';
import { InputChooser } from '../../input/InputChooser';
import { TakeList } from '../../takes/TakeList';
import { TakeOptions } from '../../takes/TakeOptions';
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

const TITLES = { options: PLAYER.options, goTo: PLAYER.goTo, takes: TAKES.title };

/**
 * Practice options, with Go to and the takes in the same sheet: iOS cannot present one sheet while it dismisses another.
 * It gives way to a take's replay, and returns after it.
 */
export function OptionsSheet({ reader, opensOnGoTo = false, onClose }: Props) {
  const { score } = useOpenScore();
  const [part, setPart] = useState<keyof typeof TITLES>(opensOnGoTo ? 'goTo' : 'options');
  if (!useIsFocused()) return null;
  return (
    <TextScaleLimit value={undefined}>
      <BottomSheet title={TITLES[part]} onClose={onClose} doneTestID="player-options-done">
        {part === 'goTo' && <GoTo reader={reader} onDone={onClose} />}
        {part === 'takes' && <TakeList />}
        {part === 'options' && (
          <>
            <ReadingOptions onGoTo={() => setPart('goTo')} />
            {score.playable && (
              <>
                <OptionGroup title={INPUT.title}>
                  <InputChooser />
                </OptionGroup>
                <TakeOptions onList={() => setPart('takes')} onRecord={onClose} />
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
