import { View } from 'react-native';
import { PLAYER } from '../../../constants/strings/player';
import { RADIUS } from '../../../constants/theme';
import { useOpenScore } from '../../../context/PlayerProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import { Tappable } from '../../common/Tappable';
import { Text } from '../../common/Text';

const CHOICES = { left: ['left'], both: ['left', 'right'], right: ['right'] } as const;

/** Also the legend: each choice is underlined in its keys' colours. */
export function HandPicker() {
  const styles = useStyles();
  const { player, score } = useOpenScore();
  const chosen = usePlayerState((state) => state.hands);
  return (
    <View role="radiogroup" aria-label={PLAYER.hands} style={styles.picker}>
      {(['left', 'both', 'right'] as const).map((hands) => (
        <Tappable
          key={hands}
          role="radio"
          aria-label={PLAYER.handName[hands]}
          aria-checked={hands === chosen}
          disabled={hands !== 'both' && !score.tracks.some((track) => track.hand === hands)}
          onPress={() => player.setHands(hands)}
          style={styles.target}
          testID={`hand-${hands}`}
        >
          <View style={[styles.choice, hands === chosen && styles.chosen]}>
            <Text variant="strong" tone={hands === chosen ? 'ground' : 'ink'}>
              {PLAYER.hand[hands]}
            </Text>
            <View style={styles.slots}>
              {CHOICES[hands].map((hand) => (
                <View key={hand} style={[styles.slot, styles[hand]]} />
              ))}
            </View>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  picker: { flexDirection: 'row' },
  target: { justifyContent: 'center' },
  choice: { alignItems: 'center', gap: 1, paddingHorizontal: 7, paddingTop: 3, paddingBottom: 5, borderRadius: RADIUS },
  chosen: { backgroundColor: colours.ink },
  slots: { flexDirection: 'row', gap: 2, width: 28 },
  slot: { flex: 1, height: 4, borderRadius: 2 },
  left: { backgroundColor: colours.left },
  right: { backgroundColor: colours.right },
}));
