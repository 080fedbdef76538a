/** Checks the follower on a few real performances: `checkFollowing.ts SHARED_FOLDER`. */
import { KINDS, openRealTakes } from './following/realTakes';

const EVERY = 11;
/** A little below what these six takes measure, to catch a change for the worse. `npm run bench` has the targets. */
const LEAST_WITHIN_BEAT_PCT = { concert: 99.4, slips: 99.2, rehearsal: 99.1, right: 98.9 };
const MOST_BLAMED_PCT = 0.3;
const LEAST_CAUGHT_PCT = 90;

async function main([shared = '']: string[]): Promise<void> {
  const takes = await openRealTakes(shared);
  for (const kind of KINDS) {
    const { all } = await takes.check(kind, { every: EVERY });
    const passes =
      all.followed === all.takes &&
      all.withinBeatPct >= LEAST_WITHIN_BEAT_PCT[kind] &&
      all.blamedPct <= MOST_BLAMED_PCT &&
      (kind !== 'slips' || all.caughtPct >= LEAST_CAUGHT_PCT);
    const caught = kind === 'slips' ? `, ${all.caughtPct.toFixed(1)}% of slips caught` : '';
    console.log(
      `${passes ? 'Passed' : 'FAILED'} ${kind}: ${all.followed} of ${all.takes} followed, ` +
        `${all.withinBeatPct.toFixed(2)}% within a beat, ${all.blamedPct.toFixed(2)}% blamed${caught}`,
    );
    if (!passes) process.exitCode = 1;
  }
}

void main(process.argv.slice(2));
