/** A sound that the page handed to Web Audio. Times are in ms: `at` and `clock` on the audio clock. */
export interface Sound {
  isTick: boolean;
  at: number;
  /** When it was scheduled, on the audio clock and on the page's. */
  clock: number;
  wall: number;
  stop?: number;
}

declare global {
  interface Window {
    audioSpy: { sounds: Sound[]; decodedBytes: number; context?: BaseAudioContext };
  }
}

/** Runs in the page before the app, and watches the real Web Audio without changing what it does. */
export function installAudioSpy(): void {
  const spy: Window['audioSpy'] = (window.audioSpy = { sounds: [], decodedBytes: 0 });
  const soundOf = new WeakMap<object, Sound>();
  const source = AudioBufferSourceNode.prototype;
  const { start, stop } = source;
  const { decodeAudioData } = BaseAudioContext.prototype;

  source.start = function (when = 0) {
    const isTick = (this.buffer?.duration ?? 0) < 0.1;
    const sound = { isTick, at: when * 1000, clock: this.context.currentTime * 1000, wall: performance.now() };
    soundOf.set(this, sound);
    spy.sounds.push(sound);
    start.call(this, when);
  };
  source.stop = function (when = 0) {
    Object.assign(soundOf.get(this) ?? {}, { stop: when * 1000 });
    stop.call(this, when);
  };
  BaseAudioContext.prototype.decodeAudioData = async function (bytes) {
    spy.context = this;
    const buffer = await decodeAudioData.call(this, bytes);
    spy.decodedBytes += buffer.length * buffer.numberOfChannels * Float32Array.BYTES_PER_ELEMENT;
    return buffer;
  };
}
