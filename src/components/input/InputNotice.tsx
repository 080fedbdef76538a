import { useEffect, useEffectEvent, useState, type ComponentProps } from 'react';
import { COMMON } from '../../constants/strings/common';
import { INPUT } from '../../constants/strings/input';
import { useInputStatus } from '../../hooks/input/useInputStatus';
import { useMidiStatus } from '../../hooks/input/useMidi';
import type { TranspositionOffer } from '../../hooks/input/useTransposition';
import { NoticeBar } from '../common/NoticeBar';

interface Props {
  /** Off while only listening, when a missing keyboard is no problem. */
  needsNotes?: boolean;
  offer?: TranspositionOffer;
  inLine?: boolean;
}

type Notice = Pick<ComponentProps<typeof NoticeBar>, 'children' | 'action'>;

/** Says why the real piano is not heard, along the foot of its parent, which should not hold the keys. */
export function InputNotice({ needsNotes = true, offer, inLine }: Props) {
  const { source, status, failure, choose, dismiss } = useInputStatus();
  const midi = useMidiStatus();
  const [dismissed, setDismissed] = useState<string>();
  // A refusal is told on one screen only.
  const onLeave = useEffectEvent(dismiss);
  useEffect(() => () => onLeave(), []);

  function findNotice(): Notice | undefined {
    if (failure) {
      const canRetry = failure.reason !== 'unsupported';
      return {
        children: failure.message,
        action: canRetry ? { label: COMMON.retry, onPress: failure.retry } : undefined,
      };
    }
    if (!needsNotes || source !== 'midi' || status !== 'on' || !midi.problem) return undefined;
    const action = midi.retry
      ? { label: COMMON.retry, onPress: midi.retry }
      : { label: INPUT.useScreen, onPress: () => choose('screen') };
    return { children: midi.problem, action };
  }

  const notice = findNotice();
  if (!notice && dismissed) setDismissed(undefined);
  if (notice && notice.children !== dismissed) {
    return <NoticeBar stays inSafeArea inLine={inLine} onDismiss={() => setDismissed(notice.children)} {...notice} />;
  }
  if (!offer) return null;
  return (
    <NoticeBar
      stays
      inSafeArea
      inLine={inLine}
      onDismiss={offer.decline}
      action={{ label: INPUT.followIt, onPress: offer.accept }}
    >
      {INPUT.seemsTransposed(offer.semitones)}
    </NoticeBar>
  );
}
