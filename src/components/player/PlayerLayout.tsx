import { useDeferredValue, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useDisplay } from '../../hooks/player/useDisplay';
import { useLoopPicker } from '../../hooks/player/useLoopPicker';
import { usePianoLoading } from '../../hooks/player/usePianoLoading';
import { useReader } from '../../hooks/player/useReader';
import { useSafeSize } from '../../hooks/player/useSafeSize';
import { themedStyles } from '../../hooks/themedStyles';
import { usePlayerState } from '../../hooks/usePlayerState';
import { BAR_HEIGHT, playerLayout } from '../../lib/playerLayout';
import { chooseFormat } from '../../lib/reading/format';
import type { Score } from '../../lib/score/parse';
import { KeyboardPanel } from '../keyboard/KeyboardPanel';
import { Controls } from './controls/Controls';
import { HandPicker } from './controls/HandPicker';
import { PositionBar } from './controls/PositionBar';
import { Header } from './Header';
import { PlayerEffects } from './PlayerEffects';
import { ScoreView } from './score/ScoreView';
import { SoundFailure } from './SoundFailure';
import { Summary } from './Summary';

/** Arranges the Player's parts. It does not render again as the music plays; each part watches what it shows. */
export function PlayerLayout({ sheet }: { sheet: Score }) {
  const styles = useStyles();
  const screen = useSafeSize();
  const [display] = useDisplay();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const keyboard = usePlayerState((state) => state.playAlong) || display.keyboard;
  const { sideways, hasPositionBar, keysHeight, score } = playerLayout(screen, { keyboard });
  const scoreSize = isFullScreen ? screen : score;
  const reader = useReader(sheet, scoreSize, chooseFormat(screen, display.noteSize, sheet.layout));
  const loopPicker = useLoopPicker(reader);
  const sound = usePianoLoading();
  // The notation is painted first, and everything else a moment later.
  const settled = useDeferredValue(true, false);

  const controls = <Controls loopPicker={loopPicker} />;
  const position = <PositionBar reader={reader} loopPicker={loopPicker} />;
  function enterFullScreen() {
    if (loopPicker.picking) loopPicker.toggle();
    setIsFullScreen(true);
  }

  return (
    <>
      {isFullScreen ? (
        <View style={[StyleSheet.absoluteFill, styles.paper]}>
          <StatusBar hidden />
        </View>
      ) : (
        <View style={styles.header}>
          {settled && (
            <Header reader={reader} soundProgress={sound.progress} onFullScreen={enterFullScreen}>
              {sideways && controls}
            </Header>
          )}
        </View>
      )}
      <View style={[styles.paper, scoreSize]}>
        <ScoreView {...{ reader, loopPicker, settled, isFullScreen }} onShowControls={() => setIsFullScreen(false)} />
      </View>
      {settled && (
        <>
          <View style={isFullScreen && styles.hidden}>
            {hasPositionBar && <View style={styles.position}>{position}</View>}
            {!keyboard && (
              <View style={styles.hands}>
                {sheet.playable && <HandPicker />}
                {position}
              </View>
            )}
            {!sideways && <View style={styles.controls}>{controls}</View>}
            {keyboard && (
              <KeyboardPanel width={screen.width} keysHeight={keysHeight}>
                {sideways && position}
              </KeyboardPanel>
            )}
          </View>
          <Summary />
          <SoundFailure {...sound} />
          <PlayerEffects reader={reader} />
        </>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  header: { height: BAR_HEIGHT.header },
  paper: { overflow: 'hidden', backgroundColor: colours.paper },
  hidden: { display: 'none' },
  position: { height: BAR_HEIGHT.position, flexDirection: 'row' },
  hands: { height: BAR_HEIGHT.keyboardTools, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.s },
  controls: {
    height: BAR_HEIGHT.controls,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
  },
}));
