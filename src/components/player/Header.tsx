import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAYER } from '../../constants/strings/player';
import { SPACE } from '../../constants/theme';
import type { Reader } from '../../lib/reading/reader';
import { BackButton } from '../common/BackButton';
import { IconButton } from '../common/IconButton';
import { OptionsSheet } from './options/OptionsSheet';

/** `children` stand between Back and Practice options. */
export function Header({ reader, children }: PropsWithChildren<{ reader: Reader }>) {
  const [showsOptions, setShowsOptions] = useState(false);
  return (
    <View style={styles.header}>
      <BackButton />
      {children}
      <IconButton
        icon="tune-variant"
        label={PLAYER.options}
        onPress={() => setShowsOptions(true)}
        testID="player-options"
      />
      {showsOptions && <OptionsSheet reader={reader} onClose={() => setShowsOptions(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.xs },
});
