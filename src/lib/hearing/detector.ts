import type { Strike } from '../following/follower';
import type { OwnSound } from '../playback/soundLog';
import { AwaitedKeys, type Judge } from './awaitedKeys';
import { LikelyStrikes } from './likelyStrikes';
import { Transcriber, type Networks } from './transcriber';

/** What the detector asks of the practice that it serves, and tells it. Times are on the clock given to `push`. */
export interface Practice {
  /** The keys that the practice waits for. With none, no strike is told. */
  awaited(): readonly number[];
  /** The keys that a follower expects soon. */
  expected?(): readonly number[];
  /** The app's own sounds that began in this span. */
  ownSounds(fromMs: number, toMs: number): readonly OwnSound[];
  /** An awaited key was struck, or another one surely was. */
  onStrike(midi: number, atMs: number): void;
  /** For a follower: every key that may have been struck, whatever is awaited. */
  onLikelyStrike?(strike: Required<Strike>): void;
}

/** Hears the keys of a piano: samples in, strikes out. */
export class Detector {
  private readonly transcriber: Transcriber;

  /** Training brings its own networks and judge. */
  constructor(sampleRate: number, practice: Practice, training?: { networks: Networks; judge: Judge }) {
    const [likelyStrikes, awaitedKeys] = [new LikelyStrikes(), new AwaitedKeys(training?.judge)];
    const expected = () => [...practice.awaited(), ...(practice.expected?.() ?? [])];
    this.transcriber = new Transcriber(
      sampleRate,
      {
        awaited: () => practice.awaited(),
        expected,
        ownSounds: (fromMs, toMs) => practice.ownSounds(fromMs, toMs),
        onFrame(keys, nowMs) {
          for (const strike of likelyStrikes.next(keys, expected(), nowMs)) practice.onLikelyStrike?.(strike);
          for (const { midi, atMs } of awaitedKeys.next(keys, practice.awaited(), nowMs)) practice.onStrike(midi, atMs);
        },
      },
      training?.networks,
    );
  }

  /** `endMs` is the time of the last sample. */
  push(samples: Float32Array, endMs: number): void {
    this.transcriber.push(samples, endMs);
  }
}
