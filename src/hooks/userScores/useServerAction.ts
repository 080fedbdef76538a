import { useRef, useState } from 'react';
import { OWN_SCORE } from '../../constants/strings/userScores';
import { useUserScoresModel } from '../../context/UserScoresProvider';
import type { ApiResult } from '../../lib/api/client';
import type { UserScores } from '../../lib/userScores/userScores';
import { messageOf } from '../me/useSignIn';

/** Runs one call about the user's own scores at a time, and keeps the words for its failure. */
export function useServerAction() {
  const scores = useUserScoresModel();
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function run<T>(call: (scores: UserScores) => Promise<ApiResult<T>>, then: (data: T) => unknown) {
    if (!scores || isRunning.current) return;
    setBusy((isRunning.current = true));
    setError(undefined);
    try {
      const result = await call(scores);
      if ('data' in result) await then(result.data);
      else setError(messageOf(result));
    } catch {
      setError(OWN_SCORE.notSaved);
    }
    setBusy((isRunning.current = false));
  }

  return { run, busy, error };
}
