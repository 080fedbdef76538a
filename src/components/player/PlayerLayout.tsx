import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLoopPicker } from '../../hooks/player/useLoopPicker';
import { usePageTurns } from '../../hooks/player/usePageTurns';
import { usePlayPause } from '../../hooks/player/usePlayPause';
import { BAR_HEIGHT, playerLayout } from '../../lib/playerLayout';
import { Controls } from './controls/Controls';
import { PositionBar } from './controls/PositionBar';
import { Header } from './Header';
import { KeyboardPanel } from '../keyboard/KeyboardPanel';
import { PlayerEffects } from './PlayerEffects';
import { ScoreView } from './score/ScoreView';
import { SoundFailure } from './SoundFailure';
import { Summary } from './Summary';

/** Arranges the Player's parts. It renders again only to turn the page; each part watches what it shows. */
export function PlayerLayout() {
  const frame = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const width = frame.width - left - right;
  const { sideways, keysHeight, score } = playerLayout({ width, height: frame.height - top - bottom });
  const pages = usePageTurns(score);
  const loopPicker = useLoopPicker();
  const playPause = usePlayPause();
  // The notation is painted first, and everything else a moment later.
  const settled = useDeferredValue(true, false);

  const controls = <Controls loopPicker={loopPicker} playPause={playPause} />;
  const position = <PositionBar pages={pages} loopPicker={loopPicker} />;

  return (
    <>
      <View style={styles.header}>{settled && <Header>{sideways && controls}</Header>}</View>
      <ScoreView size={score} pages={pages} loopPicker={loopPicker} settled={settled} />
      {settled && (
        <>
          {!sideways && <View style={styles.position}>{position}</View>}
          {!sideways && <View style={styles.controls}>{controls}</View>}
          <KeyboardPanel width={width} keysHeight={keysHeight}>
            {sideways && position}
          </KeyboardPanel>
          <Summary onPlayAgain={playPause.toggle} />
          <SoundFailure {...playPause} />
          <PlayerEffects />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { height: BAR_HEIGHT.header },
  position: { height: BAR_HEIGHT.position, flexDirection: 'row' },
  controls: {
    height: BAR_HEIGHT.controls,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
  },
});
