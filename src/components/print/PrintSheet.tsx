import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FAILURES } from '../../constants/strings/common';
import { PRINT } from '../../constants/strings/print';
import { FONTS, SPACE } from '../../constants/theme';
import { usePdf, type PdfAction } from '../../hooks/print/usePdf';
import { formatPageRange, parsePageRange, type RangeFault } from '../../lib/print/pageRange';
import type { ScoreSummary } from '../../lib/score/schema';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { Thumbnails } from './Thumbnails';

function faultWords(fault: RangeFault): string {
  const { faults } = PRINT;
  switch (fault.kind) {
    case 'empty':
      return faults.empty;
    case 'character':
      return faults.character(fault.character);
    case 'backwards':
      return faults.backwards(fault.from, fault.to);
    case 'noSuchPage':
      return faults.noSuchPage(fault.page, fault.pageCount);
    default:
      return faults[fault.kind](fault.part);
  }
}

interface Props {
  score: ScoreSummary;
  pageCount: number;
  onClose(): void;
}

export function PrintSheet({ score, pageCount, onClose }: Props) {
  const [text, setText] = useState(pageCount === 1 ? '1' : `1-${pageCount}`);
  const range = parsePageRange(text, pageCount);
  const pages = 'pages' in range ? range.pages : [];
  const { run, busy, failure } = usePdf(score);
  const words = failure === 'device' ? PRINT.failed : failure && FAILURES[failure];

  const toggle = (page: number) =>
    setText(formatPageRange(pages.includes(page) ? pages.filter((other) => other !== page) : [...pages, page]));
  const action = (name: PdfAction) => ({
    disabled: pages.length === 0 || busy !== undefined,
    loading: busy === name,
    onPress: () => run(name, pages),
    style: styles.action,
  });

  return (
    <BottomSheet title={PRINT.title} onClose={onClose} testID="print-sheet">
      <Thumbnails id={score.id} pageCount={pageCount} chosen={pages} onToggle={toggle} />
      <TextField
        testID="page-range"
        label={PRINT.range}
        value={text}
        onChangeText={setText}
        placeholder={PRINT.example}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
        style={styles.range}
        error={'fault' in range ? faultWords(range.fault) : undefined}
      />
      {pages.length > 0 && (
        <Text variant="small" tone="muted" aria-live="polite" style={styles.count}>
          {PRINT.chosen(pages.length, pageCount)}
        </Text>
      )}
      {words && <Text role="alert" tone="danger">{`${words.title}. ${words.hint}`}</Text>}
      <View style={styles.actions}>
        <Button icon="printer-outline" label={PRINT.print} testID="print-pdf" {...action('print')} />
        <Button mode="contained" icon="file-pdf-box" label={PRINT.save} testID="save-pdf" {...action('save')} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  range: { fontFamily: FONTS.mono },
  count: { marginTop: -SPACE.m },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  action: { flexGrow: 1, justifyContent: 'center' },
});
