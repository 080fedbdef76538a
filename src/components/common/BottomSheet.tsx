import type { PropsWithChildren } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON } from '../../constants/strings/common';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { Button } from './Button';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
  doneTestID?: string;
}

/** Open while mounted. Done, a tap outside and Android's back button close it. */
export function BottomSheet({ title, onClose, doneTestID, children }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden focusable={false} onPress={onClose} style={[StyleSheet.absoluteFill, styles.scrim]} />
      <View style={styles.sheet}>
        <View style={styles.header}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <Button mode="text" label={COMMON.done} onPress={onClose} testID={doneTestID} />
        </View>
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.xl }]}>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { backgroundColor: colours.scrim },
  sheet: {
    marginTop: 'auto',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    maxHeight: '92%',
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    backgroundColor: colours.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.l, paddingVertical: SPACE.s },
  title: { flex: 1 },
  content: { gap: SPACE.l, paddingHorizontal: SPACE.l },
}));
