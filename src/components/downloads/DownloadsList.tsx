import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { DOWNLOADS } from '../../constants/strings/downloads';
import { SPACE } from '../../constants/theme';
import { useDownloadActions } from '../../hooks/downloads/useDownloadActions';
import { useDownloads } from '../../hooks/downloads/useDownloads';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { Transfer } from '../../lib/downloads/downloads';
import { isWhole, type Download } from '../../lib/downloads/manifest';
import { formatBytes } from '../../lib/format';
import { IconButton } from '../common/IconButton';
import { ScoreListItem } from '../common/ScoreListItem';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import { failureWords } from './failureWords';

function noteOf(item: Download | Transfer): string {
  if ('folder' in item) return formatBytes(item.bytes) + (isWhole(item) ? '' : ` · ${DOWNLOADS.previewOnly}`);
  if (item.failure) return failureWords(item.failure).title;
  return item.progress > 0 ? DOWNLOADS.downloading(item.progress) : DOWNLOADS.waiting;
}

/** What is on its way, then what is on the device, newest first. */
export function DownloadsList({ empty }: { empty: ReactElement }) {
  const { add, remove, isUndeleted } = useDownloadActions();
  const { ready, saved, transfers, withdrawn } = useDownloads((state) => state);
  const short = useIsShortScreen();
  const downloads = [...saved.values()].sort((a, b) => b.savedAt.localeCompare(a.savedAt));
  const items = [...[...transfers.values()].filter(({ score }) => !saved.has(score.id)), ...downloads];
  const bytes = downloads.reduce((sum, download) => sum + download.bytes, 0);

  if (!ready) return <Spinner />;
  if (items.length === 0) return empty;
  return (
    <FlatList
      data={items}
      keyExtractor={({ score }) => score.id}
      ListHeaderComponent={
        <Text variant="label" tone={isUndeleted ? 'danger' : 'muted'} aria-live="polite" style={styles.total}>
          {isUndeleted ? DOWNLOADS.notDeleted : DOWNLOADS.total(downloads.length, formatBytes(bytes))}
        </Text>
      }
      renderItem={({ item }) => {
        const { score } = item;
        const isSaved = 'folder' in item;
        return (
          <ScoreListItem score={score} note={noteOf(item)} unavailable={withdrawn.has(score.id)} compact={short}>
            {!isSaved && item.failure && (
              <IconButton icon="refresh" label={DOWNLOADS.retry(score.title)} onPress={() => add(score)} />
            )}
            <IconButton
              icon={isSaved ? 'delete-outline' : 'close'}
              label={(isSaved ? DOWNLOADS.remove : DOWNLOADS.stop)(score.title)}
              onPress={() => remove(score.id)}
            />
          </ScoreListItem>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m, paddingBottom: SPACE.s },
});
