import { setTimeout } from 'node:timers/promises';
import { REQUEST_TIMEOUT_MS } from '../src/constants/catalogue';

/** An outside service gets less time than the app gives us, so that the app hears why its call failed. */
export const OUTSIDE_TIMEOUT_MS = REQUEST_TIMEOUT_MS * 0.7;

export async function withinDeadline<Result>(work: Promise<Result>): Promise<Result> {
  const deadline = setTimeout(OUTSIDE_TIMEOUT_MS, undefined, { ref: false }).then(() => {
    throw new Error(`no answer in ${OUTSIDE_TIMEOUT_MS / 1000} s`);
  });
  return Promise.race([work, deadline]);
}
