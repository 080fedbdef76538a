import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { OWN_SCORE, PAGES } from '../../constants/strings/userScores';
import { SPACE } from '../../constants/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useServerAction } from '../../hooks/userScores/useServerAction';
import type { PictureScore } from '../../lib/userScores/document';
import { chosenPages, editablePages, movePage, rotated, type EditedPage } from '../../lib/userScores/pageOrder';
import { ActionButton } from '../common/ActionButton';
import { Button } from '../common/Button';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { EditSheet } from './EditSheet';
import { ErrorText } from './ErrorText';
import { PageThumbnail } from './PageThumbnail';

/** With more pages than this, scrolling to one is slower than typing its number. */
const LONG_BOOK = 12;

export function PagesSheet({ score, onClose }: { score: PictureScore; onClose(): void }) {
  const [first] = useState(() => editablePages(score));
  const [pages, setPages] = useState(first);
  const [at, setAt] = useState(0);
  const { run, busy, error } = useServerAction();
  const size = useIsShortScreen() ? 96 : 150;
  const step = size + SPACE.s;
  const list = useRef<FlatList<EditedPage>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: Math.max((at - 0.6) * step, 0) }), [at, step]);

  const kept = pages.filter(({ isDropped }) => !isDropped);
  const isDropped = pages[at]?.isDropped;
  const isChanged = JSON.stringify(chosenPages(pages)) !== JSON.stringify(chosenPages(first));
  const change = (next: (page: EditedPage) => EditedPage) =>
    setPages(pages.map((page, index) => (index === at ? next(page) : page)));
  function move(to: number) {
    setPages(movePage(pages, at, to));
    setAt(to);
  }
  function goTo(text: string) {
    const page = kept[Number(text.normalize('NFKC')) - 1];
    if (page) setAt(pages.indexOf(page));
  }
  const save = () =>
    isChanged ? void run((scores) => scores.edit(score.id, { pages: chosenPages(pages) }), onClose) : onClose();

  return (
    <EditSheet title={PAGES.title} isChanged={isChanged} onClose={onClose} testID="pages-sheet">
      <FlatList
        ref={list}
        horizontal
        role="radiogroup"
        data={pages}
        extraData={at}
        getItemLayout={(_, index) => ({ length: step, offset: step * index, index })}
        initialNumToRender={4}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item, index }) => {
          const number = kept.indexOf(item) + 1;
          return (
            <Tappable
              role="radio"
              aria-checked={index === at}
              aria-label={item.isDropped ? PAGES.droppedPage(item.sourcePage) : PAGES.page(number)}
              onPress={() => setAt(index)}
              style={styles.page}
            >
              <View style={item.isDropped && styles.dropped}>
                <PageThumbnail
                  path={item.thumbnailUrl}
                  size={size}
                  turn={(item.rotate ?? 0) - item.shownAt}
                  isChosen={index === at}
                />
              </View>
              <Text variant="number" tone={index === at ? 'accent' : 'muted'}>
                {item.isDropped ? PAGES.dropped : number}
              </Text>
            </Tappable>
          );
        }}
      />
      <View style={styles.tools}>
        <ActionButton icon="arrow-left" label={PAGES.earlier} disabled={at === 0} onPress={() => move(at - 1)} />
        <ActionButton
          icon="arrow-right"
          label={PAGES.later}
          disabled={at === pages.length - 1}
          onPress={() => move(at + 1)}
        />
        <ActionButton icon="rotate-right" label={PAGES.rotate} disabled={isDropped} onPress={() => change(rotated)} />
        <ActionButton
          once
          icon={isDropped ? 'undo' : 'file-remove-outline'}
          label={isDropped ? PAGES.restore : PAGES.drop}
          disabled={!isDropped && kept.length === 1}
          onPress={() => change((page) => ({ ...page, isDropped: !isDropped }))}
        />
      </View>
      {pages.length > LONG_BOOK && <TextField label={PAGES.goTo} inputMode="numeric" onChangeText={goTo} />}
      <ErrorText>{error}</ErrorText>
      <Button once mode="contained" label={OWN_SCORE.save} loading={busy} onPress={save} testID="save-pages" />
      <Text variant="small" tone="muted">
        {PAGES.hint}
      </Text>
    </EditSheet>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', gap: SPACE.xs, marginRight: SPACE.s },
  dropped: { opacity: 0.35 },
  tools: { flexDirection: 'row' },
});
