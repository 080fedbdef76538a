/** Verovio converts MusicXML to MEI, its own format. This puts into the MEI what that conversion gets wrong. */
import { SAME_MOMENT } from '../../musicxml/placement';
import { element, parseXml, serializeXml, type XmlElement } from '../../musicxml/xml';
import { stackFingers } from './fingers';
import { holding } from '../normalise/markup';
import { addClefs, keepShown, mendLayers } from './meiLayers';
import { spanOf, type Segment } from '../layout/segments';
import { shownStaves } from './shownStaves';
import type { Source } from './source';
import { clefAt, clefMei, keyMei, staffIndex, type Staff } from '../normalise/staves';

// Its texts mix words with elements, which our XML tree cannot hold, so only the staves are parsed.
export const MEI_MEASURE = /(?:<ending [^>]*>)?<measure [^>]*xml:id="([^"]*)".*?<\/measure>/gs;
const STAFF = /<staff [^>]*[^/]>.*?<\/staff>/gs;
const STAFF_DEFINITION = /<staffDef ([^>]*?)\/?>/g;
const MARK_ON_STAFF = /(<(?:dir|tempo|dynam|hairpin|pedal|reh|repeatMark|harm) [^>]*\bstaff=")(\d+)/g;
/** Verovio sets all dynamics on one line, even on top of each other. */
const SHARED_LINE = /(<(?:dynam|hairpin) [^>]*?) vgrp="\d+"/g;
/** Between words of two styles. Verovio would drop a plain space there. */
const EDGE_SPACE = / +(?=<\/?rend)|(<\/?rend[^>]*>) +/g;
/** In a metronome mark, where it is far too wide. */
const SPACE_BEFORE_DOT = / (?=\uecb7)/g;
const OSSIA_SIZE = '80%';

/** Each staff's opening clef and key, and its size. */
function defineStaves(mei: string, source: Source): string {
  const { staves, notes } = source;
  const played = new Set(notes.filter(({ isUnplayed }) => !isUnplayed).map((note) => staffIndex(source, note)));
  let index = -1;
  return mei
    .replace('<scoreDef', `<scoreDef optimize="${staves.length > 2}"`)
    .replace(STAFF_DEFINITION, (tag, attributes) => {
      const staff = staves[++index];
      if (!staff) return tag;
      const size = staves.length > 2 && !played.has(index) ? ` scale="${OSSIA_SIZE}"` : '';
      const signs = [clefMei(clefAt(staff, 0)), keyMei(staff.keys[0] ?? 0)].map(serializeXml).join('');
      return `<staffDef ${attributes}${size}>${signs}${tag.endsWith('/>') ? '</staffDef>' : ''}`;
    });
}

/** What changes before a segment: keys, and the clef of a staff that was hidden while it changed. */
function changesBefore({ staves }: Source, segment: Segment, isBack: (staff: number) => boolean): string {
  const { index } = segment.bar;
  const keyOf = ({ keys }: Staff) => keys[index] ?? 0;
  const changed = staves.filter(
    (staff) => segment.from === 0 && keyOf(staff) !== (staff.keys[index - 1] ?? keyOf(staff)),
  );
  // Verovio cancels a key with naturals only when it is the whole score's, so other staves then override that.
  const shared = changed.length > 0 ? changed.map(keyOf).sort((a, b) => Math.abs(a) - Math.abs(b))[0] : undefined;
  const own = staves.flatMap((staff, at): XmlElement[] => {
    const signs = [
      ...(isBack(at) ? [clefMei(clefAt(staff, spanOf(segment).start))] : []),
      ...(shared !== undefined && keyOf(staff) !== shared ? [keyMei(keyOf(staff))] : []),
    ];
    return signs.length > 0 ? [{ ...element('staffDef', { n: String(at + 1) }), children: signs }] : [];
  });
  const changes = [
    ...(shared === undefined ? [] : [keyMei(shared)]),
    ...(own.length > 0 ? [holding('staffGrp', ...own)] : []),
  ];
  return changes.length > 0 ? serializeXml(holding('scoreDef', ...changes)) : '';
}

/** Also makes each system a page, even an only one: with no page marked, Verovio would choose its own breaks. */
export function mendMei(mei: string, source: Source, segments: Segment[]): string {
  const shownOn = shownStaves(source, segments);
  const byId = new Map(segments.map((segment) => [segment.id, segment]));
  const plain = mei.replace(SHARED_LINE, '$1').replace(EDGE_SPACE, '$1\u00a0').replace(SPACE_BEFORE_DOT, '\u200a');
  return defineStaves(plain, source).replace(MEI_MEASURE, (measure, id) => {
    const segment = byId.get(id);
    if (!segment) return measure;
    const shown = shownOn[segment.line] ?? [];
    const { start, end } = spanOf(segment);
    const last = segment === segments.at(-1) ? end - SAME_MOMENT : end + SAME_MOMENT;

    const mendStaff = (markup: string) => {
      const staff = parseXml(markup);
      const index = Number(staff.attributes.n) - 1;
      mendLayers(staff, source);
      if (!shown.includes(index)) return serializeXml(staff);
      const clefs = source.staves[index]?.clefs.filter(
        ({ position }) => position > start + SAME_MOMENT && position < last,
      );
      addClefs(staff, clefs ?? [], start);
      if (segment.opensLine && source.staves.length > 2) keepShown(staff);
      return serializeXml(staff);
    };
    const nearestShown = (_: string, tag: string, number: string) =>
      tag + ((shown.find((index) => index + 1 >= Number(number)) ?? shown.at(-1) ?? 0) + 1);
    const isBack = (staff: number) =>
      segment.opensLine && shown.includes(staff) && shownOn[segment.line - 1]?.includes(staff) === false;

    const pageBreak = segment.opensLine ? '<pb/>' : '';
    const mended = measure.replace(STAFF, mendStaff).replace(MARK_ON_STAFF, nearestShown);
    return pageBreak + changesBefore(source, segment, isBack) + stackFingers(mended, source.steps);
  });
}
