import { RETRY_MS } from '../constants/library';

/** Runs a task again after a wait that doubles with each failure in a row. */
export class Retry {
  private waitMs = RETRY_MS.first;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly task: () => void) {}

  /** Does nothing while a try is already due. */
  later(): void {
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      this.waitMs = Math.min(this.waitMs * 2, RETRY_MS.last);
      this.task();
    }, this.waitMs);
  }

  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.waitMs = RETRY_MS.first;
  }
}
