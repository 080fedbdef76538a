import { createHash } from 'node:crypto';

/** A name-based UUID (RFC 9562, version 8): the same text always gives the same one. */
export function uuidOf(name: string): string {
  const hex = createHash('sha256').update(name).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/**
 * A score's id comes from its XML, whatever the file's name, packing, encoding, line ends or indentation.
 * Changing this rule would give every published file a second id.
 */
export function scoreIdOf(xml: string): string {
  const withoutDeclaration = xml.replace(/^\s*<\?xml\s[^>]*>/, '');
  return uuidOf(withoutDeclaration.replace(/\s+/g, '').normalize());
}
