/** Phones and tablets, each less its safe areas. */
export const SCREENS = {
  '390×844': { width: 390, height: 844 - 47 - 34 },
  '844×390': { width: 844 - 2 * 47, height: 390 - 21 },
  '820×1180': { width: 820, height: 1180 - 24 - 20 },
  '1180×820': { width: 1180, height: 820 - 24 - 20 },
};
