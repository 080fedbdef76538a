import { View } from 'react-native';
import { OWN_SCORE } from '../../constants/strings/userScores';
import { useSaveOriginal } from '../../hooks/userScores/useOwnScoreActions';
import { formatBytes } from '../../lib/format';
import type { UserScore } from '../../lib/userScores/schema';
import { BottomSheet } from '../common/BottomSheet';
import { Spinner } from '../common/Spinner';
import { ActionRow } from './ActionRow';
import { ErrorText } from './ErrorText';

/** The files that were sent, each to be saved as it was. */
export function OriginalsSheet({ score: { originals }, onClose }: { score: UserScore; onClose(): void }) {
  const { save, busy, error } = useSaveOriginal();
  return (
    <BottomSheet title={OWN_SCORE.original(originals.length)} onClose={onClose}>
      <ErrorText>{error}</ErrorText>
      <View>
        {originals.map((original) => (
          <ActionRow
            key={original.url}
            testID="original-file"
            icon="tray-arrow-down"
            title={original.name}
            hint={formatBytes(original.bytes)}
            disabled={busy}
            onPress={() => save(original)}
          />
        ))}
      </View>
      {busy && <Spinner />}
    </BottomSheet>
  );
}
