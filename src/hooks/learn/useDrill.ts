import { useEffect, useState } from 'react';
import type { Drill } from '../../constants/learn';
import { useLibrary } from '../../context/LibraryProvider';
import { drillMemorySchema, type DrillMemory } from '../../lib/learn/mastery';
import { countRight, Quiz } from '../../lib/learn/quiz';
import { useDeviceValue } from '../library/useDeviceValue';

/** A drill's settings and its run, if one is under way. Each answer is remembered, and the last saves the result. */
export function useDrill(drill: Drill) {
  const library = useLibrary();
  const [saved, save, ready] = useDeviceValue(`drill:${drill}`, drillMemorySchema);
  const memory = saved ?? drillMemorySchema.parse(undefined);
  const [quiz, setQuiz] = useState<Quiz>();

  useEffect(() => {
    let answered = quiz?.getState().answers.length;
    return quiz?.subscribe(() => {
      const { answers, streaks } = quiz.getState();
      if (answers.length === answered) return;
      answered = answers.length;
      const { questions, waitSec } = quiz.setup;
      save({ questions, waitSec, streaks });
      if (answered === questions) library.saveQuizResult({ drill, questions, waitSec, correct: countRight(answers) });
    });
  }, [quiz, drill, library, save]);

  return {
    ready,
    memory,
    quiz,
    change: (changes: Partial<DrillMemory>) => save({ ...memory, ...changes }),
    start: () => setQuiz(new Quiz(drill, memory, () => performance.now(), Math.random() * 2 ** 31)),
    leave: () => setQuiz(undefined),
  };
}
