import { View } from 'react-native';
import { PLAYER } from '../../../constants/strings/player';
import { RADIUS } from '../../../constants/theme';
import { themedStyles } from '../../../hooks/themedStyles';
import { usePlayerState } from '../../../hooks/usePlayerState';
import type { Frame } from '../../../lib/score/frames';
import { boxStyle } from './boxStyle';

/** As a share of the page's width: a little wider than a note head. */
const CURSOR_WIDTH = 0.03;

/** The current measure and the cursor at its sounding notes. Only this renders for each note. */
export function Highlight({ frame }: { frame: Frame }) {
  const styles = useStyles();
  const measure = usePlayerState(({ step }) => (frame.measures.includes(step.measure) ? step.measure : undefined));
  const cursorX = usePlayerState((state) => (state.step.measure === measure ? state.cursorX : undefined));
  if (!measure) return null;

  const { box, label } = measure;
  const cursor = cursorX !== undefined && { ...box, x: cursorX - CURSOR_WIDTH / 2, w: CURSOR_WIDTH };
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={PLAYER.measure(label)}
        style={[styles.measure, boxStyle(box, frame.pageSize)]}
        testID="current-measure"
      />
      {cursor && <View style={[styles.cursor, boxStyle(cursor, frame.pageSize)]} testID="cursor" />}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  measure: { borderRadius: RADIUS, backgroundColor: colours.measure },
  cursor: { borderRadius: 99, backgroundColor: colours.cursor },
}));
