import AdmZip from 'adm-zip';
import { backup, note, part, read, score, scoreOfParts } from '../../../tests/support/musicxml';
import { Refusal } from '../../refusal';

const PLAIN = score([note('C4'), note('D4')], { header: '<work><work-title>Für Élise</work-title></work>' });
const declaring = (encoding) => PLAIN.replace('UTF-8', encoding);
const container = (path) => `<container><rootfiles><rootfile full-path="${path}"/></rootfiles></container>`;

function zip(files) {
  const archive = new AdmZip();
  for (const [name, content] of Object.entries(files)) archive.addFile(name, Buffer.from(content));
  return archive.toBuffer();
}

/** Rewrites the unpacked size in both headers of an archive of one file. */
function claiming(size, archive) {
  archive.writeUInt32LE(size, 22);
  archive.writeUInt32LE(size, archive.lastIndexOf('PK\x01\x02') + 24);
  return archive;
}

function refusalOf(file) {
  try {
    read(file);
  } catch (error) {
    if (error instanceof Refusal) return `${error.status} ${error.code}: ${error.message}`;
    throw error;
  }
  return 'accepted';
}

const timewise = PLAIN.replaceAll('partwise', 'timewise')
  .replace(/<\/?part( id="P0")?>/g, '')
  .replace(/<measure .*?>/g, '$&<part id="P0">')
  .replaceAll('</measure>', '</part>$&');

test.each([
  ['a BOM', `\ufeff${PLAIN}`],
  ['CRLF', PLAIN.replaceAll('><', '>\r\n<')],
  ['a blank first line', `\n${PLAIN}`],
  ['UTF-16LE', Buffer.from(`\ufeff${declaring('UTF-16')}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${declaring('UTF-16')}`, 'utf16le').swap16()],
  ['UTF-16 with no BOM', Buffer.from(declaring('UTF-16'), 'utf16le')],
  ['UTF-8 that claims to be UTF-16', declaring('UTF-16')],
  ['ISO-8859-1', Buffer.from(declaring('ISO-8859-1'), 'latin1')],
  ['windows-1252', Buffer.from(declaring('windows-1252'), 'latin1')],
  ['a DTD', PLAIN.replace('\n', '<!DOCTYPE score-partwise SYSTEM "partwise.dtd">')],
  ['compression', zip({ 'META-INF/container.xml': container('b/é.xml'), 'a.xml': '<a/>', 'b/é.xml': PLAIN })],
  ['compression with no container', zip({ 'SCORE.MUSICXML': PLAIN })],
  ['score-timewise', timewise],
])('%s changes nothing', (_, file) => {
  const { events, measures } = read(PLAIN);
  expect(read(file)).toMatchObject({ title: 'Für Élise', events, measures });
});

test.each([
  ['an empty file', '', /^422 empty_file/],
  ['white space', ' \n', /^422 empty_file/],
  ['truncated XML', PLAIN.slice(0, -40), /^422 damaged_file.*truncated/],
  ['a truncated archive', zip({ 'a.xml': PLAIN }).subarray(0, 200), /^422 damaged_file.*truncated/],
  ['a PDF', '%PDF-1.7', /^415 not_musicxml.*PDF/],
  ['MIDI', 'MThd\0\0\0\x06', /^415 not_musicxml.*MIDI/],
  ['MuseScore', zip({ 'a.mscx': '<museScore/>' }), /^415 not_musicxml.*MuseScore/],
  ['HTML', '<!DOCTYPE html><p>Not found', /^415 not_musicxml.*web page/],
  ['other XML', '<mei><music/></mei>', /^415 not_musicxml.*<mei>/],
  ['plain text', 'C D E', /^415 not_musicxml/],
  ['an archive of something else', zip({ 'a.txt': 'a' }), /^415 not_musicxml.*no score/],
  ['an archive past 100 MB', claiming(101 * 2 ** 20, zip({ 'a.xml': PLAIN })), /^413 too_large.*100 MB/],
  ['an archive that understates its size', claiming(99, zip({ 'a.xml': PLAIN })), /larger than it declares/],
  ['an archive that claims to be empty', claiming(0, zip({ 'a.xml': PLAIN })), /larger than it declares/],
  ['an entity', PLAIN.replace('\n', '<!DOCTYPE a [<!ENTITY e SYSTEM "a.txt">]>').replace('Für', '&e;'), /entity/],
  ['endless nesting', `<score-partwise>${'<a>'.repeat(50_000)}`, /nested too deeply/],
  ['rests alone', score([note('r')]), /^422 no_notes/],
  ['notes beyond the keys alone', score([note('C0')]), /^422 no_notes.*88 keys/],
  ['an endless measure', score([note('C4', 1e9)]), /^422 measure_too_long/],
  ['5,001 measures', score([note('C4'), ...Array(5000).fill('')]), /^422 too_many_measures.*5,000/],
  ['5,000 measures', score([note('C4'), ...Array(4999).fill('')]), /^accepted/],
])('answers %s', (_, file, answer) => {
  expect(refusalOf(file)).toMatch(answer);
});

describe('solo keyboard', () => {
  const line = (name, entry = '', inside = '') => part([note('C5', 4, { inside })], { name, staves: 1, entry });
  const grand = (name) => part([note('C5') + backup() + note('C3', 4, { staff: 2 })], { name });
  const program = (number) => `<midi-instrument><midi-program>${number}</midi-program></midi-instrument>`;

  test.each([
    ['two arbitrary names', [line('one'), line('Voice 2')], /^accepted/],
    ['three piano staves as parts', [line('Piano'), line('Piano'), line('Piano')], /^accepted/],
    ['a part that only rests', [part([note('r')], { name: 'Violin', staves: 1 }), grand('')], /^accepted/],
    ['a violin', [line('Violin'), grand('Piano')], /not_solo_keyboard.*Violin/],
    ['a flute by its sound', [line('Solo', program(74))], /not_solo_keyboard.*another instrument/],
    ['a song', [line('', '', '<lyric><text>la</text></lyric>'), grand('Piano')], /not_solo_keyboard.*song/],
    ['a soloist', [line('Erhu'), grand('Piano')], /not_solo_keyboard.*duet/],
    ['four hands', [grand('Primo'), grand('Secondo')], /not_solo_keyboard.*duet/],
    ['a choir', ['S', 'A', 'T', 'B'].map((name) => line(name)), /not_solo_keyboard.*4 parts/],
    ['five staves', [part([note('C4')], { staves: 5 })], /not_solo_keyboard.*5 staves/],
  ])('%s', (_, parts, answer) => {
    expect(refusalOf(scoreOfParts(parts))).toMatch(answer);
  });
});
