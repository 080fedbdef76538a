import { CHUNK_MS } from '../../constants/input';
import type { Open } from '../input/instrument';
import type { Chunk } from '../input/noteTarget';
import { failureOf } from './browserFailure';

/** These are made for speech, and would eat a held note. */
const RAW = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

const TAP = `registerProcessor('tap', class extends AudioWorkletProcessor {
  blocks = [];
  process([[block]]) {
    if (block) this.blocks.push(...block);
    if (this.blocks.length >= sampleRate * ${CHUNK_MS / 1000}) this.port.postMessage(Float32Array.from(this.blocks.splice(0)));
    return true;
  }
});`;

/** The browser decides by itself whether to ask. */
export const openMicrophone: Open<Chunk> = async ({ onEvent, onLost }) => {
  if (!window.isSecureContext) return 'unsupported';
  const stream = await navigator.mediaDevices.getUserMedia({ audio: RAW }).catch(failureOf);
  if (typeof stream === 'string') return stream;

  // A context of its own runs at the device's rate, and goes on while the piano's sleeps.
  const context = new AudioContext();
  const close = () => {
    for (const track of stream.getTracks()) track.stop();
    return context.close();
  };
  try {
    await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(TAP)}`);
    const tap = new AudioWorkletNode(context, 'tap', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    tap.port.onmessage = ({ data }) => onEvent({ samples: data, sampleRate: context.sampleRate });
    context.createMediaStreamSource(stream).connect(tap);
  } catch (error) {
    await close();
    throw error;
  }
  for (const track of stream.getTracks()) track.onended = onLost;
  return close;
};
