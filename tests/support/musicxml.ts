/** Builds tiny MusicXML scores. Lengths are in quarter notes. */
import { readScore } from '../../server/scores/musicxml/readScore';

const DIVISIONS = 480;
const TYPES = { 4: 'whole', 2: 'half', 1: 'quarter', 0.5: 'eighth', 0.25: '16th' };

export const TRACK_IDS = { right: 'right', left: 'left' };

const duration = (quarters) => `<duration>${Math.round(quarters * DIVISIONS)}</duration>`;

/** A pitch such as "F#4" or "Bb2", or "r" for a rest. A length of 0 makes a grace note. */
export function note(pitch, quarters = 4, options = {}) {
  const { staff = 1, voice = staff === 1 ? 1 : 5, type = TYPES[quarters || 0.5], chord, tie } = options;
  const { notations, attributes = '', inside = '' } = options;
  const [, step, sign, octave] = /^([A-Gr])([#b]?)(\d?)$/.exec(pitch);
  const alter = { '#': 1, b: -1, '': 0 }[sign];
  const ties = tie?.split(' ') ?? [];
  return [
    `<note ${attributes}>`,
    quarters === 0 && '<grace/>',
    chord && '<chord/>',
    step === 'r' ? '<rest/>' : `<pitch><step>${step}</step><alter>${alter}</alter><octave>${octave}</octave></pitch>`,
    quarters > 0 && duration(quarters),
    ...ties.map((end) => `<tie type="${end}"/>`),
    `<voice>${voice}</voice>`,
    type && `<type>${type}</type>`,
    inside,
    `<staff>${staff}</staff>`,
    (notations || tie) &&
      `<notations>${ties.map((end) => `<tied type="${end}"/>`).join('')}${notations ?? ''}</notations>`,
    '</note>',
  ]
    .filter(Boolean)
    .join('');
}

export const notes = (pitches, quarters = 1, options = {}) =>
  pitches
    .split(' ')
    .map((pitch) => note(pitch, quarters, options))
    .join('');

export const backup = (quarters = 4) => `<backup>${duration(quarters)}</backup>`;
export const direction = (mark, after = '') =>
  `<direction><direction-type>${mark}</direction-type>${after}</direction>`;
export const words = (text, after = '') => direction(`<words>${text}</words>`, after);
export const tempo = (bpm) => `<sound tempo="${bpm}"/>`;
export const metronome = (unit, count, dot = '') =>
  direction(`<metronome><beat-unit>${unit}</beat-unit>${dot}<per-minute>${count}</per-minute></metronome>`);
export const time = (beats, beatType) => `<time><beats>${beats}</beats><beat-type>${beatType}</beat-type></time>`;
export const barline = (location, inside) => `<barline location="${location}">${inside}</barline>`;
export const REPEAT_START = barline('left', '<repeat direction="forward"/>');
export const REPEAT_END = barline('right', '<repeat direction="backward"/>');
export const ending = (passes, type = 'start') =>
  barline(type === 'start' ? 'left' : 'right', `<ending number="${passes}" type="${type}"/>`);

/** Each measure is its content, or `[attributes, content]`. */
export function part(measures, { name = 'Piano', staves = 2, metre = time(4, 4), fifths = 0, entry = '' } = {}) {
  const clefs =
    '<clef number="1"><sign>G</sign><line>2</line></clef>' +
    (staves > 1 ? '<clef number="2"><sign>F</sign><line>4</line></clef>' : '');
  const opening = `<attributes><divisions>${DIVISIONS}</divisions><key><fifths>${fifths}</fifths></key>${metre}<staves>${staves}</staves>${clefs}</attributes>`;
  const body = measures.map((measure, index) => {
    const [attributes, content] = Array.isArray(measure) ? measure : [`number="${index + 1}"`, measure];
    return `<measure ${attributes}>${index === 0 ? opening : ''}${content}</measure>`;
  });
  return { entry: `<part-name>${name}</part-name>${entry}`, body: body.join('\n') };
}

export function scoreOfParts(parts, header = '') {
  const list = parts.map(({ entry }, index) => `<score-part id="P${index}">${entry}</score-part>`).join('');
  const bodies = parts.map(({ body }, index) => `<part id="P${index}">${body}</part>`).join('');
  return `<?xml version="1.0" encoding="UTF-8"?>\n<score-partwise version="4.0">${header}<part-list>${list}</part-list>${bodies}</score-partwise>`;
}

export const score = (measures, options = {}) => scoreOfParts([part(measures, options)], options.header);

/** Reads a file, given as text or bytes. Track ids are the hands' names. */
export const read = (file, bpm = undefined) => readScore({ bytes: Buffer.from(file), bpm, trackIds: TRACK_IDS });
