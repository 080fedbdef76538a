/** Respells the signs that programs export as a music font's letters, or by name, so that they are read and printed. */
import { element, select, type XmlElement } from './xml';

const SEGNO = '\ue047';
const CODA = '\ue048';

/** SMuFL's names in a `<symbol>`, and Sibelius's in an `<other-direction>`. In lower case. */
const NAMED = new Map(
  Object.entries({
    segno: SEGNO,
    coda: CODA,
    'to coda': 'To Coda',
    metnotehalfup: '\ueca3',
    metnotequarterup: '\ueca5',
    metnote8thup: '\ueca7',
    metaugmentationdot: '\uecb7',
  }),
);

/** Dynamics in Finale's music fonts, which go by many names. */
const FINALE_DYNAMICS = new Map(
  Object.entries({ π: 'pp', p: 'p', P: 'mp', F: 'mf', f: 'f', ƒ: 'ff', Ï: 'fff', S: 'sf', ß: 'sfz', Z: 'fz', Í: 'fp' }),
);

function respell(mark: XmlElement, sound: XmlElement['attributes']): XmlElement {
  const text = mark.text.trim();
  const named = ['symbol', 'other-direction'].includes(mark.name) && NAMED.get(text.toLowerCase());
  // Sibelius marks every symbol that it exports by name as unprinted.
  if (named) return element('words', { ...mark.attributes, 'print-object': undefined }, named);
  if (mark.name !== 'words') return mark;

  const dynamic = sound.dynamics && FINALE_DYNAMICS.get(text);
  if (dynamic) return { ...element('dynamics'), children: [element(dynamic)] };
  // A lone character that plays as a sign is that sign, whatever its font.
  const sign = text.length === 1 && (sound.segno ? SEGNO : (sound.coda ?? sound.tocoda) && CODA);
  // Sibelius's text font has the segno at "$" and the coda at "Ø".
  return { ...mark, text: sign || mark.text.replace(/(?<!\S)[$Ø](?!\S)/g, (typed) => (typed === '$' ? SEGNO : CODA)) };
}

export function respellGlyphs(score: XmlElement): void {
  for (const direction of select(score, 'part', 'measure', 'direction')) {
    const sound = select(direction, 'sound')[0]?.attributes ?? {};
    for (const type of select(direction, 'direction-type')) {
      type.children = type.children.map((mark) => respell(mark, sound));
    }
  }
}
