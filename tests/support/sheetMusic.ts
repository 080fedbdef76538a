/** Draws pages that look like piano music, as a scanner or a camera would give them. */
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

export const SYSTEMS_A_PAGE = 5;

const [WIDTH, HEIGHT, LEFT, RIGHT, SPACE] = [1240, 1754, 100, 1140, 13];
const range = (count: number) => Array.from({ length: count }, (_, at) => at);
const rule = (x1, y1, x2, y2) => `<path d="M${x1} ${y1}L${x2} ${y2}" stroke="black" stroke-width="1.8"/>`;

function staff(top: number, seed: number) {
  const lines = range(5).map((line) => rule(LEFT, top + line * SPACE, RIGHT, top + line * SPACE));
  const notes = range(16).map((note) => {
    const [x, y] = [LEFT + 32 + note * 65, top + (((seed + note * 3) % 9) * SPACE) / 2];
    return `<ellipse cx="${x}" cy="${y}" rx="8" ry="6"/>${rule(x + 7, y, x + 7, y - 3.5 * SPACE)}`;
  });
  return [...lines, ...notes].join('');
}

function system(top: number, seed: number) {
  const barlines = range(5).map((bar) => rule(LEFT + bar * 260, top, LEFT + bar * 260, top + 14 * SPACE));
  return staff(top, seed) + staff(top + 10 * SPACE, seed + 4) + barlines.join('');
}

/** A JPEG of five systems of four measures, a little askew. */
export function musicPhoto(number: number) {
  const systems = range(SYSTEMS_A_PAGE).map((index) => system(150 + index * 310, number * 7 + index));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${systems.join('')}</svg>`;
  const paper = { background: '#f2ecdc' };
  return sharp(Buffer.from(svg))
    .flatten(paper)
    .rotate(number % 2 ? 0.8 : -0.6, paper)
    .jpeg()
    .toBuffer();
}

export async function musicScan(pageCount: number) {
  const pdf = await PDFDocument.create();
  for (const index of range(pageCount)) {
    const picture = await pdf.embedJpg(new Uint8Array(await musicPhoto(index + 1)));
    pdf.addPage([595, 842]).drawImage(picture, { x: 0, y: 0, width: 595, height: 842 });
  }
  return Buffer.from(await pdf.save());
}
