import pLimit, { type LimitFunction } from 'p-limit';

/** Bounds the disk that one user's unfinished uploads can take. It leaves room for some that were cut unnoticed. */
const UPLOADS_AT_ONCE = 8;

/** Runs a few of each user's uploads at a time. The others wait, unread. */
export function takeTurns() {
  const queues = new Map<string, { limit: LimitFunction; size: number }>();
  return async <Result>(userId: string, upload: () => Promise<Result>): Promise<Result> => {
    const queue = queues.get(userId) ?? { limit: pLimit(UPLOADS_AT_ONCE), size: 0 };
    queues.set(userId, queue);
    queue.size++;
    return queue.limit(upload).finally(() => --queue.size === 0 && queues.delete(userId));
  };
}
