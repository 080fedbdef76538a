/** Runs a task now, and again a while after each time that it ends. A failure is logged once, until the task recovers. */
export function repeat(what: string, pauseMs: number, task: () => Promise<void>, hasFailed = false) {
  const again = (failed: boolean) => setTimeout(repeat, pauseMs, what, pauseMs, task, failed).unref();
  task().then(
    () => again(false),
    (error) => {
      if (!hasFailed) console.error(`${what} failed:`, error);
      again(true);
    },
  );
}
