import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { LIBRARY } from '../../constants/strings/library';
import { SPACE } from '../../constants/theme';
import { useCachedScore, useCacheReady } from '../../hooks/catalogue/useSummaries';
import { themedStyles } from '../../hooks/themedStyles';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { ScoreListItem } from '../common/ScoreListItem';
import { Text } from '../common/Text';

interface Props {
  scoreId: string;
  note?: string;
  /** What stands at the row's end. */
  children(title: string): ReactNode;
}

/** A score in one of the user's lists, with the details last known of it. */
export function SavedScore({ scoreId, note, children }: Props) {
  const styles = useStyles();
  const short = useIsShortScreen();
  const isRead = useCacheReady();
  const { summary, withdrawn } = useCachedScore(scoreId) ?? {};
  if (summary) {
    return (
      <ScoreListItem score={summary} note={note} unavailable={withdrawn} compact={short}>
        {children(summary.title)}
      </ScoreListItem>
    );
  }

  if (!isRead) return null;
  const title = withdrawn ? LIBRARY.erasedScore : LIBRARY.unknownScore;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone={withdrawn ? 'danger' : 'muted'}>
          {[withdrawn ? COMMON.unavailable : LIBRARY.unknownScoreHint, note].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {children(title)}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderTopWidth: 1,
    borderTopColor: colours.rule,
  },
  words: { flex: 1, gap: 2 },
}));
