import { createContext, useMemo, type PropsWithChildren } from 'react';
import { Player } from '../lib/playback/player';
import type { Score } from '../lib/score/parse';
import { useAudio, type Audio } from './AudioProvider';
import { useRequired } from './required';

export interface Session extends Audio {
  score: Score;
  player: Player;
}

const SessionContext = createContext<Session | undefined>(undefined);

/** The open score and its player. The value never changes as it plays; views subscribe to what they show. */
export function PlayerProvider({ score, children }: PropsWithChildren<{ score: Score }>) {
  const audio = useAudio()();
  const session = useMemo(() => ({ ...audio, score, player: new Player(score, audio.piano) }), [audio, score]);
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useRequired(SessionContext);
}
