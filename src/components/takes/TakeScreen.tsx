import type { StackScreenProps } from '@react-navigation/stack';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { TAKES } from '../../constants/strings/takes';
import { BAR_TEXT_SCALE, SPACE } from '../../constants/theme';
import { useLayoutFor } from '../../hooks/player/useLayoutFor';
import { useOpenTake } from '../../hooks/takes/useReplay';
import { useTakes } from '../../hooks/takes/useTakes';
import type { Score } from '../../lib/score/parse';
import type { Take } from '../../lib/takes/take';
import { BackButton } from '../common/BackButton';
import { Button } from '../common/Button';
import { Message } from '../common/Message';
import { ScoreLoader } from '../common/ScoreLoader';
import { Spinner } from '../common/Spinner';
import { TextScaleLimit } from '../common/Text';
import type { RootRoutes } from '../navigation/routes';
import { ReplayLayout } from './ReplayLayout';

/** In a take's place, while it is read or if it cannot be. */
function Pending({ retry, children }: PropsWithChildren<{ retry?: () => void }>) {
  return (
    <>
      <View style={styles.bar}>
        <BackButton />
      </View>
      {retry ? (
        <Message icon="alert-circle-outline" title={TAKES.unreadable}>
          <Button label={COMMON.retry} onPress={retry} />
        </Message>
      ) : (
        children || <Spinner />
      )}
    </>
  );
}

function OpenTake({ sheet, take }: { sheet: Score; take: Take }) {
  const { open, retry } = useOpenTake(sheet, take);
  if (!open) return <Pending retry={retry} />;
  return (
    <TextScaleLimit value={BAR_TEXT_SCALE}>
      <ReplayLayout {...{ sheet, take, ...open }} />
    </TextScaleLimit>
  );
}

/** One take, replayed against its score. */
export function TakeScreen({ route: { params } }: StackScreenProps<RootRoutes, 'Take'>) {
  const layout = useLayoutFor(params.id);
  const { takes, retry } = useTakes(params.id);
  const take = takes?.find(({ id, deleted }) => id === params.take && !deleted);
  return (
    <ScoreLoader id={params.id} layout={layout}>
      {(sheet) =>
        take ? (
          <OpenTake key={`${take.id}:${sheet.measures.length}`} sheet={sheet} take={take} />
        ) : (
          <Pending retry={retry}>
            {takes && <Message icon="music-note-off-outline" title={TAKES.gone} hint={TAKES.goneHint} />}
          </Pending>
        )
      }
    </ScoreLoader>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', padding: SPACE.xs } });
