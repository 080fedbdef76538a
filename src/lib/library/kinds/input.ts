import { choiceSchema } from '../../input/choice';
import { kind } from './kind';

export const INPUT_KINDS = {
  input: kind(choiceSchema, { deviceOnly: true, isSetting: true, initial: choiceSchema.parse({}) }),
};
