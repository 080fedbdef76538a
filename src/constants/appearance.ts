export const APPEARANCES = ['light', 'dark', 'system'] as const;
export type AppearanceChoice = (typeof APPEARANCES)[number];

/** In AsyncStorage, which is read before the first screen is drawn. The choice belongs to the device. */
export const APPEARANCE_KEY = 'appearance';
