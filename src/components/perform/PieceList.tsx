import { StyleSheet, View } from 'react-native';
import { PERFORM } from '../../constants/strings/perform';
import type { Piece } from '../../hooks/perform/useProgramme';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

interface Props {
  pieces: Piece[];
  /** Set on stage, where it is too late for warnings. */
  current?: number;
  onChoose(index: number): void;
}

/** A programme in order. A tap starts from that piece. */
export function PieceList({ pieces, current, onChoose }: Props) {
  return (
    <View>
      {pieces.map(({ id, title, composer, readiness }, index) => {
        const warns = current === undefined && readiness !== 'ready';
        const note = warns ? PERFORM.readiness[readiness] : composer;
        return (
          <ListRow
            once
            key={id}
            disabled={readiness === 'gone'}
            onPress={() => onChoose(index)}
            style={styles.row}
            testID="programme-piece"
          >
            <Text variant="number" tone="muted">
              {index + 1}
            </Text>
            <View style={styles.words}>
              <Text variant="strong" tone={index === current ? 'accent' : 'ink'} numberOfLines={2}>
                {title}
              </Text>
              {!!note && (
                <Text variant="small" tone={warns ? 'danger' : 'muted'}>
                  {note}
                </Text>
              )}
            </View>
            {index === current && <Icon name="book-open-outline" tone="accent" />}
            {current === undefined && !warns && <Icon name="check" tone="muted" />}
          </ListRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: 0 }, words: { flex: 1 } });
