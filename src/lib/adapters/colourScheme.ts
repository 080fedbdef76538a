import { Appearance } from 'react-native';
import type { AppearanceChoice } from '../../constants/appearance';

/** Has the system's own parts, such as pickers and the keyboard, follow the choice. */
export const applyAppearance = (choice: AppearanceChoice) =>
  Appearance.setColorScheme(choice === 'system' ? 'auto' : choice);
