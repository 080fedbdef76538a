import { useEffect } from 'react';
import { View } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { LIBRARY } from '../../constants/strings/library';
import { TAKES } from '../../constants/strings/takes';
import { SPACE } from '../../constants/theme';
import { useOpenScore } from '../../context/PlayerProvider';
import { useTakeStore } from '../../context/TakesProvider';
import { useOpenReplay } from '../../hooks/takes/useOpenReplay';
import { useTakeActions, useTakes } from '../../hooks/takes/useTakes';
import { themedStyles } from '../../hooks/themedStyles';
import type { Take } from '../../lib/takes/take';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Message } from '../common/Message';
import { Spinner } from '../common/Spinner';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { StarButton, whenOf } from './takeParts';
import { VerdictCounts } from './VerdictSign';

interface RowProps {
  take: Take;
  onChange(changes: Pick<Take, 'starred' | 'deleted'>): void;
}

function TakeRow({ take, onChange }: RowProps) {
  const styles = useStyles();
  const openReplay = useOpenReplay();
  const { durationMs, hands, sound, counts } = take;
  return (
    <View style={styles.row} testID="take">
      <Tappable once aria-label={TAKES.replayOf(whenOf(take))} onPress={() => openReplay(take.id)} style={styles.opens}>
        <Icon name={sound ? 'microphone-outline' : 'play-outline'} tone="accent" />
        <View style={styles.words}>
          <Text variant="strong">{whenOf(take)}</Text>
          <Text variant="small" tone="muted">
            {TAKES.details(Math.floor(durationMs / 1000), hands, sound !== undefined)}
            {!counts && take.keys > 0 && ` · ${TAKES.cutShort}`}
          </Text>
          {counts && <VerdictCounts counts={counts} />}
        </View>
      </Tappable>
      <StarButton take={take} onChange={onChange} />
      <IconButton
        once
        icon="trash-can-outline"
        label={TAKES.delete}
        onPress={() => onChange({ deleted: true })}
        testID="delete-take"
      />
    </View>
  );
}

/** The open piece's takes, inside a sheet. A deleted one keeps its line, with Undo, until the list is closed. */
export function TakeList() {
  const styles = useStyles();
  const { score } = useOpenScore();
  const store = useTakeStore();
  const { takes, retry } = useTakes(score.id);
  const { update, failure } = useTakeActions(score.title);
  // What cannot be removed now is removed when the list is next closed, or a take is saved.
  useEffect(() => () => void store.removeDeleted(score.id).catch(console.warn), [store, score.id]);

  if (retry) {
    return (
      <Message icon="alert-circle-outline" title={TAKES.unreadable}>
        <Button label={COMMON.retry} onPress={retry} />
      </Message>
    );
  }
  if (!takes) return <Spinner />;
  if (takes.length === 0) return <Message icon="playlist-music-outline" title={TAKES.none} hint={TAKES.noneHint} />;
  return (
    <View>
      <Text variant="small" tone={failure ? 'danger' : 'muted'} role={failure && 'alert'} style={styles.hint}>
        {failure ? TAKES[failure] : TAKES.kept}
      </Text>
      {takes.map((take) =>
        take.deleted ? (
          <View key={take.id} style={styles.row}>
            <Text tone="muted" role="alert" style={styles.words}>
              {TAKES.deleted}
            </Text>
            <Button once mode="text" label={LIBRARY.undo} onPress={() => update(take, { deleted: false })} />
          </View>
        ) : (
          <TakeRow key={take.id} take={take} onChange={(changes) => update(take, changes)} />
        ),
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  hint: { paddingBottom: SPACE.m },
  row: { minHeight: 76, flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderTopColor: colours.rule },
  opens: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.s },
  words: { flex: 1, gap: 1 },
}));
