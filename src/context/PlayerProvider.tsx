import { createContext, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { Player } from '../lib/playback/player';
import type { Setup } from '../lib/playback/settings';
import type { Score } from '../lib/score/parse';
import { useAudio, type Audio } from './AudioProvider';
import { useRequired } from './required';

export interface OpenScore extends Audio {
  score: Score;
  player: Player;
}

const OpenScoreContext = createContext<OpenScore | undefined>(undefined);

/** A new document, as for another layout, gets a new player that stands where the last one did. */
function openScore(audio: Audio, score: Score, setup?: Partial<Setup>): OpenScore {
  const player = new Player(score, audio.piano, setup);
  // The first rule, because a browser lets the output start only during the tap.
  player.addStartRule(() => {
    audio.device.wake();
    return true;
  });
  return { ...audio, score, player };
}

/**
 * The open score and its player, which begins with `setup`. The value never changes as it plays;
 * views subscribe to what they show.
 */
export function PlayerProvider({
  score,
  setup,
  children,
}: PropsWithChildren<{ score: Score; setup?: Partial<Setup> }>) {
  const audio = useAudio()();
  const [open, setOpen] = useState(() => openScore(audio, score, setup));
  if (open.score !== score) setOpen(openScore(audio, score, open.player.getSetup()));
  // A layout effect, so that the end of playing is told while the views' own effects still listen.
  useLayoutEffect(() => () => open.player.pause(), [open]);
  return <OpenScoreContext value={open}>{children}</OpenScoreContext>;
}

export function useOpenScore(): OpenScore {
  return useRequired(OpenScoreContext);
}
