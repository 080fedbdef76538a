import { usePlayerInput } from '../../hooks/input/usePlayerInput';
import { InputFailure } from './InputFailure';

/** Joins the chosen real piano to the open player. It shows nothing unless that fails. */
export function PlayerInput() {
  usePlayerInput();
  return <InputFailure />;
}
