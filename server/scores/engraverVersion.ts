/** Raise it when a file would be read or drawn differently, and stored renditions are made again. */
export const ENGRAVER_VERSION = 3;
