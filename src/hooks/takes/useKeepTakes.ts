import { useEffect } from 'react';
import { useOpenScore } from '../../context/PlayerProvider';
import { isFailure } from '../../lib/input/instrument';
import { useListening } from '../input/useListening';
import { useIsRecording, useTakeRecorder } from './useTakeRecorder';

/** Keeps the Player's tries, and gives the recorder the microphone's sound while the user records. */
export function useKeepTakes(): void {
  const { microphone } = useOpenScore().inputs;
  const recorder = useTakeRecorder();
  const isAsked = useIsRecording();
  useEffect(() => recorder.watch(), [recorder]);

  // Android's permission prompt sends the app to the background, so only a recording that has begun ends there.
  useListening(microphone, isAsked, () => [recorder.hear, () => recorder.hasSound && recorder.stopRecording()]);

  useEffect(() => {
    if (!isAsked) return;
    return microphone.subscribe(() => {
      if (!isFailure(microphone.getState().status)) return;
      recorder.stopRecording(recorder.hasSound ? 'saved' : 'noMicrophone');
    });
  }, [microphone, recorder, isAsked]);
}
