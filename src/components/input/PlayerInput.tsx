import { StyleSheet, View } from 'react-native';
import { usePlayerInput } from '../../hooks/input/usePlayerInput';
import { useTransposition } from '../../hooks/input/useTransposition';
import { usePlayerState } from '../../hooks/player/usePlayerState';
import { InputNotice } from './InputNotice';

/** Joins the chosen real piano to the open player. When something is amiss it shows a notice, and tells its height. */
export function PlayerInput({ onHeight }: { onHeight(height: number): void }) {
  usePlayerInput();
  return (
    <View style={styles.foot} onLayout={(event) => onHeight(event.nativeEvent.layout.height)}>
      <InputNotice inLine needsNotes={usePlayerState((state) => state.takesNotes)} offer={useTransposition()} />
    </View>
  );
}

const styles = StyleSheet.create({ foot: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
