import { count } from './common';

export const DISCOVER = {
  title: 'Discover',
  recent: 'Recently played',
  composers: 'Composers',
  sets: 'Sets',
  pieces: (pieces: number) => count(pieces, 'piece').replace(' ', '\u00a0'),
  nothingToBrowse: 'Nothing here yet',
  seeAll: 'See all',
  seeAllOf: (row: string) => `See all: ${row}`,
  showingSaved: 'Showing the pieces from your last visit.',
  emptyRow: 'No pieces here yet.',
  unloadedRow: 'Pieces will appear when the catalogue loads.',
};
