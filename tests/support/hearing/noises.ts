import type { Random } from './random';
import { mix, noise } from './room';

/** A household: hiss and rumble that come and go, a mains hum, claps, and knocks on things that ring briefly. */
export function household(seconds: number, rate: number, random: Random): Float32Array {
  const sound = new Float32Array(seconds * rate);
  const [hum, mains] = [random.between(0, 0.05), random.pick([50, 60])];
  for (const number of [2, 3, 5])
    mix(
      sound,
      sound.map((_, at) => Math.sin((2 * Math.PI * number * mains * at) / rate)),
      hum / number,
    );
  for (let second = 0.3; second < seconds; second += random.between(0.15, 1)) {
    const isKnock = random.chance(0.5);
    const decay = rate * (isKnock ? random.between(0.004, 0.025) : 10 ** random.between(-2, -0.3));
    const burst = noise(Math.round(6 * decay), rate, random.between(0, 1), random);
    for (let mode = isKnock ? random.integer(2, 6) : 0; mode > 0; mode--) {
      const turn = (2 * Math.PI * 100 * 2 ** random.between(0, 5)) / rate;
      mix(
        burst,
        burst.map((_, at) => Math.sin(turn * at)),
        random.between(0.3, 2),
      );
    }
    mix(
      sound,
      burst.map((sample, at) => sample * Math.exp(-at / decay)),
      random.between(0.1, 1),
      Math.round(second * rate),
    );
  }
  return sound;
}
