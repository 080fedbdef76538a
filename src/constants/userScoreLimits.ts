const MB = 1024 * 1024;

/** What an account may hold. Bytes are those of the files that were sent. */
export const ACCOUNT_LIMITS = {
  free: { scores: 20, bytes: 200 * MB },
  member: { scores: 2_000, bytes: 5 * 1024 * MB },
};

/** For one score. Its photos count together. */
export const MAX_SCORE_BYTES = 100 * MB;
export const MAX_SCORE_PAGES = 600;
export const MAX_TITLE_LENGTH = 200;
