import { StyleSheet, View } from 'react-native';
import { PICTURES } from '../../constants/strings/pictures';
import { IconButton } from '../common/IconButton';
import { Tappable } from '../common/Tappable';
import { OptionRow } from '../player/options/OptionRows';

interface Props {
  label: string;
  hint?: string;
  onPress(): void;
  onRemove(): void;
  testID: string;
}

/** A bookmark or a jump in a sheet. A tap goes there. */
export function PlaceRow({ label, hint, onPress, onRemove, testID }: Props) {
  return (
    <View style={styles.row}>
      <Tappable once onPress={onPress} style={styles.place} testID={testID}>
        <OptionRow label={label} hint={hint} />
      </Tappable>
      <IconButton once icon="close" label={PICTURES.remove(label)} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, place: { flex: 1 } });
