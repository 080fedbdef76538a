import { checkedMusicXml } from '../../server/importer/importEdition';
import { interpret } from '../../server/importer/lilypond/interpret';
import { readScore } from '../../server/scores/musicxml/readScore';
import { parseXml, select, walk, type XmlElement } from '../../server/scores/musicxml/xml';
import { lilyPondFile } from './editions';

export const interpreted = (...scores: string[]) =>
  interpret(new Map([['scores.ly', Buffer.from(lilyPondFile(...scores))]]), 'scores.ly');

/** One run of LilyPond takes all of a test file's scores. Returns a function that converts the one that it is named. */
export function conversionOf(scores: Record<string, string>) {
  let interpretation;
  beforeAll(async () => void (interpretation = await interpreted(...Object.values(scores))));
  return (name: string, choices = {}) => {
    const score = Object.keys(scores).indexOf(name) + 1;
    return examine(checkedMusicXml(interpretation, { score, harmless: [], ...choices }));
  };
}

function examine(xml: string) {
  const reading = readScore({ bytes: Buffer.from(xml), trackIds: { right: 'right', left: 'left' } });
  function all(wanted: string, root = parseXml(xml)) {
    const found: XmlElement[] = [];
    walk(root, (visited) => visited.name === wanted && found.push(visited));
    return found;
  }
  return {
    ...reading,
    all,
    texts: (wanted: string) => all(wanted).map(({ text }) => text),
    types: (wanted: string) => all(wanted).map(({ attributes }) => attributes.type),
    inside: (wanted: string) => all(wanted).flatMap(({ children }) => children.map((mark) => mark.name)),
    keys: (hand: string, kind = 'note') =>
      reading.events.filter((event) => event.trackId === hand && event.kind === kind).map(({ midi }) => midi),
    pitched: all('note').filter((note) => select(note, 'pitch').length > 0),
  };
}
