import { ScrollView, StyleSheet, View } from 'react-native';
import { PERFORM } from '../../constants/strings/perform';
import { SPACE } from '../../constants/theme';
import type { Piece } from '../../hooks/perform/useProgramme';
import { isPreviewOnly, needsNetwork } from '../../lib/perform/readiness';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { DownloadAllButton } from '../downloads/DownloadAllButton';
import { OptionGroup } from '../player/options/OptionRows';
import { PieceList } from './PieceList';
import { TurningOptions } from './TurningOptions';

/** Says what could go wrong on stage, while it can still be mended. */
export function BeforeStarting({ pieces, onStart }: { pieces: Piece[]; onStart(index: number): void }) {
  const missing = pieces.filter(({ readiness }) => needsNetwork(readiness)).length;
  const previews = pieces.filter(({ readiness }) => isPreviewOnly(readiness)).length;
  const words = [missing > 0 ? PERFORM.notHere(missing) : PERFORM.allHere, previews > 0 && PERFORM.previews(previews)];
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Text aria-live="polite" testID="perform-readiness">
          {words.filter(Boolean).join(' ')}
        </Text>
        {missing > 0 && <DownloadAllButton ids={pieces.map(({ id }) => id)} />}
        <PieceList pieces={pieces} onChoose={onStart} />
        <OptionGroup title={PERFORM.turning}>
          <TurningOptions />
        </OptionGroup>
      </ScrollView>
      <View style={styles.start}>
        <Button once mode="contained" label={PERFORM.start} onPress={() => onStart(0)} testID="perform-start" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.m, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  start: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
