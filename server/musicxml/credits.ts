import { select, textOf, child, type XmlElement } from './xml';

export interface Credits {
  title?: string;
  composer?: string;
  arranger?: string;
}

/** What notation programs put in a new score. */
const PLACEHOLDER =
  /^(\[?(untitled( score| project.*)?|title|composer( \/ arranger)?|arranger)\]?|music21.*|flow \d+)$/i;
const FILE_NAME = /\.(mxl|(music)?xml|midi?|mscz|sib|musx?)$/i;

function firstStated(...candidates: string[]): string | undefined {
  return candidates
    .map((text) => text.replace(/\s+/g, ' ').trim())
    .find((text) => text && !PLACEHOLDER.test(text) && !FILE_NAME.test(text));
}

export function readCredits(score: XmlElement): Credits {
  const printed = (type: string) =>
    select(score, 'credit')
      .filter((credit) => textOf(credit, 'credit-type') === type)
      .map((credit) =>
        select(credit, 'credit-words')
          .map(({ text }) => text)
          .join(' '),
      );
  const creator = (type: string) => {
    const creators = select(score, 'identification', 'creator').filter(({ attributes }) => attributes.type === type);
    return firstStated(...creators.map(({ text }) => text), ...printed(type));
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
