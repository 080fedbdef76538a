import { count } from './common';

export const SEARCH = {
  title: 'Search',
  placeholder: 'Title, composer or opus',
  find: 'Find',
  clear: 'Clear the text',
  category: 'Category',
  difficulty: 'Difficulty',
  access: 'Free or VIP',
  accessName: (vip: boolean) => (vip ? 'VIP' : 'Free'),
  guess: (total: number) => `No exact match. ${count(total, 'similar score')}`,
  found: (total: number) => count(total, 'score'),
  searching: 'Searching',
  none: 'No scores match',
  noneHint: 'Try fewer words or another spelling.',
  noneFilteredHint: 'Try other words, or search without the filters.',
  clearFilters: 'Clear filters',
};
