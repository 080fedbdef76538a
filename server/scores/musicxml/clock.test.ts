import {
  backup,
  barline,
  direction,
  ending,
  metronome,
  note,
  notes,
  read,
  REPEAT_END,
  REPEAT_START,
  score,
  tempo,
  time,
  words,
} from '../../../tests/support/musicxml';

const BAR = note('C4');
const column = (file, key) => read(file).measures.map((measure) => measure[key]);

describe('tempo', () => {
  test.each([
    ['a playback tempo', tempo(90), 90],
    ['a metronome mark', metronome('half', 'c. 40'), 80],
    ['a dotted mark', metronome('quarter', 60, '<beat-unit-dot/>'), 90],
    ['a mark typed in a music font', words('Allegro (q. = 100)'), 150],
    ['a mark typed in Unicode', words('♪ = 132'), 66],
    ['a typed range', words('Lento (q = c. 60-66)'), 60],
    ['a mark with a named symbol', direction('<symbol>metNoteHalfUp</symbol><words> = 50</words>'), 100],
    ['a word', words('Andante cantabile'), 76],
    ['a number beside a word', words('Adagio') + tempo(70), 70],
    ['a number before a word', tempo(70) + words('Adagio'), 70],
    ['a tempo of 0', tempo(0), 120],
    ['nothing', '', 120],
  ])('from %s', (_, mark, bpm) => {
    expect(read(score([mark + BAR]))).toMatchObject({ baseBpm: bpm, measures: [{ durMs: Math.round(240_000 / bpm) }] });
  });

  test('is reported when guessed, unless the editor gave one', () => {
    expect(read(score([BAR])).warnings).toEqual([expect.stringContaining('120 bpm')]);
    expect(read(score([words('Largo') + BAR])).warnings).toEqual([expect.stringContaining('"Largo"')]);
    expect(read(score([BAR]), 80).warnings).toEqual([]);
    expect(read(score([tempo(80) + BAR])).warnings).toEqual([]);
  });

  test('changes within a measure', () => {
    const { measures, events } = read(score([tempo(60) + notes('C4 D4') + tempo(120) + notes('E4 F4'), BAR]));
    expect(events.map(({ startMs }) => startMs)).toEqual([0, 1000, 2000, 2500, 3000]);
    expect(measures.map(({ tempos }) => tempos)).toEqual([
      [
        { beat: 0, bpm: 60 },
        { beat: 2, bpm: 120 },
      ],
      [{ beat: 0, bpm: 120 }],
    ]);
  });

  test.each([
    ['on a closing barline starts the next measure', [tempo(60) + BAR + tempo(120), BAR], [4000, 2000]],
    ['of the first measure covers its pickup', [note('G4', 1), tempo(60) + BAR], [1000, 4000]],
    [
      'follows words in a file with no numbers',
      [words('Largo') + BAR, words('Moderato') + BAR, words('Tempo I') + BAR],
      [5000, 2400, 5000],
    ],
  ])('%s', (_, measures, lengths) => {
    expect(column(score(measures), 'durMs')).toEqual(lengths);
  });

  const tempos = (...marks) =>
    column(score(marks.map((mark) => mark + BAR)), 'tempos').map(([{ bpm }]) => Math.round(bpm));
  const numbered = (text, bpm) => words(text, tempo(bpm));

  test.each([
    ...[
      'a tempo',
      'A Tempo',
      'in tempo',
      'im Zeitmaß',
      'au Mouvt',
      'in time',
      'Tempo I',
      'Tempo 1º',
      'tempo primo',
      '1er Mouvement',
      'Erstes Zeitmass',
      'Wie zu Anfang',
      'Original tempo',
    ].map((text) => [text, 100]),
    ...['più mosso', 'Piu allegro', 'Schneller', 'Plus vite', 'Faster', 'meno lento'].map((text) => [text, 122]),
    ...['Meno mosso', 'più lento', 'Langsamer', 'Weniger bewegt', 'Moins vite', 'Slower'].map((text) => [text, 82]),
    ['Un poco più mosso', 110],
    ['Doppio movimento', 200],
    ['Allegro ma non presto', 128],
    ['Andante, quasi allegretto', 76],
    ['Sehr rasch', 168],
    ['Modéré', 100],
    ...['dolce', 'ruhig', 'sempre più mosso', 'attacca il Presto', "L'istesso tempo"].map((text) => [text, 60]),
  ])('"%s" after a rit. from 100 to 60 is %i', (text, bpm) => {
    expect(tempos(tempo(100), numbered('rit.', 60), words(text))).toEqual([100, 60, bpm]);
  });

  test.each([
    [
      'a tempo returns to the section, not the opening',
      [tempo(60), numbered('Allegro', 140), words('rit.'), words('a tempo')],
      [60, 140, 140, 140],
    ],
    [
      'a tempo undoes a rit. in unprinted steps',
      [tempo(90), words('rit.') + tempo(80), tempo(70), words('a tempo')],
      [90, 80, 70, 90],
    ],
    ['a tempo undoes a meno mosso', [tempo(100), words('meno mosso'), words('a tempo')], [100, 82, 100]],
    [
      'a tempo keeps a meno mosso after its rit.',
      [tempo(100), words('meno mosso'), numbered('rit.', 50), words('a tempo')],
      [100, 82, 50, 82],
    ],
    ['a word means what it meant before', [numbered('Adagio', 50), words('Allegro'), words('Adagio')], [50, 128, 50]],
    ['a change on both staves counts once', [tempo(100), words('più mosso') + words('più mosso')], [100, 122]],
  ])('%s', (_, marks, bpms) => {
    expect(tempos(...marks)).toEqual(bpms);
  });

  test('Tempo I returns to an opening that had no mark', () => {
    expect(tempos('', words('Meno mosso'), words('Adagio'), words('Tempo I'))).toEqual([120, 98, 58, 120]);
  });

  test('Tempo I stays within a movement that follows a final barline', () => {
    const closed = tempo(60) + barline('right', '<bar-style>light-heavy</bar-style>');
    const opened = `<attributes>${time(4, 4)}</attributes>${numbered('Presto', 180)}`;
    expect(tempos(closed, opened, words('Adagio'), words('Tempo I'))).toEqual([60, 180, 58, 180]);
  });

  test("Tempo I is its own movement's", () => {
    const marks = [tempo(60), '', numbered('Presto', 180), words('Meno mosso'), words('Tempo I')];
    const file = score([1, 2, 1, 2, 3].map((number, index) => [`number="${number}"`, marks[index] + BAR]));
    expect(column(file, 'tempos').at(-1)).toEqual([{ beat: 0, bpm: 180 }]);
  });

  test("keeps its proportions under the editor's", () => {
    expect(read(score([tempo(60) + BAR, tempo(120) + BAR + REPEAT_END]), 30)).toMatchObject({
      baseBpm: 30,
      durationSec: 24,
      measures: [{ durMs: 8000 }, { startMs: 8000, durMs: 4000 }],
    });
  });
});

