import { HIGHEST_KEY, LOWEST_KEY } from '../../src/constants/piano';
import type { Judge } from '../../src/lib/hearing/awaitedKeys';
import { Detector } from '../../src/lib/hearing/detector';
import { Evidence } from '../../src/lib/hearing/evidence';
import type { Network } from '../../src/lib/hearing/network';
import { HOP_MS, RATE, Spectrogram } from '../../src/lib/hearing/spectrogram';
import { ECHO_MS, type Networks } from '../../src/lib/hearing/transcriber';
import { Tuning } from '../../src/lib/hearing/tuning';
import type { Random } from '../../tests/support/hearing/random';
import { listenTo } from '../../tests/support/hearing/take';
import type { Examples } from './fit';
import type { TrainingTake } from './takes';

/** A key counts as just struck between these ages. Close outside them, it is no example either way. */
const AGE_MS = { unsure: 12, from: 35, to: 125, stale: 150 };
/** The share of a network's examples of a key not struck that are kept. */
const KEPT = { first: 0.06, second: 0.5 };
const AWAITED_KEYS = 12;
const FEW_NOTES = 25;
const MANY_NOTES = 90;

/** Adds a take's examples for the first network or, given that one, for the second. */
export function collect(take: TrainingTake, random: Random, examples: Examples, first?: Network): void {
  const sound = new Spectrogram();
  const tuning = new Tuning(sound);
  let evidence = new Evidence(sound);
  // Some takes are heard as a first note is: the tuning is read from each frame alone, and the past is often forgotten.
  const trust = Math.abs(take.cents) < 42 ? random.pick([0, 1, 1]) : 1;
  const knownCents = take.cents + 4 * random.normal();
  // Where little or nothing is played, each mistake is noticed.
  const weight = first && take.notes.length < FEW_NOTES ? 2.5 : 1;
  let nowMs = 0;
  sound.push(take.samples, () => {
    nowMs += HOP_MS;
    const recent = take.notes.filter(({ atMs }) => nowMs - atMs > AGE_MS.unsure && nowMs - atMs < AGE_MS.stale);
    const own = take.own.filter(({ startMs }) => startMs <= nowMs && startMs >= nowMs - ECHO_MS);
    const add = (midi: number, kept: number, inputs: () => number[]) => {
      const note = recent.findLast((each) => each.midi === midi);
      const age = nowMs - (note?.atMs ?? 0);
      if (own.some((sound) => sound.midi === midi)) return;
      if (!note && random.chance(kept)) examples.add(inputs(), false, (first ? weight : 0.5) / kept);
      if (note && age >= AGE_MS.from && age <= AGE_MS.to) examples.add(inputs(), true, weight);
    };
    // Awaited keys are looked at more readily. They are drawn by chance, or being looked at would give the answer away.
    const awaited = Array.from({ length: AWAITED_KEYS }, () => random.integer(LOWEST_KEY, HIGHEST_KEY));
    if (trust === 0) tuning.update(nowMs);
    if (trust === 0 && recent.length === 0 && random.chance(0.15)) evidence = new Evidence(sound);
    const candidates = evidence.update(
      { cents: trust ? knownCents : tuning.cents, trust, own, awaited },
      (inputs, midi) => {
        if (first) return first.run(inputs);
        add(midi, KEPT.first, () => inputs);
        return -Infinity;
      },
    );
    for (const midi of candidates) add(midi, KEPT.second, () => evidence.describe(midi));
  });
}

/** Adds a take's examples for the third network, from a practice whose judge knows the truth and takes a varying time. */
export function collectDecisions(take: TrainingTake, random: Random, examples: Examples, networks: Networks): void {
  const notes = take.notes.map((note) => ({ ...note, toldAtAge: random.between(AGE_MS.from, AGE_MS.to) }));
  const weight = notes.length === 0 ? 8 : notes.length < MANY_NOTES ? 1 : 0.3;
  const judge: Judge = (inputs, midi, nowMs) => {
    const note = notes.findLast((each) => each.midi === midi && each.atMs + AGE_MS.unsure < nowMs);
    const age = nowMs - (note?.atMs ?? -Infinity);
    const struck = age < AGE_MS.to + HOP_MS;
    if (age >= AGE_MS.from) examples.add(inputs, struck, weight);
    return note && struck && age >= note.toldAtAge ? Infinity : -Infinity;
  };
  listenTo({ ...take, rate: RATE }, (rate, practice) => new Detector(rate, practice, { networks, judge }));
}
