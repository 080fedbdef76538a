import { StyleSheet, View } from 'react-native';
import { SPINNER_DELAY_MS } from '../../constants/catalogue';
import { COMMON } from '../../constants/strings/common';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { useDebounced } from '../../hooks/useDebounced';
import { useImage } from '../../hooks/catalogue/useImage';
import { Button } from './Button';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** Covers its parent while the `PageImage` of this path is slow or has failed. */
export function PageStatus({ path = '' }: { path: string | undefined }) {
  const styles = useStyles();
  const { status, retry } = useImage(path);
  const isSlow = useDebounced(status !== 'loaded', SPINNER_DELAY_MS, false);

  if (status === 'failed') {
    return (
      <View style={[StyleSheet.absoluteFill, styles.failed]}>
        <Text variant="title" role="alert">
          {COMMON.pageMissing}
        </Text>
        <Button label={COMMON.retry} onPress={retry} />
      </View>
    );
  }
  if (status === 'loaded' || !isSlow) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.waiting]}>
      <Spinner />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  failed: { alignItems: 'center', justifyContent: 'center', gap: SPACE.s, backgroundColor: colours.paper },
  waiting: { pointerEvents: 'none' },
}));