describe('swing', () => {
  const EIGHTHS = notes('C4 D4', 0.5) + note('r', 3);
  const swing = (inside) => `<sound><swing>${inside}</swing></sound>`;
  const triplet = '<time-modification><actual-notes>3</actual-notes><normal-notes>2</normal-notes></time-modification>';
  const starts = (measures, options) => {
    const reading = read(score([tempo(60) + measures[0], ...measures.slice(1)], options));
    return reading.events.map(({ startMs, measure }) => startMs - reading.measures[measure - 1].startMs);
  };

  test.each([
    ['the word', [words('Medium swing') + EIGHTHS], [0, 667]],
    ['the element', [swing('<first>3</first><second>2</second>') + EIGHTHS], [0, 600]],
    ['until "Straight"', [words('Swing') + EIGHTHS, words('Straight') + EIGHTHS], [0, 667, 0, 500]],
    ['until its element', [words('Shuffle') + EIGHTHS, swing('<straight/>') + EIGHTHS], [0, 667, 0, 500]],
    ['sixteenths', [words('Swing 16ths') + notes('C4 D4 E4 F4', 0.25) + note('r', 3)], [0, 333, 500, 833]],
    ['not a run', [words('Swing') + notes('C4 D4 E4 F4', 0.25) + note('r', 3)], [0, 250, 500, 750]],
    ['not a triplet', [words('Swing') + notes('C4 D4 E4', 1 / 3, { type: 'eighth', inside: triplet })], [0, 333, 667]],
    ['not a lyric', [words('Swing low, sweet chariot') + EIGHTHS], [0, 500]],
    ['after a pickup', [words('Swing') + notes('C4 D4 E4', 0.5), BAR], [0, 500, 1167, 0]],
  ])('%s', (_, measures, expected) => {
    expect(starts(measures)).toEqual(expected);
  });

  test('makes the first of a pair longer, and leaves 6/8 alone', () => {
    expect(read(score([tempo(60) + words('Swing') + EIGHTHS])).events).toMatchObject([{ durMs: 667 }, { durMs: 333 }]);
    expect(starts([words('With a swing') + EIGHTHS], { metre: time(6, 8) })).toEqual([0, 500]);
  });
});

