import { PICTURES } from '../../constants/strings/pictures';
import { numberOnPage, type Line } from '../../lib/pictures/lines';

/** As in "Page 2, line 3". */
export const lineName = (lines: readonly Line[], line: Line) => PICTURES.line(line.page, numberOnPage(lines, line));
