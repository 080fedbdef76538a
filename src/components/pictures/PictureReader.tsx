import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { FOOTER_HEIGHT } from '../../constants/pictures';
import { PICTURES } from '../../constants/strings/pictures';
import { PLAYER } from '../../constants/strings/player';
import { BAR_TEXT_SCALE, SPACE } from '../../constants/theme';
import { useLibrary } from '../../context/LibraryProvider';
import { useReadingRecorder } from '../../hooks/library/usePracticeRecorder';
import { useClick } from '../../hooks/pictures/useClick';
import { usePictureReading } from '../../hooks/pictures/usePictureReading';
import { usePedalTurns } from '../../hooks/player/usePageTurns';
import { useSafeSize } from '../../hooks/player/useSafeSize';
import { themedStyles } from '../../hooks/themedStyles';
import { lineOnOtherSource, type Line } from '../../lib/pictures/lines';
import { BAR_HEIGHT } from '../../lib/playerLayout';
import { isSideways } from '../../lib/reading/format';
import type { Direction } from '../../lib/reading/handTurns';
import type { PictureScore } from '../../lib/userScores/document';
import { BackButton } from '../common/BackButton';
import { IconButton } from '../common/IconButton';
import { TextScaleLimit } from '../common/Text';
import { TapZones } from '../player/score/TapZones';
import { TitleButton } from '../player/TitleButton';
import { BookmarksSheet } from './BookmarksSheet';
import { Footer } from './Footer';
import { GoToPageSheet } from './GoToPageSheet';
import { JumpInstruction, LineTargets } from './JumpPicker';
import { OriginalPage } from './OriginalPage';
import { PageCounter, PageSlider, PictureControls } from './PictureControls';
import { PictureOptions } from './PictureOptions';
import { PictureView } from './PictureView';
import { barStyles } from '../player/barStyles';

type Showing = { kind: 'lines' | 'fullScreen' | 'original' } | { kind: 'picking'; from?: Line };

/** The Player of a score made of pictures. */
export function PictureReader({ score }: { score: PictureScore }) {
  const styles = useStyles();
  const library = useLibrary();
  const [showing, setShowing] = useState<Showing>({ kind: 'lines' });
  const [sheet, setSheet] = useState<'options' | 'bookmarks' | 'goTo'>();
  const showLines = () => setShowing({ kind: 'lines' });
  const closeSheet = () => setSheet(undefined);
  const isFullScreen = showing.kind === 'fullScreen';
  const picking = showing.kind === 'picking' ? showing : undefined;

  const screen = useSafeSize();
  const sideways = isSideways(screen);
  const bars = BAR_HEIGHT.header + (sideways ? 0 : BAR_HEIGHT.position + BAR_HEIGHT.controls);
  const size = { width: screen.width, height: screen.height - (isFullScreen ? FOOTER_HEIGHT : bars) };
  const reading = usePictureReading(score, size, {
    opensAt: library.get('picturePlace', score.id),
    asWritten: picking !== undefined,
    onMove(place) {
      library.set('picturePlace', score.id, place);
      library.addRecent(score);
    },
  });
  const { line, lines } = reading;
  const click = useClick(score.id);
  const original =
    showing.kind === 'original' && score.sourcePages.find(({ sourcePage }) => sourcePage === line?.picture.sourcePage);

  const turn = (by: Direction) =>
    original && line ? reading.goTo(lineOnOtherSource(lines, line, by)) : reading.turn(by);
  usePedalTurns(turn);
  useReadingRecorder(score);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function pick(picked: Line) {
    const from = lines[picking?.from?.index ?? -1];
    if (!from) return setShowing({ kind: 'picking', from: picked });
    reading.jumps.add(from, picked);
    showLines();
  }

  const pages = original && line ? { ...reading.pages, first: line.page, last: line.page } : reading.pages;
  const counter = <PageCounter pages={pages} onTurn={turn} onPress={() => setSheet('goTo')} />;
  const controls = (
    <PictureControls
      click={click}
      showsOriginal={!!original}
      onOriginal={() => setShowing({ kind: original ? 'lines' : 'original' })}
      onBookmarks={() => setSheet('bookmarks')}
    />
  );
  const status = original ? PICTURES.originalHint : score.status === 'working' ? PICTURES.working : undefined;

  return (
    <>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        {isFullScreen && (
          <View style={[StyleSheet.absoluteFill, styles.paper]}>
            <StatusBar hidden />
          </View>
        )}
        {picking && (
          <View style={barStyles.header}>
            <JumpInstruction reading={reading} from={picking.from} onCancel={showLines} />
          </View>
        )}
        {!isFullScreen && !picking && (
          <View style={barStyles.header}>
            <BackButton />
            <TitleButton score={score} status={status} onFullScreen={() => setShowing({ kind: 'fullScreen' })} />
            {sideways && controls}
            {sideways && counter}
            <IconButton
              icon="tune-variant"
              label={PLAYER.options}
              onPress={() => setSheet('options')}
              testID="player-options"
            />
          </View>
        )}
        <View style={[styles.paper, size]}>
          {original ? (
            <OriginalPage key={original.sourcePage} page={original} size={size} onTurn={turn} />
          ) : (
            <PictureView reading={reading} onTurn={turn}>
              {picking ? (
                <LineTargets reading={reading} from={picking.from} onPick={pick} />
              ) : (
                <TapZones onTurn={turn} onShowControls={isFullScreen ? showLines : undefined} />
              )}
            </PictureView>
          )}
        </View>
        {isFullScreen && <Footer words={status} pages={pages} />}
        {!isFullScreen && !sideways && (
          <>
            <View style={styles.position}>
              <PageSlider reading={reading} />
              {counter}
            </View>
            <View style={barStyles.controls}>{controls}</View>
          </>
        )}
      </TextScaleLimit>
      {sheet === 'goTo' && <GoToPageSheet reading={reading} onClose={closeSheet} />}
      {sheet === 'bookmarks' && line && <BookmarksSheet reading={reading} line={line} onClose={closeSheet} />}
      {sheet === 'options' && (
        <PictureOptions
          {...{ reading, click }}
          onAddJump={() => {
            closeSheet();
            setShowing({ kind: 'picking' });
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  paper: { overflow: 'hidden', backgroundColor: colours.paper },
  position: { height: BAR_HEIGHT.position, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.xs },
}));
