import { useState } from 'react';
import { Linking, View } from 'react-native';
import { ADD_SCORE, OWN_SCORE } from '../../constants/strings/userScores';
import { ACCOUNT_LIMITS, MAX_TITLE_LENGTH } from '../../constants/userScoreLimits';
import { useAccount } from '../../context/AccountProvider';
import { useMembership } from '../../context/MembershipProvider';
import { useAddScore } from '../../hooks/userScores/useAddScore';
import { useUserScoresState } from '../../hooks/userScores/useUserScores';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { ActionRow } from './ActionRow';
import { EditSheet } from './EditSheet';
import { ErrorText } from './ErrorText';
import { PhotoStrip } from './PhotoStrip';

function Limits() {
  const { user } = useAccount();
  const { isVip } = useMembership();
  const { room } = useUserScoresState();
  const limit = ACCOUNT_LIMITS[isVip ? 'member' : 'free'];
  const account = room ? ADD_SCORE.room(room.used, room.limit) : ADD_SCORE.accountLimit(limit);
  return (
    <Text variant="small" tone="muted">
      {`${ADD_SCORE.limits}\n${user ? account : ADD_SCORE.guestLimit(limit)}`}
    </Text>
  );
}

/** The ways to add a score. Once a page has been photographed, it gathers the next ones. */
export function AddScoreSheet({ onClose, onAdded }: { onClose(): void; onAdded(): void }) {
  const adding = useAddScore(onAdded);
  const { photos, problem, arePhotosTooLarge } = adding;
  const [title, setTitle] = useState('');

  function discard() {
    photos.forEach(adding.removePhoto);
    onClose();
  }

  return (
    <EditSheet
      title={photos.length > 0 ? ADD_SCORE.photographed(photos.length) : ADD_SCORE.title}
      isChanged={photos.length > 0}
      onClose={discard}
      testID="add-score-sheet"
    >
      {photos.length > 0 ? (
        <>
          <PhotoStrip photos={photos} onRemove={adding.removePhoto} />
          <Button
            once
            icon="camera-outline"
            label={ADD_SCORE.nextPage}
            onPress={adding.photograph}
            testID="add-camera"
          />
          <TextField
            testID="score-title"
            label={OWN_SCORE.title}
            placeholder={ADD_SCORE.photosTitle}
            maxLength={MAX_TITLE_LENGTH}
            value={title}
            onChangeText={setTitle}
          />
          <ErrorText>{arePhotosTooLarge ? ADD_SCORE.tooManyPhotos : undefined}</ErrorText>
          <Button
            once
            mode="contained"
            disabled={arePhotosTooLarge}
            label={ADD_SCORE.addPages(photos.length)}
            onPress={() => adding.addPhotos(title)}
            testID="add-photographed"
          />
        </>
      ) : (
        <>
          <View>
            <ActionRow icon="file-music-outline" {...ADD_SCORE.files} onPress={adding.chooseFiles} testID="add-files" />
            <ActionRow
              icon="image-multiple-outline"
              {...ADD_SCORE.photos}
              onPress={adding.choosePhotos}
              testID="add-photos"
            />
            {adding.hasCamera && (
              <ActionRow icon="camera-outline" {...ADD_SCORE.camera} onPress={adding.photograph} testID="add-camera" />
            )}
          </View>
          <Limits />
        </>
      )}
      <ErrorText>{problem && ADD_SCORE[problem]}</ErrorText>
      {problem === 'denied' && <Button label={ADD_SCORE.settings} onPress={() => void Linking.openSettings()} />}
    </EditSheet>
  );
}
