interface Waiting {
  owner?: string;
  start(): void;
}

/**
 * Runs `size` tasks at a time. A free place goes to the owner who has the fewest running, and then to the task that has
 * waited longest. No owner gets the last place too. Tasks with no owner may fill them all.
 */
export function fairQueue(size: number) {
  const waiting: Waiting[] = [];
  const running: Waiting[] = [];
  const loadOf = ({ owner }: Waiting) => running.filter((task) => task.owner === owner).length;

  function startNext() {
    if (running.length >= size) return;
    const [next] = waiting
      .filter((task) => !task.owner || loadOf(task) < size - 1)
      .sort((a, b) => loadOf(a) - loadOf(b));
    if (!next) return;
    running.push(...waiting.splice(waiting.indexOf(next), 1));
    next.start();
  }

  return async <Result>(owner: string | undefined, task: () => Promise<Result>): Promise<Result> => {
    const { promise, resolve } = Promise.withResolvers<undefined>();
    const entry = { owner, start: () => resolve(undefined) };
    waiting.push(entry);
    startNext();
    try {
      await promise;
      return await task();
    } finally {
      running.splice(running.indexOf(entry), 1);
      startNext();
    }
  };
}
