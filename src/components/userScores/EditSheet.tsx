import { useState, type PropsWithChildren } from 'react';
import { COMMON } from '../../constants/strings/common';
import { OWN_SCORE } from '../../constants/strings/userScores';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';

interface Props extends PropsWithChildren {
  title: string;
  isChanged: boolean;
  onClose(): void;
  testID: string;
}

/** A form's sheet, which asks before it throws changes away. */
export function EditSheet({ title, isChanged, onClose, testID, children }: Props) {
  const [isAsking, setAsking] = useState(false);
  const words = OWN_SCORE.discardWords;
  return (
    <BottomSheet
      title={isAsking ? words.title : title}
      closeLabel={COMMON.cancel}
      onClose={() => (isChanged ? setAsking(!isAsking) : onClose())}
      testID={testID}
    >
      {isAsking ? (
        <>
          <Button once label={words.confirm} onPress={onClose} />
          <Button once mode="contained" label={words.keep} onPress={() => setAsking(false)} />
        </>
      ) : (
        children
      )}
    </BottomSheet>
  );
}
