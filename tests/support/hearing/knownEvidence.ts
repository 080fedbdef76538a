import { Evidence } from '../../../src/lib/hearing/evidence';
import { Network, type Layers } from '../../../src/lib/hearing/network';
import { RATE, Spectrogram } from '../../../src/lib/hearing/spectrogram';
import { madeUpRecordings, sampledPiano } from './pianos';
import { Random } from './random';
import { throughRoom } from './room';

const KEY = 64;
const CENTS = 15;
const ROOM = { reverbSec: 0.4, reverbDb: -8, noiseDb: -25, bassHertz: 150, peakDb: -12 };

/** Both networks' inputs and the answer for one key of a fixed sound. Training stores them with the weights. */
export function knownEvidence(first: Layers, second: Layers) {
  const notes = [
    { midi: 52, velocity: 70, atMs: 200, endMs: 900 },
    { midi: KEY, velocity: 80, atMs: 500, endMs: 900 },
    { midi: 71, velocity: 60, atMs: 515, endMs: 900 },
  ];
  const dry = sampledPiano(madeUpRecordings(101))(notes, { seconds: 0.6, rate: RATE, cents: CENTS });
  const conditions = { cents: CENTS, trust: 1, own: [{ midi: 45, startMs: 400, endMs: 900 }] };
  const sound = new Spectrogram();
  const evidence = new Evidence(sound);
  const firstNetwork = new Network(first);
  let firstInputs: number[] = [];
  sound.push(throughRoom(dry, RATE, ROOM, new Random(1)), () =>
    evidence.update(conditions, (inputs, midi) => {
      if (midi === KEY) firstInputs = [...inputs];
      return firstNetwork.run(inputs);
    }),
  );
  const secondInputs = evidence.describe(KEY);
  return { firstInputs, secondInputs, logOdds: new Network(second).run(secondInputs) };
}
