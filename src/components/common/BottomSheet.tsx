import { useState, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON } from '../../constants/strings/common';
import { COLUMN, RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { useSheetTurn } from '../../hooks/useOpenSheets';
import { Button } from './Button';
import { guardedPress } from './guardedPress';
import { Text } from './Text';

export type ClosedBy = 'button' | 'back' | 'outside';

interface Props extends PropsWithChildren {
  title: string;
  onClose(by: ClosedBy): void;
  /** For a sheet that the user did not ask for: it holds back while any other is open. */
  waits?: boolean;
  /** For content in two columns. */
  wide?: boolean;
  closeLabel?: string;
  testID?: string;
  doneTestID?: string;
}

/** Open while mounted. Done, a tap outside and Android's back button close it. */
export function BottomSheet({
  title,
  onClose,
  waits = false,
  wide = false,
  closeLabel = COMMON.done,
  testID,
  doneTestID,
  children,
}: Props) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  if (!useSheetTurn(waits)) return null;
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => onClose('back')}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={guardedPress(() => onClose('outside'))}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.room, { marginTop: top + SPACE.l, marginRight: right, marginLeft: left }]}
      >
        <View style={[styles.sheet, wide && COLUMN]} testID={testID}>
          <View style={[styles.header, isScrolled && styles.ruled]}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <Button mode="text" label={closeLabel} onPress={() => onClose('button')} testID={doneTestID} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
            scrollEventThrottle={100}
            contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.xl }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { backgroundColor: colours.scrim },
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    backgroundColor: colours.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
    borderBottomColor: 'transparent',
  },
  ruled: { borderBottomColor: colours.rule },
  title: { flex: 1 },
  content: { gap: SPACE.l, paddingHorizontal: SPACE.l },
}));
