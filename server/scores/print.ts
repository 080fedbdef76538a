/** Finishes the `page` layout. Its sheets are stored with no heading, so that changing a score's details engraves nothing. */
import { gunzipSync, gzipSync } from 'node:zlib';
import type { Drawing } from './engraving/drawing';
import { FORMATS } from './engraving/formats';
import { withHeading, type Heading } from './engraving/text/heading';
import { rasterise } from './engraving/raster';
import { writePdf } from './pdf/writePdf';

export type { Heading };

export const packSheets = (drawing: Drawing): Uint8Array => gzipSync(JSON.stringify(drawing));

const headed = (sheets: Uint8Array, heading: Heading) =>
  withHeading(JSON.parse(gunzipSync(sheets).toString()) as Drawing, heading);

/** A WebP for each page: black ink on a transparent ground. */
export const drawSheets = (sheets: Uint8Array, heading: Heading) => rasterise(headed(sheets, heading), FORMATS.page);

export const makePdf = (sheets: Uint8Array, heading: Heading) => writePdf(headed(sheets, heading), heading);
