/** The part of Web Audio that the sampler needs, which browsers and react-native-audio-api share. */

interface Param {
  value: number;
  setValueAtTime(value: number, startTime: number): unknown;
  setTargetAtTime(target: number, startTime: number, timeConstant: number): unknown;
  cancelScheduledValues(cancelTime: number): unknown;
}

interface Node {
  connect(destination: object): unknown;
}

export interface Sound {
  readonly duration: number;
  copyToChannel(samples: Float32Array<ArrayBuffer>, channel: number): void;
}

export interface Graph {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: object;
  createGain(): Node & { readonly gain: Param };
  createStereoPanner(): Node & { readonly pan: Param };
  createBuffer(channels: number, length: number, sampleRate: number): Sound;
  createBufferSource(): Node & {
    buffer: Sound | null;
    readonly playbackRate: Param;
    start(when: number): void;
    stop(when: number): void;
  };
}
