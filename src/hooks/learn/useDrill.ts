import { useState } from 'react';
import type { Drill } from '../../constants/learn';
import { useLibrary } from '../../context/LibraryProvider';
import { drillMemorySchema, type DrillMemory } from '../../lib/learn/mastery';
import { countRight, Quiz } from '../../lib/learn/quiz';
import { useDeviceValue } from '../library/useDeviceValue';

/** A drill's settings and its run, if one is under way. Each answer is remembered, and the last saves the result. */
export function useDrill(drill: Drill) {
  const library = useLibrary();
  const [saved, save, ready] = useDeviceValue(`drill:${drill}`, drillMemorySchema);
  const memory = saved ?? drillMemorySchema.parse({});
  const [quiz, setQuiz] = useState<Quiz>();

  /** A run stays with the account that began it. */
  function start() {
    const run = new Quiz(drill, memory, () => performance.now(), Math.random() * 2 ** 31);
    const { questions, waitSec } = memory;
    let answered = 0;
    run.subscribe(() => {
      const { answers, streaks } = run.getState();
      if (answers.length === answered) return;
      answered = answers.length;
      save({ questions, waitSec, streaks });
      if (answered === questions) library.saveQuizResult({ drill, questions, waitSec, correct: countRight(answers) });
    });
    setQuiz(run);
  }

  return {
    ready,
    memory,
    quiz,
    change: (changes: Partial<DrillMemory>) => save({ ...memory, ...changes }),
    start,
    leave: () => setQuiz(undefined),
  };
}
