import { StyleSheet, View } from 'react-native';
import { DOWNLOADS } from '../../constants/strings/downloads';
import { SPACE, TOUCH } from '../../constants/theme';
import { useMembership } from '../../context/MembershipProvider';
import { useSummaries } from '../../hooks/catalogue/useSummaries';
import { useDownloadActions } from '../../hooks/downloads/useDownloadActions';
import { useDownloads, useTransfers } from '../../hooks/downloads/useDownloads';
import { opensAsPreview } from '../../lib/downloads/manifest';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** Says "All downloaded" only if every one of the pieces will open whole with no network. */
export function DownloadAllButton({ ids }: { ids: string[] }) {
  const { add } = useDownloadActions();
  const { isVip } = useMembership();
  const saved = useDownloads((state) => state.saved);
  const transfers = useTransfers((all) => all);
  const missing = useSummaries(ids).filter(({ id }) => !saved.has(id));
  const held = ids.flatMap((id) => saved.get(id) ?? []);
  if (held.length + missing.length === 0) return null;

  if (missing.length === 0) {
    const previews = held.filter((download) => opensAsPreview(download, isVip)).length;
    const whole = held.length - previews;
    const isAll = whole === ids.length;
    return (
      <View testID="download-all" aria-live="polite" style={styles.status}>
        <Icon name={isAll ? 'check' : 'information-outline'} size={18} tone="muted" />
        <Text tone="muted" style={styles.words}>
          {isAll ? DOWNLOADS.allDone : DOWNLOADS.someDone(whole, ids.length, previews)}
        </Text>
      </View>
    );
  }

  const started = missing.flatMap(({ id }) => transfers.get(id) ?? []);
  const failed = started.filter(({ failure }) => failure).length;
  const isBusy = started.length > failed;
  const idle = failed > 0 ? DOWNLOADS.allFailed(failed) : DOWNLOADS.all;
  return (
    <Button
      testID="download-all"
      icon="tray-arrow-down"
      label={isBusy ? DOWNLOADS.allProgress(held.length + 1, held.length + missing.length) : idle}
      loading={isBusy}
      onPress={() => missing.forEach(({ id }) => add(id))}
    />
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.s, minHeight: TOUCH },
  words: { flexShrink: 1 },
});
