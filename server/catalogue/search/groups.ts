/** Gathers scores by composer and by set. The scores come in listing order, so a group's first is its best known. */
import { PATH_SET } from '../../../src/constants/learn';
import type { Composer, ScoreSet, ScoreSummary } from '../../../src/lib/score/schema';

const byName = new Intl.Collator('en', { numeric: true }).compare;

/** The best known first, then the larger, then by name. */
function grouped(scores: ScoreSummary[], nameOf: (score: ScoreSummary) => string) {
  return [...Map.groupBy(scores, (score) => `${nameOf(score)}\n${score.composer}`).values()]
    .map((members) => {
      const first = members[0] as ScoreSummary;
      return { first, group: { name: nameOf(first), count: members.length, coverUrl: first.coverUrl } };
    })
    .sort(
      (a, b) =>
        (b.first.popularity ?? 0) - (a.first.popularity ?? 0) ||
        b.group.count - a.group.count ||
        byName(a.group.name, b.group.name),
    );
}

export const composersAmong = (scores: ScoreSummary[]): Composer[] =>
  grouped(scores, ({ composer }) => composer).map(({ group }) => group);

/** Sets are told apart by composer as well as name. The beginner's path is left out, as it has its own screen. */
export function setsAmong(scores: ScoreSummary[]): ScoreSet[] {
  const inSets = scores.filter(({ set }) => set && set !== PATH_SET);
  return grouped(inSets, ({ set = '' }) => set).map(({ first, group }) => ({ ...group, composer: first.composer }));
}
