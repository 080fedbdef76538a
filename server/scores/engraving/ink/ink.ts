/** Turns Verovio's SVG into graphics, each with its extent and the notation that it belongs to. */
import { child, parseXml, select, type XmlElement } from '../../musicxml/xml';
import type { Extent, Graphic, Matrix } from '../drawing';
import { extentOfPoints, IDENTITY, moveExtent, movePath, multiply, numbersIn, pointsOf, transformed } from './paths';
import { extentOfRun, typeset, type Anchor, type Span } from '../text/typeset';

/** A measure, note, slur or the like. `kind` is its class in the SVG. */
export interface Group {
  kind: string;
  id?: string;
  parent?: Group;
}

export interface Ink extends Extent {
  mark: Graphic;
  group: Group;
}

interface Style {
  isBold: boolean;
  isItalic: boolean;
  isMusic: boolean;
  size: number;
}

/** What Verovio's style sheet says. */
const BOLD = ['ending', 'fing', 'reh', 'tempo'];
const ITALIC = ['dir', 'dynam', 'mNum'];

/** Verovio's signs are the same in every score. */
const signs = new Map<string, { path: string; extent: Extent }>();
export const outlineOf = (code: string) => signs.get(code)?.path ?? '';

const codeOf = (reference = '') => /\w+/.exec(reference)?.[0] ?? '';

function learnSigns(root: XmlElement): void {
  for (const { attributes, children } of select(root, 'defs', 'g')) {
    const code = codeOf(attributes.id);
    if (signs.has(code)) continue;
    const path = children.map(({ attributes: { d = '', transform } }) => movePath(d, transformed(IDENTITY, transform)));
    signs.set(code, { path: path.join(''), extent: extentOfPoints(pointsOf(path.join(''))) });
  }
}

function pathOf({ name, attributes }: XmlElement): string | undefined {
  if (name === 'path') return attributes.d;
  if (name === 'polygon' || name === 'polyline') return `M${attributes.points?.trim()}${name === 'polygon' ? 'Z' : ''}`;
  const { x, y, width, height, cx, cy, rx = 0, ry = rx } = attributes;
  if (name === 'rect') return `M${x} ${y}h${width}v${height}h${-Number(width)}Z`;
  const arc = (sign: number) => `a${rx} ${ry} 0 0 0 ${sign * 2 * Number(rx)} 0`;
  return name === 'ellipse' || name === 'circle' ? `M${Number(cx) - Number(rx)} ${cy}${arc(1)}${arc(-1)}Z` : undefined;
}

function shapeInk(part: XmlElement, group: Group): Ink[] {
  const path = pathOf(part);
  if (!path) return [];
  const { attributes } = part;
  const points = pointsOf(path);
  const strokeWidth = Number(attributes['stroke-width'] ?? 0);
  const isFilled = points.length > 2 && attributes.fill !== 'none' && Number(attributes['fill-opacity'] ?? 1) > 0;
  const mark: Graphic = { kind: 'shape', path, strokeWidth, isFilled };
  if (attributes['stroke-linecap'] === 'round') mark.isRound = true;
  if (attributes['stroke-dasharray']) mark.dashes = numbersIn(attributes['stroke-dasharray']);
  return [{ ...extentOfPoints(points, strokeWidth / 2), mark, group }];
}

function restyle(style: Style, { attributes }: XmlElement, kind = ''): Style {
  const { 'font-weight': weight, 'font-style': slant, 'font-family': family, 'font-size': size } = attributes;
  return {
    isBold: weight ? weight === 'bold' : style.isBold || BOLD.includes(kind),
    isItalic: slant ? slant !== 'normal' : style.isItalic || ITALIC.includes(kind),
    isMusic: family ? family === 'Leipzig' : style.isMusic,
    size: size ? Number.parseFloat(size) : style.size,
  };
}

/** A span with an x of its own starts a new line. */
function textInk(text: XmlElement, outer: Style, group: Group): Ink[] {
  const lines: { x: number; y: number; anchor: Anchor; spans: Span[] }[] = [];
  const visit = (span: XmlElement, inherited: Style) => {
    const style = restyle(inherited, span);
    const last = lines.at(-1);
    const { x, y = last?.y ?? 0, 'text-anchor': anchor = last?.anchor ?? 'start' } = span.attributes;
    if (x || !last) lines.push({ x: Number(x ?? 0), y: Number(y), anchor: anchor as Anchor, spans: [] });
    const { isBold, isItalic, isMusic, size } = style;
    const face = isBold ? (isItalic ? 'boldItalic' : 'bold') : isItalic ? 'italic' : 'regular';
    if (span.text)
      lines.at(-1)?.spans.push({ text: span.text.replace(/[\n \u00a0]+/g, ' '), size, style: face, isMusic });
    for (const inner of span.children) if (inner.name === 'tspan') visit(inner, style);
  };
  visit(text, outer);
  return lines
    .flatMap(({ spans, x, y, anchor }) => typeset(spans, x, y, anchor).runs)
    .filter((run) => run.text.trim())
    .map((mark) => ({ ...extentOfRun(mark), mark, group }));
}

/** In drawing order. x counts from the start of the staff. */
export function readInk(svg: string): Ink[] {
  const root = parseXml(svg);
  learnSigns(root);
  const ink: Ink[] = [];
  const visit = (part: XmlElement, group: Group, style: Style, outer: Matrix) => {
    const { name, attributes } = part;
    if (attributes.visibility === 'hidden') return;
    const matrix = transformed(outer, attributes.transform);
    if (name === 'g') {
      const kind = attributes.class?.split(' ', 1)[0] ?? '';
      const inner = { kind, id: attributes.id, parent: group };
      for (const next of part.children) visit(next, inner, restyle(style, part, kind), matrix);
    } else if (name === 'use') {
      const code = codeOf(attributes.href);
      const sign = signs.get(code);
      if (sign) ink.push({ ...moveExtent(sign.extent, matrix), mark: { kind: 'sign', code, matrix }, group });
    } else ink.push(...(name === 'text' ? textInk(part, style, group) : shapeInk(part, group)));
  };
  const plain = { isBold: false, isItalic: false, isMusic: false, size: 0 };
  for (const part of child(child(root, 'svg'), 'g')?.children ?? []) visit(part, { kind: 'page' }, plain, IDENTITY);
  return ink;
}

/** The nearest group of a kind that holds this one, or is it. */
export function within(group: Group | undefined, kind: string): Group | undefined {
  return !group || group.kind === kind ? group : within(group.parent, kind);
}

/** Scales ink about the origin, then shifts it. */
export function moveInk(ink: Ink, x: number, y: number, scale = 1): void {
  const matrix: Matrix = [scale, 0, 0, scale, x, y];
  const { mark } = ink;
  Object.assign(ink, moveExtent(ink, matrix));
  if (mark.kind === 'shape') mark.path = movePath(mark.path, matrix);
  else if (mark.kind === 'sign') mark.matrix = multiply(matrix, mark.matrix);
  else Object.assign(mark, { x: mark.x * scale + x, y: mark.y * scale + y, size: mark.size * scale });
}
