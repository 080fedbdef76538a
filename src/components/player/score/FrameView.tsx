import { memo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { COMMON } from '../../../constants/strings/common';
import { PLAYER } from '../../../constants/strings/player';
import { useSession } from '../../../context/PlayerProvider';
import type { Frame } from '../../../lib/score/frames';
import { Button } from '../../common/Button';
import { Message } from '../../common/Message';
import { PageImage } from '../../common/PageImage';
import { boxStyle } from './boxStyle';
import { Highlight } from './Highlight';
import { LoopMarks } from './LoopMarks';

interface Props {
  frame: Frame;
  shown: boolean;
  /** The first measure of a loop that is being picked. */
  pickedFrom: number | undefined;
  /** Without it, measures have no touch targets. */
  onTapMeasure?(number: number): void;
}

/** A page, or the part of one that fits: marks behind the ink, and a touch target over each measure. */
export const FrameView = memo(function FrameView({ frame, shown, pickedFrom, onTapMeasure }: Props) {
  const { score } = useSession();
  const { page, pageSize, top, height } = frame;
  const [failed, setFailed] = useState(false);
  const testID = shown ? 'score-page' : undefined;

  if (failed) {
    return (
      <Message icon="file-alert-outline" title={PLAYER.pageMissing}>
        <Button label={COMMON.retry} onPress={() => setFailed(false)} />
      </Message>
    );
  }

  return (
    <View style={[styles.window, { width: pageSize.width, height }]} testID={testID}>
      <View style={[pageSize, { marginTop: -top }]}>
        <Highlight frame={frame} />
        <LoopMarks frame={frame} pickedFrom={pickedFrom} />
        <PageImage
          path={score.pageImageUrls[page - 1]}
          accessibilityLabel={PLAYER.page(page, score.pageCount)}
          onError={() => setFailed(true)}
          style={pageSize}
        />
        {onTapMeasure &&
          frame.visible.map(({ number, label, box }) => (
            <Pressable
              key={number}
              role="button"
              aria-label={PLAYER.goToMeasure(label)}
              onPress={() => onTapMeasure(number)}
              style={boxStyle(box, pageSize)}
              testID={`measure-${number}`}
            />
          ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
