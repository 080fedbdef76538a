import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PictureReading } from '../../hooks/pictures/usePictureReading';
import { useDisplay } from '../../hooks/player/useDisplay';
import { pinchedNoteSize } from '../../lib/reading/format';
import type { Direction } from '../../lib/reading/handTurns';
import { ScoreGestures } from '../player/score/ScoreGestures';
import { LineMarkers } from './LineMarkers';
import { PictureStatuses, PictureTiles } from './PictureTiles';

interface Props extends PropsWithChildren {
  reading: PictureReading;
  onTurn(by: Direction): void;
}

/** What is in the viewport of a score made of pictures. `children` are the touch targets over it. */
export function PictureView({ reading, onTurn, children }: Props) {
  const [{ noteSize }, changeDisplay] = useDisplay();
  return (
    <ScoreGestures onTurn={onTurn} onPinch={(factor) => changeDisplay({ noteSize: pinchedNoteSize(noteSize, factor) })}>
      <View style={styles.paper} testID="score-page">
        <PictureTiles reading={reading} drawsAhead />
        <LineMarkers reading={reading} />
        {children}
        <PictureStatuses reading={reading} />
      </View>
    </ScoreGestures>
  );
}

const styles = StyleSheet.create({ paper: { flex: 1 } });
