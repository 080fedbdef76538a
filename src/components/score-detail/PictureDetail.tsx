import { View } from 'react-native';
import { OWN_SCORE, UPLOADS } from '../../constants/strings/userScores';
import { useUserScore } from '../../hooks/userScores/useUserScores';
import type { PictureScore } from '../../lib/userScores/document';
import { Text } from '../common/Text';
import { ErrorText } from '../userScores/ErrorText';
import { OwnScoreActions } from '../userScores/OwnScoreActions';
import { DetailLayout, useTicketStyle } from './DetailLayout';
import { Opening } from './Opening';

/** How much of the first page shows, at least and at most. */
const SHOWN = { least: 0.25, most: 0.45 };

/** The detail screen of a user's own PDF or photos. */
export function PictureDetail({ score, onOpen }: { score: PictureScore; onOpen(): void }) {
  const ticket = useTicketStyle();
  const own = useUserScore(score.id);
  const { y = 0, h = 1 } = score.systems[0]?.box ?? {};
  const [page = { width: 1, height: 1 }] = score.pages;
  return (
    <DetailLayout
      score={score}
      action={{ icon: 'book-open-page-variant-outline', label: OWN_SCORE.open, onPress: onOpen }}
    >
      {own?.status === 'working' && own.progress && (
        <Text tone="muted" aria-live="polite">{`${UPLOADS.preparingPage(own.progress)}. ${OWN_SCORE.working}`}</Text>
      )}
      <ErrorText>{own?.failure?.message}</ErrorText>
      <View style={ticket}>
        <Opening
          path={score.pageImageUrls[0]}
          size={page}
          until={Math.min(Math.max(y + h, SHOWN.least), SHOWN.most)}
          label={OWN_SCORE.firstPage}
        />
      </View>
      {own && <OwnScoreActions score={own} pictures={score} />}
    </DetailLayout>
  );
}
