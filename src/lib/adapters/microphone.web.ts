import { CHUNK_MS } from '../../constants/input';
import type { Open } from '../input/instrument';
import type { Chunk } from '../input/noteTarget';
import { failureOf } from './browserFailure';

/** These filters are made for speech, and would fade a held note out. */
const RAW = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

const TAP = `registerProcessor('tap', class extends AudioWorkletProcessor {
  blocks = [];
  process([[block]]) {
    if (block) this.blocks.push(...block);
    if (this.blocks.length >= sampleRate * ${CHUNK_MS / 1000}) this.port.postMessage(Float32Array.from(this.blocks.splice(0)));
    return true;
  }
});`;

/**
 * Chromium never frees a context that has run a worklet, even a closed one, so there is one for all uses. It is not
 * the piano's: it runs at the device's rate, and goes on while that one sleeps.
 */
let context: AudioContext | undefined;
let tapNode: AudioWorkletNode | undefined;

async function makeTap(owner: AudioContext): Promise<AudioWorkletNode> {
  await owner.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(TAP)}`);
  return new AudioWorkletNode(owner, 'tap', { numberOfOutputs: 0, channelCount: 1, channelCountMode: 'explicit' });
}

/** The browser decides by itself whether to ask. */
export const openMicrophone: Open<Chunk> = async ({ onEvent, onLost }) => {
  if (!window.isSecureContext) return 'unsupported';
  const stream = await navigator.mediaDevices.getUserMedia({ audio: RAW }).catch(failureOf);
  if (typeof stream === 'string') return stream;

  let source: MediaStreamAudioSourceNode | undefined;
  const close = () => {
    for (const track of stream.getTracks()) track.stop();
    source?.disconnect();
    if (tapNode) tapNode.port.onmessage = null;
    void context?.suspend();
  };
  try {
    context ??= new AudioContext();
    const { sampleRate } = context;
    tapNode ??= await makeTap(context);
    tapNode.port.onmessage = ({ data }) => onEvent({ samples: data, sampleRate });
    source = context.createMediaStreamSource(stream);
    source.connect(tapNode);
    void context.resume();
  } catch (error) {
    close();
    throw error;
  }
  for (const track of stream.getTracks()) track.onended = onLost;
  return close;
};
