import { AudioContext, AudioManager, PlaybackNotificationManager } from 'react-native-audio-api';
import type { AudioDevice, BackgroundPlayback, Unsubscribe } from './audioDevice.types';
import { sampleFile } from './sampleFiles';

const HEARTBEAT_SEC = 0.08;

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
    .then(() => PlaybackNotificationManager.enableControl('pause', true))
    .catch(warn);
  return () => {
    pauses.remove();
    shown.then(() => PlaybackNotificationManager.hide()).catch(warn);
  };
}

export function openAudioDevice(): AudioDevice {
  // The playback category is the one that sounds in silent mode.
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
  const context = new AudioContext();
  let awake = false;

  function sleep() {
    if (!awake) return;
    awake = false;
    AudioManager.observeAudioInterruptions(false);
    context
      .suspend()
      .then(() => (awake ? undefined : AudioManager.setAudioSessionActivity(false)))
      .catch(warn);
  }

  return {
    graph: context,
    decode: (sampledKey) => context.decodeAudioData(sampleFile(sampledKey)),
    wake() {
      if (awake) return;
      awake = true;
      AudioManager.observeAudioInterruptions(true);
      context.resume().catch(warn);
    },
    sleep,
    onInterruption(listener) {
      const subscriptions = [
        AudioManager.addSystemEventListener('interruption', ({ type }) => {
          if (type !== 'began') return;
          listener();
          // The system has taken the output, so the next sound must ask for it again.
          sleep();
        }),
        AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
          if (reason === 'OldDeviceUnavailable') listener();
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    playInBackground(playback) {
      const stops = [startHeartbeat(context, playback.onBeat), showNotification(playback)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
