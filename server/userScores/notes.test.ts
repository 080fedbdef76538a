import { PDFDocument } from '@cantoo/pdf-lib';
import { grantVip } from '../../tests/support/accounts';
import { parseScore } from '../../src/lib/score/parse';
import { getJson, published } from '../../tests/support/catalogue';
import { plainScore } from '../../tests/support/plainScore';
import { startServer } from '../../tests/support/server';
import { newOwner } from '../../tests/support/userScores';
import { eventually } from '../../tests/support/wait';

const XML = plainScore({ title: 'Minuet', composer: 'Petzold' });

let server, ann, score;
beforeAll(async () => {
  server = await startServer();
  ann = await newOwner(server);
  score = await ann.add({ 'a.musicxml': XML });
});
afterAll(() => server.stop());

const printed = async () => PDFDocument.load(Uint8Array.from(await ann.bytes(`/scores/${score.id}/pdf`)));

test.each(['phone', 'page'])(
  'MusicXML has the music and pages that the catalogue gives it, in the %s layout',
  async (layout) => {
    const { id } = await published(server, 'a.musicxml', XML);
    const theirs = await getJson(server, `/scores/${id}?layout=${layout}`);
    const own = await ann.document(score.id, `?layout=${layout}`);
    const music = ({ measures, playOrder, events, durationSec, pageCount, title, composer }) => ({
      ...{ measures, playOrder, durationSec, pageCount, title, composer },
      events: events.map((event) => ({ ...event, trackId: '' })),
    });
    expect(music(own)).toEqual(music(theirs));
    expect(parseScore(own)).toMatchObject({ playable: true, own: 'notes', layout });
    for (const url of [own.coverUrl, ...own.pageImageUrls]) {
      expect((await ann.get(url)).headers.get('content-type')).toBe('image/webp');
    }
  },
);

test('its owner gets the file back as it was sent, and needs a membership only for its PDF', async () => {
  expect(String(await ann.bytes(`/my-scores/${score.id}/original`))).toBe(XML);
  expect((await ann.call('GET', `/scores/${score.id}/pdf`)).body.error.code).toBe('vip_required');
  await grantVip(server, ann.email);
  expect((await printed()).getTitle()).toBe('Minuet');
});

test('a new title is printed, and an empty one goes back to the file’s own', async () => {
  const title = `<b>"Étude" n° 1</b> ../'; drop table users; -- 月光`;
  expect((await ann.call('PATCH', `/my-scores/${score.id}`, { title, composer: '' })).body).toMatchObject({
    title,
    composer: '',
  });
  await eventually(async () => expect((await printed()).getTitle()).toBe(title));
  const disposition = (await ann.get(`/scores/${score.id}/pdf`)).headers.get('content-disposition');
  expect(disposition).toMatch(/^attachment; [^/]*$/);

  await ann.call('PATCH', `/my-scores/${score.id}`, { title: '' });
  await eventually(async () => expect((await printed()).getTitle()).toBe('Minuet'));
  const { pageImageUrls } = await ann.document(score.id, '?layout=page');
  expect((await ann.get(pageImageUrls[0])).status).toBe(200);
});

test('it has no pages to arrange', async () => {
  const { body } = await ann.call('PATCH', `/my-scores/${score.id}`, { pages: [{ sourcePage: 1 }] });
  expect(body.error.code).toBe('not_pictures');
});
