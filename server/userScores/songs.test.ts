import { plainScore } from '../../tests/support/plainScore';
import { startServer } from '../../tests/support/server';
import { newOwner } from '../../tests/support/userScores';

const VOICE = `<part id="V"><measure number="1">
<attributes><divisions>1</divisions><time><beats>4</beats><beat-type>4</beat-type></time><clef><sign>G</sign><line>2</line></clef></attributes>
<note><pitch><step>F</step><alter>1</alter><octave>4</octave></pitch><duration>4</duration><type>whole</type><lyric><text>Ah</text></lyric></note>
</measure></part>`;
const SONG = plainScore({ measures: 1 })
  .replace('<part-list>', '<part-list><score-part id="V"><part-name>Voice</part-name></score-part>')
  .replace('<part id="P1">', `${VOICE}<part id="P1">`);

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

test('a user may add a song, whose piano alone is played, though the catalogue refuses it', async () => {
  const ann = await newOwner(server);
  const { id, status } = await ann.add({ 'song.xml': SONG });
  expect(status).toBe('ready');
  const { events } = await ann.document(id);
  expect(events.map(({ midi }) => midi).sort()).toEqual([50, 57, 74, 76, 77, 81]);
  expect((await (await server.publish('song.xml', SONG)).json()).error.code).toBe('not_solo_keyboard');
});
