import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DOWNLOADS } from '../../constants/strings/downloads';
import { SPACE } from '../../constants/theme';
import { useMembership } from '../../context/MembershipProvider';
import { useDownloadActions } from '../../hooks/downloads/useDownloadActions';
import { useDownloads, useTransfers } from '../../hooks/downloads/useDownloads';
import { opensAsPreview, type Download } from '../../lib/downloads/manifest';
import type { Transfer } from '../../lib/downloads/transfers';
import { formatBytes } from '../../lib/format';
import { IconButton } from '../common/IconButton';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import { LongList } from '../library/LongList';
import { SavedScore } from '../library/SavedScore';
import { DownloadSheet } from './DownloadSheet';
import { DownloadUndo } from './DownloadUndo';
import { failureWords } from './failureWords';

function noteOf(item: Download | Transfer, isMember: boolean): string {
  if ('folder' in item)
    return formatBytes(item.bytes) + (opensAsPreview(item, isMember) ? ` · ${DOWNLOADS.previewOnly}` : '');
  if (item.failure) return failureWords(item.failure).title;
  return item.progress > 0 ? DOWNLOADS.downloading(item.progress) : DOWNLOADS.waiting;
}

/** What is on its way, then what is on the device, newest first. */
export function DownloadsList({ empty }: { empty: ReactElement }) {
  const { add, remove, removalFailed, whyIrreplaceable } = useDownloadActions();
  const { isVip } = useMembership();
  const { ready, saved } = useDownloads((state) => state);
  const transfers = useTransfers((all) => all);
  const [asked, setAsked] = useState<{ id: string; title: string }>();
  const askedAbout = asked && saved.get(asked.id);
  if (asked && !askedAbout) setAsked(undefined);
  if (!ready) return <Spinner />;

  const downloads = [...saved.values()].sort((a, b) => b.savedAt.localeCompare(a.savedAt));
  const onTheirWay = [...transfers].flatMap(([id, transfer]) => (saved.has(id) ? [] : [{ id, ...transfer }]));
  const items = [...onTheirWay, ...downloads];
  const bytes = downloads.reduce((sum, download) => sum + download.bytes, 0);

  function buttons(item: (typeof items)[number], title: string) {
    const { id } = item;
    if ('folder' in item) {
      const press = () => (whyIrreplaceable(item) ? setAsked({ id, title }) : remove(id));
      return <IconButton once icon="delete-outline" label={DOWNLOADS.remove(title)} onPress={press} />;
    }
    return (
      <>
        {item.failure && <IconButton once icon="refresh" label={DOWNLOADS.retry(title)} onPress={() => add(id)} />}
        <IconButton once icon="close" label={DOWNLOADS.stop(title)} onPress={() => remove(id)} />
      </>
    );
  }

  return (
    <>
      {items.length === 0 ? (
        empty
      ) : (
        <LongList
          data={items}
          ListHeaderComponent={
            <Text variant="label" tone={removalFailed ? 'danger' : 'muted'} aria-live="polite" style={styles.total}>
              {removalFailed ? DOWNLOADS.notDeleted : DOWNLOADS.total(downloads.length, formatBytes(bytes))}
            </Text>
          }
          renderItem={({ item }) => (
            <SavedScore scoreId={item.id} note={noteOf(item, isVip)}>
              {(title) => buttons(item, title)}
            </SavedScore>
          )}
        />
      )}
      {askedAbout && <DownloadSheet download={askedAbout} title={asked.title} onClose={() => setAsked(undefined)} />}
      <DownloadUndo />
    </>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m, paddingBottom: SPACE.s },
});
