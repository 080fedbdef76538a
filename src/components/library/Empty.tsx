import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { LIBRARY } from '../../constants/strings/library';
import { useLibraryReady } from '../../hooks/library/useLibraryView';
import { Button } from '../common/Button';
import { Message } from '../common/Message';
import { Spinner } from '../common/Spinner';
import type { RootNavigation } from '../navigation/routes';

const ICONS = {
  favourites: 'heart-outline',
  collections: 'playlist-music-outline',
  collection: 'playlist-plus',
  history: 'history',
  downloads: 'tray-arrow-down',
} as const;

export function Empty({ list, children }: PropsWithChildren<{ list: keyof typeof ICONS }>) {
  const navigation = useNavigation<RootNavigation>();
  if (!useLibraryReady()) return <Spinner />;
  return (
    <Message icon={ICONS[list]} {...LIBRARY.empty[list]}>
      {children}
      <Button
        mode={children ? 'text' : 'outlined'}
        label={LIBRARY.discover}
        onPress={() => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true })}
      />
    </Message>
  );
}
