import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { WHITE_KEYS } from '../../lib/keyboard/keys';
import type { Pane } from '../../lib/keyboard/panes';

export interface KeyWindowProps extends PropsWithChildren {
  pane: Pane;
  /** The platform has brought a focused key into view, leaving this white key in the middle. */
  onReveal?(centre: number): void;
}

/** Shows a pane's part of the whole keyboard. Its place and its scale come from one value, in one commit. */
export function KeyWindow({ pane: { box, left, keyWidth }, children }: KeyWindowProps) {
  return (
    <View style={[styles.window, box]}>
      <View style={{ width: WHITE_KEYS * keyWidth, height: box.height, left: -left * keyWidth }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ window: { position: 'absolute', overflow: 'hidden' } });
