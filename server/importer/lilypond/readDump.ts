import type { Dump } from './rows';

type Datum = string | number | true | undefined | Datum[];

const TOKEN = /[()]|"(?:[^"\\]|\\.)*"|[^\s()]+/g;
const NUMBER = /^(-?[\d.]+)(?:\/(\d+))?$/;
const TIMES = new Set(['at', 'grace', 'end', 'origin']);
const KINDS = [
  ...['header', 'midiTempo', 'staff', 'voice', 'bar', 'barline', 'ending', 'repeat', 'clef', 'key', 'metre', 'time'],
  ...['tempo', 'tempoMark', 'note', 'rest', 'barRest', 'tie', 'halfTie', 'slide', 'slur', 'tuplet', 'script'],
  ...['finger', 'arpeggio', 'trill', 'hairpin', 'text', 'pedal'],
] as const;

/** Apart from quotes and backslashes, Guile escapes only kinds of white space. */
const unescape = (text: string) =>
  text.replace(/\\(x\w{2}|u\w{4}|U\w{6}|.)/g, (_, escaped: string) => (/["\\]/.test(escaped) ? escaped : ' '));

function readAtom(token: string): Datum {
  if (token.startsWith('"')) return unescape(token.slice(1, -1));
  if (token.startsWith('#')) return token === '#t' || undefined;
  const [, numerator, denominator = 1] = NUMBER.exec(token) ?? [];
  return numerator ? Number(numerator) / Number(denominator) : token;
}

function readLists(text: string): Datum[][] {
  const open: Datum[][] = [[]];
  for (const [token] of text.matchAll(TOKEN)) {
    if (token === '(') open.push([]);
    else {
      const datum = token === ')' ? open.pop() : readAtom(token);
      open.at(-1)?.push(datum);
    }
  }
  return open[0] as Datum[][];
}

/** One of a source's printed scores, from 1. Equal fractions give equal numbers, so times may be compared exactly. */
export function readDump(rows: string, score: number): Dump | undefined {
  const own = rows.split(/^\(score\)$/m)[score];
  if (own === undefined) return undefined;
  const dump = Object.fromEntries<object[]>(KINDS.map((kind) => [kind, []]));
  for (const [kind, ...fields] of readLists(own)) {
    const row: Record<string, Datum> = {};
    for (let index = 0; index < fields.length; index += 2) {
      const [name, value] = [fields[index] as string, fields[index + 1]];
      row[name] = TIMES.has(name) && typeof value === 'number' ? value * 4 : value;
    }
    dump[kind as string]?.push(row);
  }
  return dump as Dump;
}
