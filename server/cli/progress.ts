import { stderr } from 'node:process';
import { SingleBar } from 'cli-progress';
import { tidy } from '../fields';

/** A bar that stays below the printed lines on a terminal. Elsewhere it is a line every few seconds. */
export function startProgress(total: number) {
  const bar = new SingleBar({
    format: '[{bar}] {value}/{total} files, {duration_formatted}',
    barsize: 30,
    stream: stderr,
    noTTYOutput: true,
    notTTYSchedule: 10_000,
    clearOnComplete: true,
    forceRedraw: true,
    linewrap: true,
  });
  bar.start(total, 0);
  return {
    /** File names and warnings come from outside, so none of their control characters reach the terminal. */
    report(outcome: string, name: string, notes: string[]) {
      if (stderr.isTTY) stderr.write('\r\x1b[K');
      console.log([`${outcome.padEnd(9)} ${tidy(name)}`, ...notes.map(tidy)].join(`\n${' '.repeat(10)}`));
      bar.increment();
    },
    stop: () => bar.stop(),
  };
}
