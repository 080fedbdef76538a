/**
 * Verovio makes room for words that would run past the end of a system by squeezing its notes, until they overprint.
 * Such words are set to end at the system's last barline instead.
 */
import { groupBy } from '../../musicxml/lists';
import { SPACE } from '../formats';
import type { Line } from '../layout/lineBreaks';
import { MEI_MEASURE } from './mei';
import { spanOf, type Segment } from '../layout/segments';
import type { MeasureSpacing } from '../layout/spacing';
import { typeset } from '../text/typeset';

const WORDS = /<(dir|dynam|tempo) ([^>]*)\btstamp="([\d.]+)"([^>]*(?<!\/))>(.*?)<\/\1>/gs;
const TEXT_SIZE = 2.25 * SPACE;

function widthOf(name: string, content: string): number {
  const lines = content.split(/<lb\b[^>]*>/).map((line) => line.replace(/<[^>]*>/g, '').replace(/&\S+?;/g, '&'));
  const style = name === 'tempo' ? 'bold' : 'italic';
  return Math.max(...lines.map((text) => typeset([{ text, size: TEXT_SIZE, style }]).width));
}

const lengthOf = (segment: Segment) => spanOf(segment).end - spanOf(segment).start;
/** MEI counts the beats of the metre, from 1. */
const beatsPerQuarter = ({ bar }: Segment) => bar.metres[0].beatType / 4;

/** Each segment's likely width, and how much of its system lies from its start on. */
function roomsOf(segments: Segment[], spacing: MeasureSpacing[], lines: Line[]) {
  const natural = (segment: Segment) =>
    ((spacing[segment.bar.index]?.width ?? 0) * lengthOf(segment)) / segment.bar.quarters;
  const rooms = groupBy(segments, ({ line }) => line).flatMap((own, line) => {
    let room = (lines[line]?.width ?? 0) - (spacing[own[0]?.bar.index ?? 0]?.header ?? 0);
    const stretch = room / own.reduce((sum, segment) => sum + natural(segment), 0);
    return own.map((segment) => {
      const width = natural(segment) * stretch;
      room -= width;
      return [segment.id, { segment, width, room: room + width, last: own.at(-1) ?? segment }] as const;
    });
  });
  return new Map(rooms);
}

export function pullBackWords(mei: string, segments: Segment[], spacing: MeasureSpacing[], lines: Line[]): string {
  const rooms = roomsOf(segments, spacing, lines);
  const pulled: string[] = [];
  return mei.replace(MEI_MEASURE, (measure, id) => {
    const place = rooms.get(id);
    if (!place) return measure;
    const { segment, width, room, last } = place;
    const kept = measure.replace(WORDS, (words, name, before, beat, after, content) => {
      const x = (width * (beat - 1)) / beatsPerQuarter(segment) / lengthOf(segment);
      if (content.includes('halign') || x + widthOf(name, content) < room + 2 * SPACE) return words;
      const end = lengthOf(last) * beatsPerQuarter(last) + 1;
      pulled.push(`<${name} ${before}tstamp="${end}"${after}><rend halign="right">${content}</rend></${name}>`);
      return '';
    });
    return segment === last ? kept.replace('</measure>', (close) => pulled.splice(0).join('') + close) : kept;
  });
}
