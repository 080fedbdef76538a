import { usePlayerInput } from '../../hooks/input/usePlayerInput';
import { useTransposition } from '../../hooks/input/useTransposition';
import { usePlayerState } from '../../hooks/player/usePlayerState';
import { InputNotice } from './InputNotice';

/** Joins the chosen real piano to the open player. It shows nothing unless something is amiss. */
export function PlayerInput() {
  usePlayerInput();
  return <InputNotice needsNotes={usePlayerState((state) => state.takesNotes)} offer={useTransposition()} />;
}
