import type { PropsWithChildren, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../lib/reading/format';
import type { Direction } from '../../lib/reading/handTurns';

export interface PieceHandle {
  /** False if the piece has no more pages that way. */
  turn(by: Direction): boolean;
}

/** What the stage gives a piece of either kind. */
export interface PieceProps {
  /** 0 for the piece on show. The one before it waits at its end, and the one after it at its start. */
  side: number;
  /** The room for its music, above the footer. */
  size: Size;
  /** What the footer says on its last screen. */
  endWords: string;
  handle: Ref<PieceHandle> | undefined;
  /** Follow me has heard it played to the end. */
  onEnd(): void;
}

/** Lets taps through to the stage's zones beneath it. */
export function MusicArea({ size, isOnShow, children }: PropsWithChildren<{ size: Size; isOnShow: boolean }>) {
  return (
    <View style={[styles.area, size]} testID={isOnShow ? 'score-page' : undefined}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { pointerEvents: 'box-none' } });
