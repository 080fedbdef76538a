/** The rows that engraver.scm and dump.ily write. Times are quarter notes from the score's start, once read. */

/** A string, or a command's name and its arguments. */
export type Markup = string | number | undefined | Markup[];
/** The written value (0 is a whole note, 2 a quarter), its dots, and the fraction of that length which it lasts. */
export type Duration = [log: number, dots: number, numerator: number, denominator: number];
export type Metre = [beats: number, beatType: number];

/** Something that LilyPond would draw. */
export interface Drawn {
  at: number;
  /** Below 0 among grace notes: the written time left before `at`. */
  grace: number;
  staff?: number;
  voice: number;
  hidden?: true;
  /** 1 is above and -1 below. */
  side?: number;
}

export interface RestRow extends Drawn {
  column: number;
  duration: Duration;
  end: number;
}

export interface NoteRow extends RestRow {
  id: number;
  /** Steps of the scale from C0. */
  degree: number;
  alter: number;
  /** The steps by which an octave line moves it on the staff. */
  shift?: number;
  /** Below 0 for small notes. */
  size?: number;
  accidental?: 'plain' | 'forced' | 'cautionary';
  stem?: number | 'none';
  beam?: number;
  beamHidden?: true;
  slash?: string;
  /** Tremolo strokes through its stem. */
  strokes?: number;
  /** The note value, such as 16, at which its beam alternates. */
  alternates?: number;
}

export interface RowTypes {
  header: { name: string; text: Markup };
  /** In whole notes a minute. */
  midiTempo: { inBlock?: number; inMusic?: number };
  /** Staves, and lines of dynamics or lyrics, from the top. */
  staff: { at: number; id: number; name: string; above?: string };
  voice: { id: number; home?: number };
  /** `origin` is where the bar begins. It lies ahead in a pickup, and a cadenza has none. Staves that keep their own time give no `number`. */
  bar: { at: number; number?: number; origin?: number };
  barline: Drawn & { glyph?: string };
  ending: Drawn & { text: Markup; end?: number };
  repeat: { at: number; returns?: number };
  clef: { at: number; staff: number; glyph?: string; position?: number; shift?: number };
  key: { at: number; staff: number; fifths: number };
  metre: { at: number; metre: Metre };
  time: Drawn & { metre: Metre; style?: string };
  tempo: { at: number; wholes?: number };
  tempoMark: Drawn & { text: Markup; unit?: Duration; count: (number | undefined)[] };
  note: NoteRow;
  rest: RestRow;
  barRest: Drawn;
  tie: Drawn & { from?: number; to?: number };
  halfTie: Drawn & { type: 'LaissezVibrerTie' | 'RepeatTie'; head?: number };
  slide: Drawn & { from?: number; to?: number };
  slur: Drawn & { columns: number[] };
  tuplet: Drawn & { columns: number[]; count?: number; numbered?: true; bracket?: true | 'unbeamed' };
  script: Drawn & { type?: string; drawn: Markup };
  finger: Drawn & { text: Markup; head?: number };
  arpeggio: Drawn & { joined?: true; arrow?: number; bracket?: true };
  trill: Drawn;
  hairpin: Drawn & { end?: number; grows?: true };
  text: Drawn & { type: string; text: Markup };
  pedal: { at: number; type: 'sustain' | 'soft' | 'sostenuto'; down?: true };
}

/** One printed \score. */
export type Dump = { [Kind in keyof RowTypes]: RowTypes[Kind][] };
