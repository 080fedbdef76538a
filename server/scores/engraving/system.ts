/** Takes one system's SVG apart into its drawing and its geometry. */
import { child, element, parseXml, removeChildren, select, serializeXml, walk, type XmlElement } from '../musicxml/xml';
import { MARGIN } from './page';

/** Lengths are in SVG units, and x counts from the page's left edge. */
export interface System {
  /** SVG markup. */
  drawing: string;
  /** The markup of each glyph that the drawing uses, by id. */
  glyphs: Map<string, string>;
  width: number;
  top: number;
  bottom: number;
  measures: { id: string; left: number; right: number }[];
  /** The centre of each note head, by id. */
  noteXs: Map<string, number>;
}

interface Extent {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const TEXT_MARKS = ['dir', 'tempo', 'dynam', 'harm', 'reh', 'repeatMark'];
const STYLES: Record<string, XmlElement['attributes']> = {
  ending: { 'font-weight': 'bold' },
  fing: { 'font-weight': 'bold' },
  reh: { 'font-weight': 'bold' },
  tempo: { 'font-weight': 'bold' },
  dir: { 'font-style': 'italic' },
  dynam: { 'font-style': 'italic' },
  mNum: { 'font-style': 'italic' },
};
const MUSIC_SIGNS = /([\ue000-\uf8ff]+)/;
const SHAPES = ['path', 'rect', 'polygon', 'polyline', 'ellipse'];
/** Clear space between text and the page's edge. */
const EDGE = 120;
/** Text can come out a little wider than Verovio measures it. */
const TEXT_SLACK = 1.08;

const kindOf = ({ attributes }: XmlElement) => attributes.class?.split(' ', 1)[0] ?? '';
const isBox = ({ attributes }: XmlElement) => attributes.class?.includes('bounding-box') ?? false;

/** Verovio puts an element's box, or that of all its contents, first among its children. */
function boxOf(group: XmlElement | undefined, prefix: 'bbox' | 'cbbox'): Extent | undefined {
  const rect = child(
    group?.children.find(({ attributes }) => attributes.id?.startsWith(prefix)),
    'rect',
  );
  if (!rect) return undefined;
  const [x = 0, y = 0, width = 0, height = 0] = ['x', 'y', 'width', 'height'].map((key) =>
    Number(rect.attributes[key]),
  );
  return { left: x + MARGIN.left, right: x + MARGIN.left + width, top: y, bottom: y + height };
}

/** Verovio lets text run off the page. This slides it back, and shrinks what is wider than the page. */
function keepOnPage(mark: XmlElement, pageWidth: number): void {
  const boxes: Extent[] = [];
  walk(mark, (part) => {
    const box = kindOf(part) === 'text' && boxOf(part, 'bbox');
    if (box) boxes.push(box);
  });
  const left = Math.min(...boxes.map((box) => box.left));
  const right = left + (Math.max(...boxes.map((box) => box.right)) - left) * TEXT_SLACK;
  if (left >= EDGE && right <= pageWidth - EDGE) return;
  const scale = Math.min(1, (pageWidth - 2 * EDGE) / (right - left));
  const newLeft = Math.max(EDGE, Math.min(left, pageWidth - EDGE - (right - left) * scale));
  const x = newLeft - MARGIN.left - (left - MARGIN.left) * scale;
  mark.attributes.transform = `translate(${x} ${(boxes[0]?.bottom ?? 0) * (1 - scale)}) scale(${scale})`;
}

/** Verovio leaves music signs among words in the text's font and size, at which they are tiny. */
function setSignsInMusicFont(span: XmlElement): void {
  if (span.attributes['font-family'] === 'Leipzig' || !MUSIC_SIGNS.test(span.text)) return;
  const style = { 'font-family': 'Leipzig', 'font-size': '160%' };
  span.children = span.text.split(MUSIC_SIGNS).map((run, index) => element('tspan', index % 2 ? style : {}, run));
}

export function readSystem(svg: string): System {
  const root = parseXml(svg);
  const page = child(root, 'svg');
  const width = Number(page?.attributes.viewBox?.split(' ')[2]);
  const system = select(page, 'g', 'g').find((group) => kindOf(group) === 'system');
  const extent = boxOf(system, 'cbbox');
  if (!system || !extent) throw new Error('a system came out empty');

  const measures: System['measures'] = [];
  const noteXs: System['noteXs'] = new Map();
  walk(system, (part) => {
    const { name, attributes } = part;
    const { id = '' } = attributes;
    const kind = kindOf(part);
    if (kind === 'measure') {
      const staff = boxOf(
        part.children.find((group) => kindOf(group) === 'staff'),
        'bbox',
      );
      if (staff) measures.push({ id, left: staff.left, right: staff.right });
    } else if (kind === 'note') {
      const head = boxOf(part, 'bbox');
      if (head) noteXs.set(id, (head.left + head.right) / 2);
    } else if (TEXT_MARKS.includes(kind)) {
      keepOnPage(part, width);
    } else if (name === 'tspan') {
      setSignsInMusicFont(part);
    }
    // Attributes stand in for Verovio's style sheet, which is slow to match against every element.
    part.attributes = { ...STYLES[kind], ...attributes, id: undefined, class: undefined };
    if (SHAPES.includes(name)) part.attributes.stroke ??= '#000';
    removeChildren(part, isBox);
  });

  return {
    drawing: `<g transform="translate(${MARGIN.left})">${serializeXml(system)}</g>`,
    glyphs: new Map(select(root, 'defs', 'g').map((glyph) => [glyph.attributes.id ?? '', serializeXml(glyph)])),
    width: Math.max(width, (measures.at(-1)?.right ?? 0) + MARGIN.right),
    top: extent.top,
    bottom: extent.bottom,
    measures,
    noteXs,
  };
}
