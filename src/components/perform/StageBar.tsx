import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { PERFORM } from '../../constants/strings/perform';
import { PLAYER } from '../../constants/strings/player';
import { BAR_TEXT_SCALE, SPACE } from '../../constants/theme';
import { useHasRealPiano } from '../../hooks/input/useInputStatus';
import type { Piece } from '../../hooks/perform/useProgramme';
import { useDisplay } from '../../hooks/player/useDisplay';
import { themedStyles } from '../../hooks/themedStyles';
import { BAR_HEIGHT } from '../../lib/playerLayout';
import { BottomSheet } from '../common/BottomSheet';
import { IconButton } from '../common/IconButton';
import { Text, TextScaleLimit } from '../common/Text';
import { Toggle } from '../player/controls/Toggle';
import { PieceList } from './PieceList';
import { TurningOptions } from './TurningOptions';

interface Props {
  pieces: Piece[];
  index: number;
  onChoose(index: number): void;
}

/** The controls that a tap in the middle brings. They lie over the music, so that no page is laid out again. */
export function StageBar({ pieces, index, onChoose }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [{ followsProgramme }, change] = useDisplay();
  const hasRealPiano = useHasRealPiano();
  const [sheet, setSheet] = useState<'programme' | 'options'>();
  const close = () => setSheet(undefined);
  return (
    <View style={styles.bar}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        <IconButton
          once
          icon="close"
          label={PERFORM.leave}
          onPress={() => navigation.goBack()}
          testID="perform-leave"
        />
        <View style={styles.words}>
          <Text variant="strong" role="heading" numberOfLines={1}>
            {pieces[index]?.title}
          </Text>
          <Text variant="small" tone="muted">
            {PERFORM.place(index + 1, pieces.length)}
          </Text>
        </View>
        {hasRealPiano && (
          <Toggle
            icon="book-open-page-variant-outline"
            label={PLAYER.follow}
            caption={PLAYER.followShort}
            on={followsProgramme}
            onPress={() => change({ followsProgramme: !followsProgramme })}
            testID="follow"
          />
        )}
        <IconButton
          icon="format-list-numbered"
          label={PERFORM.programme}
          onPress={() => setSheet('programme')}
          testID="programme"
        />
        <IconButton
          icon="tune-variant"
          label={PERFORM.turning}
          onPress={() => setSheet('options')}
          testID="player-options"
        />
      </TextScaleLimit>
      {sheet === 'programme' && (
        <BottomSheet title={PERFORM.programme} onClose={close}>
          <PieceList pieces={pieces} current={index} onChoose={onChoose} />
        </BottomSheet>
      )}
      {sheet === 'options' && (
        <BottomSheet title={PERFORM.turning} onClose={close} doneTestID="player-options-done">
          <TurningOptions />
        </BottomSheet>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: BAR_HEIGHT.controls,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: colours.rule,
    backgroundColor: colours.ground,
  },
  words: { flex: 1 },
}));
