import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { PUMP_INTERVAL_MS } from '../../constants/playback';
import { useAudio, type Audio } from '../../context/AudioProvider';
import { useTakeStore } from '../../context/TakesProvider';
import type { Score } from '../../lib/score/parse';
import { judgeAgain } from '../../lib/takes/judgeAgain';
import { Replay, type ReplayState } from '../../lib/takes/replay';
import { replayPath } from '../../lib/takes/replayPath';
import { notesSound, recordedSound } from '../../lib/takes/replaySound';
import { visitsOf, type Visit } from '../../lib/takes/review';
import { strokesOf } from '../../lib/takes/strokes';
import type { Take } from '../../lib/takes/take';
import type { TakeStore } from '../../lib/takes/takeStore';

export interface OpenTake {
  replay: Replay;
  visits: Visit[];
}

async function openTake(store: TakeStore, { piano, device }: Audio, score: Score, take: Take): Promise<OpenTake> {
  const content = await store.content(take);
  const isUnjudged = (!take.counts || !content.review) && take.source !== 'microphone' && score.playable;
  const review = isUnjudged ? await judgeAgain(score, content, take.hands) : content.review;
  const visits = review ? visitsOf(review).filter(({ measure }) => measure <= score.measures.length) : [];
  const strokes = strokesOf(content.events);
  const sound = take.sound
    ? recordedSound(device.graph, take.sound, (index) => store.soundPart(take, index))
    : notesSound(piano, strokes);
  const durationMs = take.sound
    ? take.durationMs
    : strokes.keys.reduce((most, { endMs }) => Math.max(most, endMs), take.durationMs);
  const path = replayPath(take, content.positions, visits, score.measures.length);
  return { visits, replay: new Replay(score, path, durationMs, sound, piano) };
}

/** Reads a take, once: a later layout of the score or a new star leaves its replay where it is. */
export function useOpenTake(score: Score, take: Take): { open?: OpenTake; retry?: () => void } {
  const store = useTakeStore();
  const getAudio = useAudio();
  const [read, setRead] = useState<{ open?: OpenTake; failed?: true }>({});
  const [tries, setTries] = useState(0);
  const open = useEffectEvent(() => openTake(store, getAudio(), score, take));
  useEffect(() => {
    open().then(
      (opened) => setRead({ open: opened }),
      () => setRead({ failed: true }),
    );
  }, [tries]);
  return { open: read.open, retry: read.failed && (() => setTries(tries + 1)) };
}

/** Renders again only when the selected value changes, so `select` must not build a new object. */
export function useReplayState<T>(replay: Replay, select: (state: ReplayState) => T): T {
  return useSyncExternalStore(replay.subscribe, () => select(replay.getState()));
}

/** Drives a replay while it plays, and pauses it for a call, in the background and on leaving. */
export function useReplayClock(replay: Replay): void {
  const { device } = useAudio()();
  const playing = useReplayState(replay, (state) => state.playing);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (!playing) return;
    const timer = setInterval(() => replay.update(), PUMP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [replay, playing]);

  useEffect(() => {
    const stopObserving = device.onInterruption(replay.pause);
    const appState = AppState.addEventListener('change', (status) => status === 'background' && replay.pause());
    return () => {
      stopObserving();
      appState.remove();
      replay.pause();
    };
  }, [device, replay]);
}
