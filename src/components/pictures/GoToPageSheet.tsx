import { useState } from 'react';
import { PICTURES } from '../../constants/strings/pictures';
import { PLAYER } from '../../constants/strings/player';
import type { PictureReading } from '../../hooks/pictures/usePictureReading';
import { firstLineOn } from '../../lib/pictures/lines';
import { typedNumber } from '../../lib/stepping';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

export function GoToPageSheet({ reading, onClose }: { reading: PictureReading; onClose(): void }) {
  const [text, setText] = useState('');
  const [refused, setRefused] = useState<string>();

  function go() {
    const line = firstLineOn(reading.lines, typedNumber(text) ?? 0);
    if (!line) return setRefused(text);
    reading.goTo(line);
    onClose();
  }

  return (
    <BottomSheet title={PLAYER.goTo} onClose={onClose}>
      <TextField
        autoFocus
        label={PICTURES.pageNumber}
        placeholder={PLAYER.between(1, reading.pages.count)}
        error={refused === text ? PICTURES.noSuchPage : undefined}
        value={text}
        onChangeText={setText}
        inputMode="numeric"
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={go}
        testID="go-to-page"
      />
      <Button mode="contained" label={PLAYER.go} disabled={!text.trim()} onPress={go} testID="go" />
    </BottomSheet>
  );
}
