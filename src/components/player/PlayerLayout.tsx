import { useDeferredValue, useMemo, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLesson } from '../../hooks/learn/useLesson';
import { useLoopPicker } from '../../hooks/player/useLoopPicker';
import { useRememberedPage } from '../../hooks/player/useMemory';
import { usePianoLoading } from '../../hooks/player/usePianoLoading';
import { usePlayerLayout } from '../../hooks/player/usePlayerLayout';
import { useReader } from '../../hooks/player/useReader';
import { themedStyles } from '../../hooks/themedStyles';
import { BAR_HEIGHT } from '../../lib/playerLayout';
import type { Score } from '../../lib/score/parse';
import { PlayerInput } from '../input/PlayerInput';
import { LessonBar } from '../learn/LessonBar';
import { ChordHint } from './ChordHint';
import { Controls } from './controls/Controls';
import { HandPicker } from './controls/HandPicker';
import { PositionBar } from './controls/PositionBar';
import { Header } from './Header';
import { KeyboardPanel } from './keys/KeyboardPanel';
import { LiveTally } from './LiveTally';
import { LostHint } from './LostHint';
import { PlayerEffects } from './PlayerEffects';
import { ScoreView } from './score/ScoreView';
import { SoundFailure } from './SoundFailure';
import { Summary } from './Summary';
import { Title } from './Title';
import { barStyles } from './barStyles';

/** Arranges the Player's parts. It does not render again as the music plays; each part watches what it shows. */
export function PlayerLayout({ sheet, isLesson }: { sheet: Score; isLesson: boolean }) {
  const styles = useStyles();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const lesson = useLesson(isLesson);
  const layout = usePlayerLayout(sheet, lesson !== undefined);
  const { screen, format, score, sideways, hasPositionBar, keyboard, guide, keysHeight, laneHeight } = layout;
  const scoreSize = isFullScreen ? layout.fullScreen : score;
  // A notice takes its room from the score, so that it hides no music.
  const [noticeHeight, setNoticeHeight] = useState(0);
  const musicSize = useMemo(
    () => ({ ...scoreSize, height: Math.max(1, scoreSize.height - noticeHeight) }),
    [scoreSize, noticeHeight],
  );
  const reader = useReader(sheet, musicSize, format);
  useRememberedPage(reader, isLesson);
  const loopPicker = useLoopPicker(reader);
  const sound = usePianoLoading();
  // The notation is painted first, and everything else a moment later.
  const settled = useDeferredValue(true, false);

  const controls = <Controls loopPicker={loopPicker} />;
  const position =
    lesson && !loopPicker.picking ? (
      <LessonBar lesson={lesson} />
    ) : (
      <PositionBar reader={reader} loopPicker={loopPicker} />
    );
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
            <Header reader={reader}>
              <Title soundProgress={sound.progress} onFullScreen={enterFullScreen} />
              <LiveTally />
              {sideways && controls}
            </Header>
          )}
        </View>
      )}
      <View style={[styles.paper, scoreSize]}>
        <ScoreView {...{ reader, loopPicker, settled, isFullScreen }} onShowControls={() => setIsFullScreen(false)} />
        <ChordHint />
        {isFullScreen && <LostHint />}
        {settled && <PlayerInput onHeight={setNoticeHeight} />}
      </View>
      {settled && (
        <>
          <View style={isFullScreen && styles.hidden}>
            {hasPositionBar && <View style={styles.position}>{position}</View>}
            {!keyboard && (
              <View style={styles.hands}>
                {sheet.playable && !loopPicker.picking && <HandPicker />}
                {position}
              </View>
            )}
            {!sideways && <View style={barStyles.controls}>{controls}</View>}
          </View>
          {keyboard && (
            <View style={isFullScreen && !layout.isPlayedOn && styles.hidden}>
              <KeyboardPanel width={screen.width} hasTools={!isFullScreen} {...{ keysHeight, laneHeight, guide }}>
                {sideways && position}
              </KeyboardPanel>
            </View>
          )}
          <Summary />
          <SoundFailure {...sound} />
          <PlayerEffects reader={reader} isLesson={isLesson} />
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
}));
