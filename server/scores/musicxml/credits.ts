import { child, select, textOf, toNumber, type XmlElement } from './xml';

export interface Credits {
  title?: string;
  composer?: string;
  arranger?: string;
}

/** What notation programs put in a new score. */
const PLACEHOLDER =
  /^(\[?(untitled( score| project.*)?|title|composer( \/ arranger)?|arranger)\]?|music21.*|flow \d+)$/i;
const FILE_NAME = /\.(mxl|(music)?xml|midi?|mscz|sib|musx?)$/i;

/** In points. */
const SMALLEST_TITLE = 16;
const ARRANGED_BY = /^arr(?:anged|angement)?\b\.?(?: by)?:?\s*(.+)/i;
const LIFE_DATES = /\s*\(\d{4}\s*[-–]\s*\d{4}\)$/;

function firstStated(...candidates: string[]): string | undefined {
  return candidates
    .map((text) => text.replace(/\s+/g, ' ').trim())
    .find((text) => text && !PLACEHOLDER.test(text) && !FILE_NAME.test(text));
}

/** Older files do not say what a credit is: the title is the largest centred text, and the composer is on the right. */
function untypedCredits(credits: XmlElement[]): Record<keyof Credits, string[]> {
  const texts = credits
    .filter((credit) => !child(credit, 'credit-type') && (credit.attributes.page ?? '1') === '1')
    .flatMap((credit) => select(credit, 'credit-words'));
  const size = ({ attributes }: XmlElement) => toNumber(attributes['font-size']) ?? 0;
  const aligned = (side: string) =>
    texts.filter(({ attributes }) => (attributes.justify ?? attributes.halign) === side);
  const lines = (words: XmlElement[]) => words.flatMap(({ text }) => text.split('\n')).map((line) => line.trim());
  return {
    title: aligned('center')
      .filter((words) => size(words) >= SMALLEST_TITLE)
      .sort((a, b) => size(b) - size(a))
      .map(({ text }) => text),
    composer: lines(aligned('right'))
      .filter((line) => /^\p{L}/u.test(line) && !ARRANGED_BY.test(line))
      .map((line) => line.replace(/^by /i, '')),
    arranger: lines(texts).flatMap((line) => ARRANGED_BY.exec(line)?.[1] ?? []),
  };
}

export function readCredits(score: XmlElement): Credits {
  const credits = select(score, 'credit');
  const untyped = untypedCredits(credits);
  const printed = (type: keyof Credits) => [
    ...credits
      .filter((credit) => textOf(credit, 'credit-type') === type)
      .map((credit) =>
        select(credit, 'credit-words')
          .map(({ text }) => text)
          .join(' '),
      ),
    ...untyped[type],
  ];
  const creator = (type: keyof Credits) => {
    const creators = select(score, 'identification', 'creator').filter(({ attributes }) => attributes.type === type);
    return firstStated(...creators.map(({ text }) => text), ...printed(type))?.replace(LIFE_DATES, '');
  };
  return {
    title: firstStated(
      textOf(child(score, 'work'), 'work-title'),
      textOf(score, 'movement-title'),
      ...printed('title'),
    ),
    composer: creator('composer'),
    arranger: creator('arranger'),
  };
}
