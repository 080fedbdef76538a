import { AudioContext, AudioManager, PlaybackNotificationManager } from 'react-native-audio-api';
import { SAMPLE_RATE } from '../audio/samples';
import type { AudioDevice, BackgroundPlayback, Unsubscribe } from './audioDevice.types';
import { holdSession, releaseSession, setSessionCategory } from './audioSession';
import { sampleFile } from './sampleFiles';

const HEARTBEAT_SEC = 0.08;

/** iOS turns these on by itself. The notification goes when the music stops, so there is nothing to play from it. */
const IDLE_CONTROLS = ['play', 'nextTrack', 'previousTrack', 'skipForward', 'skipBackward', 'seekTo'] as const;

const warn = (error: unknown) => console.warn('Audio:', error);

/** Android stops JS timers in the background but still delivers audio events, so a chain of silences keeps time. */
function startHeartbeat(context: AudioContext, onBeat: () => void): Unsubscribe {
  const silence = context.createBuffer(1, Math.round(HEARTBEAT_SEC * context.sampleRate), context.sampleRate);
  let stopped = false;
  const beat = () => {
    if (stopped) return;
    const source = context.createBufferSource();
    source.buffer = silence;
    source.onEnded = () => {
      source.onEnded = null;
      beat();
      onBeat();
    };
    source.connect(context.destination);
    source.start();
  };
  beat();
  return () => {
    stopped = true;
  };
}

/** The notification starts Android's foreground service, and fills the lock screen on both platforms. */
function showNotification({ title, artist, onPause }: BackgroundPlayback): Unsubscribe {
  const pauses = PlaybackNotificationManager.addEventListener('playbackNotificationPause', onPause);
  const shown = PlaybackNotificationManager.show({ title, artist, state: 'playing' })
    .then(() =>
      Promise.all([
        PlaybackNotificationManager.enableControl('pause', true),
        ...IDLE_CONTROLS.map((control) => PlaybackNotificationManager.enableControl(control, false)),
      ]),
    )
    .catch(warn);
  return () => {
    pauses.remove();
    shown.then(() => PlaybackNotificationManager.hide()).catch(warn);
  };
}

export function openAudioDevice(): AudioDevice {
  setSessionCategory();
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  let awake = false;
  const listeners = new Set<() => void>();
  const interrupt = () => listeners.forEach((listener) => listener());
  AudioManager.addSystemEventListener('interruption', ({ type }) => type === 'began' && interrupt());
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => reason === 'OldDeviceUnavailable' && interrupt());

  return {
    graph: context,
    decode: (name) => context.decodeAudioData(sampleFile(name)),
    wake() {
      if (awake) return;
      awake = true;
      holdSession('output');
      AudioManager.observeAudioInterruptions(true);
      // iOS refuses the output during a call.
      context.resume().catch(interrupt);
    },
    sleep() {
      if (!awake) return;
      awake = false;
      AudioManager.observeAudioInterruptions(false);
      context
        .suspend()
        .then(() => (awake ? undefined : releaseSession('output')))
        .catch(warn);
    },
    onInterruption(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    playInBackground(playback) {
      const stops = [startHeartbeat(context, playback.onBeat), showNotification(playback)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
