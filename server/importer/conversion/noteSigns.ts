/** LilyPond's names for articulations and ornaments, and their MusicXML. */
import { element, type XmlElement } from '../../scores/musicxml/xml';
import { branch, placementOf } from './model';

const ARTICULATIONS: Record<string, string> = {
  accent: 'accent',
  sforzato: 'accent',
  espressivo: 'soft-accent',
  marcato: 'strong-accent',
  portato: 'detached-legato',
  staccatissimo: 'staccatissimo',
  staccato: 'staccato',
  tenuto: 'tenuto',
};

const long = 'yes';
const ORNAMENTS: Record<string, [name: string, attributes?: XmlElement['attributes']]> = {
  trill: ['trill-mark'],
  // The cross of French harpsichord music.
  stopped: ['trill-mark'],
  turn: ['turn'],
  reverseturn: ['inverted-turn'],
  slashturn: ['turn', { slash: 'yes' }],
  haydnturn: ['haydn'],
  prall: ['inverted-mordent'],
  mordent: ['mordent'],
  prallprall: ['inverted-mordent', { long }],
  lineprall: ['inverted-mordent', { long }],
  prallmordent: ['mordent', { long }],
  upprall: ['inverted-mordent', { long, approach: 'below' }],
  downprall: ['inverted-mordent', { long, approach: 'above' }],
  upmordent: ['mordent', { long, approach: 'below' }],
  downmordent: ['mordent', { long, approach: 'above' }],
  prallup: ['inverted-mordent', { long, departure: 'above' }],
  pralldown: ['inverted-mordent', { long, departure: 'below' }],
};

/** `name` is a script's, or its glyph's. A turn that is `late` stands between its note and the next. */
export function noteSignOf(name: string, side: number | undefined, late: boolean): XmlElement | undefined {
  const plain = name.replace('scripts.', '');
  const placement = placementOf(side);
  if (plain.includes('fermata')) return element('fermata', { type: side === -1 ? 'inverted' : 'upright' });
  const articulation = ARTICULATIONS[plain] ?? ARTICULATIONS[plain.slice(1)];
  if (articulation) return late ? undefined : branch('articulations', element(articulation, { placement }));
  const [ornament, attributes] = ORNAMENTS[plain] ?? [];
  if (!ornament) return undefined;
  const isDelayed = late && /^(inverted-)?turn$/.test(ornament);
  return branch('ornaments', element(isDelayed ? `delayed-${ornament}` : ornament, { ...attributes, placement }));
}

const ACCIDENTAL_NAMES: Record<string, string> = { doublesharp: 'double-sharp', flatflat: 'flat-flat' };

/** For a glyph such as "accidentals.sharp". */
export function accidentalNameOf(glyph: string): string | undefined {
  const name = /^accidentals\.(sharp|flat|natural|doublesharp|flatflat)$/.exec(glyph)?.[1];
  return name && (ACCIDENTAL_NAMES[name] ?? name);
}
