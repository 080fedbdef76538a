import type { StackScreenProps } from '@react-navigation/stack';
import { useEffect, useSyncExternalStore } from 'react';
import { DRILLS, type Drill } from '../../constants/learn';
import { DRILL, DRILL_NAMES, LEARN } from '../../constants/strings/learn';
import { useDrill } from '../../hooks/learn/useDrill';
import type { Quiz } from '../../lib/learn/quiz';
import { Message } from '../common/Message';
import { Spinner } from '../common/Spinner';
import { TitledScreen } from '../common/TitledScreen';
import type { RootRoutes } from '../navigation/routes';
import { DrillResult } from './DrillResult';
import { DrillSetup } from './DrillSetup';
import { QuizView } from './QuizView';

export function DrillScreen({ route, navigation }: StackScreenProps<RootRoutes, 'Drill'>) {
  const drill = DRILLS.find((name) => name === route.params.drill);
  useEffect(() => navigation.setOptions({ title: drill && DRILL_NAMES[drill] }), [navigation, drill]);
  if (drill) return <OpenDrill key={drill} drill={drill} />;
  return (
    <TitledScreen title={LEARN.title}>
      <Message icon="music-note-off-outline" title={DRILL.missing} />
    </TitledScreen>
  );
}

function OpenDrill({ drill }: { drill: Drill }) {
  const { ready, memory, quiz, change, start, leave } = useDrill(drill);
  if (quiz) return <Run quiz={quiz} onAgain={start} onLeave={leave} />;
  return (
    <TitledScreen title={DRILL_NAMES[drill]}>
      {ready ? <DrillSetup drill={drill} memory={memory} onChange={change} onStart={start} /> : <Spinner />}
    </TitledScreen>
  );
}

function Run({ quiz, onAgain, onLeave }: { quiz: Quiz; onAgain(): void; onLeave(): void }) {
  const done = useSyncExternalStore(quiz.subscribe, () => quiz.getState().phase === 'done');
  if (!done) return <QuizView quiz={quiz} />;
  return (
    <TitledScreen title={DRILL_NAMES[quiz.drill]}>
      <DrillResult quiz={quiz} onAgain={onAgain} onSettings={onLeave} />
    </TitledScreen>
  );
}
