export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;

/** For an address that has had too many codes. It is too long to guess, so wrong tries need not end it. */
export const LONG_CODE_DIGITS = 12;
export const LONG_CODE_MINUTES = 60;

export const MAX_EMAIL_LENGTH = 254;

export const TOKEN_IDLE_DAYS = 90;

/** How many of the accounts that have signed in on a device it remembers. */
export const MAX_KNOWN_USERS = 10;

/** Sign out waits this long for unsent changes to go, and then asks. */
export const SIGN_OUT_WAIT_MS = 3000;
