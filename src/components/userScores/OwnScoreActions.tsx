import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { OWN_SCORE, PAGES } from '../../constants/strings/userScores';
import type { PictureScore } from '../../lib/userScores/document';
import { isLost } from '../../lib/userScores/lost';
import type { UserScore } from '../../lib/userScores/schema';
import type { RootNavigation } from '../navigation/routes';
import { ActionRow } from './ActionRow';
import { DeleteScoreSheet } from './DeleteScoreSheet';
import { DetailsSheet } from './DetailsSheet';
import { OriginalsSheet } from './OriginalsSheet';
import { PagesSheet } from './PagesSheet';
import { PieceSheet } from './PieceSheet';

type Sheet = 'details' | 'pages' | 'piece' | 'originals' | 'delete';

/** What only its owner can do with a score, on its detail screen. */
export function OwnScoreActions({ score, pictures }: { score: UserScore; pictures?: PictureScore }) {
  const navigation = useNavigation<RootNavigation>();
  const [sheet, setSheet] = useState<Sheet>();
  const opens = (name: Sheet) => ({ testID: `own-${name}`, onPress: () => setSheet(name) });
  const onClose = () => setSheet(undefined);
  // An order made from older pages would undo the last change.
  const isCurrent = pictures?.status === 'ready' && pictures.revision === score.revision;

  return (
    <View>
      {!isLost(score) && (
        <>
          <ActionRow icon="pencil-outline" title={OWN_SCORE.edit} {...opens('details')} />
          {pictures && (
            <ActionRow icon="file-multiple-outline" title={PAGES.edit} disabled={!isCurrent} {...opens('pages')} />
          )}
          {pictures && pictures.pages.length > 1 && (
            <ActionRow icon="content-cut" title={PAGES.piece} disabled={!isCurrent} {...opens('piece')} />
          )}
          <ActionRow icon="export-variant" title={OWN_SCORE.original(score.originals.length)} {...opens('originals')} />
        </>
      )}
      <ActionRow icon="delete-outline" tone="danger" title={OWN_SCORE.delete} {...opens('delete')} />

      {sheet === 'details' && <DetailsSheet score={score} onClose={onClose} />}
      {sheet === 'pages' && pictures && <PagesSheet score={pictures} onClose={onClose} />}
      {sheet === 'piece' && pictures && (
        <PieceSheet
          score={pictures}
          onClose={onClose}
          onSaved={(id) => {
            onClose();
            navigation.push('Score', { id });
          }}
        />
      )}
      {sheet === 'originals' && <OriginalsSheet score={score} onClose={onClose} />}
      {sheet === 'delete' && <DeleteScoreSheet score={score} onClose={onClose} onDeleted={() => navigation.goBack()} />}
    </View>
  );
}