describe('bars', () => {
  const [ONE, TWO, THREE] = [1, 2, 3].map((quarters) => note('C4', quarters));
  const wholeRest = '<note><rest measure="yes"/><duration>1920</duration><staff>2</staff></note>';

  test.each([
    ['a pickup, and the short bar that answers it', [ONE, BAR, THREE], [3, 0, 0]],
    ['a pickup over a whole-bar rest', [ONE + backup(1) + wholeRest, BAR], [3, 0]],
    ['a bar split by a repeat sign', [BAR, THREE + REPEAT_END, REPEAT_START + ONE, BAR], [0, 0, 3, 0]],
    ['a pickup to a later section', [BAR + REPEAT_END, ONE, BAR], [0, 3, 0]],
    ['two short endings', [TWO, BAR, ending(1) + TWO + REPEAT_END, ending(2) + TWO, TWO], [2, 0, 0, 0, 2]],
  ])('%s', (_, measures, offsets) => {
    expect(column(score(measures), 'barOffset')).toEqual(offsets);
  });

  test('a whole rest fills a bar of 7/8 and no more, in coarse divisions', () => {
    const rest = '<note><rest/><duration>7</duration><type>whole</type></note>';
    const file = score([`<attributes><divisions>2</divisions></attributes>${rest}`, note('C4', 7 / 480)], {
      metre: time(7, 8),
    });
    expect(column(file, 'quarters')).toEqual([3.5, 3.5]);
  });

  test('an empty measure is a full bar, and a cadenza is as long as its notes', () => {
    expect(column(score([BAR, '', BAR + THREE]), 'quarters')).toEqual([4, 4, 7]);
  });

  test.each([
    ['0 1 2', [ONE, BAR, BAR], '0 1 2'],
    ['1 2 3', [ONE, BAR, BAR], '0 1 2'],
    ['0 1 2', [BAR, BAR, BAR], '1 2 3'],
    ['1 2 X1 3', [BAR, THREE, ONE, BAR], '1 2 2 3'],
    ['33 34', [BAR, BAR], '33 34'],
    ['1 1 1', [BAR, BAR, BAR], '1 2 3'],
  ])('measures numbered %s', (numbers, contents, labels) => {
    const measures = numbers.split(' ').map((number, index) => [`number="${number}"`, contents[index]]);
    expect(column(score(measures), 'label').join(' ')).toBe(labels);
  });

  test('unbarred music whose measures are all marked as not counting is counted', () => {
    expect(column(score(Array(3).fill(['number="0" implicit="yes"', BAR])), 'label')).toEqual(['1', '2', '3']);
  });

  test('attributes that follow the first notes apply to them', () => {
    const late = score([note('C4', 1) + note('D4', 3), BAR]).replace(
      /(<attributes>.*?<\/attributes>)(<note.*?<\/note>)/,
      '$2$1',
    );
    expect(column(late, 'quarters')).toEqual([4, 4]);
  });

  test('metres carry on, add up and change within a measure', () => {
    const file = score([note('C4', 2.5), `${ONE}<attributes>${time(3, 4)}</attributes>${THREE}`, THREE], {
      metre: time('3+2', 8),
    });
    const metres = column(file, 'metres').map((list) =>
      list.map(({ beat, beats, beatType }) => `${beats}/${beatType}@${beat}`),
    );
    expect(metres).toEqual([['5/8@0'], ['5/8@0', '3/4@1'], ['3/4@0']]);
    expect(read(file).timeSignature).toBe('5/8');
  });
});
