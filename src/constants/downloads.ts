/** A page or a PDF may take longer than a call. */
export const FILE_TIMEOUT_MS = 60_000;
export const FILES_AT_ONCE = 4;
/** A younger folder with no manifest may be a download that another tab is writing. */
export const ABANDONED_AFTER_MS = 60_000;
/** On a slow line, the first score and its sound go before the app's offline copy. */
export const KEEP_APP_AFTER_MS = 4_000;
