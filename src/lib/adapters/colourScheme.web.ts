import type { AppearanceChoice } from '../../constants/appearance';
import { COLOURS } from '../../constants/theme';

/** Has the page's ground, its scroll bars and the browser's own bar follow the choice. */
export function applyAppearance(choice: AppearanceChoice): void {
  document.documentElement.style.colorScheme = choice === 'system' ? '' : choice;
  for (const meta of document.querySelectorAll<HTMLMetaElement>('meta[name=theme-color]')) {
    const own = meta.media.includes('dark') ? 'dark' : 'light';
    meta.content = COLOURS[choice === 'system' ? own : choice].ground;
  }
}
