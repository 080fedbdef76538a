import { useState } from 'react';
import { COMMON } from '../../constants/strings/common';
import { LIBRARY } from '../../constants/strings/library';
import { ADD_SCORE, UPLOADS } from '../../constants/strings/userScores';
import { useAccount } from '../../context/AccountProvider';
import { useUserScoresModel } from '../../context/UserScoresProvider';
import { useCacheReady } from '../../hooks/catalogue/useSummaries';
import { useUploads, useUserScores, useUserScoresState } from '../../hooks/userScores/useUserScores';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Message } from '../common/Message';
import { Spinner } from '../common/Spinner';
import { ListLabel, LongList } from '../library/LongList';
import { SignInSheet } from '../me/SignInSheet';
import { UploadRow } from './UploadRow';
import { UserScoreRow } from './UserScoreRow';

function NoScores() {
  const model = useUserScoresModel();
  const { room, failure } = useUserScoresState();
  if (!useCacheReady() || (model && !room && !failure)) return <Spinner />;
  if (!model || room) return <Message icon="file-music-outline" {...LIBRARY.empty.own} />;
  return (
    <Message icon="cloud-off-outline" {...UPLOADS.unlisted}>
      <Button label={COMMON.retry} onPress={() => void model.refresh()} />
    </Message>
  );
}

/** Asks once for each new choice of files. */
function SignInPrompt({ newestId }: { newestId: string }) {
  const [declinedId, setDeclinedId] = useState<string>();
  return (
    <>
      <Banner
        icon="account-outline"
        {...UPLOADS.signIn}
        retryLabel={UPLOADS.signInButton}
        onRetry={() => setDeclinedId(undefined)}
      />
      {declinedId !== newestId && <SignInSheet onClose={() => setDeclinedId(newestId)} />}
    </>
  );
}

/** What is on its way, then the user's own scores, newest first. */
export function MyScores() {
  const { user } = useAccount();
  const scores = useUserScores();
  const { room } = useUserScoresState();
  const arrived = new Set(scores.map(({ uploadId }) => uploadId));
  const uploads = useUploads().uploads.filter(({ id }) => !arrived.has(id));
  const newest = uploads.filter(({ refusal }) => !refusal).at(-1);
  if (scores.length + uploads.length === 0) return <NoScores />;
  return (
    <>
      {!user && newest && <SignInPrompt newestId={newest.id} />}
      <LongList
        testID="my-scores"
        data={[...uploads, ...scores]}
        ListHeaderComponent={
          <ListLabel>
            {room ? ADD_SCORE.room(room.used, room.limit) : LIBRARY.pieces(scores.length + uploads.length)}
          </ListLabel>
        }
        renderItem={({ item }) => ('files' in item ? <UploadRow upload={item} /> : <UserScoreRow score={item} />)}
      />
    </>
  );
}
