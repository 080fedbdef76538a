import { View } from 'react-native';
import { themedStyles } from '../../../hooks/themedStyles';
import type { LoopPicker } from '../../../hooks/player/useLoopPicker';
import type { PageTurns } from '../../../hooks/player/usePageTurns';
import type { Size } from '../../../lib/score/frames';
import { FrameView } from './FrameView';
import { Swipeable } from './Swipeable';

interface Props {
  size: Size;
  pages: PageTurns;
  loopPicker: LoopPicker;
  /** False for the first paint, which draws one page and no more. */
  settled: boolean;
}

/** The pages, side by side. Those that may show next are already drawn off screen, so a turn is never blank. */
export function ScoreView({ size, pages, loopPicker, settled }: Props) {
  const styles = useStyles();
  const { frames, shown, current, upcoming, turn } = pages;
  const mounted = settled
    ? [...new Set([shown - 1, shown, shown + 1, current, upcoming])].sort((a, b) => a - b)
    : [shown];

  return (
    <View style={[styles.view, size]}>
      <Swipeable onTurn={turn}>
        {mounted.map((index) => {
          const frame = frames[index];
          return (
            frame && (
              <View
                key={index}
                aria-hidden={index !== shown}
                style={[styles.slot, size, { left: (index - shown) * size.width }]}
              >
                <FrameView
                  frame={frame}
                  shown={index === shown}
                  pickedFrom={loopPicker.picking?.from}
                  onTapMeasure={settled && index === shown ? loopPicker.tapMeasure : undefined}
                />
              </View>
            )
          );
        })}
      </Swipeable>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  view: { overflow: 'hidden', backgroundColor: colours.paper },
  slot: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
}));
