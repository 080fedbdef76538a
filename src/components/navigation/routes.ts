import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { ADDRESSES } from '../../constants/addresses';
import { categorySchema, type Category } from '../../lib/score/schema';

export type TabRoutes = {
  Discover: undefined;
  Search: { category?: Category } | undefined;
  Learn: undefined;
  Library: { segment?: 'own' } | undefined;
  Me: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Composers: undefined;
  Sets: undefined;
  Composer: { composer: string };
  Set: { composer: string; set: string };
  Path: undefined;
  Drill: { drill: string };
  Collection: { id: string };
  PerformCollection: { id: string };
  PerformSet: { composer: string; set: string };
  Score: { id: string };
  Player: { id: string; lesson?: boolean };
  Take: { id: string; take: string };
};

export type RootNavigation = StackNavigationProp<RootRoutes>;

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: [],
  config: {
    // Puts the tabs under a score that was opened by its address, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Discover: ADDRESSES.Discover,
          Search: { path: ADDRESSES.Search, parse: { category: (text) => categorySchema.safeParse(text).data } },
          Learn: ADDRESSES.Learn,
          Library: ADDRESSES.Library,
          Me: ADDRESSES.Me,
        },
      },
      Composers: ADDRESSES.Composers,
      Sets: ADDRESSES.Sets,
      Composer: ADDRESSES.Composer,
      Set: ADDRESSES.Set,
      Path: ADDRESSES.Path,
      Drill: ADDRESSES.Drill,
      Collection: ADDRESSES.Collection,
      PerformCollection: ADDRESSES.PerformCollection,
      PerformSet: ADDRESSES.PerformSet,
      Score: ADDRESSES.Score,
      Take: ADDRESSES.Take,
      Player: { path: ADDRESSES.Player, parse: { lesson: (text) => text === 'true' } },
    },
  },
};
