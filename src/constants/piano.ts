/** MIDI numbers of the 88 keys. */
export const LOWEST_KEY = 21;
export const HIGHEST_KEY = 108;
