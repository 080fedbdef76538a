/** Flattens LilyPond's markup into what MusicXML can hold. */
import type { Markup } from './rows';

export interface Run {
  /** A glyph's text is its name, such as "scripts.turn". */
  kind: 'words' | 'dynamic' | 'finger' | 'glyph';
  text: string;
  isBold?: boolean;
}

const KINDS: Record<string, Run['kind']> = { dynamic: 'dynamic', finger: 'finger', 'normal-text': 'words' };
const SIGNS: Record<string, string> = {
  sharp: 'accidentals.sharp',
  flat: 'accidentals.flat',
  natural: 'accidentals.natural',
  doublesharp: 'accidentals.doublesharp',
  doubleflat: 'accidentals.flatflat',
  fermata: 'scripts.ufermata',
  segno: 'scripts.segno',
  coda: 'scripts.coda',
  varcoda: 'scripts.coda',
};
/** As the server reads them in a typed metronome mark. */
const NOTE_SIGNS = ['', 'h', '♩', '♪'];
const UNPRINTED = /^(transparent|postscript|epsfile|path|fromproperty|score|draw-.*|char)$/;

function runsIn(markup: Markup, style: Omit<Run, 'text'>): Run[] {
  if (!Array.isArray(markup)) return typeof markup === 'string' ? [{ ...style, text: markup }] : [];
  const [name, ...args] = markup;
  const command = String(name).replace(/-markup(-list)?$/, '');
  const inner = (part: Markup) =>
    runsIn(part, { kind: KINDS[command] ?? style.kind, isBold: style.isBold || command === 'bold' });
  const note = (log: Markup, dots: Markup) => inner(`${NOTE_SIGNS[Number(log)] ?? ''}${dots ? '.' : ''}`);

  if (UNPRINTED.test(command)) return [];
  if (SIGNS[command] || command === 'musicglyph') return [{ kind: 'glyph', text: SIGNS[command] ?? String(args[0]) }];
  if (command === 'note' && Array.isArray(args[0])) return note(args[0][1], args[0][2]);
  if (command === 'note-by-number') return note(args[0], args[1]);
  // Knute Snortum's editions define this one: words, a note value, its dots and a count.
  if (command === 'tempo-markup') {
    const count = /\d+(-\d+)?/.exec(String(args[3]))?.[0];
    return inner(['bold', ['list', args[0], count && ['note-by-number', args[1], args[2]], count && `= ${count}`]]);
  }
  if (command === 'concat') return joined(inner(args[0]), '');
  if (command === 'footnote' || command === 'auto-footnote') return inner(args[0]);
  if (command === 'list' || /combine|put-adjacent/.test(command)) return args.flatMap(inner);
  // Any other command is a style, whose last argument is what it prints.
  return inner(args.at(-1));
}

function joined(runs: Run[], gap: string): Run[] {
  const merged: Run[] = [];
  for (const run of runs) {
    const last = merged.at(-1);
    if (last?.kind === run.kind && run.kind !== 'glyph') last.text += gap + run.text;
    else merged.push({ ...run });
  }
  return merged;
}

/** Also drops a metronome count whose note sign was drawn in a way that is not read here. */
const cleanText = (text: string) =>
  text
    .replace(/\s+/g, ' ')
    .replace(/\( | \)/g, (bracket) => bracket.trim())
    .replace(/\(?(?<![h♩♪.] ?) ?=[ \d.–-]+\)?/g, '')
    .trim();

export function runsOf(markup: Markup, kind: Run['kind'] = 'words'): Run[] {
  return joined(runsIn(typeof markup === 'number' ? String(markup) : markup, { kind }), ' ')
    .map((run) => ({ ...run, text: cleanText(run.text) }))
    .filter(({ text }) => text !== '');
}

export const wordsOf = (markup: Markup) =>
  runsOf(markup)
    .flatMap(({ kind, text }) => (kind === 'glyph' ? [] : text))
    .join(' ');
