/** The order in which lines are read, through the jumps that the user has set. */

/** From the end of one line to the start of another, by their indexes. */
export interface Jump {
  from: number;
  to: number;
}

const leadsBack = ({ from, to }: Jump) => to <= from;

/** Whether `jump` leaves the music that `repeat` plays again, as a second ending or a coda does. */
const leaves = (jump: Jump, repeat: Jump) =>
  repeat.to <= jump.from && jump.from <= repeat.from && jump.to > repeat.from;

/**
 * A jump back is taken once, and of two from one line the shorter comes first. A jump forward waits for every repeat
 * that it leaves; with none it is a cut, and is always taken.
 */
export function playedOrder(lineCount: number, jumps: readonly Jump[]): number[] {
  const distinct = [...new Map(jumps.map((jump) => [`${jump.from}:${jump.to}`, jump])).values()];
  const repeats = distinct.filter(leadsBack).sort((a, b) => b.to - a.to);
  const skips = distinct.filter((jump) => !leadsBack(jump)).sort((a, b) => b.to - a.to);
  const order: number[] = [];
  for (let line = 0; line < lineCount;) {
    order.push(line);
    const due = repeats.findIndex(({ from }) => from === line);
    const [repeat] = due < 0 ? [] : repeats.splice(due, 1);
    const skip = skips.find((jump) => jump.from === line && !repeats.some((waiting) => leaves(jump, waiting)));
    line = (repeat ?? skip)?.to ?? line + 1;
  }
  return order;
}
