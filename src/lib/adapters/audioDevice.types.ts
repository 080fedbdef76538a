import type { Graph, Sound } from '../audio/webAudio';

export type Unsubscribe = () => void;

export interface BackgroundPlayback {
  title: string;
  artist: string;
  /** Called often, also where the system has stopped JS timers. */
  onBeat(): void;
  /** The user pressed pause on the lock screen or in the notification. */
  onPause(): void;
}

/** The platform's audio output. */
export interface AudioDevice {
  graph: Graph;
  decode(name: string): Promise<Sound>;
  /** Takes the output and starts the clock. Browsers allow this only after a touch. */
  wake(): void;
  /** Gives the output back. */
  sleep(): void;
  /** A call, another app, unplugged headphones, or a `wake` that the system refused. */
  onInterruption(listener: () => void): Unsubscribe;
  /** Keeps playback alive outside the app until the result is called. */
  playInBackground(playback: BackgroundPlayback): Unsubscribe;
}
