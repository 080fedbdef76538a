import { useNavigation } from '@react-navigation/native';
import { DISCOVER } from '../../constants/strings/discover';
import type { Composer, ScoreSet } from '../../lib/score/schema';
import { Tappable, type TappableProps } from '../common/Tappable';
import type { RootNavigation } from '../navigation/routes';

/** A composer or a set. */
export type Group = Composer | ScoreSet;

export const groupKey = (group: Group) => JSON.stringify([group.name, 'composer' in group && group.composer]);

export const groupSubtitle = (group: Group) =>
  ['composer' in group && group.composer, DISCOVER.pieces(group.count)].filter(Boolean).join('\u00a0· ');

export function GroupLink({ group, ...props }: TappableProps & { group: Group }) {
  const navigation = useNavigation<RootNavigation>();
  const open = () =>
    'composer' in group
      ? navigation.navigate('Set', { composer: group.composer, set: group.name })
      : navigation.navigate('Composer', { composer: group.name });
  return <Tappable aria-label={`${group.name}. ${groupSubtitle(group)}`} onPress={open} {...props} />;
}
