/** Everything under this address is private to one user, and needs their token. */
export const USER_SCORES_PATH = '/my-scores';

/** How often the list is asked for while the server is working on a score. */
export const WORKING_POLL_MS = 1_000;
/** The same while a score cannot be opened yet, as its user is waiting. */
export const FIRST_PAGE_POLL_MS = 250;
/** An upload has no time limit of its own. It is given up after this long with no progress and no answer. */
export const UPLOAD_STALL_MS = 120_000;
/** For an original file, and for a change that makes the server draw pages again. */
export const LONG_CALL_MS = 600_000;
/** Below 1, Android's picker converts HEIC to JPEG. */
export const PHOTO_QUALITY = 0.9;
/** A file that makes the server fail this often waits for the user, instead of being sent for ever. */
export const MAX_SERVER_FAILURES = 3;
