/** Writes the `page` layout as a PDF of vectors and embedded fonts. */
import { buffer } from 'node:stream/consumers';
import type Pdf from 'pdfkit';
import type { Drawing, Graphic, Shape } from '../engraving/drawing';
import { fontPath } from '../engraving/text/fonts';
import { FORMATS } from '../engraving/formats';
import { CREDIT_EXTENT, creditOf, type Heading } from '../engraving/text/heading';
import { tracePath } from '../engraving/ink/paths';
import { plainSpelling } from '../engraving/text/typeset';
import { nodeRequire } from '../nodeRequire';

/** In points. The sheet is centred on A4, so printing it on Letter at full size loses only blank paper. */
const A4 = { width: 595.28, height: 841.89 };
const POINT = A4.width / FORMATS.page.width;
const TOP = (A4.height - FORMATS.page.height * POINT) / 2;

const OPERATORS = { M: 'm', L: 'l', C: 'c', Z: 'h' };
/** Far larger than any sign, in its font's units. */
const SIGN_BOUNDS = [-5_000, -5_000, 5_000, 5_000];

const rounded = (values: number[], digits: number) => values.map((value) => Number(value.toFixed(digits))).join(' ');

function pathOperators(path: string): string {
  let operators = '';
  tracePath(path, (command, points) => (operators += `${rounded(points, 1)} ${OPERATORS[command]} `));
  return operators;
}

function shapeOperators({ path, strokeWidth, isFilled, isRound, dashes }: Shape): string {
  // A width of 0 would be the thinnest line that the printer can draw.
  const drawn = `${strokeWidth} w ${pathOperators(path)}${strokeWidth ? (isFilled ? 'B' : 'S') : isFilled ? 'f' : 'n'}`;
  return isRound || dashes ? `q ${isRound ? '1 J 1 j ' : ''}[${dashes?.join(' ') ?? ''}] 0 d ${drawn} Q` : drawn;
}

/** Each sign is stored once, as a form that its pages share. */
function signForms(pdf: PDFKit.PDFDocument, outlines: Drawing['outlines']): Map<string, PDFKit.PDFKitReference> {
  const forms = Object.entries(outlines).map(([code, path]) => {
    const form = pdf.ref({ Type: 'XObject', Subtype: 'Form', BBox: SIGN_BOUNDS, Resources: {} });
    form.end(`${pathOperators(path)}f`);
    return [code, form] as const;
  });
  return new Map(forms);
}

function drawGraphics(pdf: PDFKit.PDFDocument, marks: Graphic[], forms: Map<string, PDFKit.PDFKitReference>): void {
  // pdfkit takes ten times as long when it is called for each line and sign.
  const operators: string[] = [];
  for (const graphic of marks) {
    if (graphic.kind === 'shape') operators.push(shapeOperators(graphic));
    else if (graphic.kind === 'sign') {
      pdf.page.xobjects[graphic.code] = forms.get(graphic.code);
      operators.push(`q ${rounded(graphic.matrix, 4)} cm /${graphic.code} Do Q`);
    } else {
      // With `features`, a run is shaped whole and not word by word, which right-to-left text needs.
      const options = { baseline: 'alphabetic' as const, lineBreak: false, features: [] };
      const isSigns = graphic.font === 'music';
      if (isSigns) pdf.markContent('Span', { actual: plainSpelling(graphic.text) });
      pdf.font(fontPath(graphic.font)).fontSize(graphic.size).text(graphic.text, graphic.x, graphic.y, options);
      if (isSigns) pdf.endMarkedContent();
    }
  }
  pdf.addContent(operators.join('\n'));
}

export function writePdf({ pages, outlines }: Drawing, heading: Heading): Promise<Uint8Array> {
  const PdfDocument = nodeRequire('pdfkit') as typeof Pdf;
  const pdf = new PdfDocument({
    autoFirstPage: false,
    font: fontPath('regular'),
    displayTitle: true,
    // A fixed date keeps the bytes the same for the same score.
    info: { Title: heading.title, Author: heading.composer, Subject: creditOf(heading), CreationDate: new Date(0) },
  });
  const forms = signForms(pdf, outlines);
  const link = URL.parse(heading.sourceUrl ?? '');
  for (const page of pages) {
    pdf.addPage({ size: [A4.width, A4.height], margin: 0 });
    for (const { x, y, scale, marks } of page) {
      pdf.save().transform(scale * POINT, 0, 0, scale * POINT, x * POINT, TOP + y * POINT);
      drawGraphics(pdf, marks, forms);
      pdf.restore();
    }
    if (link && /^https?:$/.test(link.protocol)) {
      const { left, right, top, bottom } = CREDIT_EXTENT;
      pdf.link(left * POINT, TOP + top * POINT, (right - left) * POINT, (bottom - top) * POINT, link.href);
    }
  }
  pdf.end();
  return buffer(pdf);
}
