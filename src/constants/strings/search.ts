import { count } from './common';

export const SEARCH = {
  title: 'Search',
  placeholder: 'Title, composer or arranger',
  find: 'Find',
  clear: 'Clear the text',
  category: 'Category',
  difficulty: 'Difficulty',
  found: (total: number) => count(total, 'score'),
  searching: 'Searching',
  none: 'No scores match',
  noneHint: 'Try fewer words or another spelling.',
  noneFilteredHint: 'Try other words, or search without the filters.',
  clearFilters: 'Clear filters',
};
