/** Performing a collection, and a set. */
import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type PropsWithChildren } from 'react';
import { PERFORM } from '../../constants/strings/perform';
import { useLibraryReady, useLibraryView } from '../../hooks/library/useLibraryView';
import { useProgramme, type Piece } from '../../hooks/perform/useProgramme';
import { useWholeSet } from '../../hooks/perform/useWholeSet';
import { FailureMessage, Message } from '../common/Message';
import { Spinner } from '../common/Spinner';
import { TitledScreen } from '../common/TitledScreen';
import type { RootRoutes } from '../navigation/routes';
import { BeforeStarting } from './BeforeStarting';
import { Stage } from './Stage';

const isAvailable = ({ readiness }: Piece) => readiness !== 'gone';

interface Props extends PropsWithChildren {
  name: string | undefined;
  /** Until they are known, `children` show. */
  ids: string[] | undefined;
}

/** Starts at once if there is nothing to warn of. From then on the programme is fixed, so no sync can move it. */
function Perform({ name, ids, children }: Props) {
  const isRead = useLibraryReady();
  const pieces = useProgramme(isRead ? ids : undefined);
  const [phase, setPhase] = useState<'warned' | { pieces: Piece[]; startsAt: number }>();
  const start = (all: Piece[], from: number) =>
    setPhase({ pieces: all.filter(isAvailable), startsAt: all.slice(0, from).filter(isAvailable).length });

  if (typeof phase === 'object') return <Stage {...phase} />;
  if (!phase && pieces?.length) {
    if (pieces.every(({ readiness }) => readiness === 'ready')) start(pieces, 0);
    else setPhase('warned');
  }
  return (
    <TitledScreen title={PERFORM.perform} subtitle={name}>
      {!pieces && children}
      {pieces?.some(isAvailable) === true && <BeforeStarting pieces={pieces} onStart={(from) => start(pieces, from)} />}
      {pieces?.some(isAvailable) === false && (
        <Message icon="playlist-remove" title={PERFORM.empty} hint={PERFORM.emptyHint} />
      )}
    </TitledScreen>
  );
}

export function PerformCollectionScreen({ route }: StackScreenProps<RootRoutes, 'PerformCollection'>) {
  const collection = useLibraryView(({ collections }) => collections().find(({ id }) => id === route.params.id));
  return (
    <Perform name={collection?.name} ids={collection?.items.map(({ scoreId }) => scoreId) ?? []}>
      <Spinner />
    </Perform>
  );
}

export function PerformSetScreen({ route }: StackScreenProps<RootRoutes, 'PerformSet'>) {
  const { composer, set } = route.params;
  const { ids, failure, retry } = useWholeSet(composer, set);
  return (
    <Perform name={set} ids={ids}>
      {failure ? <FailureMessage failure={failure} onRetry={retry} /> : <Spinner />}
    </Perform>
  );
}
