/** Raise it when a file would be read or drawn differently, and stored editions are made again. */
export const ENGRAVER_VERSION = 2;
