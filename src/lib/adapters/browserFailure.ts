import type { InputFailure } from '../input/instrument';

/** Why a browser gave no microphone or MIDI. */
export const failureOf = ({ name }: Error): InputFailure =>
  name === 'NotAllowedError' || name === 'SecurityError' ? 'refused' : 'unavailable';
