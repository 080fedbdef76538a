/** All that is known of one score, and the summary that follows from it. */
import type { ScoreSummary } from '../../../src/lib/score/schema';
import { headingOf, type Rendition } from '../../scores/rendition/rendition';
import { chosenDetails, type Choices } from '../publishing/choices';
import type { Details } from '../publishing/details';

export interface ScoreRecord {
  id: string;
  publishedAt: string;
  choices: Choices;
  rendition: Rendition;
}

/** The details that a reader sees: those chosen, and otherwise the file's own. */
function shownDetails(chosen: Details, rendition: Rendition) {
  return {
    ...headingOf(chosen, rendition),
    key: chosen.key || rendition.found.key,
    category: chosen.category,
    difficulty: chosen.difficulty,
    isVip: chosen.vip ?? false,
    tags: chosen.tags?.length ? chosen.tags : undefined,
    set: chosen.set || undefined,
    setPosition: chosen.setPosition ?? undefined,
    note: chosen.note || undefined,
    popularity: chosen.popularity ?? undefined,
  };
}

export const summaryOf = ({ id, publishedAt, choices, rendition }: ScoreRecord): ScoreSummary => ({
  id,
  ...shownDetails(chosenDetails(choices), rendition),
  ...rendition.music,
  pageCount: rendition.pages['whole-phone']?.length ?? 0,
  printPageCount: rendition.pages['whole-page']?.length,
  coverUrl: `/media/${rendition.cover}`,
  publishedAt,
});

/** Every file that a rendition uses, and whether it is a sample, which anyone may see. */
export function mediaOf({ cover, pages, original, sheets, pdf }: Rendition): Map<string, boolean> {
  const samples = [cover, pages['preview-phone'], pages['preview-page']];
  const others = [pages['whole-phone'], pages['whole-page'], original, sheets?.whole, sheets?.preview, pdf];
  const marked = (names: typeof others, isSample: boolean) =>
    names.flatMap((name) => name ?? []).map((name) => [name, isSample] as const);
  return new Map([...marked(others, false), ...marked(samples, true)]);
}
