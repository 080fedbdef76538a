import { clearLine, cursorTo } from 'node:readline';
import { oneLine } from '../../src/lib/text';

const BAR_WIDTH = 30;

/** Prints each file's outcome, and on a terminal keeps a bar below them. */
export function startProgress(total: number) {
  const { stderr } = process;
  let done = 0;

  function drawBar() {
    const filled = '#'.repeat(Math.floor((done / total) * BAR_WIDTH));
    if (stderr.isTTY) stderr.write(`[${filled.padEnd(BAR_WIDTH, '-')}] ${done}/${total} files`);
  }

  function eraseBar() {
    if (!stderr.isTTY) return;
    clearLine(stderr, 0);
    cursorTo(stderr, 0);
  }

  drawBar();
  return {
    /** File names and warnings come from outside, so none of their control characters reach the terminal. */
    report(outcome: string, name: string, notes: string[]) {
      eraseBar();
      console.log([`[${++done}/${total}] ${outcome} ${oneLine(name)}`, ...notes.map(oneLine)].join('\n    '));
      drawBar();
    },
    stop: eraseBar,
  };
}
