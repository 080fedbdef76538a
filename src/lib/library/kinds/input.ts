import { choiceSchema } from '../../input/choice';
import { zoomSchema } from '../../keyboard/zoom';
import { kind } from './kind';

export const INPUT_KINDS = {
  input: kind(choiceSchema, { deviceOnly: true, isSetting: true, initial: choiceSchema.parse({}) }),
  /** By piece, as keys that suit five notes would never stand still in a ballade. */
  keyZoom: kind(zoomSchema, { deviceOnly: true }),
};
