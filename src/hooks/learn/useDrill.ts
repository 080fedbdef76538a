import { useState } from 'react';
import type { Drill } from '../../constants/learn';
import { useLibrary } from '../../context/LibraryProvider';
import { withRun, type DrillMemory } from '../../lib/learn/mastery';
import { countRight, Quiz } from '../../lib/learn/quiz';
import { useLibraryReady } from '../library/useLibraryView';
import { useRecord } from '../library/useRecord';

/** A drill's settings and its run, if one is under way. Each answer is remembered, and the last saves the result. */
export function useDrill(drill: Drill) {
  const library = useLibrary();
  const [memory, save] = useRecord('drill', drill);
  const ready = useLibraryReady();
  const [quiz, setQuiz] = useState<Quiz>();

  /** A guest's run goes on into the account at sign-in, and an account's stays with it. */
  function start() {
    const run = new Quiz(drill, memory, () => performance.now(), Math.random() * 2 ** 31);
    const { questions, waitSec } = memory;
    let [answered, before] = [0, run.getState().streaks];
    run.subscribe(() => {
      const { answers, streaks } = run.getState();
      if (answers.length === answered) return;
      answered = answers.length;
      const last = before;
      before = streaks;
      save((current) => ({ ...current, streaks: withRun(current.streaks, last, streaks) }));
      if (answered === questions) library.saveQuizResult({ drill, questions, waitSec, correct: countRight(answers) });
    });
    setQuiz(run);
  }

  return {
    ready,
    memory,
    quiz,
    change: (changes: Partial<DrillMemory>) => save((current) => ({ ...current, ...changes })),
    start,
    leave: () => setQuiz(undefined),
  };
}
