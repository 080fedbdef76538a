import { useState } from 'react';
import { PLAYER } from '../../../constants/strings/player';
import { clamp } from '../../../lib/numbers';
import { nextMultiple, typedNumber } from '../../../lib/stepping';
import { NumberField } from './NumberField';
import { StepperRow } from './OptionRows';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** May be given a figure that is out of range, and must clamp it. */
  set(figure: number): void;
  testID: string;
}

/** A typed figure applies at once if it is in range, and otherwise when typing ends. */
export function TypedStepperRow({ label, value, min, max, step, set, testID }: Props) {
  const [draft, setDraft] = useState<string>();
  const isInRange = (figure?: number): figure is number => figure !== undefined && figure === clamp(figure, min, max);
  const typed = typedNumber(draft ?? '');

  function type(text: string) {
    setDraft(text);
    const figure = typedNumber(text);
    if (isInRange(figure)) set(figure);
  }
  function finish() {
    if (typed !== undefined) set(typed);
    setDraft(undefined);
  }
  function onStep(by: 1 | -1) {
    setDraft(undefined);
    set(nextMultiple(value, step, by));
  }

  const hint = draft && !isInRange(typed) ? PLAYER.between(min, max) : undefined;
  return (
    <StepperRow {...{ label, hint, value, min, max, onStep }}>
      <NumberField
        aria-label={label}
        value={draft ?? String(value)}
        onChangeText={type}
        onSubmitEditing={finish}
        onBlur={finish}
        testID={testID}
      />
    </StepperRow>
  );
}
