import { StyleSheet } from 'react-native';
import { DOWNLOADS } from '../../constants/strings/downloads';
import { useDownloadActions } from '../../hooks/downloads/useDownloadActions';
import { useTransfers } from '../../hooks/downloads/useDownloads';
import { Banner } from '../common/Banner';
import { failureWords } from './failureWords';

export function DownloadFailure({ id }: { id: string }) {
  const { add } = useDownloadActions();
  const transfer = useTransfers((all) => all.get(id));
  if (!transfer?.failure) return null;
  const { title, hint } = failureWords(transfer.failure);
  return <Banner title={DOWNLOADS.failed} hint={`${title}. ${hint}`} onRetry={() => add(id)} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: 0, marginVertical: 0 } });
