import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGES } from '../../constants/strings/userScores';
import { SPACE } from '../../constants/theme';
import { useDetailsDraft } from '../../hooks/userScores/useDetailsDraft';
import { useSavePiece } from '../../hooks/userScores/useOwnScoreActions';
import type { PictureScore } from '../../lib/userScores/document';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { DetailsFields } from './DetailsFields';
import { EditSheet } from './EditSheet';
import { ErrorText } from './ErrorText';
import { PageThumbnail } from './PageThumbnail';

interface Props {
  score: PictureScore;
  onSaved(pieceId: string): void;
  onClose(): void;
}

/** Each end of the range shows its page, as a book's printed numbers seldom match the file's. */
export function PieceSheet({ score: { id, composer, pages }, onSaved, onClose }: Props) {
  const draft = useDetailsDraft({ title: '', composer });
  const [typed, setTyped] = useState({ from: '1', to: String(pages.length) });
  const { save, busy, error } = useSavePiece(id, onSaved);
  const range = { from: Number(typed.from.normalize('NFKC')), to: Number(typed.to.normalize('NFKC')) };

  function errorOf(end: keyof typeof range): string | undefined {
    if (!pages[range[end] - 1]) return PAGES.noSuchPage(pages.length);
    return end === 'to' && range.to < range.from && !errorOf('from') ? PAGES.backwards : undefined;
  }
  function submit() {
    const details = draft.submit();
    if (details && !errorOf('from') && !errorOf('to')) save({ ...range, ...details });
  }

  return (
    <EditSheet title={PAGES.pieceTitle} isChanged={draft.isChanged} onClose={onClose} testID="piece-sheet">
      <View style={styles.ends}>
        {(['from', 'to'] as const).map((end) => (
          <View key={end} style={styles.end}>
            <PageThumbnail path={pages[range[end] - 1]?.thumbnailUrl} size={120} />
            <TextField
              testID={`piece-${end}`}
              label={PAGES[end]}
              inputMode="numeric"
              selectTextOnFocus
              value={typed[end]}
              error={typed[end] || draft.wasTried ? errorOf(end) : undefined}
              onChangeText={(text) => setTyped({ ...typed, [end]: text })}
            />
          </View>
        ))}
      </View>
      <DetailsFields draft={draft} onSubmit={submit} />
      <ErrorText>{error}</ErrorText>
      <Button once mode="contained" label={PAGES.savePiece} loading={busy} onPress={submit} testID="save-piece" />
      <Text variant="small" tone="muted">
        {PAGES.pieceHint}
      </Text>
    </EditSheet>
  );
}

const styles = StyleSheet.create({ ends: { flexDirection: 'row', gap: SPACE.l }, end: { flex: 1, gap: SPACE.s } });
