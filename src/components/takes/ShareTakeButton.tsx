import { useState } from 'react';
import { TAKES } from '../../constants/strings/takes';
import { formatsOf, type FileFormat, type Take } from '../../lib/takes/take';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface Props {
  take: Take;
  isBusy: boolean;
  onShare(format: FileFormat): void;
}

/** Asks which file only for a take that has both sound and notes. */
export function ShareTakeButton({ take, isBusy, onShare }: Props) {
  const [asks, setAsks] = useState(false);
  const formats = formatsOf(take);
  const [first = 'midi'] = formats;
  return (
    <>
      <IconButton
        once
        icon="share-variant-outline"
        label={TAKES.share}
        disabled={isBusy}
        onPress={() => (formats.length > 1 ? setAsks(true) : onShare(first))}
        testID="share-take"
      />
      {/* It stays open under the system's sheet: iOS cannot present one while it dismisses another. */}
      {asks && (
        <BottomSheet title={TAKES.share} onClose={() => setAsks(false)}>
          {formats.map((format) => (
            <Button
              once
              key={format}
              icon={format === 'sound' ? 'microphone-outline' : 'piano'}
              label={TAKES.formats[format]}
              disabled={isBusy}
              onPress={() => onShare(format)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
