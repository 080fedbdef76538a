import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { UPLOADS } from '../../constants/strings/userScores';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface Props extends PropsWithChildren {
  name: string;
  status: string;
  isRefused?: boolean;
  progress?: number;
  onRemove?(): void;
}

/** A score that cannot be opened yet, or was refused. Its children are buttons. */
export function PendingRow({ name, status, isRefused, progress, onRemove, children }: Props) {
  const styles = useStyles();
  return (
    <View testID="pending-score" style={styles.row}>
      <View style={styles.tile}>
        <Icon name={isRefused ? 'file-alert-outline' : 'file-upload-outline'} tone={isRefused ? 'danger' : 'muted'} />
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" tone={isRefused ? 'danger' : 'muted'} role={isRefused ? 'alert' : undefined}>
          {status}
        </Text>
        {progress !== undefined && (
          <View role="progressbar" aria-label={name} aria-valuenow={Math.round(progress * 100)} style={styles.track}>
            <View style={[styles.bar, { width: `${progress * 100}%` }]} />
          </View>
        )}
        {!!children && <View style={styles.buttons}>{children}</View>}
      </View>
      {onRemove && <IconButton once icon="close" label={UPLOADS.remove(name)} onPress={onRemove} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.m,
    marginHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderTopWidth: 1,
    borderTopColor: colours.rule,
  },
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colours.surface,
  },
  words: { flex: 1, alignSelf: 'center', gap: 2 },
  track: { height: 4, marginTop: SPACE.xs, borderRadius: 2, backgroundColor: colours.rule },
  bar: { height: 4, borderRadius: 2, backgroundColor: colours.accent },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s, marginTop: SPACE.xs },
}));
