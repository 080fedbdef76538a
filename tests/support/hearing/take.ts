/** A stretch of practice as the microphone hears it, and a run of a listener over it. */
import { Detector, type Practice } from '../../../src/lib/hearing/detector';
import type { OwnSound } from '../../../src/lib/playback/soundLog';
import type { Trial } from './exercises';

export interface Take {
  samples: Float32Array;
  rate: number;
  trials: Trial[];
  own: OwnSound[];
}

export interface Outcome {
  trial: Trial;
  /** When its last awaited key was told. */
  acceptedMs?: number;
  /** Keys that were told and not awaited. */
  others: number[];
}

export type Listener = (rate: number, practice: Practice) => Pick<Detector, 'push'>;
export const detector: Listener = (rate, practice) => new Detector(rate, practice);

/** As the adapters deliver it. */
const CHUNK_MS = 10.7;

/** As in play-along, the next chord is awaited from the moment that one is accepted. One that is not is given up. */
export function listenTo({ samples, rate, trials, own }: Take, listener: Listener = detector): Outcome[] {
  const outcomes: Outcome[] = trials.map((trial) => ({ trial, others: [] }));
  const taken = new Set<number>();
  let [index, nowMs] = [0, 0];
  const advance = () => {
    index++;
    taken.clear();
  };
  const ear = listener(rate, {
    awaited: () => trials[index]?.awaited ?? [],
    ownSounds: (fromMs, toMs) => own.filter(({ startMs }) => startMs >= fromMs && startMs <= toMs),
    onStrike(midi) {
      const outcome = outcomes[index];
      if (!outcome?.trial.awaited.includes(midi)) return void outcome?.others.push(midi);
      if (taken.add(midi).size < outcome.trial.awaited.length) return;
      outcome.acceptedMs = nowMs;
      advance();
    },
  });
  const chunk = Math.round((CHUNK_MS * rate) / 1000);
  for (let end = chunk; end <= samples.length; end += chunk) {
    nowMs = (1000 * end) / rate;
    if (nowMs > (trials[index + 1]?.atMs ?? Infinity)) advance();
    ear.push(samples.subarray(end - chunk, end), nowMs);
  }
  return outcomes;
}
