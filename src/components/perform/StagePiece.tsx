import { StyleSheet, View } from 'react-native';
import { COMMON, FAILURES } from '../../constants/strings/common';
import { PERFORM } from '../../constants/strings/perform';
import { SPACE } from '../../constants/theme';
import { useScore } from '../../hooks/catalogue/useScore';
import type { Piece } from '../../hooks/perform/useProgramme';
import { useLayoutFor } from '../../hooks/player/useLayoutFor';
import { isPictureScore } from '../../lib/userScores/document';
import { Button } from '../common/Button';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import { Footer } from '../pictures/Footer';
import { EngravedPiece } from './EngravedPiece';
import { MusicArea, type PieceProps } from './MusicArea';
import { PicturePiece } from './PicturePiece';

/** Loads one piece of a programme. One that does not open is a page that says so, and can be turned past. */
export function StagePiece({ piece, ...props }: PieceProps & { piece: Piece }) {
  const { score, failure, retry } = useScore(piece.id, useLayoutFor(piece.id));
  if (score && isPictureScore(score)) return <PicturePiece score={score} {...props} />;
  if (score) return <EngravedPiece key={score.measures.length} sheet={score} {...props} />;
  if (props.side !== 0) return null;
  return (
    <>
      <MusicArea size={props.size} isOnShow={false}>
        {failure ? (
          <View style={styles.failure}>
            <View role="alert" style={styles.passive}>
              <Text variant="title" style={styles.centred}>
                {PERFORM.didNotOpen(piece.title)}
              </Text>
              <Text tone="muted" style={styles.centred}>
                {PERFORM.didNotOpenHint(FAILURES[failure].title)}
              </Text>
            </View>
            <Button label={COMMON.retry} onPress={retry} />
          </View>
        ) : (
          <View style={[StyleSheet.absoluteFill, styles.passive]}>
            <Spinner />
          </View>
        )}
      </MusicArea>
      <Footer words={piece.title} upNext={props.endWords} />
    </>
  );
}

const styles = StyleSheet.create({
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.m, pointerEvents: 'box-none' },
  passive: { gap: SPACE.s, paddingHorizontal: SPACE.xl, pointerEvents: 'none' },
  centred: { textAlign: 'center' },
});
