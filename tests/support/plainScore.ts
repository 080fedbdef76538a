const STEPS = 'CDEFGAB';

interface PlainScore {
  /** Left out, the file names none. */
  title?: string;
  composer?: string;
  measures?: number;
}

const note = (degree: number, octave: number, staff: number, eighths: number, type: string) =>
  `<note><pitch><step>${STEPS[degree % STEPS.length]}</step><octave>${octave}</octave></pitch>` +
  `<duration>${eighths}</duration><voice>${staff}</voice><type>${type}</type><staff>${staff}</staff></note>`;

const OPENING = `<attributes><divisions>2</divisions><time><beats>4</beats><beat-type>4</beat-type></time><staves>2</staves>
<clef number="1"><sign>G</sign><line>2</line></clef><clef number="2"><sign>F</sign><line>4</line></clef></attributes>
<sound tempo="120"/>`;

function measure(number: number) {
  const right = [0, 1, 2, 4].map((step) => note(number + step, 5, 1, 2, 'quarter'));
  const left = [0, 4].map((step) => note(number + step, 3, 2, 4, 'half'));
  const content = [number === 1 ? OPENING : '', ...right, '<backup><duration>8</duration></backup>', ...left];
  return `<measure number="${number}">${content.join('\n')}</measure>`;
}

/** MusicXML for two hands in 4/4 at 120, with six notes in every measure. */
export function plainScore({ title, composer, measures = 4 }: PlainScore = {}): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<score-partwise version="4.0">
${title ? `<work><work-title>${title}</work-title></work>` : ''}
${composer ? `<identification><creator type="composer">${composer}</creator></identification>` : ''}
<part-list><score-part id="P1"><part-name>Piano</part-name></score-part></part-list>
<part id="P1">
${Array.from({ length: measures }, (_, at) => measure(at + 1)).join('\n')}
</part>
</score-partwise>
`;
}
