import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { BAR_HEIGHT } from '../../lib/playerLayout';

/** The bars that the Player, the picture reader and a replay share. */
export const barStyles = StyleSheet.create({
  header: {
    height: BAR_HEIGHT.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  controls: {
    height: BAR_HEIGHT.controls,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
  },
});
