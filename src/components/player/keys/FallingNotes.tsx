import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useOpenScore } from '../../../context/PlayerProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import { keyOf, KEYS, noteName } from '../../../lib/keyboard/keys';
import type { Pane } from '../../../lib/keyboard/panes';
import { laneScale, notesOnSheet, sheetsInView } from '../../../lib/playback/lane';
import type { Hands, Timeline } from '../../../lib/timeline/timeline';
import { ScrollLayer, type ScrollLayerHandle } from './ScrollLayer';

interface SheetProps {
  timeline: Timeline;
  hands: Hands;
  index: number;
  pane: Pane;
  scale: number;
}

/** In points: a slot is this much narrower than its key, and this much shorter than its note. */
const INSET = 2;
const LEAST_LENGTH = 5;
/** The lane is ruled at C and F, where the black keys leave a gap. */
const RULED = KEYS.filter(({ midi }) => ['C', 'F'].includes(noteName(midi)));

/** The notes of one span of time, rendered once. A note's distance from the bottom is its time in the piece. */
const Sheet = memo(function Sheet({ timeline, hands, index, pane, scale }: SheetProps) {
  const styles = useStyles();
  return notesOnSheet(timeline, hands, index).map(({ note, atMs, endMs }, at) => {
    const key = keyOf(note.midi);
    if (key.left + key.width <= pane.left || key.left >= pane.left + pane.span) return null;
    const place = {
      left: (key.left - pane.left) * pane.keyWidth + INSET / 2,
      width: key.width * pane.keyWidth - INSET,
      bottom: atMs * scale,
      height: Math.max(LEAST_LENGTH, (endMs - atMs) * scale - INSET),
    };
    return (
      <View
        key={at}
        style={[styles.slot, styles[note.hand], key.black && styles.black, place]}
        testID={`falling-${note.midi}`}
      />
    );
  });
});

/** The notes to come, falling onto a pane's keys. A frame moves one view, and renders no note again. */
export const FallingNotes = memo(function FallingNotes({ pane }: { pane: Pane }) {
  const styles = useStyles();
  const { player, score } = useOpenScore();
  const timeline = usePlayerState((state) => state.timeline);
  const hands = usePlayerState((state) => state.hands);
  const playing = usePlayerState((state) => state.playing);
  const scale = useMemo(() => laneScale(score, pane.headroom), [score, pane.headroom]);
  const layer = useRef<ScrollLayerHandle>(null);
  const [first, setFirst] = useState(0);
  const [last, setLast] = useState(-1);

  useEffect(() => {
    let shownMs: number;
    let frame: number;
    function show() {
      if (player.positionMs === shownMs) return;
      shownMs = player.positionMs;
      const inView = sheetsInView(timeline, shownMs, pane.headroom / scale);
      layer.current?.moveDown(shownMs * scale);
      setFirst(inView.first);
      setLast(inView.last);
    }
    function everyFrame() {
      frame = requestAnimationFrame(everyFrame);
      show();
    }
    if (!playing) {
      show();
      return player.subscribe(show);
    }
    everyFrame();
    return () => cancelAnimationFrame(frame);
  }, [player, timeline, playing, pane.headroom, scale]);

  return (
    <View aria-hidden style={styles.lane} testID="falling-notes">
      {RULED.map(({ midi, left }) => (
        <View key={midi} style={[styles.rule, { left: (left - pane.left) * pane.keyWidth - 1 }]} />
      ))}
      <ScrollLayer ref={layer}>
        {Array.from({ length: last - first + 1 }, (_, at) => (
          <Sheet key={first + at} timeline={timeline} hands={hands} index={first + at} pane={pane} scale={scale} />
        ))}
      </ScrollLayer>
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  lane: { flex: 1, overflow: 'hidden', pointerEvents: 'none', backgroundColor: colours.surface },
  rule: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colours.rule },
  slot: { position: 'absolute', borderRadius: 6 },
  right: { backgroundColor: colours.right },
  left: { backgroundColor: colours.left },
  black: { zIndex: 1, borderWidth: 1.5, borderColor: colours.blackKey },
}));
