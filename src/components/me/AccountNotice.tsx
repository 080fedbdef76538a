import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ACCOUNT } from '../../constants/strings/account';
import { SPACE, TOUCH } from '../../constants/theme';
import { useAccountModel } from '../../context/AccountProvider';
import { useAccountState } from '../../hooks/me/useAccountState';
import { usePendingSignOuts } from '../../hooks/me/usePendingSignOuts';
import { NoticeBar } from '../common/NoticeBar';

/** Mounted once. It has a deleted account's data erased, and says why on whichever screen is open. */
export function AccountNotice() {
  const { dismissDeletion } = useAccountModel();
  usePendingSignOuts();
  if (!useAccountState((state) => state.wasDeletedElsewhere)) return null;
  return (
    <Portal>
      <View style={styles.aboveTabs}>
        <NoticeBar stays onDismiss={dismissDeletion}>
          {ACCOUNT.deleted}
        </NoticeBar>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  aboveTabs: { flex: 1, marginBottom: TOUCH + SPACE.m, pointerEvents: 'box-none' },
});
