/** A stretch of practice as the microphone hears it, and a run of a listener over it. */
import { rms } from '../../../scripts/signal';
import { METRONOME_SOUNDS } from '../../../src/constants/piano';
import { tickSamples } from '../../../src/lib/audio/ticks';
import { Detector, type Practice } from '../../../src/lib/hearing/detector';
import type { OwnSound } from '../../../src/lib/playback/soundLog';
import type { Trial } from './exercises';
import type { Note, Piano, Session } from './pianos';
import type { Random } from './random';
import { mix, throughSpeaker } from './room';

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
/** Below the awaited key: mostly those whose partials it shares. */
const ACCOMPANYING = [0, 3, 4, 5, 7, 8, 9, 12, 12, 15, 16, 17, 19, 19, 20, 21, 24, 24, 28, 31, -4, -7, -12, -16];

/** The app's other hand and metronome as they come back from the speaker, at a level of 1, and its log of them. */
export function ownPlayback(trials: Trial[], piano: Piano, session: Session, random: Random) {
  const { rate } = session;
  const lateMs = random.between(15, 180);
  const notes: Note[] = trials.flatMap(({ awaited, atMs }) => {
    const startMs = atMs + random.pick([0, 90, random.between(-250, 250)]);
    const keys = Array.from(
      { length: random.pick([0, 1, 1, 1, 2, 3]) },
      () => random.pick(awaited) - random.pick(ACCOMPANYING),
    );
    return [...new Set(keys)]
      .filter((midi) => midi >= 28 && midi <= 100)
      .map((midi) => ({
        midi,
        velocity: random.integer(45, 100),
        atMs: startMs,
        endMs: startMs + random.between(150, 900),
      }));
  });
  const own: OwnSound[] = notes.map(({ midi, atMs, endMs }) => ({ midi, startMs: atMs, endMs }));
  const sound = piano(notes, { ...session, cents: 0 });
  if (random.chance(0.5)) {
    const [kind, beatMs, volume] = [random.pick(METRONOME_SOUNDS), random.between(350, 1000), random.between(0.1, 0.5)];
    for (let beat = 1; beat * beatMs < session.seconds * 1000; beat++) {
      mix(sound, tickSamples(kind, beat % 4 === 1, rate), volume, Math.round((beat * beatMs * rate) / 1000));
      own.push({ startMs: beat * beatMs, endMs: beat * beatMs });
    }
  }
  const heard = throughSpeaker(sound, rate, random);
  return {
    own,
    sound: mix(new Float32Array(sound.length), heard, 1 / (rms(heard) || 1), Math.round((lateMs * rate) / 1000)),
  };
}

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
