export const MAX_NAME_LENGTH = 40;
export const LABEL_STYLES = ['letter', 'solfege'] as const;
export const DEFAULT_SETTINGS = { labelStyle: 'letter', metronomeSound: 'click' } as const;

/** Changes in one request, and score ids in one look-up. */
export const SYNC_BATCH = 500;
/** A request's changes, and an answer's values, end at about this length of JSON. */
export const SYNC_BYTES = 300_000;
export const SYNC_PAGE_BYTES = 2_000_000;
/** Records in one answer. */
export const SYNC_PAGE = 2000;
/** Changes made within this time of each other go up together. */
export const SYNC_DELAY_MS = 300;
/** A failed sync, read or write is tried again after the first wait, which doubles up to the last. */
export const RETRY_MS = { first: 2000, last: 60_000 };
/** The most that one account may hold. Removed records do not count, and the server remembers as many of them. */
export const MAX_RECORDS = 200_000;
/** The most JSON that one account, and one record, may hold. */
export const MAX_LIBRARY_BYTES = 200_000_000;
export const MAX_RECORD_BYTES = 64_000;
/** How many history entries a full account is offered to delete. */
export const OLDEST_HISTORY = 1000;
/** The score at the head of Recently played is dated anew at most this often. */
export const RECENT_AGAIN_MS = 60_000;

/** How often a history entry in progress is saved, which is the most of it that a kill can lose. */
export const CHECKPOINT_MS = 2000;
/** Less than this, with no key pressed, is a false start and no practice. */
export const MIN_HISTORY_MS = 1000;
/** A score that stays open this long has been read. */
export const READ_AFTER_MS = 15_000;
