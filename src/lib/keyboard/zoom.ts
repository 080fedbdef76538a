import * as z from 'zod';
import { KEY_WIDTH } from '../../constants/keyboard';

/** The width of a white key that the user has zoomed to, in points. */
export const zoomSchema = z.object({ keyWidth: z.number().min(KEY_WIDTH.least).max(KEY_WIDTH.largest) });
