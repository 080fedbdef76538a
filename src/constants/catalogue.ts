export const CATEGORIES = ['etude', 'classical', 'popular', 'famous'] as const;
/** Discover opens on pieces that a newcomer knows. */
export const DISCOVER_ROWS = ['famous', 'etude', 'classical', 'popular'] as const;
export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;

export const MAX_QUERY_LENGTH = 60;
export const PAGE_SIZE = 20;
export const SEARCH_DEBOUNCE_MS = 300;
export const REQUEST_TIMEOUT_MS = 10_000;
export const IMAGE_RETRY_MS = { first: 5_000, longest: 60_000 };
/** A wait shorter than this shows no spinner. */
export const SPINNER_DELAY_MS = 400;
export const MAX_RECENT_SCORES = 12;
