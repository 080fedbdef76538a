import { Pressable, StyleSheet, View } from 'react-native';
import { PICTURES } from '../../constants/strings/pictures';
import { PLAYER } from '../../constants/strings/player';
import { RADIUS, SPACE } from '../../constants/theme';
import type { PictureReading } from '../../hooks/pictures/usePictureReading';
import { themedStyles } from '../../hooks/themedStyles';
import type { Line } from '../../lib/pictures/lines';
import { Button } from '../common/Button';
import { guardedPress } from '../common/guardedPress';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { boxStyle } from '../player/score/boxStyle';
import { lineName } from './lineName';

interface Props {
  reading: PictureReading;
  /** The end that has been picked. */
  from: Line | undefined;
}

/** Makes each line on screen a button, for picking the ends of a jump. */
export function LineTargets({ reading: { view, lines }, from, onPick }: Props & { onPick(line: Line): void }) {
  const targets = useStyles();
  return view.slots.map(({ tile: { line }, drawn }, index) => (
    <Pressable
      key={index}
      role="button"
      aria-label={lineName(lines, line)}
      onPress={guardedPress(() => onPick(line), true)}
      style={({ pressed }) => [
        targets.line,
        (pressed || line.index === from?.index) && targets.picked,
        boxStyle(drawn),
      ]}
    />
  ));
}

/** Says which end to pick. Its arrows turn, as a tap on the page now picks. */
export function JumpInstruction({ reading, from, onCancel }: Props & { onCancel(): void }) {
  return (
    <View style={styles.bar}>
      <Text variant="strong" tone="accent" role="alert" numberOfLines={2} style={styles.words}>
        {from ? PICTURES.pickTo : PICTURES.pickFrom}
      </Text>
      <IconButton icon="chevron-left" label={PLAYER.previousPage} onPress={() => reading.turn(-1)} />
      <IconButton icon="chevron-right" label={PLAYER.nextPage} onPress={() => reading.turn(1)} />
      <Button compact mode="text" label={PLAYER.cancel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.m, paddingRight: SPACE.xs },
  words: { flex: 1 },
});

const useStyles = themedStyles((colours) => ({
  line: { borderRadius: RADIUS, borderWidth: 1, borderColor: colours.rule },
  picked: { backgroundColor: colours.measure },
}));
