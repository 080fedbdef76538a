import { AwaitedKeys } from '../../../src/lib/hearing/awaitedKeys';
import { Evidence } from '../../../src/lib/hearing/evidence';
import { probabilityOf } from '../../../src/lib/hearing/network';
import { HOP_MS, RATE, Spectrogram } from '../../../src/lib/hearing/spectrogram';
import type { Networks } from '../../../src/lib/hearing/transcriber';
import { madeUpRecordings, sampledPiano } from './pianos';
import { Random } from './random';
import { throughRoom } from './room';

const KEY = 64;
const CENTS = 15;
const ROOM = { reverbSec: 0.4, reverbDb: -8, noiseDb: -25, bassHertz: 150, peakDb: -12 };

/** Each network's inputs for one key of a fixed sound. Training stores them with the weights. */
export function knownEvidence({ first, second }: Networks) {
  const notes = [
    { midi: 52, velocity: 70, atMs: 200, endMs: 900 },
    { midi: KEY, velocity: 80, atMs: 500, endMs: 900 },
    { midi: 71, velocity: 60, atMs: 515, endMs: 900 },
  ];
  const dry = sampledPiano(madeUpRecordings(101))(notes, { seconds: 0.6, rate: RATE, cents: CENTS });
  const awaited = [KEY, 71];
  const conditions = { cents: CENTS, trust: 1, awaited, own: [{ midi: 45, startMs: 400, endMs: 900 }] };
  const known = { first: [0], second: [0], third: [0] };
  const sound = new Spectrogram();
  const evidence = new Evidence(sound);
  const awaitedKeys = new AwaitedKeys((inputs, midi) => {
    if (midi === KEY) known.third = inputs;
    return -Infinity;
  });
  let nowMs = 0;
  sound.push(throughRoom(dry, RATE, ROOM, new Random(1)), () => {
    const candidates = evidence.update(conditions, (inputs, midi) => {
      if (midi === KEY) known.first = inputs;
      return first.run(inputs);
    });
    known.second = evidence.describe(KEY);
    const keys = candidates.map((midi) => ({ midi, probability: probabilityOf(second.run(evidence.describe(midi))) }));
    awaitedKeys.next(keys, awaited, (nowMs += HOP_MS));
  });
  return known;
}
