export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
export const MAX_EMAIL_LENGTH = 254;
