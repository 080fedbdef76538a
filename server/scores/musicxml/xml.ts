/** A small XML tree. The parser resolves no DTD or entity, so nothing that a file refers to is ever read. */
import { SaxesParser } from 'saxes';

export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  /** Only leaves keep their text: neither MusicXML nor Verovio's SVG mixes text with elements. */
  text: string;
}

/** Far past what a score needs, and shallow enough for recursion. */
const MAX_DEPTH = 100;

export function element(name: string, attributes: XmlElement['attributes'] = {}, text = ''): XmlElement {
  return { name, attributes, children: [], text };
}

/** Throws on malformed XML. `inspect` sees each element as it opens, and may throw to stop early. */
export function parseXml(source: string, inspect?: (opened: XmlElement, parent: XmlElement) => void): XmlElement {
  const document = element('');
  const ancestors: XmlElement[] = [];
  let current = document;
  const addText = (text: string) => {
    if (current.children.length === 0) current.text += text;
  };
  const parser = new SaxesParser();
  parser.on('opentag', (tag) => {
    if (ancestors.length > MAX_DEPTH) parser.fail('elements are nested too deeply.');
    const opened = element(tag.name, tag.attributes);
    inspect?.(opened, current);
    current.text = '';
    current.children.push(opened);
    ancestors.push(current);
    current = opened;
  });
  parser.on('closetag', () => {
    current = ancestors.pop() ?? document;
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.write(source).close();
  return document.children[0] ?? document;
}

const escape = (text: string) => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

export function serializeXml({ name, attributes, children, text }: XmlElement): string {
  let xml = `<${name}`;
  for (const key in attributes) {
    const value = attributes[key];
    if (value !== undefined) xml += ` ${key}="${escape(value)}"`;
  }
  const content = children.length > 0 ? children.map(serializeXml).join('') : escape(text);
  return content ? `${xml}>${content}</${name}>` : `${xml}/>`;
}

export function child(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((candidate) => candidate.name === name);
}

/** Every element at the end of a path of names. */
export function select(parent: XmlElement | undefined, ...path: string[]): XmlElement[] {
  let found = parent ? [parent] : [];
  for (const name of path) {
    const next: XmlElement[] = [];
    for (const { children } of found)
      for (const candidate of children) if (candidate.name === name) next.push(candidate);
    found = next;
  }
  return found;
}

export function textOf(parent: XmlElement | undefined, name: string): string {
  return child(parent, name)?.text.trim() ?? '';
}

export function toNumber(text: string | undefined): number | undefined {
  const value = Number.parseFloat(text ?? '');
  return Number.isFinite(value) ? value : undefined;
}

export function numberOf(parent: XmlElement | undefined, name: string): number | undefined {
  return toNumber(child(parent, name)?.text);
}

export function removeChildren(parent: XmlElement, unwanted: (candidate: XmlElement) => boolean): void {
  if (parent.children.some(unwanted)) parent.children = parent.children.filter((candidate) => !unwanted(candidate));
}

/** Visits parents before their children, so a visitor may prune. */
export function walk(root: XmlElement, visit: (visited: XmlElement) => void): void {
  visit(root);
  for (const next of root.children) walk(next, visit);
}
