import type { PropsWithChildren } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';

export interface PullToRefreshProps extends PropsWithChildren {
  refreshing: boolean;
  onRefresh(): void;
}

export function PullToRefresh({ children, ...refresh }: PullToRefreshProps) {
  const { accent, surface } = useTheme().colours;
  return (
    <ScrollView
      refreshControl={
        <RefreshControl {...refresh} tintColor={accent} colors={[accent]} progressBackgroundColor={surface} />
      }
    >
      {children}
    </ScrollView>
  );
}
