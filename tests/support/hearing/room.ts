/** What happens to a sound on its way into a phone. */
import FFT from 'fft.js';
import { highPass, peak, rms } from '../../../scripts/signal';
import type { Random } from './random';

export interface Room {
  /** The time in which the reverberation falls by 60 dB, and its level against the direct sound. */
  reverbSec: number;
  reverbDb: number;
  /** Against the mean level of the whole take. */
  noiseDb: number;
  /** The microphone loses 12 dB an octave below this. */
  bassHertz: number;
  /** Of full scale. Above 0 it clips. */
  peakDb: number;
}

export const gainAt = (decibels: number) => 10 ** (decibels / 20);

export function mix(into: Float32Array, sound: Float32Array, gain = 1, start = 0): Float32Array {
  const length = Math.min(sound.length, into.length - start);
  for (let at = 0; at < length; at++) into[start + at] = (into[start + at] as number) + gain * (sound[at] as number);
  return into;
}

/** `darkness` runs from white at 0, through about pink at 0.5, to a rumble at 1. The level is 1. */
export function noise(length: number, rate: number, darkness: number, random: Random): Float32Array {
  const [slow, quick] = [400 / rate, 4000 / rate];
  const samples = new Float32Array(length);
  for (let at = 0, low = 0, middle = 0; at < length; at++) {
    const white = random.between(-1, 1);
    low += slow * (white - low);
    middle += quick * (white - middle);
    samples[at] = (1 - darkness) ** 2 * white + 6 * darkness * (1 - darkness) * middle + 16 * darkness ** 2 * low;
  }
  return mix(new Float32Array(length), samples, 1 / rms(samples));
}

function convolve(sound: Float32Array, response: Float32Array): Float32Array {
  const size = 2 ** Math.ceil(Math.log2(2 * response.length));
  const fft = new FFT(size);
  const [filter, spectrum, back] = [0, 0, 0].map(() => new Float64Array(2 * size)) as [
    Float64Array,
    Float64Array,
    Float64Array,
  ];
  const transform = (into: Float64Array, samples: Float32Array) => {
    fft.realTransform(into, mix(new Float32Array(size), samples));
    fft.completeSpectrum(into);
  };
  transform(filter, response);
  const output = new Float32Array(sound.length);
  const block = size - response.length;
  for (let start = 0; start < sound.length; start += block) {
    transform(spectrum, sound.subarray(start, start + block));
    for (let at = 0; at < 2 * size; at += 2) {
      const [a, b] = [spectrum[at] as number, spectrum[at + 1] as number];
      const [c, d] = [filter[at] as number, filter[at + 1] as number];
      spectrum[at] = a * c - b * d;
      spectrum[at + 1] = a * d + b * c;
    }
    fft.inverseTransform(back, spectrum);
    mix(output, fft.fromComplexArray(back, new Float32Array(size)), 1, start);
  }
  return output;
}

export function throughRoom(sound: Float32Array, rate: number, room: Room, random: Random): Float32Array {
  const length = Math.round(0.7 * room.reverbSec * rate);
  const gap = Math.round(0.004 * rate);
  const tail = noise(length, rate, 0, random).map((value, at) => value * gainAt((-60 * at) / (room.reverbSec * rate)));
  const response = mix(new Float32Array(length), tail, gainAt(room.reverbDb) / (rms(tail) * Math.sqrt(length)), gap);
  response[0] = 1;
  const wet = convolve(sound, response);
  mix(wet, noise(wet.length, rate, random.between(0.1, 0.8), random), rms(wet) * gainAt(room.noiseDb));
  const heard = highPass(wet, room.bassHertz / rate);
  const gain = gainAt(room.peakDb) / peak(heard);
  return heard.map((sample) => Math.round(Math.max(-1, Math.min(1, sample * gain)) * 32767) / 32767);
}

/** A phone's speaker has no bass, and distorts. */
export function throughSpeaker(sound: Float32Array, rate: number, random: Random): Float32Array {
  const thin = highPass(sound, random.between(150, 700) / rate);
  const drive = random.between(0.1, 0.8) / (peak(thin) || 1);
  return thin.map((sample) => Math.tanh(sample * drive + 0.1) - Math.tanh(0.1));
}
