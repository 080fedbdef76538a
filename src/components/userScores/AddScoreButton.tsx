import { useState } from 'react';
import { ADD_SCORE } from '../../constants/strings/userScores';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { Button } from '../common/Button';
import { AddScoreSheet } from './AddScoreSheet';

export function AddScoreButton({ onAdded }: { onAdded(): void }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        once
        compact
        mode={useIsShortScreen() ? 'text' : 'outlined'}
        testID="add-score"
        icon="plus"
        label={ADD_SCORE.button}
        accessibilityLabel={ADD_SCORE.title}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <AddScoreSheet
          onClose={() => setOpen(false)}
          onAdded={() => {
            setOpen(false);
            onAdded();
          }}
        />
      )}
    </>
  );
}
