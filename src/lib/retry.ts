import { RETRY_MS } from '../constants/library';

/** Runs a task again after a wait that doubles with each failure in a row. */
export class Retry {
  private waitMs = RETRY_MS.first;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly task: () => void) {}

  later(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(this.task, this.waitMs);
    this.waitMs = Math.min(this.waitMs * 2, RETRY_MS.last);
  }

  reset(): void {
    clearTimeout(this.timer);
    this.waitMs = RETRY_MS.first;
  }
}
