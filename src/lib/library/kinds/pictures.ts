import { USUAL_CLICK } from '../../../constants/pictures';
import { bookmarkSchema, clickSchema, jumpSchema, placeSchema } from '../../pictures/records';
import { kind } from './kind';

export const PICTURE_KINDS = {
  bookmark: kind(bookmarkSchema),
  jump: kind(jumpSchema),
  // These two are under the score's id.
  picturePlace: kind(placeSchema),
  pictureClick: kind(clickSchema, { initial: USUAL_CLICK }),
};
